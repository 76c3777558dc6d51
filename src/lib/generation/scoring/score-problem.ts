import type { HoldsByRole } from '@/lib/grading/holds-by-role'

import { listUnsupportedHolds } from './foot-support'
import {
  countMovesAfterEnd,
  hasCrowdedHold,
  hasDetour,
  hasOutlier,
  hasShortcut
} from './quality-checks'
import { type GradedProblem, roundsToGrade } from '../search/graded-problem'
import { getMaxFootCount, type RuleSet } from '../search/rule-set'

const DEFECT_PENALTIES = {
  moveAfterEnd: 20,
  crowding: 6,
  shortcut: 6,
  missingFoot: 6,
  otherGrade: 5,
  detour: 3,
  outlier: 1
}

/** Returns a penalty that ranks valid sequences: 0 means no defect. */
export function getSequencePenalty(
  problem: GradedProblem,
  targetGrade: number
): number {
  return (
    DEFECT_PENALTIES.moveAfterEnd * countMovesAfterEnd(problem) +
    DEFECT_PENALTIES.otherGrade * Number(!roundsToGrade(problem, targetGrade)) +
    DEFECT_PENALTIES.crowding * Number(hasCrowdedHold(problem.holds)) +
    DEFECT_PENALTIES.shortcut * Number(hasShortcut(problem)) +
    DEFECT_PENALTIES.detour * Number(hasDetour(problem)) +
    DEFECT_PENALTIES.outlier * Number(hasOutlier(problem))
  )
}

export function getFootPenalty(holds: HoldsByRole, rules: RuleSet): number {
  const isFootMissing =
    getMaxFootCount(rules) > 0 && listUnsupportedHolds(holds).length > 0
  return isFootMissing ? DEFECT_PENALTIES.missingFoot : 0
}
