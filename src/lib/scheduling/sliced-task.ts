/** A long computation that yields its progress (0–1) after each small step. */
export type SlicedTask<Result> = Generator<number, Result, void>

export interface Scheduler {
  /** The computation time after which a task releases the JavaScript thread. */
  sliceDurationMs: number
  waitForNextSlice(): Promise<void>
}

export type TaskOutcome<Result> =
  { status: 'completed'; result: Result } | { status: 'cancelled' }

interface RunOptions {
  scheduler: Scheduler
  signal?: AbortSignal
  /** Called between slices, so never for a task that fits in one slice. */
  onProgress?: (progress: number) => void
}

export async function runInSlices<Result>(
  task: SlicedTask<Result>,
  { scheduler, signal, onProgress }: RunOptions
): Promise<TaskOutcome<Result>> {
  let sliceStartMs = performance.now()
  while (!signal?.aborted) {
    const step = task.next()
    if (step.done) return { status: 'completed', result: step.value }

    if (performance.now() - sliceStartMs >= scheduler.sliceDurationMs) {
      onProgress?.(step.value)
      await scheduler.waitForNextSlice()
      sliceStartMs = performance.now()
    }
  }
  return { status: 'cancelled' }
}

export function runToCompletion<Result>(task: SlicedTask<Result>): Result {
  let step = task.next()
  while (!step.done) step = task.next()
  return step.value
}
