import type { SurfaceHold } from '@/lib/geometry/wall-layout'
import {
  type HoldsByRole,
  listSequenceHolds
} from '@/lib/grading/holds-by-role'

import { findHeightIndex } from '../search/reach-graph'

const MIN_FOOT_DROP_M = 0.4
export const IDEAL_FOOT_DROP_M = 0.95
const MAX_FOOT_DROP_M = 1.5
const MAX_FOOT_SIDE_OFFSET_M = 0.9

/** Returns whether a climber can stand on `foot` while holding `hand`. */
export function isSupporting(foot: SurfaceHold, hand: SurfaceHold): boolean {
  const dropM = hand.positionM.y - foot.positionM.y
  return (
    dropM >= MIN_FOOT_DROP_M &&
    dropM <= MAX_FOOT_DROP_M &&
    Math.abs(hand.positionM.x - foot.positionM.x) <= MAX_FOOT_SIDE_OFFSET_M
  )
}

/** Returns whether any of `sortedHolds`, lowest first, supports `hand`. */
export function hasSupport(
  sortedHolds: SurfaceHold[],
  hand: SurfaceHold
): boolean {
  const { y } = hand.positionM
  let index = findHeightIndex(sortedHolds, y - MAX_FOOT_DROP_M)
  for (; sortedHolds[index]?.positionM.y <= y - MIN_FOOT_DROP_M; index++) {
    if (isSupporting(sortedHolds[index], hand)) return true
  }
  return false
}

/** Returns the holds that need a foot: the highest start hold and the hand holds. */
export function listLoadedHolds({ start, hand }: HoldsByRole): SurfaceHold[] {
  const highestStart = start.reduce((first, second) =>
    second.positionM.y > first.positionM.y ? second : first
  )
  return [highestStart, ...hand]
}

/** Feet may use every hold of the problem. */
export function listUnsupportedHolds(holds: HoldsByRole): SurfaceHold[] {
  const footholds = holds.foot.concat(listSequenceHolds(holds))
  return listLoadedHolds(holds).filter(
    hand => !footholds.some(foot => isSupporting(foot, hand))
  )
}

/** Returns the number of foot-only holds that support no start or hand hold. */
export function countUnusableFeet({ start, hand, foot }: HoldsByRole): number {
  const handHolds = start.concat(hand)
  return foot.filter(
    footHold => !handHolds.some(hold => isSupporting(footHold, hold))
  ).length
}
