import type { Point } from '@/data/shared/wall'
import { clampToRange } from '@/lib/geometry/clamp'
import { getDistance } from '@/lib/geometry/distance'
import type { SurfaceHold } from '@/lib/geometry/wall-layout'
import type { HoldsByRole } from '@/lib/grading/holds-by-role'

import { findNearestIndex, getNearestDistance } from '../polyline'
import { IDEAL_FOOT_DROP_M } from '../scoring/foot-support'
import type { SearchSpace } from '../search-space'

const MAX_LINE_COUNT = 10
const ACCEPTED_DETOUR_M = 0.3

export interface Waypoint {
  positionM: Point
  forcedHold: SurfaceHold | null
}

/** Returns the best of a few lines; without forced holds, the first. */
export function pickLineNearForcedHolds(
  forcedHolds: HoldsByRole,
  createLine: () => Point[]
): Point[] {
  let bestLine = createLine()
  let bestDetourM = getDetourM(forcedHolds, bestLine)
  for (
    let count = 1;
    count < MAX_LINE_COUNT && bestDetourM > ACCEPTED_DETOUR_M;
    count++
  ) {
    const line = createLine()
    const detourM = getDetourM(forcedHolds, line)
    if (detourM < bestDetourM) {
      bestLine = line
      bestDetourM = detourM
    }
  }
  return bestLine
}

/** Returns the largest distance between a forced hold and its part of `line`. */
function getDetourM(
  { start, hand, foot, end }: HoldsByRole,
  line: Point[]
): number {
  return Math.max(
    0,
    ...start.map(hold => getDistance(line[0], hold.positionM)),
    ...hand.map(hold => getNearestDistance(line, hold.positionM)),
    ...foot.map(({ positionM: { x, y } }) =>
      getNearestDistance(line, { x, y: y + IDEAL_FOOT_DROP_M })
    ),
    ...end.map(hold => getDistance(line[line.length - 1], hold.positionM))
  )
}

/** Gives each forced hold a waypoint of its own, near its position. */
export function assignForcedHolds(
  { rules, allowedHolds }: SearchSpace,
  points: Point[]
): Waypoint[] {
  const { start, hand, end } = rules.forcedHolds
  const endIndex = points.length - 1
  const waypoints = points.map<Waypoint>(positionM => ({
    positionM,
    forcedHold: null
  }))
  waypoints[0].forcedHold = start[0] ?? null
  waypoints[endIndex].forcedHold = end[0] ?? null
  if (hand.length === 0) return waypoints

  const entries = hand
    .map(hold => ({
      hold,
      nearestIndex: findNearestIndex(points, hold.positionM)
    }))
    .sort((first, second) => first.nearestIndex - second.nearestIndex)
  const canStart = allowedHolds.start.includes(entries[0].hold)
  const canEnd = allowedHolds.end.includes(entries[entries.length - 1].hold)
  let minIndex = canStart ? 0 : 1
  // Leaves one waypoint for each later entry.
  let maxIndex = endIndex - entries.length + (canEnd ? 1 : 0)
  for (const { hold, nearestIndex } of entries) {
    const index = clampToRange(nearestIndex, minIndex, maxIndex)
    waypoints[Math.max(index, 0)].forcedHold = hold
    minIndex = index + 1
    maxIndex += 1
  }
  return waypoints
}
