import type { ProblemHold } from '@/data/shared/problem'
import { clampToRange } from '@/lib/geometry/clamp'
import type { SurfaceHold, WallLayout } from '@/lib/geometry/wall-layout'
import { clampGrade } from '@/lib/grading/grade-formula'
import {
  groupHoldsByRole,
  type HoldsByRole,
  listSequenceHolds
} from '@/lib/grading/holds-by-role'
import { getMoveOrder } from '@/lib/grading/move-order'

import { findReplacement, type Replacement } from './adjustment/replace-hold'
import type { GenerationOptions } from './generation-request'
import {
  getGradeError,
  type GradedProblem,
  gradeProblem,
  MAX_ROUNDING_ERROR
} from './search/graded-problem'
import { createSearchSpace, type SearchSpace } from './search-space'

const GRADE_STEPS = { easier: -1, harder: 1 }
/** No further hold is replaced once the estimate is this near the target. */
const ACCEPTED_GRADE_ERROR = 0.3
const MIN_GRADE_CHANGE = 0.5
const MAX_REPLACEMENT_COUNT = 8
/** A replacement within the first distance keeps the line. The second serves sparse walls. */
const MAX_SHIFTS_M = [0.45, 0.75]

export type GradeDirection = keyof typeof GRADE_STEPS

interface AdjustmentRequest extends GenerationOptions {
  holds: ProblemHold[]
  direction: GradeDirection
}

export interface GradeAdjustment {
  /** The request's holds in their order, with the replacements applied. */
  holds: ProblemHold[]
  replacements: { oldHoldId: string; newHoldId: string }[]
}

/**
 * Moves the estimate by about one grade, making the most effective replacement
 * first. Returns null if nearby holds cannot move it by half a grade.
 */
export function adjustGrade(
  layout: WallLayout,
  request: AdjustmentRequest
): GradeAdjustment | null {
  const space = createSearchSpace(layout, request)
  const original = gradeProblem(
    space.baseGrade,
    sortByMoveOrder(groupHoldsByRole(layout, request.holds))
  )
  if (original.moveOrder.moves.length === 0) return null

  const targetGrade = getTargetGrade(original.grade, request.direction)
  if (getGradeError(original, targetGrade) < MIN_GRADE_CHANGE) return null

  for (const maxShiftM of MAX_SHIFTS_M) {
    const replacements = findReplacements(
      space,
      original,
      targetGrade,
      maxShiftM
    )
    const adjusted = replacements.at(-1)?.problem ?? original
    if (getGradeError(adjusted, original.grade) >= MIN_GRADE_CHANGE) {
      return applyReplacements(request.holds, replacements)
    }
  }
  return null
}

/** Returns about one grade from `grade`, such that any accepted result rounds to the next grade. */
function getTargetGrade(grade: number, direction: GradeDirection): number {
  const exactGrade = clampGrade(grade + GRADE_STEPS[direction])
  const roundedGrade = Math.round(exactGrade)
  const maxOffset = MAX_ROUNDING_ERROR - ACCEPTED_GRADE_ERROR
  return clampToRange(
    exactGrade,
    roundedGrade - maxOffset,
    roundedGrade + maxOffset
  )
}

function applyReplacements(
  holds: ProblemHold[],
  replacements: Replacement[]
): GradeAdjustment {
  const newIdsByOldId = new Map(
    replacements.map(({ oldHold, newHold }) => [oldHold.id, newHold.id])
  )
  return {
    holds: holds.map(({ holdId, role }) => ({
      holdId: newIdsByOldId.get(holdId) ?? holdId,
      role
    })),
    replacements: Array.from(newIdsByOldId, ([oldHoldId, newHoldId]) => ({
      oldHoldId,
      newHoldId
    }))
  }
}

function sortByMoveOrder(holds: HoldsByRole): HoldsByRole {
  const order = getMoveOrder(holds).moves.map(move => move.to)
  const sortHolds = (roleHolds: SurfaceHold[]): SurfaceHold[] =>
    [...roleHolds].sort(
      (first, second) => order.indexOf(first) - order.indexOf(second)
    )
  return { ...holds, hand: sortHolds(holds.hand), end: sortHolds(holds.end) }
}

/** Each hold is replaced at most once, so none drifts away from the line. */
function findReplacements(
  space: SearchSpace,
  original: GradedProblem,
  targetGrade: number,
  maxShiftM: number
): Replacement[] {
  const getError = (problem: GradedProblem): number =>
    Math.abs(problem.unclampedGrade - targetGrade)
  const replacements: Replacement[] = []
  let problem = original
  let remainingHolds = listSequenceHolds(original.holds)
  while (
    getError(problem) > ACCEPTED_GRADE_ERROR &&
    replacements.length < MAX_REPLACEMENT_COUNT
  ) {
    const best = remainingHolds
      .flatMap(
        hold =>
          findReplacement(space, problem, hold, targetGrade, maxShiftM) ?? []
      )
      .sort(
        (first, second) => getError(first.problem) - getError(second.problem)
      )
      .find(({ newHold }) =>
        replacements.every(({ oldHold }) => oldHold !== newHold)
      )
    if (!best) break
    replacements.push(best)
    problem = best.problem
    remainingHolds = remainingHolds.filter(hold => hold !== best.oldHold)
  }
  return replacements
}
