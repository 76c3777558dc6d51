import type { Size } from '@/data/shared/wall'
import type { SlicedTask } from '@/lib/scheduling/sliced-task'

import type { ColorImage } from './color-space'

export const MAX_MAGNITUDE = 255
const MAGNITUDE_SCALE = 2

export interface Gradient extends Size {
  /** Pixels on the image border have no central difference, and stay 0. */
  magnitudes: Uint8ClampedArray
}

/** Returns the colour gradient's magnitude, by central differences. */
export function* computeGradient(image: ColorImage): SlicedTask<Gradient> {
  const { width, height, lightness, redGreen, yellowBlue } = image
  const magnitudes = new Uint8ClampedArray(width * height)

  function getSquaredMagnitude(channel: Float32Array, index: number): number {
    const deltaX = channel[index + 1] - channel[index - 1]
    const deltaY = channel[index + width] - channel[index - width]
    return deltaX * deltaX + deltaY * deltaY
  }

  for (let y = 1; y < height - 1; y++) {
    const endIndex = (y + 1) * width - 1
    for (let index = y * width + 1; index < endIndex; index++) {
      magnitudes[index] =
        MAGNITUDE_SCALE *
        Math.sqrt(
          getSquaredMagnitude(lightness, index) +
            getSquaredMagnitude(redGreen, index) +
            getSquaredMagnitude(yellowBlue, index)
        )
    }
    yield y / height
  }
  return { width, height, magnitudes }
}
