import {
  Button,
  type ButtonVariant,
  cn,
  Spinner,
  type ThemeColor,
  useThemeColor
} from 'heroui-native'
import type { ReactElement, ReactNode } from 'react'

import { Icon } from './icon'
import type { IconName } from './icon-symbols'
import { MAX_CONTROL_FONT_SCALE } from './text-scale'

export const BUTTON_CONTENT_COLORS: Record<ButtonVariant, ThemeColor> = {
  primary: 'accent-foreground',
  secondary: 'accent-soft-foreground',
  tertiary: 'default-foreground',
  outline: 'default-foreground',
  ghost: 'default-foreground',
  danger: 'danger-foreground',
  'danger-soft': 'danger-soft-foreground'
}

interface ActionButtonProps {
  label: string
  onPress: () => void
  icon?: IconName
  variant?: ButtonVariant
  /** Replaces the icon with a spinner, and ignores presses. */
  isPending?: boolean
  isDisabled?: boolean
  accessibilityLabel?: string
  className?: string
  /** Shown after the label. */
  children?: ReactNode
}

/** A button that grows with its label, at any text size. */
export function ActionButton({
  label,
  onPress,
  icon,
  variant = 'primary',
  isPending = false,
  isDisabled = false,
  accessibilityLabel,
  className,
  children
}: ActionButtonProps): ReactElement {
  const contentColor = BUTTON_CONTENT_COLORS[variant]
  const spinnerColor = useThemeColor(contentColor)
  return (
    <Button
      variant={variant}
      isDisabled={isDisabled || isPending}
      aria-label={accessibilityLabel ?? label}
      aria-busy={isPending}
      className={cn('h-auto min-h-12 py-2', className)}
      onPress={() => onPress()}
    >
      {isPending && <Spinner size="sm" color={spinnerColor} />}
      {icon && !isPending && (
        <Icon name={icon} size={20} color={contentColor} />
      )}
      <Button.Label
        maxFontSizeMultiplier={MAX_CONTROL_FONT_SCALE}
        className="shrink text-center font-semibold"
      >
        {label}
      </Button.Label>
      {children}
    </Button>
  )
}
