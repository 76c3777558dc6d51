import { MAX_GRADE, MIN_GRADE } from '@/data/shared/limits'
import type { ProblemLength } from '@/data/shared/problem'
import type { WallLayout } from '@/lib/geometry/wall-layout'
import { clampGrade } from '@/lib/grading/grade-formula'
import { scaleProgress } from '@/lib/scheduling/scale-progress'
import type { SlicedTask } from '@/lib/scheduling/sliced-task'

import { findCauseForLength } from './failure-cause'
import { type GenerationOptions, GRADE_TOLERANCE } from './generation-request'
import { getRange, type Range } from './range'
import { searchProblem } from './search/search-problem'
import { createSearchSpace } from './search-space'

const BUDGET_FRACTION = 1 / 3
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
  const { length } = request
  if (yield* findCauseForLength(space, length)) return null

  const [easySearch, hardSearch] = [MIN_GRADE, MAX_GRADE].map(grade =>
    searchProblem(
      space,
      { grade, length, seed: SEED },
      { budgetFraction: BUDGET_FRACTION }
    )
  )
  const easy = yield* scaleProgress(easySearch, 0, 0.5)
  const hard = yield* scaleProgress(hardSearch, 0.5, 1)
  const grades = [...easy.grades, ...hard.grades]
  if (grades.length === 0) return null

  const { min, max } = getRange(grades)
  return {
    min: Math.ceil(clampGrade(min - GRADE_TOLERANCE)),
    max: Math.floor(clampGrade(max + GRADE_TOLERANCE))
  }
}
