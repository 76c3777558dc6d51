import type { ProblemHold } from '@/data/shared/problem'
import type { WallLayout } from '@/lib/geometry/wall-layout'

import {
  clampGrade,
  getBaseGrade,
  getMeanDifficulty,
  getUnclampedGrade
} from './grade-formula'
import { groupHoldsByRole, listSequenceHolds } from './holds-by-role'
import { getMoveCount, getMoveOrder, type MoveOrder } from './move-order'

export interface ProblemMeasurements extends MoveOrder {
  moveCount: number
  /** Unrounded, 0–12. Null until the hands have at least one move. */
  estimatedGrade: number | null
}

/** Accepts incomplete problems, and ignores holds absent from `layout`. */
export function measureProblem(
  layout: WallLayout,
  problemHolds: ProblemHold[],
  wallGradeOffset: number
): ProblemMeasurements {
  const holds = groupHoldsByRole(layout, problemHolds)
  const moveOrder = getMoveOrder(holds)
  const moveCount = getMoveCount(holds)
  if (moveOrder.moves.length === 0) {
    return { ...moveOrder, moveCount, estimatedGrade: null }
  }

  const grade = getUnclampedGrade(
    getBaseGrade(layout.angleDeg, wallGradeOffset),
    getMeanDifficulty(listSequenceHolds(holds)),
    moveOrder
  )
  return { ...moveOrder, moveCount, estimatedGrade: clampGrade(grade) }
}
