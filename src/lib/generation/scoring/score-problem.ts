import { getMeanDifficulty } from '@/lib/grading/grade-formula'
import {
  type HoldsByRole,
  listSequenceHolds
} from '@/lib/grading/holds-by-role'
import type { MoveOrder } from '@/lib/grading/move-order'

import { listUnsupportedHolds } from './foot-support'
import { getNearestDistance } from '../polyline'
import {
  countCrowdedHolds,
  countHandCrossings,
  countMovesAfterEnd,
  getDetoursM,
  hasShortcut
} from './quality-checks'
import {
  getGradeError,
  type GradedProblem,
  roundsToGrade
} from '../search/graded-problem'
import { getMaxFootCount, type RuleSet } from '../search/rule-set'

/** Each defect costs more than all style penalties of an ordinary problem. */
export const DEFECT_PENALTY = 10

const DEFECT_WEIGHTS = {
  moveAfterEnd: 8,
  otherGrade: 3,
  crowding: 2,
  shortcut: 2,
  missingFoot: 2,
  detour: 1
}
const STYLE_WEIGHTS = {
  gradeError: 1,
  detourM: 4,
  handCrossing: 0.4,
  lowFinish: 1,
  unevenDifficulty: 1,
  poorMatchedHold: 0.5,
  longMoveM: 4,
  shortMoveM: 10,
  descentM: 2,
  pathDistanceM: 10
}

const MAX_DETOUR_M = 0.2
/** In human-set problems, the longest move relative to the median move. */
const TYPICAL_MAX_MOVE_RATIO = 1.4
/** A move shorter than this part of the mean feels like a hand adjustment. */
const MIN_MOVE_RATIO = 0.6

/** Returns a penalty that ranks valid sequences: lower is better. */
export function getPenalty(
  problem: GradedProblem,
  targetGrade: number,
  rules: RuleSet
): number {
  const { holds, moveOrder } = problem
  const detourM = Math.max(...getDetoursM(problem))

  const defectWeight =
    DEFECT_WEIGHTS.moveAfterEnd * countMovesAfterEnd(problem) +
    DEFECT_WEIGHTS.otherGrade * Number(!roundsToGrade(problem, targetGrade)) +
    DEFECT_WEIGHTS.crowding * Number(countCrowdedHolds(holds) > 0) +
    DEFECT_WEIGHTS.shortcut * Number(hasShortcut(problem)) +
    DEFECT_WEIGHTS.detour * Number(detourM > MAX_DETOUR_M)
  return (
    DEFECT_PENALTY * defectWeight +
    STYLE_WEIGHTS.gradeError * getGradeError(problem, targetGrade) +
    STYLE_WEIGHTS.detourM * detourM +
    STYLE_WEIGHTS.handCrossing * countHandCrossings(holds) +
    STYLE_WEIGHTS.lowFinish * Number(hasLowFinish(holds)) +
    STYLE_WEIGHTS.pathDistanceM * getMeanPathDistanceM(holds, rules) +
    getDifficultyPenalty(holds) +
    getMovePenalty(moveOrder)
  )
}

export function getFootPenalty(holds: HoldsByRole, rules: RuleSet): number {
  const isFootMissing =
    getMaxFootCount(rules) > 0 && listUnsupportedHolds(holds).length > 0
  return isFootMissing ? DEFECT_PENALTY * DEFECT_WEIGHTS.missingFoot : 0
}

function hasLowFinish({ hand, end }: HoldsByRole): boolean {
  return hand.some(hold => hold.positionM.y >= end[0].positionM.y)
}

function getDifficultyPenalty(holds: HoldsByRole): number {
  const sequence = listSequenceHolds(holds)
  const meanDifficulty = getMeanDifficulty(sequence)
  const maxDifficulty = Math.max(...sequence.map(hold => hold.difficulty))
  const poorMatchedHolds = [holds.start, holds.end].filter(
    roleHolds =>
      roleHolds.length === 1 && roleHolds[0].difficulty > meanDifficulty
  )
  return (
    STYLE_WEIGHTS.unevenDifficulty *
      Math.max(maxDifficulty - meanDifficulty - 1, 0) +
    STYLE_WEIGHTS.poorMatchedHold * poorMatchedHolds.length
  )
}

function getMovePenalty({
  moves,
  meanMoveDistanceM,
  maxMoveDistanceM
}: MoveOrder): number {
  const excessM = Math.max(
    maxMoveDistanceM - TYPICAL_MAX_MOVE_RATIO * meanMoveDistanceM,
    0
  )
  const minDistanceM = Math.min(...moves.map(move => move.distanceM))
  const deficitM = Math.max(
    MIN_MOVE_RATIO * meanMoveDistanceM - minDistanceM,
    0
  )
  const descentM = moves.reduce(
    (sum, { from, to }) => sum + Math.max(from.positionM.y - to.positionM.y, 0),
    0
  )
  return (
    STYLE_WEIGHTS.longMoveM * excessM +
    STYLE_WEIGHTS.shortMoveM * deficitM +
    STYLE_WEIGHTS.descentM * descentM
  )
}

function getMeanPathDistanceM(holds: HoldsByRole, { pathM }: RuleSet): number {
  if (!pathM) return 0
  const sequence = listSequenceHolds(holds)
  const totalM = sequence.reduce(
    (sum, hold) => sum + getNearestDistance(pathM, hold.positionM),
    0
  )
  return totalM / sequence.length
}
