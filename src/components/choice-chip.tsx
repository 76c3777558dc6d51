import { cn } from 'heroui-native'
import type { ReactElement, ReactNode } from 'react'
import { Pressable, Text, View } from 'react-native'

import { Icon } from './icon'
import type { IconName } from './icon-symbols'
import { MAX_CONTROL_FONT_SCALE } from './text-scale'

interface ChoiceChipProps {
  label: string
  onPress: () => void
  isSelected: boolean
  role: 'button' | 'checkbox' | 'radio'
  trailingIcon?: IconName
  accessibilityLabel?: string
  /** Shown after the label. */
  children?: ReactNode
}

/** A compact chip inside a full-size touch target. */
export function ChoiceChip({
  label,
  onPress,
  isSelected,
  role,
  trailingIcon,
  accessibilityLabel,
  children
}: ChoiceChipProps): ReactElement {
  return (
    <Pressable
      role={role}
      aria-label={accessibilityLabel ?? label}
      aria-checked={role === 'button' ? undefined : isSelected}
      className="min-h-11 max-w-full justify-center active:opacity-60"
      onPress={() => onPress()}
    >
      <View
        className={cn(
          'min-h-9 min-w-11 flex-row items-center justify-center gap-1 rounded-full px-3',
          isSelected ? 'bg-accent-soft' : 'bg-default'
        )}
      >
        <Text
          numberOfLines={1}
          maxFontSizeMultiplier={MAX_CONTROL_FONT_SCALE}
          className={cn(
            'shrink text-sm font-medium',
            isSelected ? 'text-accent-soft-foreground' : 'text-foreground'
          )}
        >
          {label}
        </Text>
        {children}
        {trailingIcon && (
          <Icon
            name={trailingIcon}
            size={14}
            color={isSelected ? 'accent-soft-foreground' : 'muted'}
          />
        )}
      </View>
    </Pressable>
  )
}
