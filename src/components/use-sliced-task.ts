import { useNavigation } from '@react-navigation/native'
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
  /** Resolves to null, without starting `task`, while another task runs or the screen is covered. */
  runTask<Result>(task: SlicedTask<Result>): Promise<TaskOutcome<Result> | null>
  cancelTask(): void
}

/** Runs one task at a time in the background, and cancels it when the user leaves the screen. */
export function useSlicedTask(): TaskRunner {
  const { scheduler } = useServices()
  const navigation = useNavigation()
  const controllerRef = useRef<AbortController | null>(null)
  const [progress, setProgress] = useState<number | null>(null)

  useEffect(() => {
    const abortTask = (): void => controllerRef.current?.abort()
    const removeListener = navigation.addListener('blur', abortTask)
    return () => {
      removeListener()
      abortTask()
    }
  }, [navigation])

  async function runTask<Result>(
    task: SlicedTask<Result>
  ): Promise<TaskOutcome<Result> | null> {
    if (controllerRef.current || !navigation.isFocused()) return null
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
