import { Button, type ButtonVariant } from 'heroui-native'
import type { ReactElement } from 'react'

import { BUTTON_CONTENT_COLORS } from './action-button'
import { Icon } from './icon'
import type { IconName } from './icon-symbols'

interface IconButtonProps {
  icon: IconName
  /** Read by screen readers. */
  label: string
  onPress: () => void
  variant?: ButtonVariant
  isDisabled?: boolean
}

export function IconButton({
  icon,
  label,
  onPress,
  variant = 'ghost',
  isDisabled = false
}: IconButtonProps): ReactElement {
  return (
    <Button
      isIconOnly
      variant={variant}
      isDisabled={isDisabled}
      aria-label={label}
      className="size-11"
      onPress={() => onPress()}
    >
      <Icon name={icon} color={BUTTON_CONTENT_COLORS[variant]} />
    </Button>
  )
}
