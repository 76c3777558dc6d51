import type { SlicedTask } from '@/lib/scheduling/sliced-task'

import { BORDER_PX, type Gradient } from './gradient'

/** Returns the positive index offsets of the 5 × 5 window around a pixel. */
function listWindowOffsets(width: number): number[] {
  const offsets = []
  for (let y = 0; y <= BORDER_PX; y++) {
    for (let x = -BORDER_PX; x <= BORDER_PX; x++) offsets.push(y * width + x)
  }
  return offsets.filter(offset => offset > 0)
}

/** A tie goes to the lowest index, so a flat area has a single minimum. */
function isLocalMinimum(
  magnitudes: Uint8Array,
  offsets: number[],
  pixelIndex: number
): boolean {
  const magnitude = magnitudes[pixelIndex]
  for (let index = 0; index < offsets.length; index++) {
    if (magnitudes[pixelIndex - offsets[index]] <= magnitude) return false
    if (magnitudes[pixelIndex + offsets[index]] < magnitude) return false
  }
  return true
}

/** Returns the indices of the pixels that are the smoothest of their window. */
export function* findLocalMinima({
  width,
  height,
  magnitudes
}: Gradient): SlicedTask<number[]> {
  const offsets = listWindowOffsets(width)
  const pixelIndices = []
  for (let y = BORDER_PX; y < height - BORDER_PX; y++) {
    const endIndex = (y + 1) * width - BORDER_PX
    for (let index = y * width + BORDER_PX; index < endIndex; index++) {
      if (isLocalMinimum(magnitudes, offsets, index)) pixelIndices.push(index)
    }
    yield y / height
  }
  return pixelIndices
}
