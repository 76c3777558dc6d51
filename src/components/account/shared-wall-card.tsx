import { Surface } from 'heroui-native'
import type { ReactElement, ReactNode } from 'react'
import { Text, View } from 'react-native'

import type { WallAttributes, WallPhoto } from '@/data/shared/wall'
import { t } from '@/lib/i18n'

import { useFormatters } from '../use-formatters'

/** A taller photo gets side margins, so that the text below it stays on screen. */
const MIN_FRAME_ASPECT_RATIO = 1.2

interface SharedWallCardProps {
  wall: WallAttributes & Pick<WallPhoto, 'imageW' | 'imageH'>
  holdCount: number
  /** The photo, which fills its parent. */
  children: ReactNode
}

/** Shows the photo uncropped, so that its owner and its recipient see all that is shared. */
export function SharedWallCard({
  wall,
  holdCount,
  children
}: SharedWallCardProps): ReactElement {
  const { formatWallAttributes } = useFormatters()
  const aspectRatio = wall.imageW / wall.imageH
  return (
    <Surface className="overflow-hidden p-0">
      <View
        className="items-center bg-surface-secondary"
        style={{ aspectRatio: Math.max(aspectRatio, MIN_FRAME_ASPECT_RATIO) }}
      >
        <View className="h-full" style={{ aspectRatio }}>
          {children}
        </View>
      </View>
      <View className="px-4 py-3">
        <Text className="text-lg font-semibold text-foreground">
          {wall.name}
        </Text>
        <Text className="text-sm text-muted">
          {t('common.holdCount', { count: holdCount })}
        </Text>
        <Text className="text-sm text-muted">{formatWallAttributes(wall)}</Text>
      </View>
    </Surface>
  )
}
