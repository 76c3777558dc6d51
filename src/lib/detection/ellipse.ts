import type { Point } from '@/data/shared/wall'

import type { Region } from './region'

/** The variance of a coordinate within one pixel. */
const PIXEL_VARIANCE = 1 / 12

/** Lengths are in pixels. */
export interface Ellipse extends Point {
  majorRadius: number
  minorRadius: number
  /** The direction of the major axis. */
  angleRad: number
}

/** Returns the ellipse with the first and second moments of `region`. */
export function fitEllipse(region: Region): Ellipse {
  const x = region.sumX / region.area
  const y = region.sumY / region.area
  const varianceX = region.sumXX / region.area - x * x + PIXEL_VARIANCE
  const varianceY = region.sumYY / region.area - y * y + PIXEL_VARIANCE
  const covariance = region.sumXY / region.area - x * y
  const meanVariance = (varianceX + varianceY) / 2
  const anisotropy = Math.hypot((varianceX - varianceY) / 2, covariance)
  return {
    x: x + 0.5,
    y: y + 0.5,
    majorRadius: 2 * Math.sqrt(meanVariance + anisotropy),
    minorRadius: 2 * Math.sqrt(meanVariance - anisotropy),
    angleRad: Math.atan2(2 * covariance, varianceX - varianceY) / 2
  }
}

/** Returns the distance from the centre to the outline, in the direction of `point`. */
export function getRadiusToward(
  { x, y, majorRadius, minorRadius, angleRad }: Ellipse,
  point: Point
): number {
  const relativeRad = Math.atan2(point.y - y, point.x - x) - angleRad
  return (
    (majorRadius * minorRadius) /
    Math.hypot(
      minorRadius * Math.cos(relativeRad),
      majorRadius * Math.sin(relativeRad)
    )
  )
}
