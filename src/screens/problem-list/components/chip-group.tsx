import type { ReactElement } from 'react'
import { Text, View } from 'react-native'

import { ChoiceChip } from '@/components/choice-chip'
import { FieldHeading } from '@/components/form/field-heading'
import { playSelectionHaptic } from '@/components/haptics'

interface ChipGroupProps<Value> {
  title: string
  options: readonly Value[]
  /** Shown when there are no options. */
  emptyText?: string
  getLabel: (value: Value) => string
  isSelected: (value: Value) => boolean
  onToggle: (value: Value, isSelected: boolean) => void
}

export function ChipGroup<Value>({
  title,
  options,
  emptyText,
  getLabel,
  isSelected,
  onToggle
}: ChipGroupProps<Value>): ReactElement {
  return (
    <View className="gap-0.5">
      <FieldHeading label={title} />
      {options.length === 0 && (
        <Text className="text-sm text-muted">{emptyText}</Text>
      )}
      <View className="flex-row flex-wrap gap-x-2">
        {options.map(value => (
          <ChoiceChip
            key={getLabel(value)}
            role="checkbox"
            label={getLabel(value)}
            isSelected={isSelected(value)}
            trailingIcon={isSelected(value) ? 'check' : undefined}
            onPress={() => {
              playSelectionHaptic()
              onToggle(value, !isSelected(value))
            }}
          />
        ))}
      </View>
    </View>
  )
}
