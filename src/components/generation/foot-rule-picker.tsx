import type { ReactElement } from 'react'
import { Text, View } from 'react-native'

import { FOOT_RULES, type FootRule, type GenRule } from '@/data/shared/gen-rule'
import { t } from '@/lib/i18n'
import {
  DEFAULT_FOOT_RULE,
  getFootRule,
  removeRules,
  setRule
} from '@/lib/problem/rules'

import { ChoiceChip } from '../choice-chip'
import { FieldHeading } from '../form/field-heading'

export interface RulesFieldProps {
  rules: GenRule[]
  onChange: (rules: GenRule[]) => void
}

export function FootRulePicker({
  rules,
  onChange
}: RulesFieldProps): ReactElement {
  const selectedRule = getFootRule(rules)

  function selectFootRule(footRule: FootRule): void {
    onChange(
      footRule === DEFAULT_FOOT_RULE
        ? removeRules(rules, 'footRule')
        : setRule(rules, { kind: 'footRule', payload: { footRule } })
    )
  }

  return (
    <View className="gap-1">
      <FieldHeading label={t('rules.limits.footRule')} />
      <View role="radiogroup" className="flex-row flex-wrap gap-x-2">
        {FOOT_RULES.map(footRule => (
          <ChoiceChip
            key={footRule}
            role="radio"
            label={t(`common.footRules.${footRule}`)}
            isSelected={footRule === selectedRule}
            onPress={() => selectFootRule(footRule)}
          />
        ))}
      </View>
      <Text className="text-sm text-muted">
        {t(`common.footRuleHints.${selectedRule}`)}
      </Text>
    </View>
  )
}
