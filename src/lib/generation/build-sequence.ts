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
import { getClearanceM, selectHold } from './select-hold'
import {
  MATCHED_DIFFICULTY_OFFSET,
  selectPairHold,
  selectStartHolds,
  type TryContext
} from './select-start'

const END_PAIR_PROBABILITY = 0.15
const MAX_DIFFICULTY_CORRECTION = 0.7
/** An earlier hold nearer than this many planned moves makes a move skippable. */
const MIN_CLEARANCE_RATIO = 1.35

const COST_WEIGHTS = {
  distanceError: 6,
  skippableMove: 4,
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
  const { space, plan } = context
  const { positionM, forcedHold } = plan.steps[stepIndex]
  const neighbors = space.graph.getNeighbors(sequence[sequence.length - 1])
  if (forcedHold)
    return neighbors.includes(forcedHold) && !sequence.includes(forcedHold)
      ? forcedHold
      : null

  const reservedHolds = listSequenceHolds(space.rules.forcedHolds)
  const getMoveCost = createMoveCost(context, sequence)
  return selectHold(
    neighbors,
    { positionM, difficulty: getNextDifficulty(context, sequence) },
    hold =>
      !reservedHolds.includes(hold) && canFinish(context, hold, stepIndex)
        ? getMoveCost(hold)
        : Infinity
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
    space.allowedHolds.end,
    { positionM, difficulty },
    hold =>
      (!forcedHold || hold === forcedHold) &&
      getDistance(lastM, hold.positionM) <= space.reachM &&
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

/** Returns whether the remaining moves can still rise to the end zone. */
function canFinish(
  { space, plan }: TryContext,
  hold: SurfaceHold,
  stepIndex: number
): boolean {
  const remainingMoveCount = plan.steps.length - 1 - stepIndex
  const riseM = space.allowedHolds.end[0].positionM.y - hold.positionM.y
  return riseM <= remainingMoveCount * space.reachM
}

/** Returns the cost of moving from the last hold of `sequence` to a hold. */
function createMoveCost(
  { plan, random, noise }: TryContext,
  sequence: SurfaceHold[]
): (hold: SurfaceHold) => number {
  const lastM = sequence[sequence.length - 1].positionM
  const earlierHolds = sequence.slice(0, -1)
  return hold => {
    if (sequence.includes(hold)) return Infinity

    const distanceM = getDistance(lastM, hold.positionM)
    const clearanceM = getClearanceM(hold, earlierHolds)
    return (
      COST_WEIGHTS.distanceError * (distanceM / plan.moveDistanceM - 1) ** 2 +
      COST_WEIGHTS.skippableMove *
        Math.max(MIN_CLEARANCE_RATIO - clearanceM / plan.moveDistanceM, 0) +
      COST_WEIGHTS.crowding *
        Number(Math.min(distanceM, clearanceM) < MIN_SPACING_M) +
      COST_WEIGHTS.descentM * Math.max(lastM.y - hold.positionM.y, 0) +
      noise * random()
    )
  }
}
