import { getDistance } from '@/lib/geometry/distance'
import type { SurfaceHold } from '@/lib/geometry/wall-layout'
import type { Random } from '@/lib/random/seeded-random'

import { isSupporting } from './foot-support'
import type { Plan } from './plan-problem'
import { findHoldsInRadius } from './reach-graph'
import type { SearchSpace } from './search-space'
import { selectHold } from './select-hold'

const START_PAIR_PROBABILITY = 0.7
const PAIR_DISTANCE_M = 0.5
const PAIR_SEARCH_RADIUS_M = 0.27
const MAX_PAIR_DIFFICULTY_ERROR = 1.5
const NO_FOOT_COST = 4
/** Both hands share a single start or end hold, so it should be a better one. */
export const MATCHED_DIFFICULTY_OFFSET = -0.6

/** The inputs of one try. */
export interface TryContext {
  space: SearchSpace
  plan: Plan
  random: Random
  /** The upper limit of the random cost that each hold gets. */
  noise: number
}

/** Returns one or two start holds. The first move leaves from the last one. */
export function selectStartHolds(context: TryContext): SurfaceHold[] | null {
  const { space, plan, random, noise } = context
  const [{ positionM, forcedHold }, nextStep] = plan.steps
  const isPair =
    space.rules.forcedHolds.start.length > 1 ||
    random() < START_PAIR_PROBABILITY
  const difficulty = plan.difficulty + (isPair ? 0 : MATCHED_DIFFICULTY_OFFSET)
  const footholds = findHoldsInRadius(
    space.allowedHolds.foot,
    { x: positionM.x, y: positionM.y - 1.5 },
    1.5
  )
  const first = selectHold(
    forcedHold
      ? space.allowedHolds.start.filter(hold => hold === forcedHold)
      : space.allowedHolds.start,
    { positionM, difficulty },
    hold =>
      noise * random() +
      (footholds.some(foot => isSupporting(foot, hold)) ? 0 : NO_FOOT_COST)
  )
  if (!first) return null

  // The pair straddles the line, so that the next hold is above both hands.
  const side = nextStep.positionM.x < first.positionM.x ? -1 : 1
  const isTraverse =
    nextStep.positionM.y - first.positionM.y < 0.7 * plan.moveDistanceM
  const second = isPair
    ? selectPairHold(context, 'start', [first], isTraverse ? -side : side)
    : null
  if (!second) return [first]
  const isFirstNearer =
    getDistance(first.positionM, nextStep.positionM) <
    getDistance(second.positionM, nextStep.positionM)
  return isFirstNearer ? [second, first] : [first, second]
}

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
  const candidates =
    rules.forcedHolds[role].length > 0
      ? rules.forcedHolds[role]
      : findHoldsInRadius(
          allowedHolds[role],
          positionM,
          PAIR_SEARCH_RADIUS_M
        ).filter(
          hold =>
            Math.abs(hold.difficulty - plan.difficulty) <=
            MAX_PAIR_DIFFICULTY_ERROR
        )
  return selectHold(
    candidates,
    { positionM, difficulty: plan.difficulty },
    hold => {
      const isUsed =
        sequence.includes(hold) || rules.forcedHolds.hand.includes(hold)
      return isUsed || getDistance(firstM, hold.positionM) > reachM
        ? Infinity
        : 0
    }
  )
}
