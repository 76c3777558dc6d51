import { ApiError } from './api-error'

/**
 * Aborts `runTask` after `timeoutMs` or when `signal` aborts, and rejects
 * without waiting for it: on Android, Expo's fetch never settles a body read
 * that was aborted or disconnected.
 */
export function runWithTimeout<Result>(
  runTask: (signal: AbortSignal) => Promise<Result>,
  timeoutMs: number,
  signal?: AbortSignal
): Promise<Result> {
  if (signal?.aborted) return Promise.reject(new ApiError('cancelled'))

  const controller = new AbortController()
  const abortPromise = new Promise<never>((_resolve, reject) => {
    controller.signal.addEventListener('abort', () =>
      reject(new ApiError(signal?.aborted ? 'cancelled' : 'timeout'))
    )
  })
  const abortTask = (): void => controller.abort()
  const timer = setTimeout(abortTask, timeoutMs)
  signal?.addEventListener('abort', abortTask)

  return Promise.race([abortPromise, runTask(controller.signal)]).finally(
    () => {
      clearTimeout(timer)
      signal?.removeEventListener('abort', abortTask)
    }
  )
}
