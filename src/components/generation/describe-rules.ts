import { GEN_RULE_KINDS, type GenRule } from '@/data/shared/gen-rule'
import { t } from '@/lib/i18n'
import { filterRules } from '@/lib/problem/rules'
import { formatRange } from '@/lib/text/format-range'

import type { Formatters } from '../use-formatters'

interface RuleDescription {
  kind: GenRule['kind']
  label: string
}

function getRuleLabel(
  rule: GenRule,
  count: number,
  formatters: Formatters
): string {
  switch (rule.kind) {
    case 'forceHold':
    case 'excludeHold':
      return t(`rules.chips.${rule.kind}`, { count })
    case 'path':
    case 'footTypeOnly':
      return t(`rules.chips.${rule.kind}`)
    case 'maxMoveDist':
      return t('rules.chips.maxMoveDist', {
        distance: formatters.formatLength(rule.payload.distanceM)
      })
    case 'footRule':
      return t(`common.footRules.${rule.payload.footRule}`)
    case 'handDifficulty':
      return t('rules.chips.handDifficulty', {
        range: formatRange(rule.payload.min, rule.payload.max)
      })
    case 'footCount':
      return t('rules.chips.footCount', { count: rule.payload.count })
  }
}

/** Returns one label for each kind of rule in `rules`. */
export function describeRules(
  rules: GenRule[],
  formatters: Formatters
): RuleDescription[] {
  return GEN_RULE_KINDS.flatMap(kind => {
    const matches = filterRules(rules, kind)
    if (matches.length === 0) return []
    return { kind, label: getRuleLabel(matches[0], matches.length, formatters) }
  })
}
