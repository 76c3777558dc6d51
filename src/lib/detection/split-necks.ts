import { getDistance } from '@/lib/geometry/distance'

import { fitEllipse, getRadiusToward } from './ellipse'
import type { Region } from './region'

/** A smaller part is a detail of one hold, such as its bolt hole or its tape. */
const MIN_PART_AREA_RATIO = 0.2
const MIN_PART_AREA_PX = 100
/** A cut across a single hold is at least 2 of its minor radii long. */
const MAX_NECK_TO_RADIUS_RATIO = 1.5
/** Centre distance over summed radii: 1 for tangent holds, 0.8 for halves of one. */
const MIN_SEPARATION_RATIO = 0.85

function hasNeck(
  first: Region,
  second: Region,
  boundaryLength: number
): boolean {
  const from = fitEllipse(first)
  const to = fitEllipse(second)
  const radiusSum = getRadiusToward(from, to) + getRadiusToward(to, from)
  const minorRadius = Math.min(from.minorRadius, to.minorRadius)
  return (
    boundaryLength < MAX_NECK_TO_RADIUS_RATIO * minorRadius &&
    getDistance(from, to) >= MIN_SEPARATION_RATIO * radiusSum
  )
}

/** Splits touching holds of one colour where their outline narrows to a neck. */
export function splitAtNecks(region: Region): Region[] {
  if (!region.parts) return [region]
  const { larger, smaller, boundaryLength } = region.parts

  const minArea = Math.max(MIN_PART_AREA_RATIO * region.area, MIN_PART_AREA_PX)
  if (smaller.area < minArea) {
    const holds = splitAtNecks(larger)
    return holds.length > 1 ? holds : [region]
  }
  return hasNeck(larger, smaller, boundaryLength)
    ? [larger, smaller].flatMap(splitAtNecks)
    : [region]
}
