import type { Size } from '@/data/shared/wall'
import type { SlicedTask } from '@/lib/scheduling/sliced-task'

import type { PixelImage } from './pixel-image'

/** Keeps the logarithm from amplifying sensor noise in dark pixels. */
const LOG_OFFSET = 40
const LOG_SCALE = 100
/** Shadows and chalk change lightness, so it counts less than hue does. */
const LIGHTNESS_WEIGHT = 0.15

const LOG_BY_BYTE = Array.from({ length: 256 }, (_, byte) =>
  Math.round(LOG_SCALE * Math.log(byte + LOG_OFFSET))
)

/** Log-opponent colour: shading scales RGB, so it changes `lightness` only. */
export interface Color {
  lightness: number
  redGreen: number
  yellowBlue: number
}

export interface ColorImage extends Size, Record<keyof Color, Float32Array> {}

export function readColor(pixels: Uint8Array, pixelIndex: number): Color {
  const red = LOG_BY_BYTE[pixels[4 * pixelIndex]]
  const green = LOG_BY_BYTE[pixels[4 * pixelIndex + 1]]
  const blue = LOG_BY_BYTE[pixels[4 * pixelIndex + 2]]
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

export function* convertColors(image: PixelImage): SlicedTask<ColorImage> {
  const { width, height, pixels } = image
  const lightness = new Float32Array(width * height)
  const redGreen = new Float32Array(width * height)
  const yellowBlue = new Float32Array(width * height)
  for (let y = 0; y < height; y++) {
    for (let index = y * width; index < (y + 1) * width; index++) {
      const color = readColor(pixels, index)
      lightness[index] = color.lightness
      redGreen[index] = color.redGreen
      yellowBlue[index] = color.yellowBlue
    }
    yield y / height
  }
  return { width, height, lightness, redGreen, yellowBlue }
}
