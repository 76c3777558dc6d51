import { getDistance } from '@/lib/geometry/distance'
import type { SurfaceHold } from '@/lib/geometry/wall-layout'
import {
  getHandDifficulty,
  GRADES_PER_DIFFICULTY,
  GRADES_PER_MAX_MOVE_M,
  GRADES_PER_MEAN_MOVE_M
} from '@/lib/grading/grade-formula'
import { listSequenceHolds } from '@/lib/grading/holds-by-role'

import type { GradedProblem } from '../search/graded-problem'

/** Predicts the grade in constant time, assuming that the move order stays the same. */
export function createGradePredictor(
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
