import { useIsFocused } from '@react-navigation/native'
import { useEffect, useRef, useState } from 'react'

import {
  runInSlices,
  type SlicedTask,
  type TaskOutcome
} from '@/lib/scheduling/sliced-task'
import { useServices } from '@/services/services-context'

/** A task that ends sooner shows no progress, which would only flash. */
const PROGRESS_DELAY_MS = 150

interface TaskRunner {
  /** Null unless a task has run for PROGRESS_DELAY_MS. */
  progress: number | null
  /** Resolves to null, without starting `task`, while another task runs. */
  runTask<Result>(task: SlicedTask<Result>): Promise<TaskOutcome<Result> | null>
  cancelTask(): void
}

/** Runs one task at a time in the background, and cancels it when the user leaves the screen. */
export function useSlicedTask(): TaskRunner {
  const { scheduler } = useServices()
  const isFocused = useIsFocused()
  const controllerRef = useRef<AbortController | null>(null)
  const [progress, setProgress] = useState<number | null>(null)

  useEffect(() => () => controllerRef.current?.abort(), [isFocused])

  async function runTask<Result>(
    task: SlicedTask<Result>
  ): Promise<TaskOutcome<Result> | null> {
    if (controllerRef.current) return null
    const controller = new AbortController()
    controllerRef.current = controller
    const timeoutId = setTimeout(() => setProgress(0), PROGRESS_DELAY_MS)

    return runInSlices(task, {
      scheduler,
      signal: controller.signal,
      onProgress: value =>
        setProgress(previous => (previous === null ? null : value))
    }).finally(() => {
      clearTimeout(timeoutId)
      controllerRef.current = null
      setProgress(null)
    })
  }

  return { progress, runTask, cancelTask: () => controllerRef.current?.abort() }
}
