import type { Size } from '@/data/shared/wall'

/** Every pixel constant in this directory assumes an image of this area. */
const DETECTION_PIXEL_COUNT = 300_000

export interface PixelImage extends Size {
  /** RGBA, one byte a channel, in row-major order without padding. */
  pixels: Uint8Array
}

/** Returns the size at which `detectHolds` and `fitHoldRadius` read a photo. */
export function getDetectionSize({ width, height }: Size): Size {
  const scale = Math.sqrt(DETECTION_PIXEL_COUNT / (width * height))
  return {
    width: Math.round(width * scale),
    height: Math.round(height * scale)
  }
}
