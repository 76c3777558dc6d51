import { clampToRange } from '@/lib/geometry/clamp'
import { getDistance } from '@/lib/geometry/distance'
import type { SurfaceHold } from '@/lib/geometry/wall-layout'
import { getMeanDifficulty } from '@/lib/grading/grade-formula'
import {
  type HoldsByRole,
  listSequenceHolds
} from '@/lib/grading/holds-by-role'
import type { SlicedTask } from '@/lib/scheduling/sliced-task'

import { isEndAboveStart } from './graded-problem'
import { MIN_SPACING_M } from './quality-checks'
import { findHoldsInRadius } from './reach-graph'
import { getClearanceM, getSearchRadiusM, selectHold } from './select-hold'
import {
  MATCHED_DIFFICULTY_OFFSET,
  selectPairHold,
  selectStartHolds,
  type TryContext
} from './select-start'

const END_PAIR_PROBABILITY = 0.18
const MAX_DIFFICULTY_CORRECTION = 0.7
/** An earlier hold nearer than this many planned moves makes a move skippable. */
const MIN_CLEARANCE_RATIO = 1.35

const COST_WEIGHTS = {
  distanceError: 6,
  skippableMove: 4,
  sideBranch: 2,
  crowding: 5,
  descentM: 4
}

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

function selectEndHolds(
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

/** Steers the mean difficulty back to the plan, without one very different hold. */
function getNextDifficulty(
  { plan }: TryContext,
  sequence: SurfaceHold[]
): number {
  const deficit =
    (plan.difficulty - getMeanDifficulty(sequence)) * sequence.length
  return (
    plan.difficulty +
    clampToRange(deficit, -MAX_DIFFICULTY_CORRECTION, MAX_DIFFICULTY_CORRECTION)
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
  return space.allowedHolds.end.some(
    end =>
      getDistance(hold.positionM, end.positionM) <= rangeM &&
      end !== hold &&
      !sequence.includes(end)
  )
}

/** Returns the cost of moving from the last hold of `sequence` to a hold. */
function createMoveCost(
  { space, plan, random, noise }: TryContext,
  sequence: SurfaceHold[]
): (hold: SurfaceHold) => number {
  const lastM = sequence[sequence.length - 1].positionM
  const earlierHolds = sequence.slice(0, -1)
  return hold => {
    const distanceM = getDistance(lastM, hold.positionM)
    if (distanceM > space.reachM || sequence.includes(hold)) return Infinity

    const clearanceM = getClearanceM(hold, earlierHolds)
    return (
      COST_WEIGHTS.distanceError * (distanceM / plan.moveDistanceM - 1) ** 2 +
      COST_WEIGHTS.skippableMove *
        Math.max(MIN_CLEARANCE_RATIO - clearanceM / plan.moveDistanceM, 0) +
      COST_WEIGHTS.sideBranch * Number(clearanceM < distanceM) +
      COST_WEIGHTS.crowding *
        Number(Math.min(distanceM, clearanceM) < MIN_SPACING_M) +
      COST_WEIGHTS.descentM * Math.max(lastM.y - hold.positionM.y, 0) +
      noise * random()
    )
  }
}
