import { MAX_GRADE, MIN_GRADE } from '@/data/shared/limits'
import { PROBLEM_LENGTHS } from '@/data/shared/problem'
import type { SlicedTask } from '@/lib/scheduling/sliced-task'

import { findProvenCause, findRouteCause } from './failure-cause'
import type { GenerationSettings } from './generation-request'
import { scaleProgress } from './scale-progress'
import { getTryLimit, searchProblem } from './search-problem'
import type { SearchSpace } from './search-space'

/** Changing the length by one step counts as this many grades. */
const GRADES_PER_LENGTH_STEP = 1.5
const TRY_LIMIT_FRACTION = 1 / 16

/** Returns the settings nearest to `settings` for which generation succeeds. */
export function* findNearestSettings(
  space: SearchSpace,
  settings: GenerationSettings
): SlicedTask<GenerationSettings | null> {
  if (yield* findRouteCause(space)) return null

  const tryLimit = Math.ceil(getTryLimit(space) * TRY_LIMIT_FRACTION)
  const alternatives = listAlternatives(settings)
  for (const [index, alternative] of alternatives.entries()) {
    const from = index / alternatives.length
    const to = (index + 1) / alternatives.length
    if (
      yield* scaleProgress(canGenerate(space, alternative, tryLimit), from, to)
    )
      return alternative
  }
  return null
}

function* canGenerate(
  space: SearchSpace,
  settings: GenerationSettings,
  tryLimit: number
): SlicedTask<boolean> {
  if (yield* findProvenCause(space, settings)) return false
  const { holds } = yield* searchProblem(space, settings, tryLimit)
  return holds !== null
}

/** Returns every other grade and length, nearest first. */
function listAlternatives(settings: GenerationSettings): GenerationSettings[] {
  const getDifference = ({ grade, length }: GenerationSettings): number =>
    Math.abs(grade - settings.grade) +
    GRADES_PER_LENGTH_STEP *
      Math.abs(
        PROBLEM_LENGTHS.indexOf(length) -
          PROBLEM_LENGTHS.indexOf(settings.length)
      )
  const grades = Array.from(
    { length: MAX_GRADE - MIN_GRADE + 1 },
    (_, index) => MIN_GRADE + index
  )
  return PROBLEM_LENGTHS.flatMap(length =>
    grades.map(grade => ({ grade, length, seed: settings.seed }))
  )
    .filter(alternative => getDifference(alternative) > 0)
    .sort((first, second) => getDifference(first) - getDifference(second))
}
