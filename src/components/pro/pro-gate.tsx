import {
  createContext,
  type ReactElement,
  type ReactNode,
  use,
  useEffect,
  useRef,
  useState
} from 'react'

import { proUnlockedSetting } from '@/data/client/settings/app-settings'
import {
  useSetting,
  useSettingsStore
} from '@/data/client/settings/settings-context'
import { t } from '@/lib/i18n'
import { useServices } from '@/services/services-context'

import { ProOffer } from './pro-offer'
import { FormSheet } from '../form-sheet'

interface ProGate {
  isPro: boolean
  /** Calls `openFeature` at once for a Pro user, otherwise after a purchase in the upsell. */
  requirePro(openFeature?: () => void): void
}

const ProGateContext = createContext<ProGate | null>(null)

export function useProGate(): ProGate {
  const gate = use(ProGateContext)
  if (!gate) throw new Error('useProGate requires a parent ProGateProvider')
  return gate
}

/** Copies the store's answer to proUnlocked. An unknown answer changes nothing. */
function useEntitlementSync(): void {
  const { entitlements, crashReporter } = useServices()
  const settings = useSettingsStore()

  useEffect(() => {
    function syncEntitlement(): void {
      entitlements.isPro().then(isPro => {
        if (isPro !== null) settings.setValue(proUnlockedSetting, isPro)
      }, crashReporter.reportError)
    }
    syncEntitlement()
    return entitlements.subscribe(syncEntitlement)
  }, [entitlements, crashReporter, settings])
}

export function ProGateProvider({
  children
}: {
  children: ReactNode
}): ReactElement {
  const [isPro] = useSetting(proUnlockedSetting)
  const [isUpsellRequested, setIsUpsellRequested] = useState(false)
  const openFeatureRef = useRef<() => void>(undefined)
  useEntitlementSync()

  function requirePro(openFeature?: () => void): void {
    if (isPro) return openFeature?.()
    openFeatureRef.current = openFeature
    setIsUpsellRequested(true)
  }

  function finishUpsell(): void {
    setIsUpsellRequested(false)
    if (isPro) openFeatureRef.current?.()
  }

  return (
    <ProGateContext value={{ isPro, requirePro }}>
      {children}
      <FormSheet
        isOpen={isUpsellRequested && !isPro}
        title={t('pro.title')}
        onClose={() => setIsUpsellRequested(false)}
        onDidClose={finishUpsell}
      >
        <ProOffer />
      </FormSheet>
    </ProGateContext>
  )
}
