import type { Point } from '@/data/shared/wall'
import { getDistance } from '@/lib/geometry/distance'
import type { SurfaceHold } from '@/lib/geometry/wall-layout'

// One difficulty step costs as much as 0.28 m of distance from the target.
const POSITION_WEIGHT = 10
const DIFFICULTY_WEIGHT = 0.8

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
  if (holds.length === 0) return null
  const baseCosts = holds.map(getBaseCost)
  const firstIndex = baseCosts.indexOf(Math.min(...baseCosts))
  let bestIndex = firstIndex
  let bestCost = baseCosts[firstIndex] + getExtraCost(holds[firstIndex])
  for (let index = 0; index < holds.length; index++) {
    if (baseCosts[index] >= bestCost || index === firstIndex) continue
    const cost = baseCosts[index] + getExtraCost(holds[index])
    if (cost < bestCost) {
      bestIndex = index
      bestCost = cost
    }
  }
  return bestCost < Infinity ? holds[bestIndex] : null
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

/** Returns the distance from a target beyond which `noise` rarely lets a hold win. */
export function getSearchRadiusM(noise: number): number {
  return Math.sqrt(noise / POSITION_WEIGHT)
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
