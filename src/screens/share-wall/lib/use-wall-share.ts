import { useQueryClient, type UseQueryResult } from '@tanstack/react-query'

import { useAccountQuery } from '@/components/account/use-account-query'
import {
  type ApiMutation,
  useApiMutation
} from '@/components/account/use-api-mutation'
import { useAuthenticatedCall } from '@/components/account/use-authenticated-call'
import { ACCOUNT_QUERY_KEY } from '@/components/account/use-session'
import { playSuccessHaptic } from '@/components/haptics'
import { useGuardedWrite } from '@/components/use-guarded-write'
import { useDataStore } from '@/data/client/data-store-context'
import { useSettingsStore } from '@/data/client/settings/settings-context'
import type { WallData } from '@/data/client/use-wall'
import { useServices } from '@/services/services-context'

import {
  fetchShareStatus,
  recordUpload,
  type ShareStatus
} from './share-status'

interface WallShare {
  statusQuery: UseQueryResult<ShareStatus>
  /** Its input is the wall's imageUri. */
  upload: ApiMutation<string>
}

export function useWallShare({ wall, holds }: WallData): WallShare {
  const { api, imageStorage } = useServices()
  const store = useDataStore()
  const settings = useSettingsStore()
  const queryClient = useQueryClient()
  const callAuthenticated = useAuthenticatedCall()
  const runWrite = useGuardedWrite()
  const context = { api, store, settings }
  // The photo can be replaced while this screen is open.
  const queryKey = [...ACCOUNT_QUERY_KEY, 'shareStatus', wall.id, wall.imageUri]

  const statusQuery = useAccountQuery(queryKey, signal =>
    fetchShareStatus(context, wall.id, signal)
  )
  const upload = useApiMutation({
    callApi: (imageUri: string, signal) =>
      callAuthenticated(() =>
        api.uploadWall(
          { ...wall, holds },
          imageStorage.openImage(imageUri),
          signal
        )
      ),
    onSuccess: async shareCode => {
      runWrite(() => recordUpload(context, wall, shareCode))
      playSuccessHaptic()
      await queryClient.cancelQueries({ queryKey })
      queryClient.setQueryData<ShareStatus>(queryKey, {
        kind: 'current',
        shareCode
      })
    }
  })
  return { statusQuery, upload }
}
