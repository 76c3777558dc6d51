import type { ProblemHold } from '@/data/shared/problem'
import type { Move } from '@/lib/grading/move-order'

import { findHoldRole } from './hold-roles'

/** Returns the number of each move. The end holds share one, as they are one move. */
export function getMoveNumbers(moves: Move[], holds: ProblemHold[]): number[] {
  let moveCount = 0
  let finishNumber: number | undefined
  return moves.map(({ to }) => {
    const isEndHold = findHoldRole(holds, to.id) === 'end'
    if (isEndHold && finishNumber) return finishNumber

    moveCount += 1
    if (isEndHold) finishNumber = moveCount
    return moveCount
  })
}
