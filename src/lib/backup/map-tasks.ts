import { scaleProgress } from '@/lib/scheduling/scale-progress'
import type { SlicedTask } from '@/lib/scheduling/sliced-task'

/** Runs one task per item, each as an equal part of the progress. */
export function* mapTasks<Item, Result>(
  items: Item[],
  createTask: (item: Item, index: number) => SlicedTask<Result>
): SlicedTask<Result[]> {
  const results: Result[] = []
  for (const [index, item] of items.entries()) {
    const task = createTask(item, index)
    const endProgress = (index + 1) / items.length
    results.push(yield* scaleProgress(task, index / items.length, endProgress))
    yield endProgress
  }
  return results
}

/** Calls `processPage` with the offset of each page, and yields after each. */
export function* mapPages<Result>(
  itemCount: number,
  pageSize: number,
  processPage: (offset: number) => Result
): SlicedTask<Result[]> {
  const results: Result[] = []
  for (let offset = 0; offset < itemCount; offset += pageSize) {
    results.push(processPage(offset))
    yield Math.min(1, (offset + pageSize) / itemCount)
  }
  return results
}
