import { clampToRange } from '@/lib/geometry/clamp'

import { type Color, getColorDistance } from './color-space'
import { listDirections } from './directions'
import type { Ellipse } from './ellipse'
import { BORDER_PX } from './gradient'
import { getQuantile } from './quantile'
import type { Region } from './region'
import type { Basins } from './watershed'

const DIRECTIONS = listDirections(32)
/** Samples alternate between these two enlargements of the ellipse. */
const RINGS = [
  { scale: 1.1, marginPx: 1.5 },
  { scale: 1.5, marginPx: 12 }
]
/** Low, because a gap between holds matches the wall in only a few directions. */
const CONTRAST_QUANTILE = 0.2

/** The photo with each basin in its mean colour, which removes texture. */
export interface BasinImage extends Basins {
  basinRegions: Region[]
}

/** Returns how far `color` is from nearly all the colours around `ellipse`. */
export function measureSurroundContrast(
  { width, height, labels, basinRegions }: BasinImage,
  ellipse: Ellipse,
  color: Color
): number {
  const cos = Math.cos(ellipse.angleRad)
  const sin = Math.sin(ellipse.angleRad)
  const maxX = width - BORDER_PX - 1
  const maxY = height - BORDER_PX - 1
  const distances = new Float32Array(DIRECTIONS.length)
  for (let index = 0; index < DIRECTIONS.length; index++) {
    const { scale, marginPx } = RINGS[index % RINGS.length]
    const major = (ellipse.majorRadius * scale + marginPx) * DIRECTIONS[index].x
    const minor = (ellipse.minorRadius * scale + marginPx) * DIRECTIONS[index].y
    const x = clampToRange(
      ellipse.x + major * cos - minor * sin,
      BORDER_PX,
      maxX
    )
    const y = clampToRange(
      ellipse.y + major * sin + minor * cos,
      BORDER_PX,
      maxY
    )
    const label = labels[Math.floor(y) * width + Math.floor(x)]
    distances[index] = getColorDistance(color, basinRegions[label].meanColor)
  }
  return getQuantile(distances, CONTRAST_QUANTILE)
}
