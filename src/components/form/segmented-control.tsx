import { cn } from 'heroui-native'
import type { ReactElement } from 'react'
import { Pressable, Text, View } from 'react-native'

import { playSelectionHaptic } from '../haptics'
import { MAX_CONTROL_FONT_SCALE } from '../text-scale'

interface SegmentOption<Value> {
  value: Value
  label: string
  /** A second, smaller line. */
  caption?: string
  /** Shown above the label. */
  icon?: ReactElement
  accessibilityLabel?: string
}

interface SegmentedControlProps<Value> {
  accessibilityLabel: string
  options: SegmentOption<Value>[]
  value: Value
  onChange: (value: Value) => void
}

/** A radio group of equally wide segments. */
export function SegmentedControl<Value extends string | number | null>({
  accessibilityLabel,
  options,
  value,
  onChange
}: SegmentedControlProps<Value>): ReactElement {
  return (
    <View
      role="radiogroup"
      aria-label={accessibilityLabel}
      className="flex-row rounded-2xl bg-fill p-0.75"
    >
      {options.map(option => {
        const isSelected = option.value === value
        const textColor = isSelected ? 'text-segment-foreground' : 'text-muted'
        return (
          <Pressable
            key={String(option.value)}
            role="radio"
            aria-label={option.accessibilityLabel}
            aria-checked={isSelected}
            className={cn(
              'min-h-11 flex-1 items-center justify-center rounded-[13px] p-1 active:opacity-60',
              isSelected && 'bg-segment shadow-surface'
            )}
            onPress={() => {
              playSelectionHaptic()
              onChange(option.value)
            }}
          >
            {option.icon}
            <Text
              maxFontSizeMultiplier={MAX_CONTROL_FONT_SCALE}
              className={cn(
                'text-center font-semibold',
                option.icon ? 'text-xs' : 'text-[15px]',
                textColor
              )}
            >
              {option.label}
            </Text>
            {option.caption ? (
              <Text
                maxFontSizeMultiplier={MAX_CONTROL_FONT_SCALE}
                className={cn('text-center text-xs', textColor)}
              >
                {option.caption}
              </Text>
            ) : null}
          </Pressable>
        )
      })}
    </View>
  )
}
