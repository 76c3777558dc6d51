import { MAX_DIFFICULTY, MAX_GRADE, MIN_GRADE } from '@/data/shared/limits'
import type { Hold } from '@/data/shared/wall'
import { clampToRange } from '@/lib/geometry/clamp'

import type { MoveDistances } from './move-order'

export const GRADES_PER_DIFFICULTY = 2
const DEGREES_PER_GRADE = 15

// A least-squares fit to community-graded problems on four training boards.
// A refit to one board would carry that board's bias to all other walls.
export const GRADES_PER_MAX_MOVE_M = 1.62
export const GRADES_PER_MEAN_MOVE_M = 3.64
const MOVE_FACTOR_INTERCEPT = -6.35

/** Returns the terms of the estimate that all problems of a wall share. */
export function getBaseGrade(
  angleDeg: number,
  wallGradeOffset: number
): number {
  return angleDeg / DEGREES_PER_GRADE + MOVE_FACTOR_INTERCEPT + wallGradeOffset
}

export function getUnclampedGrade(
  baseGrade: number,
  meanDifficulty: number,
  distances: MoveDistances
): number {
  return (
    baseGrade +
    GRADES_PER_DIFFICULTY * meanDifficulty +
    GRADES_PER_MAX_MOVE_M * distances.maxMoveDistanceM +
    GRADES_PER_MEAN_MOVE_M * distances.meanMoveDistanceM
  )
}

export function clampGrade(grade: number): number {
  return clampToRange(grade, MIN_GRADE, MAX_GRADE)
}

/** A foot-type hold that a hand uses counts as the poorest hold. */
export function getHandDifficulty(hold: Hold): number {
  return hold.defaultType === 'foot' ? MAX_DIFFICULTY : hold.difficulty
}

export function getMeanDifficulty(holds: Hold[]): number {
  const total = holds.reduce((sum, hold) => sum + getHandDifficulty(hold), 0)
  return total / holds.length
}
