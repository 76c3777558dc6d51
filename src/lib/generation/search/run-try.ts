import type { SlicedTask } from '@/lib/scheduling/sliced-task'

import { createDraft, getValidHolds, type PassContext, setHold } from './draft'
import {
  getGradeError,
  type GradedProblem,
  gradeProblem,
  MAX_ROUNDING_ERROR,
  roundsToGrade
} from './graded-problem'
import { selectHold } from './select-hold'
import type { Step } from '../planning/plan-steps'

const MAX_PASS_COUNT = 4
const WEIGHT_DECAY_PER_PASS = 0.15
/** A pass rarely reduces the grade error by more than this. */
const MAX_GRADE_GAIN_PER_PASS = 0.2

/**
 * Selects a hold for every step. While the grade is off, it repeats that pass
 * with less weight on the plan. Returns the valid sequence of each pass.
 * `minGradeError` is the best of the earlier tries.
 */
export function* runTry(
  options: Omit<PassContext, 'gradeDirection'>,
  steps: Step[],
  minGradeError: number
): SlicedTask<GradedProblem[]> {
  const { space, targetGrade } = options
  const context = { ...options, gradeDirection: 0 }
  const draft = createDraft(steps)
  const problems: GradedProblem[] = []
  for (let passIndex = 0; passIndex < MAX_PASS_COUNT; passIndex++) {
    // The last step comes first, so that no hand takes a wall's only end hold.
    for (let count = 0; count < steps.length; count++) {
      const index = count === 0 ? steps.length - 1 : count - 1
      const hold = steps[index].forcedHold ?? selectHold(context, draft, index)
      if (!hold) return problems
      setHold(draft, index, hold)
      yield passIndex / MAX_PASS_COUNT
    }
    context.planWeight *= WEIGHT_DECAY_PER_PASS
    context.noiseWeight *= WEIGHT_DECAY_PER_PASS

    const holds = getValidHolds(space, draft)
    if (!holds && passIndex === 0) continue
    if (!holds) break
    const problem = gradeProblem(space.baseGrade, holds)
    if (problem.grade === problems.at(-1)?.grade) break
    problems.push(problem)

    const maxGain = (MAX_PASS_COUNT - 1 - passIndex) * MAX_GRADE_GAIN_PER_PASS
    const canImprove =
      getGradeError(problem, targetGrade) - maxGain <
      Math.max(minGradeError, MAX_ROUNDING_ERROR)
    if (roundsToGrade(problem, targetGrade) || !canImprove) break
    context.gradeDirection = Math.sign(targetGrade - problem.grade)
  }
  return problems
}
