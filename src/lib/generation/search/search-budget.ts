import type { ProblemLength } from '@/data/shared/problem'
import { clampToRange } from '@/lib/geometry/clamp'

import { GRADE_TOLERANCE, MOVE_COUNT_RANGES } from '../generation-request'
import type { SearchSpace } from '../search-space'

/**
 * Tries × hand holds × moves, which is roughly proportional to time. A budget
 * in milliseconds would give different results on different devices.
 */
const WORK_BUDGET = 60_000
const MIN_TRY_LIMIT = 30
const MAX_TRY_LIMIT = 2000
const MIN_TRY_COUNT = 2
/** A search uses its whole try limit only if it is this near an acceptable grade. */
const MAX_FINAL_GRADE_GAP = 0.085

export function getTryLimit(space: SearchSpace, length: ProblemLength): number {
  const workPerTry =
    space.allowedHolds.hand.length * MOVE_COUNT_RANGES[length].max
  return clampToRange(WORK_BUDGET / workPerTry, MIN_TRY_LIMIT, MAX_TRY_LIMIT)
}

/** The farther the best try is from an acceptable grade, the earlier the search ends. */
export function isGradeOutOfRange(
  minGradeError: number,
  tryCount: number,
  tryLimit: number
): boolean {
  if (tryCount < MIN_TRY_COUNT || minGradeError === Infinity) return false
  const maxGradeGap = (MAX_FINAL_GRADE_GAP * tryLimit) / tryCount
  return minGradeError > GRADE_TOLERANCE + maxGradeGap
}
