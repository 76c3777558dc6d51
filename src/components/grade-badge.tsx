import type { ReactElement } from 'react'
import { Text, View } from 'react-native'

import { MAX_CONTROL_FONT_SCALE } from './text-scale'
import { useFormatters } from './use-formatters'

export function GradeBadge({ grade }: { grade: number }): ReactElement {
  const { formatGrade } = useFormatters()
  return (
    <View className="min-w-11 items-center rounded-xl bg-default px-2 py-1">
      <Text
        maxFontSizeMultiplier={MAX_CONTROL_FONT_SCALE}
        className="text-base font-bold text-foreground"
      >
        {formatGrade(grade)}
      </Text>
    </View>
  )
}
