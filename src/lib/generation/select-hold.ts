import type { Point } from '@/data/shared/wall'
import { getDistance } from '@/lib/geometry/distance'
import type { SurfaceHold } from '@/lib/geometry/wall-layout'

const POSITION_WEIGHT = 10
const DIFFICULTY_WEIGHT = 1

/** Infinity rules a hold out. */
type HoldCost = (hold: SurfaceHold) => number

export interface HoldTarget {
  positionM: Point
  difficulty: number
}

/**
 * Returns the hold with the lowest sum of both costs. `getExtraCost` must not
 * be negative, and runs only for holds whose base cost could still win.
 */
export function findCheapestHold(
  holds: SurfaceHold[],
  getBaseCost: HoldCost,
  getExtraCost: HoldCost
): SurfaceHold | null {
  let bestHold: SurfaceHold | null = null
  let bestCost = Infinity
  // Highest first: most targets are above, so a low cost is found early.
  for (let index = holds.length - 1; index >= 0; index--) {
    const baseCost = getBaseCost(holds[index])
    if (baseCost >= bestCost) continue
    const cost = baseCost + getExtraCost(holds[index])
    if (cost < bestCost) {
      bestHold = holds[index]
      bestCost = cost
    }
  }
  return bestHold
}

/** Returns the hold that is most like `target`, given `getExtraCost`. */
export function selectHold(
  holds: SurfaceHold[],
  { positionM: { x, y }, difficulty }: HoldTarget,
  getExtraCost: HoldCost
): SurfaceHold | null {
  return findCheapestHold(
    holds,
    hold => {
      const deltaX = hold.positionM.x - x
      const deltaY = hold.positionM.y - y
      const deltaDifficulty = hold.difficulty - difficulty
      return (
        POSITION_WEIGHT * (deltaX * deltaX + deltaY * deltaY) +
        DIFFICULTY_WEIGHT * deltaDifficulty * deltaDifficulty
      )
    },
    getExtraCost
  )
}

/** Returns the distance from `hold` to the nearest of `otherHolds`, or Infinity. */
export function getClearanceM(
  hold: SurfaceHold,
  otherHolds: SurfaceHold[]
): number {
  let clearanceM = Infinity
  for (let index = 0; index < otherHolds.length; index++) {
    const distanceM = getDistance(hold.positionM, otherHolds[index].positionM)
    if (distanceM < clearanceM) clearanceM = distanceM
  }
  return clearanceM
}
