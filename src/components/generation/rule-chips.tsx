import type { ReactElement } from 'react'

import type { GenRule } from '@/data/shared/gen-rule'
import { t } from '@/lib/i18n'

import { describeRules } from './describe-rules'
import { ChoiceChip } from '../choice-chip'
import { useFormatters } from '../use-formatters'

interface RuleChipsProps {
  rules: GenRule[]
  onRemove: (kind: GenRule['kind']) => void
}

export function RuleChips({ rules, onRemove }: RuleChipsProps): ReactElement[] {
  const formatters = useFormatters()
  return describeRules(rules, formatters).map(({ kind, label }) => (
    <ChoiceChip
      key={kind}
      isSelected
      role="button"
      label={label}
      trailingIcon="close"
      accessibilityLabel={t('rules.remove', { rule: label })}
      onPress={() => onRemove(kind)}
    />
  ))
}
