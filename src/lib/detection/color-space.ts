import type { Size } from '@/data/shared/wall'
import type { SlicedTask } from '@/lib/scheduling/sliced-task'

import type { ToneCurve } from './exposure'
import type { PixelImage } from './pixel-image'

/** Shadows and chalk change lightness, so it counts less than hue does. */
const LIGHTNESS_WEIGHT = 0.15

/** An opponent colour: the axes of Lab, without its cost. */
export interface Color {
  lightness: number
  redGreen: number
  yellowBlue: number
}

export interface ColorImage extends Size, Record<keyof Color, Int16Array> {}

export function readColor(
  pixels: Uint8Array,
  toneCurve: ToneCurve,
  pixelIndex: number
): Color {
  const offset = 4 * pixelIndex
  const red = toneCurve[pixels[offset]]
  const green = toneCurve[pixels[offset + 1]]
  const blue = toneCurve[pixels[offset + 2]]
  return {
    lightness: LIGHTNESS_WEIGHT * (red + green + blue),
    redGreen: red - green,
    yellowBlue: (red + green) / 2 - blue
  }
}

export function getColorDistance(first: Color, second: Color): number {
  const lightness = first.lightness - second.lightness
  const redGreen = first.redGreen - second.redGreen
  const yellowBlue = first.yellowBlue - second.yellowBlue
  return Math.sqrt(
    lightness * lightness + redGreen * redGreen + yellowBlue * yellowBlue
  )
}

export function* convertColors(
  { width, height, pixels }: PixelImage,
  toneCurve: ToneCurve
): SlicedTask<ColorImage> {
  const lightness = new Int16Array(width * height)
  const redGreen = new Int16Array(width * height)
  const yellowBlue = new Int16Array(width * height)
  for (let y = 0; y < height; y++) {
    const endIndex = (y + 1) * width
    for (let index = y * width; index < endIndex; index++) {
      const color = readColor(pixels, toneCurve, index)
      lightness[index] = color.lightness
      redGreen[index] = color.redGreen
      yellowBlue[index] = color.yellowBlue
    }
    yield y / height
  }
  return { width, height, lightness, redGreen, yellowBlue }
}
