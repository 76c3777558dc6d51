import {
  type HoldsByRole,
  listSequenceHolds
} from '@/lib/grading/holds-by-role'
import { getMoveCount } from '@/lib/grading/move-order'

import type { GradedProblem } from './graded-problem'
import { getClearanceM } from './select-hold'

export const MIN_SPACING_M = 0.2
const MIN_NEEDED_MOVE_RATIO = 0.6
/** On a grid of holds, equal distances differ by rounding errors. */
const DISTANCE_TOLERANCE_M = 1e-6

/** Returns the number of hand holds too near another hold of the sequence. */
export function countCrowdedHolds(holds: HoldsByRole): number {
  const sequence = listSequenceHolds(holds)
  return holds.hand.filter(hold => {
    const otherHolds = sequence.filter(other => other !== hold)
    return getClearanceM(hold, otherHolds) < MIN_SPACING_M
  }).length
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

/** Returns the number of hand holds whose move number differs from their listed order. */
export function countReorderedMoves({
  holds,
  moveOrder
}: GradedProblem): number {
  return holds.hand.filter((hold, index) => moveOrder.moves[index].to !== hold)
    .length
}
