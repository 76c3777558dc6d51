import { Surface } from 'heroui-native'
import type { ReactElement, ReactNode } from 'react'
import { Text, View } from 'react-native'

import type { WallAttributes } from '@/data/shared/wall'
import { t } from '@/lib/i18n'

import { useFormatters } from '../use-formatters'

interface SharedWallCardProps {
  wall: WallAttributes
  holdCount: number
  /** The photo, which fills its parent. */
  children: ReactNode
}

/** What a share contains, as its owner and its recipient both see it. */
export function SharedWallCard({
  wall,
  holdCount,
  children
}: SharedWallCardProps): ReactElement {
  const { formatLength } = useFormatters()
  const details = [
    t(`common.wallTypes.${wall.type}`),
    formatLength(wall.heightM),
    t('common.angle', { angleDeg: wall.angleDeg }),
    t('common.holdCount', { count: holdCount })
  ]
  return (
    <Surface className="overflow-hidden p-0">
      <View className="aspect-3/2">{children}</View>
      <View className="px-4 py-3">
        <Text className="text-lg font-semibold text-foreground">
          {wall.name}
        </Text>
        <Text className="text-sm text-muted">{details.join(' · ')}</Text>
      </View>
    </Surface>
  )
}
