import type { SlicedTask } from '@/lib/scheduling/sliced-task'

import { getColorDistance } from './color-space'
import type { Region } from './region'
import type { Boundary, RegionGraph } from './region-graph'

const MIN_COST = 3
const COST_GROWTH = 1.12
const LEVEL_COUNT = 45
const COLOR_WEIGHT = 1
const AREA_EXPONENT = 0.15
const BOUNDARIES_PER_STEP = 100

function getMergeCost({
  first,
  second,
  length,
  gradientSum
}: Boundary): number {
  const area = Math.min(first.region.area, second.region.area)
  return (
    ((gradientSum / length +
      COLOR_WEIGHT *
        getColorDistance(first.region.color, second.region.color)) /
      (1 + COLOR_WEIGHT / 2)) *
    area ** AREA_EXPONENT
  )
}

function uniteRegions(boundary: Boundary): Region {
  const first = boundary.first.region
  const second = boundary.second.region
  const area = first.area + second.area
  return {
    area,
    sumX: first.sumX + second.sumX,
    sumY: first.sumY + second.sumY,
    sumXX: first.sumXX + second.sumXX,
    sumXY: first.sumXY + second.sumXY,
    sumYY: first.sumYY + second.sumYY,
    gradientSum: first.gradientSum + second.gradientSum,
    perimeter: first.perimeter + second.perimeter - 2 * boundary.length,
    perimeterGradientSum:
      first.perimeterGradientSum +
      second.perimeterGradientSum -
      2 * boundary.gradientSum,
    color: {
      lightness:
        (first.color.lightness * first.area +
          second.color.lightness * second.area) /
        area,
      redGreen:
        (first.color.redGreen * first.area +
          second.color.redGreen * second.area) /
        area,
      yellowBlue:
        (first.color.yellowBlue * first.area +
          second.color.yellowBlue * second.area) /
        area
    },
    children: [first, second]
  }
}

function contractBoundary(boundary: Boundary): Region {
  const { first, second } = boundary
  const target = first.boundaries.size > second.boundaries.size ? first : second
  const source = target === first ? second : first
  target.region = uniteRegions(boundary)
  target.boundaries.delete(source)
  source.boundaries.delete(target)
  source.boundaries.forEach((moved, neighbor) => {
    neighbor.boundaries.delete(source)
    const existing = target.boundaries.get(neighbor)
    if (existing) {
      existing.length += moved.length
      existing.gradientSum += moved.gradientSum
      moved.length = 0
    } else {
      moved.first = target
      moved.second = neighbor
      target.boundaries.set(neighbor, moved)
      neighbor.boundaries.set(target, moved)
    }
  })
  return target.region
}

/** Returns every region of the merge tree, children before their parent. */
export function* mergeRegions(graph: RegionGraph): SlicedTask<Region[]> {
  const regions = graph.vertices.map(vertex => vertex.region)
  let boundaries = graph.boundaries
  for (let level = 0; level < LEVEL_COUNT; level++) {
    const maxCost = MIN_COST * COST_GROWTH ** level
    const remaining = []
    for (let index = 0; index < boundaries.length; index++) {
      if (index % BOUNDARIES_PER_STEP === 0) yield level / LEVEL_COUNT
      const boundary = boundaries[index]
      if (boundary.length === 0) continue
      if (getMergeCost(boundary) > maxCost) remaining.push(boundary)
      else regions.push(contractBoundary(boundary))
    }
    boundaries = remaining
  }
  return regions
}
