import { setStringAsync } from 'expo-clipboard'

import { formatShareCode } from '@/data/shared/share'
import { t } from '@/lib/i18n'
import { createShareLink } from '@/lib/sharing/share-link'
import { useServices } from '@/services/services-context'

import { showSuccessToast } from '../toast'
import { useAsyncAction } from '../use-async-action'

interface ShareCodeActions {
  copyCode(): void
  /** Opens the system share sheet with the code and its link. */
  sendCode(): void
}

export function useShareCodeActions(
  shareCode: string,
  wallName: string
): ShareCodeActions {
  const { fileSharing } = useServices()
  const { runAction } = useAsyncAction(t('sharing.code.failed'))
  const code = formatShareCode(shareCode)
  const link = createShareLink(shareCode)
  const message = t('sharing.code.message', { name: wallName, code, link })

  async function writeClipboard(): Promise<void> {
    await setStringAsync(code)
    showSuccessToast(t('sharing.code.copied'))
  }

  return {
    copyCode: () => runAction(writeClipboard),
    sendCode: () => runAction(() => fileSharing.shareText(message))
  }
}
