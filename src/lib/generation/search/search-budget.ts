import { clampToRange } from '@/lib/geometry/clamp'

import { GRADE_TOLERANCE } from '../generation-request'
import type { SearchSpace } from '../search-space'

// Each budget is divided by the number of hand holds, because a try costs more,
// and achieves more, on a dense wall. Counting tries instead of milliseconds
// gives the same result on every device.
const TRY_BUDGET = { total: 100_000, min: 128, max: 2000 }
const PLAN_BUDGET = { total: 18_000, min: 64, max: 2000 }
/** Even the shortest search may plan this many tries. */
const MIN_PLAN_LIMIT = 12

const MIN_TRY_COUNT = 6
/** A search uses all its tries only if it is this near an acceptable grade. */
const MAX_FINAL_GRADE_GAP = 0.15

interface SearchBudget {
  tryLimit: number
  /** Limits the tries that plan a new problem, which cost far more than mutations. */
  planLimit: number
}

export function getSearchBudget(
  space: SearchSpace,
  fraction: number
): SearchBudget {
  const [tryLimit, planLimit] = [TRY_BUDGET, PLAN_BUDGET].map(
    ({ total, min, max }) =>
      Math.ceil(
        fraction *
          clampToRange(total / space.allowedHolds.hand.length, min, max)
      )
  )
  return { tryLimit, planLimit: Math.max(planLimit, MIN_PLAN_LIMIT) }
}

/** The farther the best try is from an acceptable grade, the earlier the search ends. */
export function isGradeOutOfRange(
  minGradeError: number,
  tryCount: number,
  tryLimit: number
): boolean {
  const maxGradeGap = MAX_FINAL_GRADE_GAP * Math.sqrt(tryLimit / tryCount)
  return (
    tryCount >= MIN_TRY_COUNT && minGradeError > GRADE_TOLERANCE + maxGradeGap
  )
}
