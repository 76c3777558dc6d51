import { MAX_GRADE, MIN_GRADE } from '@/data/shared/limits'
import type { ProblemLength } from '@/data/shared/problem'
import type { WallLayout } from '@/lib/geometry/wall-layout'
import { clampGrade } from '@/lib/grading/grade-formula'
import type { SlicedTask } from '@/lib/scheduling/sliced-task'

import { findProvenCause } from './failure-cause'
import {
  type GenerationOptions,
  GRADE_TOLERANCE,
  type Range
} from './generation-request'
import { scaleProgress } from './scale-progress'
import { getTryLimit, searchProblem } from './search-problem'
import { createSearchSpace, type SearchSpace } from './search-space'

const TRY_LIMIT_FRACTION = 1 / 8
/** Fixed, so that a wall shows the same range every time. */
const SEED = 1

interface GradeRangeRequest extends GenerationOptions {
  length: ProblemLength
}

/** Returns roughly the whole grades for which generation succeeds, or null for none. */
export function* estimateGradeRange(
  layout: WallLayout,
  request: GradeRangeRequest
): SlicedTask<Range | null> {
  const space = createSearchSpace(layout, request)
  const cause = yield* findProvenCause(space, {
    ...request,
    grade: 0,
    seed: SEED
  })
  if (cause && !cause.code.startsWith('GRADE')) return null

  const easiest = yield* scaleProgress(
    findNearestEstimate(space, MIN_GRADE, request.length),
    0,
    0.5
  )
  const hardest = yield* scaleProgress(
    findNearestEstimate(space, MAX_GRADE, request.length),
    0.5,
    1
  )
  const estimates = [easiest, hardest].filter(Number.isFinite)
  if (estimates.length === 0) return null
  return {
    min: clampGrade(Math.ceil(Math.min(...estimates) - GRADE_TOLERANCE)),
    max: clampGrade(Math.floor(Math.max(...estimates) + GRADE_TOLERANCE))
  }
}

function* findNearestEstimate(
  space: SearchSpace,
  grade: number,
  length: ProblemLength
): SlicedTask<number> {
  const tryLimit = Math.ceil(getTryLimit(space) * TRY_LIMIT_FRACTION)
  const { nearestGradeError } = yield* searchProblem(
    space,
    { grade, length, seed: SEED },
    tryLimit
  )
  return grade + nearestGradeError
}
