import {
  clampGrade,
  getMeanDifficulty,
  getUnclampedGrade
} from '@/lib/grading/grade-formula'
import {
  type HoldsByRole,
  listSequenceHolds
} from '@/lib/grading/holds-by-role'
import { getMoveOrder, type MoveOrder } from '@/lib/grading/move-order'

/** An estimate within this distance of a whole grade rounds to it. */
export const MAX_ROUNDING_ERROR = 0.5

export interface GradedProblem {
  /** Start, hand and end holds are listed in climbing order. */
  holds: HoldsByRole
  moveOrder: MoveOrder
  /** The estimate, 0–12. */
  grade: number
  /** Guides replacements where the estimate is saturated. */
  unclampedGrade: number
}

export function gradeProblem(
  baseGrade: number,
  holds: HoldsByRole
): GradedProblem {
  const moveOrder = getMoveOrder(holds)
  const meanDifficulty = getMeanDifficulty(listSequenceHolds(holds))
  const unclampedGrade = getUnclampedGrade(baseGrade, meanDifficulty, moveOrder)
  return { holds, moveOrder, grade: clampGrade(unclampedGrade), unclampedGrade }
}

export function getGradeError(
  problem: GradedProblem,
  targetGrade: number
): number {
  return Math.abs(problem.grade - targetGrade)
}

export function roundsToGrade(
  problem: GradedProblem,
  targetGrade: number
): boolean {
  return Math.round(problem.grade) === targetGrade
}

/** Also true while either role has no hold. */
export function isEndAboveStart({
  start,
  end
}: Pick<HoldsByRole, 'start' | 'end'>): boolean {
  return (
    start.length === 0 ||
    end.every(endHold =>
      start.some(hold => hold.positionM.y < endHold.positionM.y)
    )
  )
}
