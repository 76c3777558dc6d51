import type { SurfaceHold } from '@/lib/geometry/wall-layout'

import { createMoveCost } from './move-cost'
import { selectHold } from './select-hold'
import { selectPairHold } from './select-pair-hold'
import {
  getNextDifficulty,
  MATCHED_DIFFICULTY_OFFSET,
  type TryContext
} from './try-context'
import { isEndAboveStart } from '../search/graded-problem'
import { findHoldsInRadius } from '../search/reach-graph'

const END_PAIR_PROBABILITY = 0.18

/** Returns one or two end holds that follow `sequence`, which begins with `start`. */
export function selectEndHolds(
  context: TryContext,
  start: SurfaceHold[],
  sequence: SurfaceHold[]
): SurfaceHold[] | null {
  const { space, plan, random } = context
  const { positionM, forcedHold } = plan.steps[plan.steps.length - 1]
  const lastM = sequence[sequence.length - 1].positionM
  const isPair =
    space.rules.forcedHolds.end.length > 1 || random() < END_PAIR_PROBABILITY
  const difficulty =
    getNextDifficulty(context, sequence) +
    (isPair ? 0 : MATCHED_DIFFICULTY_OFFSET)
  const getMoveCost = createMoveCost(context, sequence)
  const first = selectHold(
    findHoldsInRadius(space.allowedHolds.end, lastM, space.reachM),
    { positionM, difficulty },
    hold =>
      (!forcedHold || hold === forcedHold) &&
      isEndAboveStart({ start, end: [hold] })
        ? getMoveCost(hold)
        : Infinity
  )
  if (!first) return null

  const side = first.positionM.x < lastM.x ? -1 : 1
  const second = isPair
    ? selectPairHold(context, 'end', [...sequence, first], side)
    : null
  return second && isEndAboveStart({ start, end: [second] })
    ? [first, second]
    : [first]
}
