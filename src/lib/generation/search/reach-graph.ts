import type { Point } from '@/data/shared/wall'
import { getDistance } from '@/lib/geometry/distance'
import type { SurfaceHold } from '@/lib/geometry/wall-layout'
import type { SlicedTask } from '@/lib/scheduling/sliced-task'

/** On a grid of holds, equal distances differ by rounding errors. */
export const DISTANCE_TOLERANCE_M = 1e-6

export interface ReachGraph {
  /** Returns the holds within reach of `hold`, itself included, lowest first. */
  getNeighbors(hold: SurfaceHold): SurfaceHold[]
}

/** Neighbours are computed on demand, since the full graph grows quadratically. */
export function createReachGraph(
  sortedHolds: SurfaceHold[],
  reachM: number
): ReachGraph {
  const neighborsByHold = new Map<SurfaceHold, SurfaceHold[]>()
  return {
    getNeighbors(hold) {
      let neighbors = neighborsByHold.get(hold)
      if (!neighbors) {
        neighbors = findHoldsInRadius(sortedHolds, hold.positionM, reachM)
        neighborsByHold.set(hold, neighbors)
      }
      return neighbors
    }
  }
}

/** Searches depth-first, highest hold first, so a connected wall costs a few steps. */
export function* hasRoute(
  graph: ReachGraph,
  sourceHolds: SurfaceHold[],
  targetHolds: SurfaceHold[]
): SlicedTask<boolean> {
  const visited = new Set(sourceHolds)
  const stack = [...sourceHolds]
  for (let hold = stack.pop(); hold; hold = stack.pop()) {
    if (targetHolds.some(target => visited.has(target))) return true
    for (const neighbor of graph.getNeighbors(hold)) {
      if (visited.has(neighbor)) continue
      visited.add(neighbor)
      stack.push(neighbor)
    }
    yield 0
  }
  return false
}

/** `sortedHolds` and the result are sorted by height, lowest first. */
export function findHoldsInRadius(
  sortedHolds: SurfaceHold[],
  { x, y }: Point,
  radiusM: number
): SurfaceHold[] {
  const holds: SurfaceHold[] = []
  const squaredRadius = radiusM * radiusM
  const minX = x - radiusM
  const maxX = x + radiusM
  const startIndex = findHeightIndex(sortedHolds, y - radiusM)
  const endIndex = findHeightIndex(
    sortedHolds,
    y + radiusM + DISTANCE_TOLERANCE_M
  )
  // The hottest loop of the search: it avoids calls and square roots.
  for (let index = startIndex; index < endIndex; index++) {
    const { positionM } = sortedHolds[index]
    if (positionM.x < minX || positionM.x > maxX) continue
    const deltaX = positionM.x - x
    const deltaY = positionM.y - y
    if (deltaX * deltaX + deltaY * deltaY <= squaredRadius) {
      holds.push(sortedHolds[index])
    }
  }
  return holds
}

/** Returns the index of the first hold at or above `heightM`. */
export function findHeightIndex(
  sortedHolds: SurfaceHold[],
  heightM: number
): number {
  let low = 0
  let high = sortedHolds.length
  while (low < high) {
    const middle = (low + high) >> 1
    if (sortedHolds[middle].positionM.y < heightM) low = middle + 1
    else high = middle
  }
  return low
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
