import { useSyncExternalStore } from 'react'
import { AppState } from 'react-native'

import { getLocalDate } from '@/lib/dates/local-date'
import { useServices } from '@/services/services-context'

function subscribeToAppState(listener: () => void): () => void {
  const subscription = AppState.addEventListener('change', listener)
  return () => subscription.remove()
}

/** Returns the local date, read on every render and when the app returns to the foreground. */
export function useToday(): string {
  const { clock } = useServices()
  return useSyncExternalStore(subscribeToAppState, () =>
    getLocalDate(clock.getTimeMs())
  )
}
