import { getDistance } from '@/lib/geometry/distance'
import type { SurfaceHold } from '@/lib/geometry/wall-layout'
import {
  type HoldsByRole,
  listSequenceHolds
} from '@/lib/grading/holds-by-role'
import type { SlicedTask } from '@/lib/scheduling/sliced-task'

import { createMoveCost } from './move-cost'
import { selectEndHolds } from './select-end'
import { getSearchRadiusM, selectHold } from './select-hold'
import { selectStartHolds } from './select-start'
import { getNextDifficulty, type TryContext } from './try-context'
import { findHoldsInRadius } from '../search/reach-graph'

/** Follows the plan through the reach graph. Returns null at a dead end. */
export function* buildSequence(
  context: TryContext
): SlicedTask<HoldsByRole | null> {
  const start = selectStartHolds(context)
  if (!start) return null

  const sequence = [...start]
  const endIndex = context.plan.steps.length - 1
  for (let stepIndex = 1; stepIndex < endIndex; stepIndex++) {
    const hold = selectHandHold(context, sequence, stepIndex)
    if (!hold) return null
    sequence.push(hold)
    yield stepIndex / endIndex
  }

  const end = selectEndHolds(context, start, sequence)
  if (!end) return null
  const usesForcedHolds = listSequenceHolds(
    context.space.rules.forcedHolds
  ).every(hold => sequence.includes(hold) || end.includes(hold))
  return usesForcedHolds
    ? { start, hand: sequence.slice(start.length), foot: [], end }
    : null
}

function selectHandHold(
  context: TryContext,
  sequence: SurfaceHold[],
  stepIndex: number
): SurfaceHold | null {
  const { space, plan, noise } = context
  const { positionM, forcedHold } = plan.steps[stepIndex]
  const getMoveCost = createMoveCost(context, sequence)
  if (forcedHold) return getMoveCost(forcedHold) < Infinity ? forcedHold : null

  const target = { positionM, difficulty: getNextDifficulty(context, sequence) }
  const reservedHolds = listSequenceHolds(space.rules.forcedHolds)
  const getCost = (hold: SurfaceHold): number =>
    reservedHolds.includes(hold) ||
    !canFinish(context, sequence, hold, stepIndex)
      ? Infinity
      : getMoveCost(hold)
  // The few holds around the target nearly always include the best neighbour.
  const nearbyHolds = findHoldsInRadius(
    space.allowedHolds.hand,
    positionM,
    getSearchRadiusM(noise)
  )
  return (
    selectHold(nearbyHolds, target, getCost) ??
    selectHold(
      space.graph.getNeighbors(sequence[sequence.length - 1]),
      target,
      getCost
    )
  )
}

/** Returns whether an unused end hold is still in range of the remaining moves. */
function canFinish(
  { space, plan }: TryContext,
  sequence: SurfaceHold[],
  hold: SurfaceHold,
  stepIndex: number
): boolean {
  const rangeM = (plan.steps.length - 1 - stepIndex) * space.reachM
  const endHolds = space.allowedHolds.end
  if (endHolds[0].positionM.y - hold.positionM.y > rangeM) return false
  return endHolds.some(
    end =>
      getDistance(hold.positionM, end.positionM) <= rangeM &&
      end !== hold &&
      !sequence.includes(end)
  )
}
