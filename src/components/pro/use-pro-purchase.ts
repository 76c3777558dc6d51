import { useState } from 'react'

import { proUnlockedSetting } from '@/data/client/settings/app-settings'
import { useSettingsStore } from '@/data/client/settings/settings-context'
import { t } from '@/lib/i18n'
import type { PurchaseResult, RestoreResult } from '@/services/entitlements'
import { useServices } from '@/services/services-context'

import { playSuccessHaptic } from '../haptics'
import { showSuccessToast } from '../toast'
import { useAsyncAction } from '../use-async-action'

type StoreOperation = 'purchasePro' | 'restore'
type StoreFailure = Exclude<
  PurchaseResult | RestoreResult,
  'purchased' | 'restored'
>

interface ProPurchase {
  pendingOperation: StoreOperation | null
  /** Why the last operation left the app free, in the user's words. */
  failureMessage: { title: string; hint: string } | null
  runOperation(operation: StoreOperation): void
}

/** Buys or restores Pro, and sets proUnlocked on success. */
export function useProPurchase(): ProPurchase {
  const { entitlements } = useServices()
  const settings = useSettingsStore()
  const { isPending, runAction } = useAsyncAction(
    t('pro.failures.unavailable.title')
  )
  const [lastOperation, setLastOperation] = useState<StoreOperation | null>(
    null
  )
  const [failure, setFailure] = useState<StoreFailure | null>(null)

  async function callStore(operation: StoreOperation): Promise<void> {
    setLastOperation(operation)
    setFailure(null)
    const result = await entitlements[operation]()
    if (result !== 'purchased' && result !== 'restored')
      return setFailure(result)

    settings.setValue(proUnlockedSetting, true)
    playSuccessHaptic()
    showSuccessToast(t('pro.unlocked'))
  }

  return {
    pendingOperation: isPending ? lastOperation : null,
    failureMessage: failure && {
      title: t(`pro.failures.${failure}.title`),
      hint: t(`pro.failures.${failure}.hint`)
    },
    runOperation: operation => runAction(() => callStore(operation))
  }
}
