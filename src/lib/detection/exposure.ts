import type { PixelImage } from './pixel-image'
import { getQuantile } from './quantile'

const SAMPLE_COUNT = 997
const HIGHLIGHT_QUANTILE = 0.9
const TARGET_HIGHLIGHT = 200
/** A higher gain would turn the noise of a dark photo into edges. */
const MAX_GAIN = 2
/** A mild logarithm, which gives shaded holds some of their contrast back. */
const LOG_SCALE = 256

/** Maps each channel byte to its normalised value. */
export type ToneCurve = Int16Array

/** Returns the curve that gives dim and bright photos the same contrast. */
export function createToneCurve({
  width,
  height,
  pixels
}: PixelImage): ToneCurve {
  const brightnesses = new Float32Array(SAMPLE_COUNT).map((_, index) => {
    const offset = 4 * Math.floor((index / SAMPLE_COUNT) * width * height)
    return Math.max(pixels[offset], pixels[offset + 1], pixels[offset + 2])
  })
  const highlight = getQuantile(brightnesses, HIGHLIGHT_QUANTILE)
  const gain = Math.min(TARGET_HIGHLIGHT / highlight, MAX_GAIN)
  return new Int16Array(256).map(
    (_, byte) => LOG_SCALE * Math.log1p((gain * byte) / LOG_SCALE)
  )
}
