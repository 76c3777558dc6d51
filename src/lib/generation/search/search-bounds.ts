import type { ProblemLength } from '@/data/shared/problem'
import { getDistance } from '@/lib/geometry/distance'
import type { SurfaceHold } from '@/lib/geometry/wall-layout'
import { clampGrade, getUnclampedGrade } from '@/lib/grading/grade-formula'

import { MOVE_COUNT_RANGES } from '../generation-request'
import { getRange, type Range } from '../range'
import {
  getHeightRangeM,
  MAX_PATH_DISTANCE_M,
  type SearchSpace
} from '../search-space'
import { getClearanceM } from './reach-graph'

/** No problem is easier than the best holds with the shortest moves, or harder than the reverse. */
export function getGradeBounds(
  space: SearchSpace,
  length: ProblemLength
): Range {
  const getUniformGrade = (difficulty: number, distanceM: number): number =>
    clampGrade(
      getUnclampedGrade(space.baseGrade, difficulty, {
        meanMoveDistanceM: distanceM,
        maxMoveDistanceM: distanceM
      })
    )
  const minMoveDistanceM = getMinRiseM(space) / MOVE_COUNT_RANGES[length].max
  return {
    min: getUniformGrade(space.difficultyRange.min, minMoveDistanceM),
    max: getUniformGrade(space.difficultyRange.max, space.reachM)
  }
}

/** Returns a lower bound on the total length of a sequence. */
export function getMinTravelM(space: SearchSpace): number {
  const { start, end } = space.allowedHolds
  const { forcedHolds, pathM } = space.rules
  const getTravelViaM = (hold: SurfaceHold): number =>
    getClearanceM(hold, start) + getClearanceM(hold, end)
  const forcedGroups = [
    forcedHolds.start,
    forcedHolds.end,
    ...forcedHolds.hand.map(hold => [hold])
  ]
  const forcedRangeM = getRange(forcedHolds.hand.map(hold => hold.positionM.x))
  return Math.max(
    getMinRiseM(space),
    forcedRangeM.max - forcedRangeM.min,
    pathM
      ? getDistance(pathM[0], pathM[pathM.length - 1]) - 2 * MAX_PATH_DISTANCE_M
      : 0,
    ...forcedGroups
      .filter(holds => holds.length > 0)
      .map(holds => Math.min(...holds.map(getTravelViaM)))
  )
}

function getMinRiseM({ allowedHolds: { start, end } }: SearchSpace): number {
  return Math.max(getHeightRangeM(end).min - getHeightRangeM(start).max, 0)
}
