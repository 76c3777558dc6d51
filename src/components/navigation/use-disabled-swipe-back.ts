import { useLayoutEffect } from 'react'

import { useStackNavigation } from './routes'

/** Turns off iOS's edge swipe, which would take a drag that starts at the photo's left edge. */
export function useDisabledSwipeBack(): void {
  const navigation = useStackNavigation()
  useLayoutEffect(() => {
    navigation.setOptions({ gestureEnabled: false })
    return () => navigation.setOptions({ gestureEnabled: true })
  }, [navigation])
}
