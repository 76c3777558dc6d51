import type { SlicedTask } from '@/lib/scheduling/sliced-task'

import { getColorDistance } from './color-space'
import { type Region, uniteRegions } from './region'
import {
  type Boundary,
  deleteBoundary,
  ensureBoundary,
  type RegionGraph
} from './region-graph'

const INITIAL_MAX_COST = 15
const MAX_COST_GROWTH = 1.2
const COLOR_WEIGHT = 3
const BOUNDARIES_PER_STEP = 50

/** A region as it was just before it merged with a neighbour. */
export interface Segment {
  region: Region
  /** The gradient summed along the boundary with that neighbour. */
  outlineGradientSum: number
}

function getMergeCost({
  first,
  second,
  length,
  gradientSum
}: Boundary): number {
  const colorDistance = getColorDistance(
    first.region.meanColor,
    second.region.meanColor
  )
  return gradientSum / length + COLOR_WEIGHT * colorDistance
}

/** Keeps the vertex with more neighbours, so that fewer boundaries move. */
function contractBoundary(boundaries: Set<Boundary>, boundary: Boundary): void {
  const { first, second } = boundary
  const target =
    first.boundaryByNeighbor.size > second.boundaryByNeighbor.size
      ? first
      : second
  const source = target === first ? second : first

  target.region = uniteRegions(first.region, second.region, boundary.length)
  deleteBoundary(boundaries, boundary)
  source.boundaryByNeighbor.forEach((sourceBoundary, neighbor) => {
    const targetBoundary = ensureBoundary(boundaries, target, neighbor)
    targetBoundary.length += sourceBoundary.length
    targetBoundary.gradientSum += sourceBoundary.gradientSum
    deleteBoundary(boundaries, sourceBoundary)
  })
}

/**
 * Merges neighbours, the most similar first, until `boundaries` is empty, and
 * returns every intermediate region. A hold's parts join each other before
 * they join the wall or another hold, so most holds are among the results.
 */
export function* mergeRegions({
  boundaries
}: RegionGraph): SlicedTask<Segment[]> {
  const segments: Segment[] = []
  const initialCount = boundaries.size
  let visitCount = 0
  let maxCost = INITIAL_MAX_COST
  while (boundaries.size > 0) {
    for (const boundary of boundaries) {
      if (getMergeCost(boundary) <= maxCost) {
        const { first, second, gradientSum } = boundary
        segments.push(
          { region: first.region, outlineGradientSum: gradientSum },
          { region: second.region, outlineGradientSum: gradientSum }
        )
        contractBoundary(boundaries, boundary)
      }
      visitCount++
      if (visitCount % BOUNDARIES_PER_STEP === 0)
        yield 1 - boundaries.size / initialCount
    }
    maxCost *= MAX_COST_GROWTH
  }
  return segments
}
