import { fitEllipse } from './ellipse'
import type { Region } from './region'

/** A smaller part is a detail of one hold, such as its bolt hole or its tape. */
const MIN_PART_AREA_RATIO = 0.2
const MIN_PART_AREA_PX = 100
/** A cut across a single hold is at least 2 of its minor radii long. */
const MAX_NECK_TO_RADIUS_RATIO = 1.5

/** Splits touching holds of one colour where their outline narrows to a neck. */
export function splitAtNecks(region: Region): Region[] {
  if (!region.parts) return [region]
  const { larger, smaller, boundaryLength } = region.parts

  if (
    smaller.area < Math.max(MIN_PART_AREA_RATIO * region.area, MIN_PART_AREA_PX)
  ) {
    const lobes = splitAtNecks(larger)
    return lobes.length > 1 ? lobes : [region]
  }

  const minorRadius = Math.min(
    fitEllipse(larger).minorRadius,
    fitEllipse(smaller).minorRadius
  )
  return boundaryLength < MAX_NECK_TO_RADIUS_RATIO * minorRadius
    ? [larger, smaller].flatMap(splitAtNecks)
    : [region]
}
