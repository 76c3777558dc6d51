import type { Size } from '@/data/shared/wall'
import type { SlicedTask } from '@/lib/scheduling/sliced-task'

import { BORDER_MAGNITUDE, type Gradient } from './gradient'

const NO_LABEL = -1
const PIXELS_PER_STEP = 1000

export interface Basins extends Size {
  /** The basin index of each pixel inside the border. */
  labels: Int32Array
  pixelIndicesByLabel: number[][]
}

/** Grows one basin from each seed, lowest gradient first, so basins meet on edges. */
export function* floodBasins(
  { width, height, magnitudes }: Gradient,
  seedIndices: number[]
): SlicedTask<Basins> {
  const labels = new Int32Array(width * height).fill(NO_LABEL)
  const pixelIndicesByLabel = seedIndices.map((): number[] => [])
  const queues = Array.from(
    { length: BORDER_MAGNITUDE + 1 },
    (): number[] => []
  )
  let level = 0
  let floodedCount = 0

  function enqueuePixel(index: number, label: number): void {
    labels[index] = label
    queues[Math.max(level, magnitudes[index])].push(index)
  }

  seedIndices.forEach(enqueuePixel)
  for (; level < BORDER_MAGNITUDE; level++) {
    // The queue of the current level grows during this loop.
    for (const index of queues[level]) {
      const label = labels[index]
      pixelIndicesByLabel[label].push(index)
      if (labels[index - 1] === NO_LABEL) enqueuePixel(index - 1, label)
      if (labels[index + 1] === NO_LABEL) enqueuePixel(index + 1, label)
      if (labels[index - width] === NO_LABEL) enqueuePixel(index - width, label)
      if (labels[index + width] === NO_LABEL) enqueuePixel(index + width, label)
      floodedCount++
      if (floodedCount % PIXELS_PER_STEP === 0)
        yield floodedCount / labels.length
    }
  }
  return { width, height, labels, pixelIndicesByLabel }
}
