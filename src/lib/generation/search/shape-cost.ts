import type { Point } from '@/data/shared/wall'
import { getDistance } from '@/lib/geometry/distance'
import type { SurfaceHold } from '@/lib/geometry/wall-layout'

import type { Draft, PassContext } from './draft'
import type { Step } from '../planning/plan-steps'
import { hasSupport } from '../scoring/foot-support'
import { MIN_SPACING_M } from '../scoring/quality-checks'

/** In grades, like the weights in base-cost.ts. */
const COST_WEIGHTS = {
  squaredDistanceError: 1.5,
  riseErrorM: 0.3,
  sideBranchM: 1,
  crowding: 0.75,
  shortcut: 0.25,
  missingFoot: 0.6,
  noise: 0.28
}
/** A move that rises by less than this part of its length goes sideways. */
const MIN_RISE_RATIO = 0.4
/** A direct move to a hold this many steps away is a shortcut. */
const MIN_SHORTCUT_STEP_COUNT = 3

/**
 * Returns the cost of `hold` at step `index` in terms of its two moves, side
 * branches and defects, plus noise. Stops adding terms at `maxCost`.
 */
export function getShapeCost(
  { space, random, planWeight, noiseWeight, defectWeight }: PassContext,
  draft: Draft,
  index: number,
  hold: SurfaceHold,
  maxCost: number
): number {
  const { steps, positionsM } = draft
  const { positionM } = hold
  const previousM = positionsM[index - 1]
  const nextM = positionsM[index + 1]
  const inM = previousM ? getDistance(previousM, positionM) : 0
  const outM = nextM ? getDistance(positionM, nextM) : 0
  const moveCost =
    (previousM
      ? getMoveCost(steps[index], inM, positionM.y - previousM.y)
      : 0) +
    (nextM ? getMoveCost(steps[index + 1], outM, nextM.y - positionM.y) : 0)
  let cost = planWeight * moveCost + noiseWeight * COST_WEIGHTS.noise * random()
  if (cost >= maxCost) return cost

  const moveDistancesM = draft.moveDistancesM.slice()
  if (steps[index].isMove) moveDistancesM[index] = inM
  if (steps[index + 1]?.isMove) moveDistancesM[index + 1] = outM
  if (previousM && nextM) {
    const longerM = Math.max(moveDistancesM[index], moveDistancesM[index + 1])
    const branchM = Math.max(longerM - getDistance(previousM, nextM), 0)
    cost += COST_WEIGHTS.sideBranchM * branchM
  }
  for (let direction = -1; direction <= 1 && cost < maxCost; direction += 2) {
    cost += getProximityCost(
      positionsM,
      moveDistancesM,
      index,
      direction,
      positionM,
      defectWeight
    )
  }
  return cost >= maxCost || hasSupport(space.allowedHolds.foot, hold)
    ? cost
    : cost + defectWeight * COST_WEIGHTS.missingFoot
}

/** Returns the cost of reaching `step` by another length or direction than planned. */
function getMoveCost(step: Step, distanceM: number, riseM: number): number {
  const distanceError =
    (distanceM - step.distanceM) / (distanceM + step.distanceM)
  const riseErrorM = step.isMove
    ? Math.max(MIN_RISE_RATIO * distanceM - riseM, 0)
    : Math.abs(riseM)
  return (
    COST_WEIGHTS.squaredDistanceError * distanceError * distanceError +
    COST_WEIGHTS.riseErrorM * riseErrorM
  )
}

/**
 * Returns the cost of the side branch and the defects that a hold at
 * `positionM` forms with the steps before (`direction` -1) or after (1) `index`.
 * A branch forms where a direct move is shorter than a move that it skips,
 * because the move order takes the shorter one.
 */
function getProximityCost(
  positionsM: Point[],
  moveDistancesM: number[],
  index: number,
  direction: number,
  { x, y }: Point,
  defectWeight: number
): number {
  const maxMoveM = Math.max(...moveDistancesM)
  let maxSkippedM = 0
  let branchM = 0
  let defectCost = 0
  const maxStepCount = direction > 0 ? positionsM.length - 1 - index : index
  for (let stepCount = 1; stepCount <= maxStepCount; stepCount++) {
    const otherIndex = index + direction * stepCount
    const skippedM = moveDistancesM[direction > 0 ? otherIndex : otherIndex + 1]
    if (skippedM > maxSkippedM) maxSkippedM = skippedM
    const otherM = positionsM[otherIndex]
    const deltaY = otherM.y - y
    if (deltaY > maxMoveM || deltaY < -maxMoveM) continue
    const deltaX = otherM.x - x
    const distanceM = Math.sqrt(deltaX * deltaX + deltaY * deltaY)
    if (distanceM > maxMoveM) continue

    if (maxSkippedM - distanceM > branchM) branchM = maxSkippedM - distanceM
    if (distanceM < MIN_SPACING_M) defectCost = COST_WEIGHTS.crowding
    if (stepCount >= MIN_SHORTCUT_STEP_COUNT)
      defectCost ||= COST_WEIGHTS.shortcut
  }
  return COST_WEIGHTS.sideBranchM * branchM + defectWeight * defectCost
}
