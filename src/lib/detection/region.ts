import type { Color } from './color-space'

/** Sums over a set of pixels, so that a union's values are a plain addition. */
export interface Region {
  area: number
  sumX: number
  sumY: number
  sumXX: number
  sumXY: number
  sumYY: number
  gradientSum: number
  perimeter: number
  perimeterGradientSum: number
  color: Color
  children: Region[]
}

export function createRegion(): Region {
  return {
    area: 0,
    sumX: 0,
    sumY: 0,
    sumXX: 0,
    sumXY: 0,
    sumYY: 0,
    gradientSum: 0,
    perimeter: 0,
    perimeterGradientSum: 0,
    color: { lightness: 0, redGreen: 0, yellowBlue: 0 },
    children: []
  }
}

interface Ellipse {
  x: number
  y: number
  majorRadius: number
  minorRadius: number
}

/** Returns the ellipse with the same first and second moments, in pixels. */
export function fitEllipse(region: Region): Ellipse {
  const x = region.sumX / region.area
  const y = region.sumY / region.area
  const varianceX = region.sumXX / region.area - x * x + 1 / 12
  const varianceY = region.sumYY / region.area - y * y + 1 / 12
  const covariance = region.sumXY / region.area - x * y
  const meanVariance = (varianceX + varianceY) / 2
  const anisotropy = Math.hypot((varianceX - varianceY) / 2, covariance)
  return {
    x: x + 0.5,
    y: y + 0.5,
    majorRadius: 2 * Math.sqrt(meanVariance + anisotropy),
    minorRadius: 2 * Math.sqrt(meanVariance - anisotropy)
  }
}
