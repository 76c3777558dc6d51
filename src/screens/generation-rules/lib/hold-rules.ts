import type { GenRule } from '@/data/shared/gen-rule'
import { getRuleHoldId } from '@/lib/problem/rules'

export type HoldTool = 'use' | 'start' | 'end' | 'avoid'

function createHoldRule(holdId: string, tool: HoldTool): GenRule {
  if (tool === 'avoid') return { kind: 'excludeHold', payload: { holdId } }
  return {
    kind: 'forceHold',
    payload: { holdId, role: tool === 'use' ? null : tool }
  }
}

function getHoldTool(rule: GenRule): HoldTool {
  return rule.kind === 'forceHold' ? (rule.payload.role ?? 'use') : 'avoid'
}

/** Gives the hold the rule of `tool`, or removes that rule if the hold already has it. */
export function toggleHoldRule(
  rules: GenRule[],
  holdId: string,
  tool: HoldTool
): GenRule[] {
  const currentRule = rules.find(rule => getRuleHoldId(rule) === holdId)
  const otherRules = rules.filter(rule => rule !== currentRule)
  if (currentRule && getHoldTool(currentRule) === tool) return otherRules
  return [...otherRules, createHoldRule(holdId, tool)]
}
