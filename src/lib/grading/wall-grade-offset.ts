import type { ProblemValues } from '@/data/shared/problem'
import type { WallLayout } from '@/lib/geometry/wall-layout'

import { measureProblem } from './measure-problem'

/** Shrinks the offset towards 0, so that one correction cannot dominate. */
const PRIOR_PROBLEM_COUNT = 3

/** Returns how much harder than estimated the user grades this wall's problems. */
export function getWallGradeOffset(
  layout: WallLayout,
  problems: Pick<ProblemValues, 'grade' | 'isGradeManual' | 'holds'>[]
): number {
  const gradeErrors = problems
    .filter(problem => problem.isGradeManual)
    .flatMap(({ grade, holds }) => {
      const { estimatedGrade } = measureProblem(layout, holds, 0)
      return estimatedGrade === null ? [] : grade - estimatedGrade
    })
  const totalError = gradeErrors.reduce((sum, error) => sum + error, 0)
  return totalError / (gradeErrors.length + PRIOR_PROBLEM_COUNT)
}
