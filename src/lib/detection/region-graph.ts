import type { SlicedTask } from '@/lib/scheduling/sliced-task'

import type { ColorImage } from './color-space'
import { BORDER_PX, type Gradient } from './gradient'
import { measureRegion, type Region } from './region'
import type { Basins } from './watershed'

interface Vertex {
  region: Region
  boundaryByNeighbor: Map<Vertex, Boundary>
}

export interface Boundary {
  first: Vertex
  second: Vertex
  /** The count of adjacent pixel pairs. */
  length: number
  gradientSum: number
}

export interface RegionGraph {
  /** Indexed by basin label. */
  basinRegions: Region[]
  boundaries: Set<Boundary>
}

/** Returns the boundary between two vertices, and adds it if it is missing. */
export function ensureBoundary(
  boundaries: Set<Boundary>,
  first: Vertex,
  second: Vertex
): Boundary {
  const existing = first.boundaryByNeighbor.get(second)
  if (existing) return existing

  const boundary = { first, second, length: 0, gradientSum: 0 }
  first.boundaryByNeighbor.set(second, boundary)
  second.boundaryByNeighbor.set(first, boundary)
  boundaries.add(boundary)
  return boundary
}

export function deleteBoundary(
  boundaries: Set<Boundary>,
  boundary: Boundary
): void {
  boundary.first.boundaryByNeighbor.delete(boundary.second)
  boundary.second.boundaryByNeighbor.delete(boundary.first)
  boundaries.delete(boundary)
}

/** Returns the region adjacency graph of the basins. */
export function* buildRegionGraph(
  { labels, pixelIndicesByLabel }: Basins,
  colors: ColorImage,
  gradient: Gradient
): SlicedTask<RegionGraph> {
  const { width, height, magnitudes } = gradient
  const vertices: Vertex[] = []
  const boundaries = new Set<Boundary>()

  function addPixelPair(index: number, neighborIndex: number): void {
    const boundary = ensureBoundary(
      boundaries,
      vertices[labels[index]],
      vertices[labels[neighborIndex]]
    )
    boundary.length++
    boundary.gradientSum += Math.max(
      magnitudes[index],
      magnitudes[neighborIndex]
    )
  }

  for (const pixelIndices of pixelIndicesByLabel) {
    const region = measureRegion(pixelIndices, colors, gradient)
    vertices.push({ region, boundaryByNeighbor: new Map() })
    yield vertices.length / pixelIndicesByLabel.length / 2
  }
  for (let y = BORDER_PX + 1; y < height - BORDER_PX; y++) {
    const endIndex = (y + 1) * width - BORDER_PX
    for (let index = y * width + BORDER_PX + 1; index < endIndex; index++) {
      const label = labels[index]
      if (labels[index - 1] !== label) addPixelPair(index, index - 1)
      if (labels[index - width] !== label) addPixelPair(index, index - width)
    }
    yield (1 + y / height) / 2
  }
  return { basinRegions: vertices.map(vertex => vertex.region), boundaries }
}
