import type { Point } from '@/data/shared/wall'
import { clampToRange } from '@/lib/geometry/clamp'

import { getColorDistance, readColor } from './color-space'
import { createToneCurve } from './exposure'
import type { PixelImage } from './pixel-image'

/** Returns the colour change across each of `radiiPx`, for each ray from `origin`. */
export function measureRadialEdges(
  image: PixelImage,
  origin: Point,
  directions: Point[],
  radiiPx: number[]
): number[][] {
  const { width, height, pixels } = image
  const toneCurve = createToneCurve(image)
  return directions.map(direction => {
    const colors = radiiPx.map(radiusPx => {
      const x = Math.floor(origin.x * width + direction.x * radiusPx)
      const y = Math.floor(origin.y * height + direction.y * radiusPx)
      const pixelIndex =
        clampToRange(y, 0, height - 1) * width + clampToRange(x, 0, width - 1)
      return readColor(pixels, toneCurve, pixelIndex)
    })
    return colors.map((_, index) =>
      index === 0 || index === colors.length - 1
        ? 0
        : getColorDistance(colors[index - 1], colors[index + 1])
    )
  })
}
