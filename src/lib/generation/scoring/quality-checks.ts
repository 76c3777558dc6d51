import { getDistance } from '@/lib/geometry/distance'
import { getMeanDifficulty } from '@/lib/grading/grade-formula'
import {
  type HoldsByRole,
  listSequenceHolds
} from '@/lib/grading/holds-by-role'
import { getMoveCount } from '@/lib/grading/move-order'

import type { GradedProblem } from '../search/graded-problem'
import { DISTANCE_TOLERANCE_M, getClearanceM } from '../search/reach-graph'

export const MIN_SPACING_M = 0.2
const MIN_NEEDED_MOVE_RATIO = 0.6
const MAX_DETOUR_M = 0.05
const MAX_DIFFICULTY_ABOVE_MEAN = 1.6
/** In human-set problems, the longest move is about 1.4 times the median. */
const MAX_TO_MEAN_MOVE_RATIO = 1.7

/** Returns whether a hand hold is too near another hold of the sequence. */
export function hasCrowdedHold(holds: HoldsByRole): boolean {
  const terminalHolds = holds.start.concat(holds.end)
  return holds.hand.some((hold, index) => {
    const otherHolds = terminalHolds.concat(holds.hand.slice(0, index))
    return getClearanceM(hold, otherHolds) < MIN_SPACING_M
  })
}

/** Returns whether a climber can skip many moves without making a longer one. */
export function hasShortcut({ holds, moveOrder }: GradedProblem): boolean {
  const maxDistanceM = moveOrder.maxMoveDistanceM + DISTANCE_TOLERANCE_M
  const minMoveCount = MIN_NEEDED_MOVE_RATIO * getMoveCount(holds)
  let frontier = holds.start
  let unreachedHolds = holds.hand.concat(holds.end)
  for (let moveCount = 1; moveCount < minMoveCount; moveCount++) {
    frontier = unreachedHolds.filter(
      hold => getClearanceM(hold, frontier) <= maxDistanceM
    )
    if (frontier.some(hold => holds.end.includes(hold))) return true
    unreachedHolds = unreachedHolds.filter(hold => !frontier.includes(hold))
  }
  return false
}

/** Returns the number of hand holds that the move order reaches after an end hold. */
export function countMovesAfterEnd({
  holds,
  moveOrder: { moves }
}: GradedProblem): number {
  const endIndex = moves.findIndex(move => holds.end.includes(move.to))
  return endIndex < 0 ? 0 : holds.hand.length - endIndex
}

/** Returns whether a hand hold lies off the line, so that a climber would skip it. */
export function hasDetour({
  holds,
  moveOrder: { moves }
}: GradedProblem): boolean {
  return holds.hand.some((hold, index) => {
    const { to, distanceM } = moves[index + 1]
    return (
      moves[index].to !== hold ||
      getDistance(hold.positionM, to.positionM) > distanceM + MAX_DETOUR_M
    )
  })
}

/** Returns whether one hold is much poorer, or one move much longer, than the rest. */
export function hasOutlier({ holds, moveOrder }: GradedProblem): boolean {
  const sequence = listSequenceHolds(holds)
  const maxDifficulty = getMeanDifficulty(sequence) + MAX_DIFFICULTY_ABOVE_MEAN
  return (
    sequence.some(hold => hold.difficulty > maxDifficulty) ||
    moveOrder.maxMoveDistanceM >
      MAX_TO_MEAN_MOVE_RATIO * moveOrder.meanMoveDistanceM
  )
}
