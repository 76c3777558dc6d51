import type { ReactElement } from 'react'
import { Text, View } from 'react-native'

import { MAX_GRADE, MIN_GRADE } from '@/data/shared/limits'
import { t } from '@/lib/i18n'

import { ValueSlider } from './value-slider'
import { MAX_CONTROL_FONT_SCALE } from '../text-scale'
import { useFormatters } from '../use-formatters'

interface GradeSliderProps {
  grade: number
  /** Shown opposite the grade. */
  caption: string
  onChange: (grade: number) => void
}

export function GradeSlider({
  grade,
  caption,
  onChange
}: GradeSliderProps): ReactElement {
  const { formatGrade } = useFormatters()
  return (
    <View>
      <View className="flex-row items-baseline justify-between gap-3 px-1">
        <Text
          maxFontSizeMultiplier={MAX_CONTROL_FONT_SCALE}
          className="text-2xl font-bold text-foreground"
        >
          {formatGrade(grade)}
        </Text>
        <Text
          maxFontSizeMultiplier={MAX_CONTROL_FONT_SCALE}
          className="shrink text-right text-sm text-muted"
        >
          {caption}
        </Text>
      </View>
      <ValueSlider
        accessibilityLabel={t('generate.grade')}
        values={[grade]}
        min={MIN_GRADE}
        max={MAX_GRADE}
        formatValue={formatGrade}
        onChange={([value]) => onChange(value)}
      />
    </View>
  )
}
