import type { ReactElement } from 'react'
import { Text, useWindowDimensions, View } from 'react-native'

import { useFormatters } from '@/components/use-formatters'
import type { GradeCount } from '@/lib/statistics/grade-pyramid'

import { summarizePyramid } from '../lib/chart-summaries'

const LABEL_WIDTH_PT = 40
/** Bars fade from the hardest grade to the easiest, by at most this much. */
const OPACITY_RANGE = 0.35

export function PyramidChart({ rows }: { rows: GradeCount[] }): ReactElement {
  const { formatGrade } = useFormatters()
  const { fontScale } = useWindowDimensions()
  const labelStyle = { width: LABEL_WIDTH_PT * fontScale }
  const highestCount = Math.max(...rows.map(row => row.problemCount))

  return (
    <View
      accessible
      role="img"
      aria-label={summarizePyramid(rows, formatGrade)}
      className="gap-1"
    >
      {rows.map(({ grade, problemCount }, index) => (
        <View key={grade} className="flex-row items-center">
          <Text
            className="text-sm font-semibold text-foreground"
            style={labelStyle}
          >
            {formatGrade(grade)}
          </Text>
          <View className="h-6 flex-1 items-center rounded-lg bg-surface-secondary">
            {problemCount > 0 && (
              <View
                className="h-full min-w-1.5 rounded-lg bg-accent"
                style={{
                  width: `${(100 * problemCount) / highestCount}%`,
                  opacity: 1 - (OPACITY_RANGE * index) / rows.length
                }}
              />
            )}
          </View>
          <Text
            className="text-right text-sm font-medium text-muted"
            style={labelStyle}
          >
            {problemCount}
          </Text>
        </View>
      ))}
    </View>
  )
}
