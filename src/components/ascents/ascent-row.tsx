import { cn, ListGroup } from 'heroui-native'
import type { ReactElement, ReactNode } from 'react'
import { Text, View } from 'react-native'

import type { AscentValues } from '@/data/shared/ascent'
import { t } from '@/lib/i18n'

import { Icon } from '../icon'

const STATUS_STYLES = {
  flash: { icon: 'flash', color: 'accent', className: 'bg-accent-soft' },
  sent: { icon: 'check', color: 'success', className: 'bg-success-soft' },
  project: { icon: 'project', color: 'muted', className: 'bg-default' }
} as const

interface AscentRowProps {
  ascent: AscentValues
  isFlash: boolean
  title: string
  wallName?: string
  /** Truncates the title and the note to this many lines each. */
  maxLineCount?: number
  onPress: () => void
  /** Shown at the end of the row. */
  children: ReactNode
}

/** Unlike a ListRow's description, the note spans the whole width beside the icon. */
export function AscentRow({
  ascent,
  isFlash,
  title,
  wallName,
  maxLineCount,
  onPress,
  children
}: AscentRowProps): ReactElement {
  const status = isFlash ? 'flash' : ascent.result
  const { icon, color, className } = STATUS_STYLES[status]
  const details = [
    t(`ascents.statuses.${status}`),
    !isFlash && t('ascents.attemptCount', { count: ascent.attempts })
  ]
    .filter(Boolean)
    .join(' · ')

  return (
    <ListGroup.Item
      role="button"
      className="flex-col items-stretch gap-1 py-3 active:bg-fill-hover"
      onPress={() => onPress()}
    >
      <View className="flex-row items-center gap-3">
        <View
          className={cn(
            'size-9 items-center justify-center rounded-full',
            className
          )}
        >
          <Icon name={icon} color={color} size={18} />
        </View>
        <ListGroup.ItemContent>
          <ListGroup.ItemTitle numberOfLines={maxLineCount}>
            {title}
          </ListGroup.ItemTitle>
          <ListGroup.ItemDescription>{details}</ListGroup.ItemDescription>
          {wallName ? (
            <ListGroup.ItemDescription numberOfLines={1}>
              {wallName}
            </ListGroup.ItemDescription>
          ) : null}
        </ListGroup.ItemContent>
        {children}
      </View>
      {ascent.note ? (
        <Text
          numberOfLines={maxLineCount}
          className="pl-12 text-sm text-foreground"
        >
          {ascent.note}
        </Text>
      ) : null}
    </ListGroup.Item>
  )
}
