import { useQuery, type UseQueryResult } from '@tanstack/react-query'

import { useServices } from '@/services/services-context'

import { useAuthenticatedCall } from './use-authenticated-call'

/**
 * Fetches data under a `queryKey` that starts with ACCOUNT_QUERY_KEY. A
 * rejected token opens sign-in. Without a session the query only fails, so
 * that the screen can say why it needs an account.
 */
export function useAccountQuery<Result>(
  queryKey: unknown[],
  callApi: (signal: AbortSignal) => Promise<Result>
): UseQueryResult<Result> {
  const { api } = useServices()
  const callAuthenticated = useAuthenticatedCall()
  return useQuery({
    queryKey,
    queryFn: async ({ signal }) =>
      (await api.getSession())
        ? callAuthenticated(() => callApi(signal))
        : callApi(signal)
  })
}
