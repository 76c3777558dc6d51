import { Switch } from 'heroui-native'
import type { ReactElement } from 'react'
import { Text, View } from 'react-native'

import { FieldHeading } from '@/components/form/field-heading'
import { SegmentedControl } from '@/components/form/segmented-control'
import { ValueSlider } from '@/components/form/value-slider'
import {
  FootRulePicker,
  type RulesFieldProps
} from '@/components/generation/foot-rule-picker'
import { useFormatters } from '@/components/use-formatters'
import {
  MAX_DIFFICULTY,
  MAX_FOOT_HOLD_COUNT,
  MIN_DIFFICULTY
} from '@/data/shared/limits'
import { t } from '@/lib/i18n'
import { findRule, removeRules, setRule } from '@/lib/problem/rules'
import { formatRange } from '@/lib/text/format-range'

/** The move slider counts steps of 5 cm. */
const STEPS_PER_METRE = 20
const MIN_MOVE_STEP_COUNT = 6

const FOOT_COUNT_OPTIONS = [
  { value: null, label: t('rules.limits.anyCount') },
  ...Array.from({ length: MAX_FOOT_HOLD_COUNT + 1 }, (_, count) => ({
    value: count,
    label: String(count)
  }))
]

interface LimitsFormProps extends RulesFieldProps {
  reachLimitM: number
}

function MaxMoveField({
  rules,
  onChange,
  reachLimitM
}: LimitsFormProps): ReactElement {
  const { formatLength } = useFormatters()
  const maxStepCount = Math.ceil(reachLimitM * STEPS_PER_METRE)
  const distanceM =
    findRule(rules, 'maxMoveDist')?.payload.distanceM ?? Infinity
  const stepCount = Math.min(
    Math.round(distanceM * STEPS_PER_METRE),
    maxStepCount
  )

  const formatStepCount = (value: number): string =>
    value === maxStepCount
      ? t('rules.limits.noLimit')
      : formatLength(value / STEPS_PER_METRE)

  function changeStepCount([value]: number[]): void {
    const payload = { distanceM: value / STEPS_PER_METRE }
    onChange(
      value === maxStepCount
        ? removeRules(rules, 'maxMoveDist')
        : setRule(rules, { kind: 'maxMoveDist', payload })
    )
  }

  return (
    <View>
      <FieldHeading
        label={t('rules.limits.maxMove')}
        value={formatStepCount(stepCount)}
      />
      <ValueSlider
        accessibilityLabel={t('rules.limits.maxMove')}
        values={[stepCount]}
        min={MIN_MOVE_STEP_COUNT}
        max={maxStepCount}
        formatValue={formatStepCount}
        onChange={changeStepCount}
      />
    </View>
  )
}

function HandDifficultyField({
  rules,
  onChange
}: RulesFieldProps): ReactElement {
  const range = findRule(rules, 'handDifficulty')?.payload ?? {
    min: MIN_DIFFICULTY,
    max: MAX_DIFFICULTY
  }

  function changeRange([min, max]: number[]): void {
    onChange(
      min === MIN_DIFFICULTY && max === MAX_DIFFICULTY
        ? removeRules(rules, 'handDifficulty')
        : setRule(rules, { kind: 'handDifficulty', payload: { min, max } })
    )
  }

  return (
    <View>
      <FieldHeading
        label={t('rules.limits.handDifficulty')}
        value={formatRange(range.min, range.max)}
      />
      <ValueSlider
        accessibilityLabel={t('rules.limits.handDifficulty')}
        values={[range.min, range.max]}
        min={MIN_DIFFICULTY}
        max={MAX_DIFFICULTY}
        formatValue={String}
        onChange={changeRange}
      />
    </View>
  )
}

function FootCountField({ rules, onChange }: RulesFieldProps): ReactElement {
  function changeCount(count: number | null): void {
    onChange(
      count === null
        ? removeRules(rules, 'footCount')
        : setRule(rules, { kind: 'footCount', payload: { count } })
    )
  }

  return (
    <View className="gap-2">
      <FieldHeading label={t('rules.limits.footCount')} />
      <SegmentedControl
        accessibilityLabel={t('rules.limits.footCount')}
        options={FOOT_COUNT_OPTIONS}
        value={findRule(rules, 'footCount')?.payload.count ?? null}
        onChange={changeCount}
      />
    </View>
  )
}

function FootTypeField({ rules, onChange }: RulesFieldProps): ReactElement {
  const label = t('rules.chips.footTypeOnly')

  function changeSelection(isSelected: boolean): void {
    onChange(
      isSelected
        ? setRule(rules, { kind: 'footTypeOnly', payload: {} })
        : removeRules(rules, 'footTypeOnly')
    )
  }

  return (
    <View className="flex-row items-center gap-3">
      <View className="flex-1">
        <FieldHeading label={label} />
        <Text className="text-sm text-muted">
          {t('rules.limits.footTypeOnlyHint')}
        </Text>
      </View>
      <Switch
        aria-label={label}
        hitSlop={12}
        isSelected={findRule(rules, 'footTypeOnly') !== undefined}
        onSelectedChange={changeSelection}
      />
    </View>
  )
}

/** A field at its default value has no rule. */
export function LimitsForm({
  reachLimitM,
  ...fieldProps
}: LimitsFormProps): ReactElement {
  return (
    <>
      <MaxMoveField {...fieldProps} reachLimitM={reachLimitM} />
      <HandDifficultyField {...fieldProps} />
      <FootRulePicker {...fieldProps} />
      <FootCountField {...fieldProps} />
      <FootTypeField {...fieldProps} />
    </>
  )
}
