import { cn } from 'heroui-native'
import type { ReactElement, ReactNode } from 'react'
import { View } from 'react-native'

import type { AscentValues } from '@/data/shared/ascent'
import { t } from '@/lib/i18n'

import { Icon } from '../icon'
import { ListRow } from '../list-row'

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
  onPress: () => void
  /** Shown at the end of the row. */
  children?: ReactNode
}

export function AscentRow({
  ascent,
  isFlash,
  title,
  wallName,
  onPress,
  children
}: AscentRowProps): ReactElement {
  const status = isFlash ? 'flash' : ascent.result
  const { icon, color, className } = STATUS_STYLES[status]
  const details = [
    t(`ascents.statuses.${status}`),
    !isFlash && t('ascents.attemptCount', { count: ascent.attempts }),
    wallName
  ]
    .filter(Boolean)
    .join(' · ')

  return (
    <ListRow
      prefix={
        <View
          className={cn(
            'size-9 items-center justify-center rounded-full',
            className
          )}
        >
          <Icon name={icon} color={color} size={18} />
        </View>
      }
      title={title}
      description={ascent.note ? `${details}\n${ascent.note}` : details}
      onPress={onPress}
    >
      {children}
    </ListRow>
  )
}
