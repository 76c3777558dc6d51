import { PressableFeedback, Surface } from 'heroui-native'
import type { ReactElement } from 'react'
import { Text, View } from 'react-native'

import { Icon } from '@/components/icon'
import { WallImage } from '@/components/wall-image'
import type { WallSummary } from '@/data/client/queries/walls'
import { t } from '@/lib/i18n'

interface WallCardProps {
  wall: WallSummary
  onPress: () => void
}

export function WallCard({ wall, onPress }: WallCardProps): ReactElement {
  const details = [
    t('common.angle', { angleDeg: wall.angleDeg }),
    t('common.problemCount', { count: wall.problemCount })
  ]
  return (
    <PressableFeedback role="button" onPress={onPress}>
      <Surface className="overflow-hidden p-0">
        <View className="aspect-3/2">
          <WallImage photo={wall} resolution="thumbnail" contentFit="cover" />
        </View>
        <View className="flex-row items-center gap-3 px-4 py-3">
          <View className="flex-1">
            <Text
              numberOfLines={2}
              className="text-lg font-semibold text-foreground"
            >
              {wall.name}
            </Text>
            <Text className="text-sm text-muted">{details.join(' · ')}</Text>
          </View>
          <Icon name="chevronRight" size={16} color="muted" />
        </View>
      </Surface>
    </PressableFeedback>
  )
}
