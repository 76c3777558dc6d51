import type { Point } from '@/data/shared/wall'
import { clampToRange } from '@/lib/geometry/clamp'

import { type Color, getColorDistance, readColor } from './color-space'
import type { PixelImage } from './pixel-image'

const RAY_COUNT = 16
const MIN_RADIUS_PX = 4
const MAX_RADIUS_PX = 50
const DEFAULT_RADIUS_PX = 10
const MIN_EDGE_CONTRAST = 25

function sampleColor(
  { width, height, pixels }: PixelImage,
  x: number,
  y: number
): Color {
  return readColor(
    pixels,
    clampToRange(Math.floor(y), 0, height - 1) * width +
      clampToRange(Math.floor(x), 0, width - 1)
  )
}

/** Returns the radius of the hold at `point`, as a fraction of the image width. */
export function fitHoldRadius(image: PixelImage, point: Point): number {
  const x = point.x * image.width
  const y = point.y * image.height
  const color = sampleColor(image, x, y)
  const lengths = Array.from({ length: RAY_COUNT }, (_, rayIndex) => {
    const angle = (2 * Math.PI * rayIndex) / RAY_COUNT
    let length = MIN_RADIUS_PX
    while (
      length < MAX_RADIUS_PX &&
      getColorDistance(
        color,
        sampleColor(
          image,
          x + length * Math.cos(angle),
          y + length * Math.sin(angle)
        )
      ) < MIN_EDGE_CONTRAST
    )
      length++
    return length
  }).sort((first, second) => first - second)
  const radius = lengths[RAY_COUNT / 2]
  return (radius < MAX_RADIUS_PX ? radius : DEFAULT_RADIUS_PX) / image.width
}
