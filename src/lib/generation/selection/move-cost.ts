import { getDistance } from '@/lib/geometry/distance'
import type { SurfaceHold } from '@/lib/geometry/wall-layout'

import { getClearanceM } from './select-hold'
import type { TryContext } from './try-context'
import { MIN_SPACING_M } from '../scoring/quality-checks'

/** An earlier hold nearer than this many planned moves makes a move skippable. */
const MIN_CLEARANCE_RATIO = 1.35

const COST_WEIGHTS = {
  distanceError: 6,
  skippableMove: 4,
  sideBranch: 2,
  crowding: 15,
  descentM: 4
}

/** Returns the cost of moving from the last hold of `sequence` to a hold. */
export function createMoveCost(
  { space, plan, random, noise }: TryContext,
  sequence: SurfaceHold[]
): (hold: SurfaceHold) => number {
  const lastM = sequence[sequence.length - 1].positionM
  const earlierHolds = sequence.slice(0, -1)
  return hold => {
    const distanceM = getDistance(lastM, hold.positionM)
    if (distanceM > space.reachM || sequence.includes(hold)) return Infinity

    const clearanceM = getClearanceM(hold, earlierHolds)
    return (
      COST_WEIGHTS.distanceError * (distanceM / plan.moveDistanceM - 1) ** 2 +
      COST_WEIGHTS.skippableMove *
        Math.max(MIN_CLEARANCE_RATIO - clearanceM / plan.moveDistanceM, 0) +
      COST_WEIGHTS.sideBranch * Number(clearanceM < distanceM) +
      COST_WEIGHTS.crowding *
        Number(Math.min(distanceM, clearanceM) < MIN_SPACING_M) +
      COST_WEIGHTS.descentM * Math.max(lastM.y - hold.positionM.y, 0) +
      noise * random()
    )
  }
}
