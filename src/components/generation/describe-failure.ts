import type { GenRule } from '@/data/shared/gen-rule'
import type { FailureCause } from '@/lib/generation/failure-cause'
import type { GenerationFailure } from '@/lib/generation/generate-problem'
import { t } from '@/lib/i18n'
import { filterRules } from '@/lib/problem/rules'
import { formatRange } from '@/lib/text/format-range'

import { describeRules } from './describe-rules'
import type { Formatters } from '../use-formatters'

function describeCause(
  cause: FailureCause,
  { formatLength }: Formatters
): string {
  switch (cause.code) {
    case 'GAP_BEYOND_REACH':
      return t(`generate.causes.${cause.code}`, {
        reach: formatLength(cause.reachM)
      })
    case 'TOO_FEW_MOVES':
      return t(`generate.causes.${cause.code}`, {
        ...cause,
        reach: formatLength(cause.reachM)
      })
    case 'TOO_MANY_FORCED_HOLDS':
      return t(`generate.causes.${cause.code}`, {
        ...cause,
        role: t(`common.roles.${cause.role}`).toLowerCase()
      })
    case 'FOOT_RULE_MARKS_NO_FEET':
      return t(`generate.causes.${cause.code}`, {
        footRule: t(`common.footRules.${cause.footRule}`)
      })
    case 'FORCED_HOLD_OUTSIDE_DIFFICULTY':
      return t(`generate.causes.${cause.code}`, {
        difficulty: cause.difficulty,
        range: formatRange(cause.min, cause.max)
      })
    case 'TOO_FEW_HOLDS':
    case 'TOO_FEW_FOOT_HOLDS':
      return t(`generate.causes.${cause.code}`, cause)
    default:
      return t(`generate.causes.${cause.code}`)
  }
}

/** Returns the message for `cause`, followed by the labels of the conflicting rules. */
export function describeFailure(
  { cause, conflictingRuleKinds }: GenerationFailure,
  rules: GenRule[],
  formatters: Formatters
): string {
  const causeText = describeCause(cause, formatters)
  if (conflictingRuleKinds.length === 0) return causeText

  const conflictingRules = filterRules(rules, ...conflictingRuleKinds)
  const labels = describeRules(conflictingRules, formatters).map(
    ({ label }) => label
  )
  return `${causeText} ${t('generate.conflictingRules', { rules: labels.join(', ') })}`
}
