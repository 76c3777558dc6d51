import type { Circle } from '@/data/shared/wall'
import { getDistance } from '@/lib/geometry/distance'
import type { SlicedTask } from '@/lib/scheduling/sliced-task'

import { fitEllipse, type Region } from './region'

const MIN_AREA_PX = 70
const MAX_AREA_PX = 9000
const MIN_SCORE = 18

/** Returns the best-scoring regions that do not overlap, as circles in pixels. */
export function* selectHolds(regions: Region[]): SlicedTask<Circle[]> {
  const candidates = []
  for (const [index, region] of regions.entries()) {
    if (region.area < MIN_AREA_PX || region.area > MAX_AREA_PX) continue
    const { x, y, majorRadius, minorRadius } = fitEllipse(region)
    const fillRatio = region.area / (Math.PI * majorRadius * minorRadius)
    const edge = region.perimeterGradientSum / region.perimeter
    const score =
      (edge - region.gradientSum / region.area) *
      fillRatio ** 5 *
      Math.sqrt(minorRadius / majorRadius)
    if (score > MIN_SCORE)
      candidates.push({ x, y, radius: (majorRadius + minorRadius) / 2, score })
    yield index / regions.length
  }
  const circles: Circle[] = []
  for (const candidate of candidates.sort(
    (first, second) => second.score - first.score
  )) {
    if (
      circles.every(
        circle =>
          getDistance(circle, candidate) >
          Math.max(circle.radius, candidate.radius)
      )
    )
      circles.push(candidate)
    yield 1
  }
  return circles
}
