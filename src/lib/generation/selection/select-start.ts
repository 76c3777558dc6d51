import { getDistance } from '@/lib/geometry/distance'
import type { SurfaceHold } from '@/lib/geometry/wall-layout'

import { selectHold } from './select-hold'
import { selectPairHold } from './select-pair-hold'
import { MATCHED_DIFFICULTY_OFFSET, type TryContext } from './try-context'
import { isSupporting } from '../scoring/foot-support'
import { findHeightIndex } from '../search/reach-graph'

/** Above the 60 % of human-set problems, since not every hold has a partner. */
const START_PAIR_PROBABILITY = 0.85
const NO_FOOT_COST = 6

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
