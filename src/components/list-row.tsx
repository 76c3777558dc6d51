import { cn, ListGroup } from 'heroui-native'
import type { ReactElement, ReactNode } from 'react'

import { Icon } from './icon'
import type { IconName } from './icon-symbols'

interface ListRowProps {
  title: string
  description?: string
  /** An icon name, or an element to show instead. */
  prefix?: IconName | ReactElement
  onPress?: () => void
  /** Makes the row one option of a single choice, with a check mark when true. */
  isSelected?: boolean
  isDestructive?: boolean
  /** Shown at the end of the row. */
  children?: ReactNode
}

export function ListRow({
  title,
  description,
  prefix,
  onPress,
  isSelected,
  isDestructive = false,
  children
}: ListRowProps): ReactElement {
  const isOption = isSelected !== undefined
  const pressableRole = isOption ? 'radio' : 'button'
  return (
    <ListGroup.Item
      accessible={onPress !== undefined}
      role={onPress && pressableRole}
      aria-checked={isSelected}
      className={cn('min-h-13 py-3', onPress && 'active:bg-fill-hover')}
      onPress={onPress && (() => onPress())}
    >
      {typeof prefix === 'string' ? (
        <Icon name={prefix} color={isDestructive ? 'danger' : 'accent'} />
      ) : (
        prefix
      )}
      <ListGroup.ItemContent>
        <ListGroup.ItemTitle className={cn(isDestructive && 'text-danger')}>
          {title}
        </ListGroup.ItemTitle>
        {description ? (
          <ListGroup.ItemDescription>{description}</ListGroup.ItemDescription>
        ) : null}
      </ListGroup.ItemContent>
      {children}
      {isSelected && <Icon name="check" size={20} color="accent" />}
      {onPress && !isOption && !isDestructive && (
        <Icon name="chevronRight" size={16} color="muted" />
      )}
    </ListGroup.Item>
  )
}
