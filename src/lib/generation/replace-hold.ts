import { HOLD_ROLES } from '@/data/shared/problem'
import { getDistance } from '@/lib/geometry/distance'
import type { SurfaceHold } from '@/lib/geometry/wall-layout'
import {
  getHandDifficulty,
  GRADES_PER_DIFFICULTY,
  GRADES_PER_MAX_MOVE_M,
  GRADES_PER_MEAN_MOVE_M
} from '@/lib/grading/grade-formula'
import { listSequenceHolds } from '@/lib/grading/holds-by-role'

import { countUnusableFeet } from './foot-support'
import {
  type GradedProblem,
  gradeProblem,
  isEndAboveStart
} from './graded-problem'
import { countMovesAfterEnd, MIN_SPACING_M } from './quality-checks'
import { findHoldsInRadius } from './reach-graph'
import type { SearchSpace } from './search-space'
import { getClearanceM } from './select-hold'

/** A replacement farther away than this would change the line. */
const MAX_SHIFT_M = 0.45
const MAX_GRADED_CANDIDATE_COUNT = 3
const MIN_GRADE_IMPROVEMENT = 0.02

export interface Replacement {
  oldHold: SurfaceHold
  newHold: SurfaceHold
  problem: GradedProblem
}

/** Returns a nearby substitute for `oldHold` that brings the grade nearer to `targetGrade`. */
export function findReplacement(
  space: SearchSpace,
  problem: GradedProblem,
  oldHold: SurfaceHold,
  targetGrade: number
): Replacement | null {
  const { holds } = problem
  const role = HOLD_ROLES.find(role => holds[role].includes(oldHold))
  if (!role || listSequenceHolds(space.rules.forcedHolds).includes(oldHold))
    return null

  // A manual problem may start or end outside the zones.
  const allowedHolds =
    role !== 'hand' && space.allowedHolds[role].includes(oldHold)
      ? space.allowedHolds[role]
      : space.allowedHolds.hand
  const maxError =
    Math.abs(problem.unclampedGrade - targetGrade) - MIN_GRADE_IMPROVEMENT
  const predictGrade = createGradePredictor(problem, oldHold)
  const candidates = findHoldsInRadius(
    allowedHolds,
    oldHold.positionM,
    MAX_SHIFT_M
  )
    .map(hold => ({ hold, error: Math.abs(predictGrade(hold) - targetGrade) }))
    .filter(({ error }) => error < maxError)
    .sort((first, second) => first.error - second.error)

  let gradedCount = 0
  for (const { hold: newHold } of candidates) {
    if (!canReplace(problem, oldHold, newHold, space.reachM)) continue
    const newProblem = gradeProblem(space.baseGrade, {
      ...holds,
      [role]: holds[role].map(hold => (hold === oldHold ? newHold : hold))
    })
    if (
      Math.abs(newProblem.unclampedGrade - targetGrade) < maxError &&
      keepsStructure(problem, newProblem)
    ) {
      return { oldHold, newHold, problem: newProblem }
    }
    if (++gradedCount === MAX_GRADED_CANDIDATE_COUNT) break
  }
  return null
}

/** Predicts the grade in constant time, assuming that the move order stays the same. */
function createGradePredictor(
  { holds, moveOrder, unclampedGrade }: GradedProblem,
  oldHold: SurfaceHold
): (newHold: SurfaceHold) => number {
  const { moves, maxMoveDistanceM } = moveOrder
  const holdCount = listSequenceHolds(holds).length
  const changedMoves = moves.filter(
    ({ from, to }) => from === oldHold || to === oldHold
  )
  const otherMaxM = moves.reduce(
    (max, move) =>
      changedMoves.includes(move) ? max : Math.max(max, move.distanceM),
    0
  )
  const oldDifficulty = getHandDifficulty(oldHold)
  return newHold => {
    let maxM = otherMaxM
    let addedM = 0
    for (const { from, to, distanceM } of changedMoves) {
      const newDistanceM = getDistance(
        (from === oldHold ? to : from).positionM,
        newHold.positionM
      )
      maxM = Math.max(maxM, newDistanceM)
      addedM += newDistanceM - distanceM
    }
    return (
      unclampedGrade +
      (GRADES_PER_DIFFICULTY * (newHold.difficulty - oldDifficulty)) /
        holdCount +
      (GRADES_PER_MEAN_MOVE_M * addedM) / moves.length +
      GRADES_PER_MAX_MOVE_M * (maxM - maxMoveDistanceM)
    )
  }
}

/** Checks the spacing, and that no move exceeds `reachM` or grows if it already does. */
function canReplace(
  { holds, moveOrder }: GradedProblem,
  oldHold: SurfaceHold,
  newHold: SurfaceHold,
  reachM: number
): boolean {
  const otherHolds = listSequenceHolds(holds)
  const index = otherHolds.indexOf(oldHold)
  otherHolds.splice(index, 1)
  const linkedHolds = otherHolds.slice(Math.max(index - 1, 0), index + 1)
  for (const { from, to } of moveOrder.moves) {
    if (from === oldHold) linkedHolds.push(to)
    if (to === oldHold) linkedHolds.push(from)
  }
  return (
    linkedHolds.every(
      ({ positionM }) =>
        getDistance(positionM, newHold.positionM) <=
        Math.max(reachM, getDistance(positionM, oldHold.positionM))
    ) &&
    !holds.foot.includes(newHold) &&
    getClearanceM(newHold, otherHolds) >= MIN_SPACING_M
  )
}

function keepsStructure(before: GradedProblem, after: GradedProblem): boolean {
  return (
    (isEndAboveStart(after.holds) || !isEndAboveStart(before.holds)) &&
    countMovesAfterEnd(after) <= countMovesAfterEnd(before) &&
    countUnusableFeet(after.holds) <= countUnusableFeet(before.holds)
  )
}
