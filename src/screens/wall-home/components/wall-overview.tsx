import type { ReactElement } from 'react'
import { Text, View } from 'react-native'

import { MAX_CONTROL_FONT_SCALE } from '@/components/text-scale'
import { useFormatters } from '@/components/use-formatters'
import { useDatabaseQuery } from '@/data/client/data-store-context'
import { countProblems } from '@/data/client/queries/problems'
import type { Wall } from '@/data/shared/wall'
import { t } from '@/lib/i18n'

interface WallOverviewProps {
  wall: Wall
  holdCount: number
}

export function WallOverview({
  wall,
  holdCount
}: WallOverviewProps): ReactElement {
  const { formatWallAttributes } = useFormatters()
  const problemCount = useDatabaseQuery(countProblems, wall.id)
  const counts = [
    t('common.holdCount', { count: holdCount }),
    t('common.problemCount', { count: problemCount })
  ]
  return (
    <View className="pb-1">
      <Text
        maxFontSizeMultiplier={MAX_CONTROL_FONT_SCALE}
        className="text-center text-base font-semibold text-foreground"
      >
        {counts.join(' · ')}
      </Text>
      <Text
        maxFontSizeMultiplier={MAX_CONTROL_FONT_SCALE}
        className="text-center text-sm text-muted"
      >
        {formatWallAttributes(wall)}
      </Text>
    </View>
  )
}
