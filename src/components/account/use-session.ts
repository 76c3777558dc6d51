import { useQuery, useQueryClient } from '@tanstack/react-query'

import { userIdSetting } from '@/data/client/settings/app-settings'
import { useSettingsStore } from '@/data/client/settings/settings-context'
import type { Session } from '@/services/api/api-client'
import { useServices } from '@/services/services-context'

/** The key prefix of every query whose result belongs to the signed-in account. */
export const ACCOUNT_QUERY_KEY = ['account']

interface SessionQueryOptions {
  queryKey: string[]
  gcTime: number
  queryFn(): Promise<Session | null>
}

function useSessionQueryOptions(): SessionQueryOptions {
  const { api } = useServices()
  const settings = useSettingsStore()
  return {
    queryKey: ['session'],
    gcTime: Infinity,
    queryFn: async () => {
      const session = await api.getSession()
      settings.setValue(userIdSetting, session?.userId ?? null)
      return session
    }
  }
}

/** Returns the signed-in session or null, without a request, and copies its id to the userId setting. */
export function useSession(): Session | null {
  return useQuery(useSessionQueryOptions()).data ?? null
}

/** Returns the function to call after the stored session changed. It discards the previous account's data. */
export function useRefreshSession(): () => Promise<void> {
  const queryClient = useQueryClient()
  const options = useSessionQueryOptions()
  return async () => {
    void queryClient.resetQueries({ queryKey: ACCOUNT_QUERY_KEY })
    await queryClient.fetchQuery(options)
  }
}
