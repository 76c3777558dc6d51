import type { Circle } from '@/data/shared/wall'
import { scaleProgress } from '@/lib/scheduling/scale-progress'
import type { SlicedTask } from '@/lib/scheduling/sliced-task'

import { convertColors } from './color-space'
import { fitEllipse } from './ellipse'
import { createToneCurve } from './exposure'
import { computeGradient } from './gradient'
import { findLocalMinima } from './local-minima'
import { mergeRegions } from './merge-regions'
import type { PixelImage } from './pixel-image'
import { buildRegionGraph } from './region-graph'
import { scoreSegments } from './score-segments'
import { type DetectionOptions, selectCircles } from './select-circles'
import { splitAtNecks } from './split-necks'
import { suppressOverlaps } from './suppress-overlaps'
import { thresholdScores } from './threshold-scores'
import { floodBasins } from './watershed'

const STEP_COUNT = 9

/** Runs `task` with its progress scaled to one step's part of the total. */
function runStep<Result>(
  stepIndex: number,
  task: SlicedTask<Result>
): SlicedTask<Result> {
  return scaleProgress(
    task,
    stepIndex / STEP_COUNT,
    (stepIndex + 1) / STEP_COUNT
  )
}

/**
 * Returns a circle for each unmarked hold whose centre is inside the corners,
 * best first. `image` must have the size that `getDetectionSize` returns.
 */
export function* detectHolds(
  image: PixelImage,
  options: DetectionOptions
): SlicedTask<Circle[]> {
  const colors = yield* runStep(0, convertColors(image, createToneCurve(image)))
  const gradient = yield* runStep(1, computeGradient(colors))
  const seedIndices = yield* runStep(2, findLocalMinima(gradient))
  const basins = yield* runStep(3, floodBasins(gradient, seedIndices))
  const graph = yield* runStep(4, buildRegionGraph(basins, colors, gradient))
  const segments = yield* runStep(5, mergeRegions(graph))
  const basinImage = { ...basins, basinRegions: graph.basinRegions }
  const scored = yield* runStep(6, scoreSegments(segments, basinImage))
  const candidates = thresholdScores(scored)
  const regions = yield* runStep(7, suppressOverlaps(candidates))
  const ellipses = regions.flatMap(splitAtNecks).map(fitEllipse)
  return yield* runStep(8, selectCircles(ellipses, image, options))
}
