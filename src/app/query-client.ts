import { focusManager, QueryClient } from '@tanstack/react-query'
import { AppState } from 'react-native'

import { ApiError } from '@/services/api/api-error'

const MAX_RETRY_COUNT = 1
const RETRY_DELAY_MS = 500
/** Above 0, because a pending mutation whose screen has closed is polled at this interval. */
const MUTATION_GC_TIME_MS = 250

/** A timeout is not retried, so that its message appears after one timeout. */
function shouldRetry(failureCount: number, error: Error): boolean {
  return (
    failureCount < MAX_RETRY_COUNT &&
    error instanceof ApiError &&
    (error.kind === 'server' || error.kind === 'unreachable')
  )
}

const REQUEST_OPTIONS = {
  // The API client checks connectivity. A paused request would show a spinner indefinitely.
  networkMode: 'always',
  retry: shouldRetry,
  retryDelay: RETRY_DELAY_MS
} as const

/** Mounted queries refetch whenever the app returns to the foreground. */
export function createQueryClient(): QueryClient {
  focusManager.setEventListener(setFocused => {
    const subscription = AppState.addEventListener('change', state =>
      setFocused(state === 'active')
    )
    return () => subscription.remove()
  })
  return new QueryClient({
    defaultOptions: {
      // A cached response could show a share that has since been stopped.
      queries: { ...REQUEST_OPTIONS, gcTime: 0 },
      mutations: { ...REQUEST_OPTIONS, gcTime: MUTATION_GC_TIME_MS }
    }
  })
}
