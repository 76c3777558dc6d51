import { useRef, useState } from 'react'

import { useServices } from '@/services/services-context'

import { showErrorToast } from './toast'

interface AsyncAction {
  isPending: boolean
  /** Does nothing while an earlier action is pending, so a double tap runs once. */
  runAction(action: () => Promise<void>): void
}

/** For local work. A rejection is reported, and shown as a toast with `errorTitle`. */
export function useAsyncAction(errorTitle: string): AsyncAction {
  const { crashReporter } = useServices()
  const [isPending, setIsPending] = useState(false)
  const isPendingRef = useRef(false)

  function updatePending(value: boolean): void {
    isPendingRef.current = value
    setIsPending(value)
  }

  function runAction(action: () => Promise<void>): void {
    if (isPendingRef.current) return
    updatePending(true)
    action()
      .catch((error: unknown) => {
        crashReporter.reportError(error)
        showErrorToast(errorTitle)
      })
      .finally(() => updatePending(false))
  }

  return { isPending, runAction }
}
