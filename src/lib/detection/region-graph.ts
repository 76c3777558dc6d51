import type { SlicedTask } from '@/lib/scheduling/sliced-task'

import type { ColorImage } from './color-space'
import type { Gradient } from './gradient'
import { createRegion, type Region } from './region'
import { type Basins, BORDER_LABEL } from './watershed'

export interface Vertex {
  region: Region
  boundaries: Map<Vertex, Boundary>
}

export interface Boundary {
  first: Vertex
  second: Vertex
  length: number
  gradientSum: number
}

export interface RegionGraph {
  vertices: Vertex[]
  boundaries: Boundary[]
}

export function* buildRegionGraph(
  colors: ColorImage,
  { width, height, magnitudes }: Gradient,
  { labels }: Basins
): SlicedTask<RegionGraph> {
  const vertices: Vertex[] = []
  const boundaries: Boundary[] = []
  function getVertex(label: number): Vertex {
    return (vertices[label] ??= {
      region: createRegion(),
      boundaries: new Map()
    })
  }
  function addEdge(index: number, neighbor: number): void {
    if (labels[neighbor] === BORDER_LABEL) return
    const first = getVertex(labels[index])
    const second = getVertex(labels[neighbor])
    let boundary = first.boundaries.get(second)
    if (!boundary) {
      boundary = { first, second, length: 0, gradientSum: 0 }
      first.boundaries.set(second, boundary)
      second.boundaries.set(first, boundary)
      boundaries.push(boundary)
    }
    const magnitude = Math.max(magnitudes[index], magnitudes[neighbor])
    boundary.length++
    boundary.gradientSum += magnitude
    first.region.perimeter++
    second.region.perimeter++
    first.region.perimeterGradientSum += magnitude
    second.region.perimeterGradientSum += magnitude
  }
  for (let y = 1; y < height - 1; y++) {
    for (let x = 1; x < width - 1; x++) {
      const index = y * width + x
      const label = labels[index]
      const { region } = getVertex(label)
      const { color } = region
      const area = ++region.area
      region.sumX += x
      region.sumY += y
      region.sumXX += x * x
      region.sumXY += x * y
      region.sumYY += y * y
      region.gradientSum += magnitudes[index]
      color.lightness += (colors.lightness[index] - color.lightness) / area
      color.redGreen += (colors.redGreen[index] - color.redGreen) / area
      color.yellowBlue += (colors.yellowBlue[index] - color.yellowBlue) / area
      if (labels[index - 1] !== label) addEdge(index, index - 1)
      if (labels[index - width] !== label) addEdge(index, index - width)
    }
    yield y / height
  }
  return { vertices, boundaries }
}
