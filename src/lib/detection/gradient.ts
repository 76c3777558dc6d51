import type { Size } from '@/data/shared/wall'
import type { SlicedTask } from '@/lib/scheduling/sliced-task'

import type { ColorImage } from './color-space'

/** Every step skips this margin, so it reads neighbours without bounds checks. */
export const BORDER_PX = 2
/** Higher than the magnitude of any pixel inside the border. */
export const BORDER_MAGNITUDE = 255
const MAGNITUDE_SCALE = 2

export interface Gradient extends Size {
  magnitudes: Uint8Array
}

function getSquaredSlope(
  channel: Int16Array,
  index: number,
  width: number
): number {
  const deltaX = channel[index + 1] - channel[index - 1]
  const deltaY = channel[index + width] - channel[index - width]
  return deltaX * deltaX + deltaY * deltaY
}

/** Returns the magnitude of the colour gradient, by central differences. */
export function* computeGradient(image: ColorImage): SlicedTask<Gradient> {
  const { width, height, lightness, redGreen, yellowBlue } = image
  const magnitudes = new Uint8Array(width * height).fill(BORDER_MAGNITUDE)
  for (let y = BORDER_PX; y < height - BORDER_PX; y++) {
    const endIndex = (y + 1) * width - BORDER_PX
    for (let index = y * width + BORDER_PX; index < endIndex; index++) {
      const slope = Math.sqrt(
        getSquaredSlope(lightness, index, width) +
          getSquaredSlope(redGreen, index, width) +
          getSquaredSlope(yellowBlue, index, width)
      )
      magnitudes[index] = Math.min(
        MAGNITUDE_SCALE * slope,
        BORDER_MAGNITUDE - 1
      )
    }
    yield y / height
  }
  return { width, height, magnitudes }
}
