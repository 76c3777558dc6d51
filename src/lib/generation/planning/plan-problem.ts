import type { ProblemLength } from '@/data/shared/problem'
import type { Point } from '@/data/shared/wall'
import { clampToRange } from '@/lib/geometry/clamp'
import { getDistance } from '@/lib/geometry/distance'
import {
  clampGrade,
  GRADES_PER_DIFFICULTY,
  GRADES_PER_MAX_MOVE_M,
  GRADES_PER_MEAN_MOVE_M
} from '@/lib/grading/grade-formula'
import {
  pickInteger,
  pickNumber,
  type Random
} from '@/lib/random/seeded-random'

import {
  assignForcedHolds,
  pickLineNearForcedHolds,
  type Step
} from './forced-steps'
import { MOVE_COUNT_RANGES } from '../generation-request'
import { planLine } from './plan-line'
import { getPolylineLength, resamplePolyline } from '../polyline'
import { getHeightRangeM, type SearchSpace } from '../search-space'

// The median move of human-set problems: 0.55 m at V1, 0.72 m at V8.
const V0_MOVE_DISTANCE_M = 0.525
const MOVE_DISTANCE_PER_GRADE_M = 0.025
const MOVE_DISTANCE_SPREAD = 0.12
const MIN_MOVE_DISTANCE_M = 0.25
const MAX_TO_MEAN_MOVE_RATIO = 1.25
const GRADES_PER_MOVE_M =
  GRADES_PER_MEAN_MOVE_M + MAX_TO_MEAN_MOVE_RATIO * GRADES_PER_MAX_MOVE_M

/** The part of a move that advances along the line; the rest changes sides. */
const ADVANCE_RATIO = 0.78
const MAX_SIDE_OFFSET_M = 0.22
/** A target beyond the wall's easiest or hardest holds prefers them more strongly. */
const DIFFICULTY_MARGIN = 1.5
const RANDOM_MOVE_COUNT_PROBABILITY = 0.4

/** An ideal problem, which the sequence then approximates with real holds. */
export interface Plan {
  /** The start, one step per hand hold, and the end. */
  steps: Step[]
  /** The mean over all hand holds. */
  difficulty: number
  moveDistanceM: number
}

export function planProblem(
  space: SearchSpace,
  grade: number,
  length: ProblemLength,
  random: Random
): Plan {
  const typicalDistanceM =
    (V0_MOVE_DISTANCE_M + MOVE_DISTANCE_PER_GRADE_M * clampGrade(grade)) *
    space.bodyScale *
    pickNumber(random, 1 - MOVE_DISTANCE_SPREAD, 1 + MOVE_DISTANCE_SPREAD)
  const advanceM =
    ADVANCE_RATIO * solveGrade(space, grade, typicalDistanceM).moveDistanceM
  const moveCount = pickMoveCount(space, length, advanceM, random)

  const points = space.rules.pathM
    ? resamplePolyline(space.rules.pathM, moveCount)
    : pickLineNearForcedHolds(space.rules.forcedHolds, () =>
        resamplePolyline(
          planLine(space, moveCount * advanceM, random),
          moveCount
        )
      )
  // The wall or the path may have made the line longer or shorter than intended.
  const fittedDistanceM = getPolylineLength(points) / moveCount / ADVANCE_RATIO
  const targets = solveGrade(space, grade, fittedDistanceM)
  const handPoints = alternateSides(points, targets.moveDistanceM, random)
  return { ...targets, steps: assignForcedHolds(space, handPoints) }
}

/**
 * Solves the grade formula for the hold difficulty. Where the wall has no such
 * holds, the move distance makes up the difference.
 */
function solveGrade(
  { baseGrade, difficultyRange, reachM }: SearchSpace,
  grade: number,
  preferredDistanceM: number
): Omit<Plan, 'steps'> {
  const remainingGrade = grade - baseGrade
  const moveGrade = GRADES_PER_MOVE_M * Math.min(preferredDistanceM, reachM)
  const { min, max } = difficultyRange
  const difficulty = (remainingGrade - moveGrade) / GRADES_PER_DIFFICULTY
  const holdGrade = GRADES_PER_DIFFICULTY * clampToRange(difficulty, min, max)
  return {
    difficulty: clampToRange(
      difficulty,
      min - DIFFICULTY_MARGIN,
      max + DIFFICULTY_MARGIN
    ),
    moveDistanceM: clampToRange(
      (remainingGrade - holdGrade) / GRADES_PER_MOVE_M,
      MIN_MOVE_DISTANCE_M,
      reachM
    )
  }
}

/** Usually returns the count that best fits the distance to climb. */
function pickMoveCount(
  { allowedHolds, rules }: SearchSpace,
  length: ProblemLength,
  advanceM: number,
  random: Random
): number {
  const range = MOVE_COUNT_RANGES[length]
  const max = Math.min(range.max, allowedHolds.hand.length - 1)
  const min = clampToRange(rules.forcedHolds.hand.length + 1, range.min, max)
  const distanceM = rules.pathM
    ? getPolylineLength(rules.pathM)
    : getHeightRangeM(allowedHolds.end).max -
      getHeightRangeM(allowedHolds.start).max
  return random() < RANDOM_MOVE_COUNT_PROBABILITY
    ? pickInteger(random, min, max)
    : clampToRange(Math.round(distanceM / advanceM + random()), min, max)
}

/** Shifts points left and right in turn, so that hands alternate. Traverses stay level. */
function alternateSides(
  points: Point[],
  moveDistanceM: number,
  random: Random
): Point[] {
  const firstSide = random() < 0.5 ? -1 : 1
  return points.map((point, index) => {
    const from = points[Math.max(index - 1, 0)]
    const to = points[Math.max(index, 1)]
    const advanceM = getDistance(from, to)
    if (advanceM === 0 || advanceM >= moveDistanceM) return point

    const offsetM = Math.min(
      Math.sqrt(moveDistanceM ** 2 - advanceM ** 2) / 2,
      MAX_SIDE_OFFSET_M
    )
    const steepness = Math.abs(to.y - from.y) / advanceM
    const side = index % 2 === 0 ? firstSide : -firstSide
    const scale = (side * steepness * offsetM) / advanceM
    return {
      x: point.x + (to.y - from.y) * scale,
      y: point.y - (to.x - from.x) * scale
    }
  })
}
