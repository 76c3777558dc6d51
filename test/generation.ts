import type { GenRule } from '@/data/shared/gen-rule'
import { DEFAULT_ARM_SPAN_M } from '@/data/shared/limits'
import type { ProblemHold } from '@/data/shared/problem'
import type { Point } from '@/data/shared/wall'
import { generateProblem } from '@/lib/generation/generate-problem'
import type { GenerationRequest } from '@/lib/generation/generation-request'
import { getNearestDistance, resamplePolyline } from '@/lib/generation/polyline'
import type { WallLayout } from '@/lib/geometry/wall-layout'
import { createSurfaceProjection } from '@/lib/geometry/wall-surface'
import { runToCompletion } from '@/lib/scheduling/sliced-task'

import { createHoldGrid, createTestLayout } from './factories'
import { resolveProblem } from './problem-checker'
import { createSyntheticHolds, removeRatings } from './synthetic-wall'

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

export function createForceRule(
  holdId: string,
  role: 'start' | 'end' | null = null
): GenRule {
  return { kind: 'forceHold', payload: { holdId, role } }
}

export function createExcludeRule(holdId: string): GenRule {
  return { kind: 'excludeHold', payload: { holdId } }
}

/** Returns the test wall with those holds of the grid whose ids match. */
export function createGridLayout(holdIdPattern: RegExp): WallLayout {
  return createTestLayout(
    {},
    createHoldGrid().filter(hold => holdIdPattern.test(hold.id))
  )
}

/** Returns a 3 × 3 m wall at 40° with random, unrated holds at least 0.15 m from its edges. */
export function createFirstWallLayout(
  holdCount: number,
  seed: number
): WallLayout {
  const holds = removeRatings(createSyntheticHolds(holdCount, seed)).map(
    hold => ({
      ...hold,
      x: 0.05 + 0.9 * hold.x,
      y: 0.05 + 0.9 * hold.y
    })
  )
  return createTestLayout({ angleDeg: 40 }, holds)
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
