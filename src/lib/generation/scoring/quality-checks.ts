import { getDistance } from '@/lib/geometry/distance'
import {
  type HoldsByRole,
  listSequenceHolds
} from '@/lib/grading/holds-by-role'
import { getMoveCount } from '@/lib/grading/move-order'

import type { GradedProblem } from '../search/graded-problem'
import { DISTANCE_TOLERANCE_M } from '../search/reach-graph'
import { getClearanceM } from '../selection/select-hold'

export const MIN_SPACING_M = 0.2
const MAX_CROSSING_M = 0.4
const MIN_NEEDED_MOVE_RATIO = 0.6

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

/**
 * Returns, for each hand hold, how much farther the next hold is from it than
 * from the nearest earlier hold. A climber skips a hold with a large detour.
 */
export function getDetoursM({
  holds,
  moveOrder: { moves }
}: GradedProblem): number[] {
  return moves
    .slice(1, holds.hand.length + 1)
    .map(
      (move, index) =>
        getDistance(moves[index].to.positionM, move.to.positionM) -
        move.distanceM
    )
}

/** Returns how often the hands cross, if they alternate and begin with the better hand. */
export function countHandCrossings({ start, hand, end }: HoldsByRole): number {
  const sequence = [start[start.length - 1], ...hand, end[0]]
  const leftFirstOffsetsM = sequence
    .slice(1)
    .map(
      (hold, index) =>
        (hold.positionM.x - sequence[index].positionM.x) *
        (index % 2 === 0 ? 1 : -1)
    )
  return Math.min(
    leftFirstOffsetsM.filter(offsetM => offsetM < -MAX_CROSSING_M).length,
    leftFirstOffsetsM.filter(offsetM => offsetM > MAX_CROSSING_M).length
  )
}
