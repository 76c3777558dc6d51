import type { HoldRole } from '@/data/shared/problem'
import { clampToRange } from '@/lib/geometry/clamp'
import type { SurfaceHold } from '@/lib/geometry/wall-layout'
import type { Random } from '@/lib/random/seeded-random'

import type { Waypoint } from './forced-holds'
import type { SearchSpace } from '../search-space'

/** Slightly above the shares in human-set problems, since a pair fails more often. */
const PAIR_PROBABILITIES = { start: 0.65, end: 0.14 }
const PAIR_DISTANCE_M = 0.55
/** Both hands share a single start or end hold, so it should be a better one. */
const MATCHED_DIFFICULTY_OFFSET = -0.6

/** The mean values that give the requested grade. */
export interface GradeTargets {
  difficulty: number
  moveDistanceM: number
}

/** The ideal values for one start, hand or end hold. */
export interface Step extends Waypoint {
  role: HoldRole
  difficulty: number
  /** From the previous step. */
  distanceM: number
  /** False for a start hold and a second end hold: their distance has no grade. */
  isMove: boolean
}

/** Returns one step per waypoint, and often a second one for the start or the end. */
export function planSteps(
  space: SearchSpace,
  waypoints: Waypoint[],
  { difficulty, moveDistanceM }: GradeTargets,
  random: Random
): Step[] {
  const { allowedHolds, bodyScale, rules } = space
  const hand = waypoints.slice(1, -1)
  const groups = {
    start: waypoints.slice(0, 1),
    hand,
    end: waypoints.slice(-1)
  }
  for (const role of ['start', 'end'] as const) {
    const forcedHolds = rules.forcedHolds[role]
    const isPair =
      forcedHolds.length > 1 ||
      (allowedHolds[role].length > 1 && random() < PAIR_PROBABILITIES[role])
    if (!isPair) continue
    const adjacent = hand[role === 'start' ? 0 : hand.length - 1]
    const pair = splitWaypoint(space, groups[role][0], adjacent, forcedHolds[1])
    groups[role] = role === 'start' ? pair.reverse() : pair
  }

  return (['start', 'hand', 'end'] as const).flatMap(role =>
    groups[role].map(({ positionM, forcedHold }, index, group) => {
      const isMove = role === 'hand' || (role === 'end' && index === 0)
      return {
        positionM,
        forcedHold,
        role,
        difficulty:
          difficulty + (group.length === 1 ? MATCHED_DIFFICULTY_OFFSET : 0),
        distanceM: isMove ? moveDistanceM : PAIR_DISTANCE_M * bodyScale,
        isMove
      }
    })
  )
}

/** Returns two level waypoints, beginning with the one nearer to `adjacent`. */
function splitWaypoint(
  { bodyScale, horizontalRangeM: { min, max } }: SearchSpace,
  { positionM: { x, y }, forcedHold }: Waypoint,
  adjacent: Waypoint,
  secondForcedHold: SurfaceHold | null = null
): Waypoint[] {
  const radiusM = (PAIR_DISTANCE_M * bodyScale) / 2
  const centerX = clampToRange(x, min + radiusM, max - radiusM)
  const offsetM = adjacent.positionM.x < centerX ? -radiusM : radiusM
  return [
    { positionM: { x: centerX + offsetM, y }, forcedHold },
    { positionM: { x: centerX - offsetM, y }, forcedHold: secondForcedHold }
  ]
}
