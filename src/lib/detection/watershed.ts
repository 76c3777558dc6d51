import type { SlicedTask } from '@/lib/scheduling/sliced-task'

import { type Gradient, MAX_MAGNITUDE } from './gradient'

/** A seed is the minimum within this distance, which bounds the basin count. */
const SEED_RADIUS_PX = 2
const PIXELS_PER_STEP = 1000

export const BORDER_LABEL = -1
const NO_LABEL = -2

export interface Basins {
  basinCount: number
  /** Each pixel's basin index, or `BORDER_LABEL` on the image border. */
  labels: Int32Array
}

/** Ties go to the lowest index, so a flat area has few seeds. */
function isLocalMinimum(
  gradient: Gradient,
  labels: Int32Array,
  offsets: number[],
  index: number
): boolean {
  const { magnitudes } = gradient
  const magnitude = magnitudes[index]
  for (let offsetIndex = 0; offsetIndex < offsets.length; offsetIndex++) {
    const neighbor = index + offsets[offsetIndex]
    const isLower =
      neighbor < index
        ? magnitudes[neighbor] <= magnitude
        : magnitudes[neighbor] < magnitude
    if (isLower && labels[neighbor] !== BORDER_LABEL) return false
  }
  return true
}

/** Returns a square window's index offsets, nearest first. */
function listWindowOffsets(width: number): number[] {
  const offsets = []
  for (let y = -SEED_RADIUS_PX; y <= SEED_RADIUS_PX; y++) {
    for (let x = -SEED_RADIUS_PX; x <= SEED_RADIUS_PX; x++) {
      if (x !== 0 || y !== 0) offsets.push({ x, y })
    }
  }
  return offsets
    .sort(
      (first, second) =>
        Math.hypot(first.x, first.y) - Math.hypot(second.x, second.y)
    )
    .map(({ x, y }) => y * width + x)
}

/** Floods `gradient` from its local minima, so that basins meet on edges. */
export function* findBasins(gradient: Gradient): SlicedTask<Basins> {
  const { width, height, magnitudes } = gradient
  const labels = new Int32Array(width * height).fill(BORDER_LABEL)
  for (let y = 1; y < height - 1; y++)
    labels.fill(NO_LABEL, y * width + 1, (y + 1) * width - 1)
  const queues = Array.from({ length: MAX_MAGNITUDE + 1 }, (): number[] => [])
  const windowOffsets = listWindowOffsets(width)
  let basinCount = 0
  for (let y = SEED_RADIUS_PX; y < height - SEED_RADIUS_PX; y++) {
    for (let x = SEED_RADIUS_PX; x < width - SEED_RADIUS_PX; x++) {
      const index = y * width + x
      if (!isLocalMinimum(gradient, labels, windowOffsets, index)) continue
      labels[index] = basinCount++
      queues[magnitudes[index]].push(index)
    }
    yield y / height / 2
  }
  const offsets = [-1, 1, -width, width]
  let floodedCount = 0
  for (let level = 0; level <= MAX_MAGNITUDE; level++) {
    for (const index of queues[level]) {
      for (let side = 0; side < 4; side++) {
        const neighbor = index + offsets[side]
        if (labels[neighbor] !== NO_LABEL) continue
        labels[neighbor] = labels[index]
        queues[Math.max(level, magnitudes[neighbor])].push(neighbor)
      }
      if (++floodedCount % PIXELS_PER_STEP === 0)
        yield (1 + floodedCount / labels.length) / 2
    }
  }
  return { basinCount, labels }
}
