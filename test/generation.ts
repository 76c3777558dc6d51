import { DEFAULT_ARM_SPAN_M } from '@/data/shared/limits'
import type { ProblemHold } from '@/data/shared/problem'
import type { Point } from '@/data/shared/wall'
import { generateProblem } from '@/lib/generation/generate-problem'
import type { GenerationRequest } from '@/lib/generation/generation-request'
import { getNearestDistance, resamplePolyline } from '@/lib/generation/polyline'
import type { WallLayout } from '@/lib/geometry/wall-layout'
import { createSurfaceProjection } from '@/lib/geometry/wall-surface'
import { runToCompletion } from '@/lib/scheduling/sliced-task'

import { resolveProblem } from './problem-checker'

const PATH_SAMPLE_COUNT = 1000

export function createTestRequest(
  overrides: Partial<GenerationRequest> = {}
): GenerationRequest {
  return {
    grade: 4,
    length: 'medium',
    seed: 1,
    armSpanM: DEFAULT_ARM_SPAN_M,
    wallGradeOffset: 0,
    rules: [],
    avoidedKeys: new Set(),
    ...overrides
  }
}

/** Returns null if generation fails. */
export function generateHolds(
  layout: WallLayout,
  overrides: Partial<GenerationRequest> = {}
): ProblemHold[] | null {
  const result = runToCompletion(
    generateProblem(layout, createTestRequest(overrides))
  )
  return result.status === 'generated' ? result.holds : null
}

/** Returns the distance of each start, hand and end hold from a path in image fractions. */
export function getPathDistancesM(
  layout: WallLayout,
  holds: ProblemHold[],
  path: Point[]
): number[] {
  const pathM = resamplePolyline(
    path.map(createSurfaceProjection(layout)),
    PATH_SAMPLE_COUNT
  )
  return resolveProblem(layout, holds).sequence.map(hold =>
    getNearestDistance(pathM, hold.positionM)
  )
}
