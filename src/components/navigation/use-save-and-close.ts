import { useEffect, useState } from 'react'

import { useCloseScreen } from './use-close-screen'
import { playSuccessHaptic } from '../haptics'
import { showSuccessToast } from '../toast'
import { useGuardedWrite } from '../use-guarded-write'

interface SaveAndClose {
  isSaved: boolean
  /** Runs `write`, and closes the screen if it succeeds. */
  saveAndClose(write: () => void): void
}

/** The screen closes after a render with `isSaved`, in which it can lift its UnsavedChangesGuard. */
export function useSaveAndClose(successTitle: string): SaveAndClose {
  const closeScreen = useCloseScreen()
  const runGuardedWrite = useGuardedWrite()
  const [isSaved, setIsSaved] = useState(false)

  useEffect(() => {
    if (isSaved) closeScreen()
  }, [isSaved, closeScreen])

  function saveAndClose(write: () => void): void {
    if (isSaved || !runGuardedWrite(write)) return
    setIsSaved(true)
    playSuccessHaptic()
    showSuccessToast(successTitle)
  }

  return { isSaved, saveAndClose }
}
