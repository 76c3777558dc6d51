import type { Point } from '@/data/shared/wall'

import { listDirections } from './directions'
import { normalizeRadius, type PixelImage } from './pixel-image'
import { getQuantile } from './quantile'
import { measureRadialEdges } from './radial-edges'
import { traceContour } from './trace-contour'

const DIRECTIONS = listDirections(24)
/** About 12 % apart, so that small and large holds get the same relative precision. */
const RADII_PX = [
  1.5, 2.5, 3.5, 4.5, 5.5, 6.5, 7.5, 8.5, 9.5, 10.5, 12, 13.5, 15, 17, 19, 21,
  24, 27, 30, 33, 37, 42, 47, 52, 58, 65
]
const DEFAULT_RADIUS_PX = 10
const MIN_RADIUS_PX = 4
/** The rays miss a hold's tips, so the contour is smaller than the hold. */
const RADIUS_SCALE = 1.05

/** Edge scores saturate, so a complete faint outline beats a partial strong one. */
const HALF_SCORE_EDGE = 25
const CROSSING_COST = 0.08
const SIZE_COST = 0.04

/** On bare wall the contour joins the surrounding holds, and has gaps between them. */
const WEAK_EDGE_QUANTILE = 0.15
const MIN_EDGE_PER_RADIUS_PX = 0.55

/** Favours a strong edge, with no other edge before it, at a usual hold size. */
function scoreRay(edges: number[]): number[] {
  const strengths = edges.map(edge => edge / (edge + HALF_SCORE_EDGE))
  let crossingCost = 0
  return strengths.map((strength, index) => {
    // An edge spans two samples, so the previous sample is not a crossing.
    if (index > 2) crossingCost += CROSSING_COST * strengths[index - 2] ** 2
    const sizeCost =
      SIZE_COST * Math.log(RADII_PX[index] / DEFAULT_RADIUS_PX) ** 2
    return strength - crossingCost - sizeCost
  })
}

function getHalfExtentPx(contour: number[], axis: keyof Point): number {
  const coordinates = contour.map(
    (radiusIndex, rayIndex) =>
      RADII_PX[radiusIndex] * DIRECTIONS[rayIndex][axis]
  )
  return (Math.max(...coordinates) - Math.min(...coordinates)) / 2
}

/**
 * Returns the radius of the hold that contains `point`, as a fraction of the
 * image width, or a typical hold's radius where there is none. `image` must
 * have the size that `getDetectionSize` returns.
 */
export function fitHoldRadius(image: PixelImage, point: Point): number {
  const edgesByRay = measureRadialEdges(image, point, DIRECTIONS, RADII_PX)
  const contour = traceContour(edgesByRay.map(scoreRay))
  const contourRadiusPx =
    (getHalfExtentPx(contour, 'x') + getHalfExtentPx(contour, 'y')) / 2
  const radiusPx = Math.max(RADIUS_SCALE * contourRadiusPx, MIN_RADIUS_PX)

  const contourEdges = Float32Array.from(
    contour,
    (radiusIndex, rayIndex) => edgesByRay[rayIndex][radiusIndex]
  )
  const isClosed =
    getQuantile(contourEdges, WEAK_EDGE_QUANTILE) >=
    MIN_EDGE_PER_RADIUS_PX * radiusPx
  return normalizeRadius(isClosed ? radiusPx : DEFAULT_RADIUS_PX, image)
}
