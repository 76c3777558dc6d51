import type { Point } from '@/data/shared/wall'
import { isHandHold, MAX_PATH_DISTANCE_M } from '@/lib/generation/search-space'
import { getDistance } from '@/lib/geometry/distance'
import type { WallLayout } from '@/lib/geometry/wall-layout'
import { createSurfaceProjection } from '@/lib/geometry/wall-surface'

/** Returns the distance from `imagePoint` to the nearest hand hold. */
function getHoldDistanceM(layout: WallLayout, imagePoint: Point): number {
  const pointM = createSurfaceProjection(layout)(imagePoint)
  return Math.min(
    ...layout.holds
      .filter(isHandHold)
      .map(hold => getDistance(hold.positionM, pointM))
  )
}

/** Moves a first point that has no hand hold in range to the path's first closest approach. */
function trimLeadingPoints(layout: WallLayout, points: Point[]): Point[] {
  if (getHoldDistanceM(layout, points[0]) <= MAX_PATH_DISTANCE_M) return points

  const startIndex = points.slice(0, -1).findIndex((point, index) => {
    const distanceM = getHoldDistanceM(layout, point)
    return (
      distanceM <= MAX_PATH_DISTANCE_M &&
      distanceM <= getHoldDistanceM(layout, points[index + 1])
    )
  })
  return startIndex === -1 ? points : points.slice(startIndex)
}

/**
 * Removes the ends of a stroke that overshoots the hand holds, because the
 * generator needs a hand hold near each end of a path.
 */
export function trimPath(layout: WallLayout, points: Point[]): Point[] {
  const reversedPoints = [...trimLeadingPoints(layout, points)].reverse()
  return trimLeadingPoints(layout, reversedPoints).reverse()
}
