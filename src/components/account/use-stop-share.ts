import { useQueryClient } from '@tanstack/react-query'

import { useDataStore } from '@/data/client/data-store-context'
import { clearShareCodes } from '@/data/client/mutations/share-codes'
import { t } from '@/lib/i18n'
import { ignoreNotFound } from '@/services/api/error-kind'
import { useServices } from '@/services/services-context'

import { type ApiMutation, useApiMutation } from './use-api-mutation'
import { useDeletionErrorHandler } from './use-authenticated-call'
import { ACCOUNT_QUERY_KEY } from './use-session'
import { showSuccessToast } from '../toast'
import { useGuardedWrite } from '../use-guarded-write'

/** A share that another device already stopped counts as stopped. */
export function useStopShare(shareCode: string): ApiMutation {
  const { api } = useServices()
  const store = useDataStore()
  const queryClient = useQueryClient()
  const handleError = useDeletionErrorHandler()
  const runWrite = useGuardedWrite()

  return useApiMutation({
    // Without the signal, the request completes after the user leaves the screen.
    callApi: () => api.stopShare(shareCode).catch(ignoreNotFound),
    onSuccess: () => {
      showSuccessToast(t('sharing.stop.done'))
      runWrite(() => store.runMutation(clearShareCodes, [shareCode]))
      return queryClient.invalidateQueries({ queryKey: ACCOUNT_QUERY_KEY })
    },
    onError: handleError
  })
}
