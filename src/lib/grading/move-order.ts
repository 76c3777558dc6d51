import { getDistance } from '@/lib/geometry/distance'
import type { SurfaceHold } from '@/lib/geometry/wall-layout'

import { type HoldsByRole, listSequenceHolds } from './holds-by-role'

export interface Move {
  /** The nearest hold among those reached earlier. */
  from: SurfaceHold
  to: SurfaceHold
  distanceM: number
}

/** Both distances are 0 for a problem without moves. */
export interface MoveDistances {
  /** Over all moves except the one to a second end hold. */
  meanMoveDistanceM: number
  /** Over the moves up to and including the first end hold. */
  maxMoveDistanceM: number
}

export interface MoveOrder extends MoveDistances {
  moves: Move[]
}

/** One move per hand hold, plus one for the finish. */
export function getMoveCount(holds: HoldsByRole): number {
  return holds.hand.length + Math.min(holds.end.length, 1)
}

export function getMoveOrder(holds: HoldsByRole): MoveOrder {
  const moves = listMoves(holds)
  let totalDistanceM = 0
  let countedMoveCount = 0
  let maxMoveDistanceM = 0
  let isEndReached = false
  for (const { to, distanceM } of moves) {
    const isEndHold = holds.end.includes(to)
    if (isEndReached && isEndHold) continue

    totalDistanceM += distanceM
    countedMoveCount += 1
    if (!isEndReached) maxMoveDistanceM = Math.max(maxMoveDistanceM, distanceM)
    isEndReached ||= isEndHold
  }
  const meanMoveDistanceM = totalDistanceM / Math.max(countedMoveCount, 1)
  return { moves, meanMoveDistanceM, maxMoveDistanceM }
}

/**
 * Repeatedly adds the hold nearest to any reached hold (Prim's algorithm).
 * A problem without a start hold begins on its first listed hold.
 */
function listMoves(holds: HoldsByRole): Move[] {
  const unreachedHolds = listSequenceHolds(holds)
  const startHolds = unreachedHolds.splice(0, Math.max(holds.start.length, 1))
  const pendingMoves = unreachedHolds.map(to => ({
    from: startHolds[0],
    to,
    distanceM: Infinity
  }))
  for (const hold of startHolds) shortenMoves(pendingMoves, hold)

  const moves: Move[] = []
  while (pendingMoves.length > 0) {
    const move = pendingMoves.reduce(getShorterMove)
    pendingMoves.splice(pendingMoves.indexOf(move), 1)
    shortenMoves(pendingMoves, move.to)
    moves.push(move)
  }
  return moves
}

function getShorterMove(first: Move, second: Move): Move {
  return second.distanceM < first.distanceM ? second : first
}

function shortenMoves(pendingMoves: Move[], reachedHold: SurfaceHold): void {
  pendingMoves.forEach(move => {
    const distanceM = getDistance(reachedHold.positionM, move.to.positionM)
    if (distanceM < move.distanceM) {
      move.from = reachedHold
      move.distanceM = distanceM
    }
  })
}
