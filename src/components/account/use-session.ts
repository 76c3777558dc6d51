import { useQuery } from '@tanstack/react-query'

import { userIdSetting } from '@/data/client/settings/app-settings'
import { useSettingsStore } from '@/data/client/settings/settings-context'
import type { Session } from '@/services/api/api-client'
import { useServices } from '@/services/services-context'

const SESSION_QUERY_KEY = ['session']

/** Returns the signed-in session or null, without a request, and copies its id to the userId setting. */
export function useSession(): Session | null {
  const { api } = useServices()
  const settings = useSettingsStore()
  const { data } = useQuery({
    queryKey: SESSION_QUERY_KEY,
    gcTime: Infinity,
    queryFn: async () => {
      const session = await api.getSession()
      settings.setValue(userIdSetting, session?.userId ?? null)
      return session
    }
  })
  return data ?? null
}
