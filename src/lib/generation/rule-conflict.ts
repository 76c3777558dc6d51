import type { FootRule } from '@/data/shared/gen-rule'
import {
  HOLD_ROLES,
  type HoldRole,
  type ProblemLength
} from '@/data/shared/problem'
import { listSequenceHolds } from '@/lib/grading/holds-by-role'

import { MOVE_COUNT_RANGES } from './generation-request'
import { isSupporting } from './scoring/foot-support'
import { isEndAboveStart } from './search/graded-problem'
import type { RuleSet } from './search/rule-set'
import { isHandHold, type SearchSpace } from './search-space'

const HAND_COUNT = 2

export type RuleConflict =
  | { code: 'FORCED_HOLD_EXCLUDED'; holdId: string }
  /** A foot-type hold is forced as a start or an end. */
  | { code: 'FORCED_HOLD_IS_FOOT_TYPE'; holdId: string }
  | {
      code: 'FORCED_HOLD_OUTSIDE_DIFFICULTY'
      holdId: string
      difficulty: number
      min: number
      max: number
    }
  | { code: 'FORCED_HOLD_OFF_PATH'; holdId: string }
  /** No hand hold is above a forced foot-type hold. */
  | { code: 'FORCED_FOOT_UNUSABLE'; holdId: string }
  | { code: 'FORCED_END_NOT_ABOVE_START' }
  | {
      code: 'TOO_MANY_FORCED_HOLDS'
      role: HoldRole
      holdCount: number
      maxHoldCount: number
    }
  /** A foot count or a forced foot hold, with a foot rule that marks no feet. */
  | { code: 'FOOT_RULE_MARKS_NO_FEET'; footRule: FootRule }
  | { code: 'TOO_FEW_FOOT_HOLDS'; holdCount: number; minHoldCount: number }

export function findRuleConflict(
  space: SearchSpace,
  length: ProblemLength
): RuleConflict | null {
  return (
    findForcedHoldConflict(space) ??
    findFootConflict(space) ??
    findForcedCountConflict(space.rules, length)
  )
}

function findForcedHoldConflict({
  rules,
  allowedHolds
}: SearchSpace): RuleConflict | null {
  const { forcedHolds, excludedHoldIds } = rules
  const excludedHold = Object.values(forcedHolds)
    .flat()
    .find(hold => excludedHoldIds.has(hold.id))
  if (excludedHold) {
    return { code: 'FORCED_HOLD_EXCLUDED', holdId: excludedHold.id }
  }

  const { min, max } = rules.handDifficulty
  for (const hold of listSequenceHolds(forcedHolds)) {
    const { id: holdId, difficulty } = hold
    if (!isHandHold(hold)) return { code: 'FORCED_HOLD_IS_FOOT_TYPE', holdId }
    if (difficulty < min || difficulty > max) {
      return {
        code: 'FORCED_HOLD_OUTSIDE_DIFFICULTY',
        holdId,
        difficulty,
        min,
        max
      }
    }
    if (!allowedHolds.hand.includes(hold)) {
      return { code: 'FORCED_HOLD_OFF_PATH', holdId }
    }
  }
  return isEndAboveStart(forcedHolds)
    ? null
    : { code: 'FORCED_END_NOT_ABOVE_START' }
}

function findFootConflict({
  rules,
  allowedHolds
}: SearchSpace): RuleConflict | null {
  const { footRule, footCount, forcedHolds } = rules
  const minHoldCount = Math.max(footCount.min, forcedHolds.foot.length)
  if (footRule !== 'marked' && minHoldCount > 0) {
    return { code: 'FOOT_RULE_MARKS_NO_FEET', footRule }
  }
  const unusableFoot = forcedHolds.foot.find(
    foot => !allowedHolds.hand.some(hand => isSupporting(foot, hand))
  )
  if (unusableFoot) {
    return { code: 'FORCED_FOOT_UNUSABLE', holdId: unusableFoot.id }
  }
  const holdCount = allowedHolds.foot.length
  return holdCount < minHoldCount
    ? { code: 'TOO_FEW_FOOT_HOLDS', holdCount, minHoldCount }
    : null
}

function findForcedCountConflict(
  { forcedHolds, footCount }: RuleSet,
  length: ProblemLength
): RuleConflict | null {
  // A hold forced without a role can be the start or the end, unless another is.
  const openRoleCount = [forcedHolds.start, forcedHolds.end].filter(
    holds => holds.length === 0
  ).length
  const maxHoldCounts = {
    start: HAND_COUNT,
    hand: MOVE_COUNT_RANGES[length].max - 1 + openRoleCount,
    foot: footCount.max,
    end: HAND_COUNT
  }
  const role = HOLD_ROLES.find(
    role => forcedHolds[role].length > maxHoldCounts[role]
  )
  if (!role) return null
  return {
    code: 'TOO_MANY_FORCED_HOLDS',
    role,
    holdCount: forcedHolds[role].length,
    maxHoldCount: maxHoldCounts[role]
  }
}
