import type { SlicedTask } from './sliced-task'

/** Runs `task` as the part of a larger task between two progress values. */
export function* scaleProgress<Result>(
  task: SlicedTask<Result>,
  from: number,
  to: number
): SlicedTask<Result> {
  let step = task.next()
  while (!step.done) {
    yield from + step.value * (to - from)
    step = task.next()
  }
  return step.value
}
