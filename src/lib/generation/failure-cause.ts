import type { ProblemLength } from '@/data/shared/problem'
import { getDistance } from '@/lib/geometry/distance'
import type { SlicedTask } from '@/lib/scheduling/sliced-task'

import {
  type GenerationSettings,
  GRADE_TOLERANCE,
  MOVE_COUNT_RANGES
} from './generation-request'
import { getRange, type Range } from './range'
import { findRuleConflict, type RuleConflict } from './rule-conflict'
import { hasRoute } from './search/reach-graph'
import { getGradeBounds, getMinTravelM } from './search/search-bounds'
import { getHeightRangeM, type SearchSpace } from './search-space'

export type FailureCause =
  | RuleConflict
  | { code: 'NO_START_HOLDS' }
  | { code: 'NO_END_HOLDS' }
  | { code: 'TOO_FEW_HOLDS'; holdCount: number; minHoldCount: number }
  | { code: 'GAP_BEYOND_REACH'; reachM: number }
  /** The start, the forced holds and the end are too far apart for this length. */
  | { code: 'TOO_FEW_MOVES'; minMoveCount: number; reachM: number }
  /** The requested grade is easier than anything found. */
  | { code: 'GRADE_TOO_LOW' }
  | { code: 'GRADE_TOO_HIGH' }
  | { code: 'NO_MATCH' }

/** Returns a reason why no search with `settings` can succeed, if one is provable. */
export function* findProvenCause(
  space: SearchSpace,
  { grade, length }: GenerationSettings
): SlicedTask<FailureCause | null> {
  return (
    (yield* findCauseForLength(space, length)) ??
    findGradeCause(grade, getGradeBounds(space, length))
  )
}

/** Returns a provable cause that applies to every grade of `length`. */
export function* findCauseForLength(
  space: SearchSpace,
  length: ProblemLength
): SlicedTask<FailureCause | null> {
  return (
    findRuleConflict(space, length) ??
    findZoneCause(space) ??
    (yield* findReachCause(space)) ??
    findMoveCountCause(space, MOVE_COUNT_RANGES[length])
  )
}

/** Returns why a search failed whose sequences had the estimates `grades`. */
export function getSearchCause(grade: number, grades: number[]): FailureCause {
  const gradeCause =
    grades.length > 0 ? findGradeCause(grade, getRange(grades)) : null
  return gradeCause ?? { code: 'NO_MATCH' }
}

export function findGradeCause(
  grade: number,
  estimates: Range
): FailureCause | null {
  if (grade < estimates.min - GRADE_TOLERANCE) return { code: 'GRADE_TOO_LOW' }
  if (grade > estimates.max + GRADE_TOLERANCE) return { code: 'GRADE_TOO_HIGH' }
  return null
}

function findZoneCause({
  allowedHolds: { start, end }
}: SearchSpace): FailureCause | null {
  if (start.length === 0) return { code: 'NO_START_HOLDS' }
  const hasEnd =
    end.length > 0 && getHeightRangeM(end).max > getHeightRangeM(start).min
  return hasEnd ? null : { code: 'NO_END_HOLDS' }
}

function* findReachCause({
  allowedHolds,
  rules,
  graph,
  reachM
}: SearchSpace): SlicedTask<FailureCause | null> {
  const cause = { code: 'GAP_BEYOND_REACH', reachM } as const
  const { start, hand, end } = rules.forcedHolds
  for (const [first, second] of [start, end]) {
    if (second && getDistance(first.positionM, second.positionM) > reachM) {
      return cause
    }
  }
  for (const targetHolds of [allowedHolds.end, ...hand.map(hold => [hold])]) {
    if (!(yield* hasRoute(graph, allowedHolds.start, targetHolds))) return cause
  }
  return null
}

function findMoveCountCause(
  space: SearchSpace,
  moveCounts: Range
): FailureCause | null {
  const { allowedHolds, reachM } = space
  const holdCount = allowedHolds.hand.length
  const minHoldCount = moveCounts.min + 1
  if (holdCount < minHoldCount) {
    return { code: 'TOO_FEW_HOLDS', holdCount, minHoldCount }
  }

  const minMoveCount = Math.ceil(getMinTravelM(space) / reachM)
  return minMoveCount > moveCounts.max
    ? { code: 'TOO_FEW_MOVES', minMoveCount, reachM }
    : null
}
