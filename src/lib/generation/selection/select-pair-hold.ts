import { getDistance } from '@/lib/geometry/distance'
import type { SurfaceHold } from '@/lib/geometry/wall-layout'

import { selectHold } from './select-hold'
import type { TryContext } from './try-context'
import { findHoldsInRadius } from '../search/reach-graph'

const PAIR_DISTANCE_M = 0.55
const PAIR_SEARCH_RADIUS_M = 0.3
const MAX_PAIR_DIFFICULTY_ERROR = 1.5
/** A second hold must not shorten the adjacent move to less than this part. */
const MIN_PAIR_CLEARANCE_RATIO = 0.7

/** Returns a hold for the other hand, left (-1) or right (1) of the last hold of `sequence`. */
export function selectPairHold(
  { space, plan }: TryContext,
  role: 'start' | 'end',
  sequence: SurfaceHold[],
  side: number
): SurfaceHold | null {
  const { allowedHolds, bodyScale, reachM, rules } = space
  const firstM = sequence[sequence.length - 1].positionM
  const positionM = {
    x: firstM.x + side * PAIR_DISTANCE_M * bodyScale,
    y: firstM.y
  }
  const adjacentM =
    plan.steps[role === 'start' ? 1 : plan.steps.length - 2].positionM

  const fitsPlan = (hold: SurfaceHold): boolean =>
    Math.abs(hold.difficulty - plan.difficulty) <= MAX_PAIR_DIFFICULTY_ERROR &&
    getDistance(hold.positionM, adjacentM) >=
      MIN_PAIR_CLEARANCE_RATIO * plan.moveDistanceM
  const isAvailable = (hold: SurfaceHold): boolean =>
    !sequence.includes(hold) &&
    !rules.forcedHolds.hand.includes(hold) &&
    getDistance(firstM, hold.positionM) <= reachM

  const nearbyHolds = findHoldsInRadius(
    allowedHolds[role],
    positionM,
    PAIR_SEARCH_RADIUS_M
  )
  const forcedHolds = rules.forcedHolds[role]
  const candidates =
    forcedHolds.length > 0 ? forcedHolds : nearbyHolds.filter(fitsPlan)
  const target = { positionM, difficulty: plan.difficulty }
  return selectHold(candidates.filter(isAvailable), target, () => 0)
}
