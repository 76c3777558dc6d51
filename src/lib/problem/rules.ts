import type { FootRule, GenRule } from '@/data/shared/gen-rule'

type RuleKind = GenRule['kind']
type RuleOfKind<Kind extends RuleKind> = Extract<GenRule, { kind: Kind }>

/** Applies to a problem without a footRule rule. */
export const DEFAULT_FOOT_RULE: FootRule = 'marked'

export function filterRules<Kind extends RuleKind>(
  rules: GenRule[],
  ...kinds: Kind[]
): RuleOfKind<Kind>[] {
  return rules.filter((rule): rule is RuleOfKind<Kind> =>
    kinds.some(kind => kind === rule.kind)
  )
}

export function findRule<Kind extends RuleKind>(
  rules: GenRule[],
  kind: Kind
): RuleOfKind<Kind> | undefined {
  return filterRules(rules, kind).at(0)
}

export function removeRules(rules: GenRule[], kind: RuleKind): GenRule[] {
  return rules.filter(rule => rule.kind !== kind)
}

/** Replaces the rules of the same kind with `rule`. */
export function setRule(rules: GenRule[], rule: GenRule): GenRule[] {
  return [...removeRules(rules, rule.kind), rule]
}

export function getFootRule(rules: GenRule[]): FootRule {
  return findRule(rules, 'footRule')?.payload.footRule ?? DEFAULT_FOOT_RULE
}

/** Returns the hold that `rule` forces or excludes, or null for other kinds. */
export function getRuleHoldId({ payload }: GenRule): string | null {
  return 'holdId' in payload ? payload.holdId : null
}
