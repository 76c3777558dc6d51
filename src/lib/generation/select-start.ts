import { getDistance } from '@/lib/geometry/distance'
import type { SurfaceHold } from '@/lib/geometry/wall-layout'
import type { Random } from '@/lib/random/seeded-random'

import { isSupporting } from './foot-support'
import type { Plan } from './plan-problem'
import { findHeightIndex, findHoldsInRadius } from './reach-graph'
import type { SearchSpace } from './search-space'
import { selectHold } from './select-hold'

/** Above the 60 % of human-set problems, since not every hold has a partner. */
const START_PAIR_PROBABILITY = 0.85
const PAIR_DISTANCE_M = 0.55
const PAIR_SEARCH_RADIUS_M = 0.3
const MAX_PAIR_DIFFICULTY_ERROR = 1.5
/** A second hold must not shorten the adjacent move to less than this part. */
const MIN_PAIR_CLEARANCE_RATIO = 0.7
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
  const { space, plan, random } = context
  const [{ forcedHold }, { positionM: nextM }] = plan.steps
  const isPair =
    space.rules.forcedHolds.start.length > 1 ||
    random() < START_PAIR_PROBABILITY
  const first = forcedHold ?? selectFirstHold(context, isPair)
  if (!first || !space.allowedHolds.start.includes(first)) return null
  if (!isPair) return [first]

  // Preferably the pair straddles the line, with the next hold above both hands.
  const side = nextM.x < first.positionM.x ? -1 : 1
  const second =
    selectPairHold(context, 'start', [first], side) ??
    selectPairHold(context, 'start', [first], -side)
  if (!second) return [first]
  const isFirstNearer =
    getDistance(first.positionM, nextM) < getDistance(second.positionM, nextM)
  return isFirstNearer ? [second, first] : [first, second]
}

function selectFirstHold(
  { space, plan, random, noise }: TryContext,
  isPair: boolean
): SurfaceHold | null {
  const { start, foot } = space.allowedHolds
  const [{ positionM }] = plan.steps
  const difficulty = plan.difficulty + (isPair ? 0 : MATCHED_DIFFICULTY_OFFSET)
  const lowerHolds = foot.slice(0, findHeightIndex(foot, positionM.y))
  return selectHold(start, { positionM, difficulty }, hold => {
    const hasFoot = lowerHolds.some(lowerHold => isSupporting(lowerHold, hold))
    return (hasFoot ? 0 : NO_FOOT_COST) + noise * random()
  })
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
  const adjacentM =
    plan.steps[role === 'start' ? 1 : plan.steps.length - 2].positionM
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
              MAX_PAIR_DIFFICULTY_ERROR &&
            getDistance(hold.positionM, adjacentM) >=
              MIN_PAIR_CLEARANCE_RATIO * plan.moveDistanceM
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
