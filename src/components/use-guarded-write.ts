import { t } from '@/lib/i18n'
import { useServices } from '@/services/services-context'

import { showErrorToast } from './toast'

/**
 * Returns a function that runs a synchronous `write`, and returns whether it
 * succeeded. A failure is shown to the user and reported.
 */
export function useGuardedWrite(): (write: () => void) => boolean {
  const { crashReporter } = useServices()
  return write => {
    try {
      write()
      return true
    } catch (error) {
      crashReporter.reportError(error)
      showErrorToast(t('common.writeFailed'), t('common.writeFailedHint'))
      return false
    }
  }
}
