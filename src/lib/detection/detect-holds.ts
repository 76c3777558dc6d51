import { MAX_HOLD_COUNT } from '@/data/shared/limits'
import type { Circle, Corners } from '@/data/shared/wall'
import { isPointInsideCorners } from '@/lib/geometry/corners'
import type { SlicedTask } from '@/lib/scheduling/sliced-task'

import { convertColors } from './color-space'
import { computeGradient } from './gradient'
import { mergeRegions } from './merge-regions'
import type { PixelImage } from './pixel-image'
import { buildRegionGraph } from './region-graph'
import { selectHolds } from './select-holds'
import { findBasins } from './watershed'

interface DetectionOptions {
  corners: Corners
  existingCircles: readonly Circle[]
}

function* scaleProgress<Result>(
  task: SlicedTask<Result>,
  start: number,
  end: number
): SlicedTask<Result> {
  let step = task.next()
  while (!step.done) {
    yield start + step.value * (end - start)
    step = task.next()
  }
  return step.value
}

/** Proposes circles inside `corners` and clear of `existingCircles`, best first. */
export function* detectHolds(
  image: PixelImage,
  { corners, existingCircles }: DetectionOptions
): SlicedTask<Circle[]> {
  const { width, height } = image
  const colors = yield* scaleProgress(convertColors(image), 0, 0.1)
  const gradient = yield* scaleProgress(computeGradient(colors), 0.1, 0.2)
  const basins = yield* scaleProgress(findBasins(gradient), 0.2, 0.4)
  const graph = yield* scaleProgress(
    buildRegionGraph(colors, gradient, basins),
    0.4,
    0.65
  )
  const regions = yield* scaleProgress(mergeRegions(graph), 0.65, 0.9)
  const circles = yield* scaleProgress(selectHolds(regions), 0.9, 1)
  return circles
    .map(({ x, y, radius }) => ({
      x: x / width,
      y: y / height,
      radius: radius / width
    }))
    .filter(circle => isPointInsideCorners(corners, circle))
    .filter(circle =>
      existingCircles.every(
        existing =>
          Math.hypot(
            existing.x - circle.x,
            ((existing.y - circle.y) * height) / width
          ) > Math.max(existing.radius, circle.radius)
      )
    )
    .slice(0, Math.max(0, MAX_HOLD_COUNT - existingCircles.length))
}
