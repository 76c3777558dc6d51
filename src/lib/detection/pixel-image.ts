import { MAX_HOLD_RADIUS } from '@/data/shared/limits'
import type { Point, Size } from '@/data/shared/wall'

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

/** Returns `radiusPx` as a valid hold radius, a fraction of the image width. */
export function normalizeRadius(radiusPx: number, { width }: Size): number {
  return Math.min(radiusPx / width, MAX_HOLD_RADIUS)
}

/** Returns the distance in the unit of a radius, a fraction of the image width. */
export function getImageDistance(
  from: Point,
  to: Point,
  { width, height }: Size
): number {
  return Math.hypot(to.x - from.x, ((to.y - from.y) * height) / width)
}
