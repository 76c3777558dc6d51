import { clampGrade, getUnclampedGrade } from '@/lib/grading/grade-formula'
import type { SlicedTask } from '@/lib/scheduling/sliced-task'

import {
  type GenerationSettings,
  GRADE_TOLERANCE,
  MOVE_COUNT_RANGES,
  type Range
} from './generation-request'
import { hasRoute } from './reach-graph'
import { findRuleConflict, type RuleConflict } from './rule-conflict'
import { getHeightRangeM, type SearchSpace } from './search-space'

export type FailureCause =
  | RuleConflict
  | { code: 'NO_START_HOLDS' }
  | { code: 'NO_END_HOLDS' }
  | { code: 'TOO_FEW_HOLDS'; holdCount: number; minHoldCount: number }
  | { code: 'GAP_BEYOND_REACH'; reachM: number }
  /** The end is too far above the start for this length. */
  | { code: 'TOO_FEW_MOVES'; minMoveCount: number; reachM: number }
  /** The requested grade is easier than anything found. */
  | { code: 'GRADE_TOO_LOW' }
  | { code: 'GRADE_TOO_HIGH' }
  | { code: 'NO_MATCH' }

/** Returns a reason why no search with `settings` can succeed, if one is provable. */
export function* findProvenCause(
  space: SearchSpace,
  settings: GenerationSettings
): SlicedTask<FailureCause | null> {
  return (
    findRuleConflict(space, settings.length) ??
    (yield* findRouteCause(space)) ??
    findLengthCause(space, MOVE_COUNT_RANGES[settings.length]) ??
    findGradeCause(space, settings)
  )
}

/** Returns a cause that applies to every grade and length. */
export function* findRouteCause({
  allowedHolds,
  graph,
  reachM
}: SearchSpace): SlicedTask<FailureCause | null> {
  const { start, end } = allowedHolds
  if (start.length === 0) return { code: 'NO_START_HOLDS' }
  if (
    end.length === 0 ||
    getHeightRangeM(end).max <= getHeightRangeM(start).min
  ) {
    return { code: 'NO_END_HOLDS' }
  }
  const isConnected = yield* hasRoute(graph, start, end)
  return isConnected ? null : { code: 'GAP_BEYOND_REACH', reachM }
}

function findLengthCause(
  space: SearchSpace,
  moveCounts: Range
): FailureCause | null {
  const { allowedHolds, reachM } = space
  const holdCount = allowedHolds.hand.length
  const minHoldCount = moveCounts.min + 1
  if (holdCount < minHoldCount)
    return { code: 'TOO_FEW_HOLDS', holdCount, minHoldCount }

  const minMoveCount = Math.ceil(getMinRiseM(space) / reachM)
  return minMoveCount > moveCounts.max
    ? { code: 'TOO_FEW_MOVES', minMoveCount, reachM }
    : null
}

/** Compares the grade with those of the best holds and shortest moves, and the reverse. */
function findGradeCause(
  space: SearchSpace,
  { grade, length }: GenerationSettings
): FailureCause | null {
  const getUniformGrade = (difficulty: number, distanceM: number): number =>
    clampGrade(
      getUnclampedGrade(space.baseGrade, difficulty, {
        meanMoveDistanceM: distanceM,
        maxMoveDistanceM: distanceM
      })
    )
  const minMoveDistanceM = getMinRiseM(space) / MOVE_COUNT_RANGES[length].max
  const minGrade = getUniformGrade(space.difficultyRange.min, minMoveDistanceM)
  const maxGrade = getUniformGrade(space.difficultyRange.max, space.reachM)
  if (grade < minGrade - GRADE_TOLERANCE) return { code: 'GRADE_TOO_LOW' }
  if (grade > maxGrade + GRADE_TOLERANCE) return { code: 'GRADE_TOO_HIGH' }
  return null
}

function getMinRiseM({ allowedHolds: { start, end } }: SearchSpace): number {
  return Math.max(getHeightRangeM(end).min - getHeightRangeM(start).max, 0)
}
