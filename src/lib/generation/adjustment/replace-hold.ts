import type { HoldRole } from '@/data/shared/problem'
import { getDistance } from '@/lib/geometry/distance'
import type { SurfaceHold } from '@/lib/geometry/wall-layout'
import { getHandDifficulty } from '@/lib/grading/grade-formula'
import {
  type HoldsByRole,
  listSequenceHolds
} from '@/lib/grading/holds-by-role'

import { createGradePredictor } from './predict-grade'
import { countUnusableFeet } from '../scoring/foot-support'
import { countMovesAfterEnd, MIN_SPACING_M } from '../scoring/quality-checks'
import {
  type GradedProblem,
  gradeProblem,
  isEndAboveStart
} from '../search/graded-problem'
import { findHoldsInRadius, getClearanceM } from '../search/reach-graph'
import type { SearchSpace } from '../search-space'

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
  targetGrade: number,
  maxShiftM: number
): Replacement | null {
  const maxError =
    Math.abs(problem.unclampedGrade - targetGrade) - MIN_GRADE_IMPROVEMENT
  const predictGrade = createGradePredictor(problem, oldHold)
  const candidates = listSubstitutes(
    space,
    problem,
    oldHold,
    targetGrade,
    maxShiftM
  )
    .map(hold => ({ hold, error: Math.abs(predictGrade(hold) - targetGrade) }))
    .filter(({ error }) => error < maxError)
    .sort((first, second) => first.error - second.error)

  let gradedCount = 0
  for (const { hold: newHold } of candidates) {
    if (!canReplace(problem, oldHold, newHold, space.reachM)) continue
    const newProblem = replaceHold(space, problem, oldHold, newHold)
    if (
      newProblem &&
      Math.abs(newProblem.unclampedGrade - targetGrade) < maxError
    ) {
      return { oldHold, newHold, problem: newProblem }
    }
    gradedCount += 1
    if (gradedCount === MAX_GRADED_CANDIDATE_COUNT) break
  }
  return null
}

/** Returns the holds within `radiusM` that the zones and rules allow instead of `oldHold`. */
function listSubstitutes(
  { allowedHolds, rules }: SearchSpace,
  { holds, unclampedGrade }: GradedProblem,
  oldHold: SurfaceHold,
  targetGrade: number,
  radiusM: number
): SurfaceHold[] {
  if (listSequenceHolds(rules.forcedHolds).includes(oldHold)) return []

  const role = getRole(holds, oldHold)
  // A manual problem may start or end outside the zones.
  const isInZone = role !== 'hand' && allowedHolds[role].includes(oldHold)
  // An easier problem never gets a poorer hold, nor a harder one a better hold.
  const direction = Math.sign(targetGrade - unclampedGrade)
  const oldDifficulty = getHandDifficulty(oldHold)
  return findHoldsInRadius(
    isInZone ? allowedHolds[role] : allowedHolds.hand,
    oldHold.positionM,
    radiusM
  ).filter(
    hold =>
      direction * (hold.difficulty - oldDifficulty) >= 0 && hold !== oldHold
  )
}

function getRole(holds: HoldsByRole, hold: SurfaceHold): HoldRole {
  if (holds.start.includes(hold)) return 'start'
  return holds.end.includes(hold) ? 'end' : 'hand'
}

/** Returns null if the replacement would damage the problem's structure. */
function replaceHold(
  space: SearchSpace,
  problem: GradedProblem,
  oldHold: SurfaceHold,
  newHold: SurfaceHold
): GradedProblem | null {
  const { holds } = problem
  const role = getRole(holds, oldHold)
  const newProblem = gradeProblem(space.baseGrade, {
    ...holds,
    [role]: holds[role].map(hold => (hold === oldHold ? newHold : hold))
  })
  return keepsStructure(problem, newProblem) ? newProblem : null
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
