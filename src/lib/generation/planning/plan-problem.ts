import type { ProblemLength } from '@/data/shared/problem'
import type { Point } from '@/data/shared/wall'
import { clampToRange } from '@/lib/geometry/clamp'
import { getDistance } from '@/lib/geometry/distance'
import {
  GRADES_PER_DIFFICULTY,
  GRADES_PER_MAX_MOVE_M,
  GRADES_PER_MEAN_MOVE_M
} from '@/lib/grading/grade-formula'
import type { HoldsByRole } from '@/lib/grading/holds-by-role'
import {
  pickInteger,
  pickNumber,
  type Random
} from '@/lib/random/seeded-random'

import { assignForcedHolds, pickLineNearForcedHolds } from './forced-holds'
import {
  type GenerationSettings,
  MOVE_COUNT_RANGES
} from '../generation-request'
import { planLine } from './plan-line'
import { type GradeTargets, planSteps, type Step } from './plan-steps'
import { getPolylineLength, resamplePolyline } from '../polyline'
import type { Range } from '../range'
import { getHeightRangeM, type SearchSpace } from '../search-space'

// The median move of human-set problems: 0.55 m at V1, 0.72 m at V8.
const V0_MOVE_DISTANCE_M = 0.525
const MOVE_DISTANCE_PER_GRADE_M = 0.025
const MOVE_DISTANCE_SPREAD = 0.12
const MIN_MOVE_DISTANCE_M = 0.35
const MAX_TO_MEAN_MOVE_RATIO = 1.25
const GRADES_PER_MOVE_M =
  GRADES_PER_MEAN_MOVE_M + MAX_TO_MEAN_MOVE_RATIO * GRADES_PER_MAX_MOVE_M

/** The part of a move that advances along the line; the rest changes sides. */
const ADVANCE_RATIO = 0.82
const MAX_SIDE_OFFSET_M = 0.22
const RANDOM_MOVE_COUNT_PROBABILITY = 0.35
const LINE_REUSE_PROBABILITY = 0.5

/**
 * Returns an ideal problem, which a try then approximates with real holds.
 * `nearestMiss` is given when earlier tries have missed the grade: then a plan
 * either reuses its line, or has the move count that suits the grade best.
 */
export function planProblem(
  space: SearchSpace,
  settings: GenerationSettings,
  random: Random,
  nearestMiss: HoldsByRole | null
): Step[] {
  const isMoveCountRandom =
    !nearestMiss && random() < RANDOM_MOVE_COUNT_PROBABILITY
  const points =
    nearestMiss && random() < LINE_REUSE_PROBABILITY
      ? respaceHolds(space, nearestMiss)
      : planPoints(space, settings, isMoveCountRandom, random)
  // The wall or the path may have made the line longer or shorter than intended.
  const advanceM = getPolylineLength(points) / (points.length - 1)
  const targets = solveGrade(space, settings.grade, advanceM / ADVANCE_RATIO)
  const handPoints = alternateSides(points, targets.moveDistanceM, random)
  return planSteps(space, assignForcedHolds(space, handPoints), targets, random)
}

/** Returns evenly spaced points along a line: the start, then one per move. */
function planPoints(
  space: SearchSpace,
  { grade, length }: GenerationSettings,
  isMoveCountRandom: boolean,
  random: Random
): Point[] {
  const { forcedHolds, pathM } = space.rules
  const typicalDistanceM =
    (V0_MOVE_DISTANCE_M + MOVE_DISTANCE_PER_GRADE_M * grade) *
    space.bodyScale *
    pickNumber(random, 1 - MOVE_DISTANCE_SPREAD, 1 + MOVE_DISTANCE_SPREAD)
  const advanceM =
    ADVANCE_RATIO * solveGrade(space, grade, typicalDistanceM).moveDistanceM
  const { min, max } = getMoveCountRange(space, length)
  const moveCount = isMoveCountRandom
    ? pickInteger(random, min, max)
    : clampToRange(
        Math.round(getTravelM(space) / advanceM + random()),
        min,
        max
      )
  if (pathM) return resamplePolyline(pathM, moveCount)
  return pickLineNearForcedHolds(forcedHolds, () =>
    resamplePolyline(planLine(space, moveCount * advanceM, random), moveCount)
  )
}

/** Even spacing shifts holds into the longest moves, which no single replacement can do. */
function respaceHolds(
  { rules }: SearchSpace,
  { start, hand, end }: HoldsByRole
): Point[] {
  const sequence = [start[start.length - 1], ...hand, end[0]]
  const line = rules.pathM ?? sequence.map(hold => hold.positionM)
  return resamplePolyline(line, sequence.length - 1)
}

/**
 * Solves the grade formula for the hold difficulty. Where the wall has no such
 * holds, the move distance makes up the difference.
 */
function solveGrade(
  { baseGrade, difficultyRange, reachM }: SearchSpace,
  grade: number,
  preferredDistanceM: number
): GradeTargets {
  const remainingGrade = grade - baseGrade
  const moveGrade = GRADES_PER_MOVE_M * Math.min(preferredDistanceM, reachM)
  const { min, max } = difficultyRange
  const difficulty = clampToRange(
    (remainingGrade - moveGrade) / GRADES_PER_DIFFICULTY,
    min,
    max
  )
  return {
    difficulty,
    moveDistanceM: clampToRange(
      (remainingGrade - GRADES_PER_DIFFICULTY * difficulty) / GRADES_PER_MOVE_M,
      MIN_MOVE_DISTANCE_M,
      reachM
    )
  }
}

function getMoveCountRange(
  { allowedHolds, rules }: SearchSpace,
  length: ProblemLength
): Range {
  const range = MOVE_COUNT_RANGES[length]
  const max = Math.min(range.max, allowedHolds.hand.length - 1)
  const min = clampToRange(rules.forcedHolds.hand.length + 1, range.min, max)
  return { min, max }
}

function getTravelM({
  allowedHolds: { start, end },
  rules
}: SearchSpace): number {
  return rules.pathM
    ? getPolylineLength(rules.pathM)
    : getHeightRangeM(end).max - getHeightRangeM(start).max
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
