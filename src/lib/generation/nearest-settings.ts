import { MAX_GRADE, MIN_GRADE } from '@/data/shared/limits'
import { PROBLEM_LENGTHS } from '@/data/shared/problem'
import { scaleProgress } from '@/lib/scheduling/scale-progress'
import type { SlicedTask } from '@/lib/scheduling/sliced-task'

import {
  type FailureCause,
  findCauseForLength,
  findGradeCause,
  getSearchCause
} from './failure-cause'
import type { GenerationSettings } from './generation-request'
import { getGradeBounds } from './search/search-bounds'
import { searchProblem } from './search/search-problem'
import type { SearchSpace } from './search-space'

/** Changing the length by one step counts as this many grades. */
const GRADES_PER_LENGTH_STEP = 1.5
/** Small, because many searches follow each other. */
const BUDGET_FRACTION = 1 / 16

interface FailedSettings extends GenerationSettings {
  cause: FailureCause
}

/** Returns the settings nearest to `settings` for which generation succeeds. */
export function* findNearestSettings(
  space: SearchSpace,
  settings: GenerationSettings
): SlicedTask<GenerationSettings | null> {
  const alternatives = (yield* listPossibleSettings(space, settings.seed))
    .filter(alternative => getDifference(alternative, settings) > 0)
    .sort(
      (first, second) =>
        getDifference(first, settings) - getDifference(second, settings)
    )
  const failures: FailedSettings[] = []
  for (const [index, alternative] of alternatives.entries()) {
    if (failures.some(failure => impliesFailure(failure, alternative))) continue
    const { holds, grades } = yield* scaleProgress(
      searchProblem(space, alternative, { budgetFraction: BUDGET_FRACTION }),
      index / alternatives.length,
      (index + 1) / alternatives.length
    )
    if (holds) return alternative
    failures.push({
      ...alternative,
      cause: getSearchCause(alternative.grade, grades)
    })
  }
  return null
}

/** Only a change of grade away from the cause can help a failed length. */
function impliesFailure(
  failure: FailedSettings,
  { grade, length }: GenerationSettings
): boolean {
  if (length !== failure.length) return false
  if (failure.cause.code === 'GRADE_TOO_LOW') return grade < failure.grade
  if (failure.cause.code === 'GRADE_TOO_HIGH') return grade > failure.grade
  return true
}

/** Returns every grade and length that is not proven to fail. */
function* listPossibleSettings(
  space: SearchSpace,
  seed: number
): SlicedTask<GenerationSettings[]> {
  const settings: GenerationSettings[] = []
  for (const length of PROBLEM_LENGTHS) {
    if (yield* findCauseForLength(space, length)) continue
    const bounds = getGradeBounds(space, length)
    for (let grade = MIN_GRADE; grade <= MAX_GRADE; grade++) {
      if (!findGradeCause(grade, bounds)) settings.push({ grade, length, seed })
    }
  }
  return settings
}

function getDifference(
  first: GenerationSettings,
  second: GenerationSettings
): number {
  const lengthSteps =
    PROBLEM_LENGTHS.indexOf(first.length) -
    PROBLEM_LENGTHS.indexOf(second.length)
  return (
    Math.abs(first.grade - second.grade) +
    GRADES_PER_LENGTH_STEP * Math.abs(lengthSteps)
  )
}
