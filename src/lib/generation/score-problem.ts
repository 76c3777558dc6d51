import { getMeanDifficulty } from '@/lib/grading/grade-formula'
import {
  type HoldsByRole,
  listSequenceHolds
} from '@/lib/grading/holds-by-role'
import type { MoveOrder } from '@/lib/grading/move-order'

import { listUnsupportedHolds } from './foot-support'
import { getGradeError, type GradedProblem } from './graded-problem'
import { getNearestDistance } from './polyline'
import {
  countCrowdedHolds,
  countMovesAfterEnd,
  countReorderedMoves,
  hasShortcut
} from './quality-checks'
import { getMaxFootCount, type RuleSet } from './rule-set'

/** Each defect costs more than all style penalties of an ordinary problem. */
export const DEFECT_PENALTY = 10

const DEFECT_WEIGHTS = {
  sideBranch: 4,
  otherGrade: 1.5,
  crowding: 1,
  shortcut: 1,
  missingFoot: 1
}
const STYLE_WEIGHTS = {
  gradeError: 1,
  reorderedMove: 1,
  unevenDifficulty: 1,
  poorMatchedHold: 0.5,
  longMove: 4,
  descentM: 2,
  pathDistanceM: 10
}

/** In human-set problems, the longest move relative to the median move. */
const TYPICAL_MAX_MOVE_RATIO = 1.4

/** Returns a penalty that ranks valid problems: lower is better. */
export function getPenalty(
  problem: GradedProblem,
  targetGrade: number,
  rules: RuleSet
): number {
  const { holds, moveOrder } = problem
  const gradeError = Math.abs(getGradeError(problem, targetGrade))
  const isFootMissing =
    getMaxFootCount(rules) > 0 && listUnsupportedHolds(holds).length > 0
  const defectWeight =
    DEFECT_WEIGHTS.sideBranch * countMovesAfterEnd(problem) +
    DEFECT_WEIGHTS.otherGrade * Number(gradeError >= 0.5) +
    DEFECT_WEIGHTS.crowding * Number(countCrowdedHolds(holds) > 0) +
    DEFECT_WEIGHTS.shortcut * Number(hasShortcut(problem)) +
    DEFECT_WEIGHTS.missingFoot * Number(isFootMissing)
  return (
    DEFECT_PENALTY * defectWeight +
    STYLE_WEIGHTS.gradeError * gradeError +
    STYLE_WEIGHTS.reorderedMove * countReorderedMoves(problem) +
    STYLE_WEIGHTS.pathDistanceM * getMeanPathDistanceM(holds, rules) +
    getDifficultyPenalty(holds) +
    getMovePenalty(moveOrder)
  )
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
  const descentM = moves.reduce(
    (sum, { from, to }) => sum + Math.max(from.positionM.y - to.positionM.y, 0),
    0
  )
  return STYLE_WEIGHTS.longMove * excessM + STYLE_WEIGHTS.descentM * descentM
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
