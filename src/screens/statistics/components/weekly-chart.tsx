import { cn } from 'heroui-native'
import { type ReactElement, useState } from 'react'
import { FlatList, Text, useWindowDimensions, View } from 'react-native'

import type { WeeklySends } from '@/lib/statistics/weekly-sends'

import { summarizeWeeks } from '../lib/chart-summaries'
import { getWeekLabels } from '../lib/week-labels'

/** With two digits a column, the 14 weeks that 90 days can span fit the narrowest phone. */
const DIGIT_WIDTH_PT = 8.5
/** The day of the month has up to two digits. */
const MIN_DIGIT_COUNT = 2
/** The half column shows that a longer history scrolls. */
const MAX_VISIBLE_COLUMN_COUNT = 14.5
/** Leaves room for a month label, which is wider than its column. */
const EDGE_PADDING_PT = 6

interface WeekColumnProps {
  week: WeeklySends
  highestCount: number
  width: number
  isLatest: boolean
}

function WeekColumn({
  week: { startDate, sendCount },
  highestCount,
  width,
  isLatest
}: WeekColumnProps): ReactElement {
  const { day, month } = getWeekLabels(startDate)
  const wideLabelStyle = { width: 2 * width }
  return (
    <View className="items-center" style={{ width }}>
      <Text
        className={cn(
          'text-center text-[11px]',
          sendCount > 0 ? 'font-semibold text-foreground' : 'text-muted'
        )}
        style={wideLabelStyle}
      >
        {sendCount}
      </Text>
      <View className="my-1 h-28 w-3/4 max-w-10 justify-end rounded-md bg-surface-secondary">
        {sendCount > 0 && (
          <View
            className={cn(
              'min-h-1.5 rounded-md bg-accent',
              !isLatest && 'opacity-75'
            )}
            style={{ height: `${(100 * sendCount) / highestCount}%` }}
          />
        )}
      </View>
      <Text
        className={cn(
          'text-[11px]',
          isLatest ? 'font-bold text-accent' : 'text-muted'
        )}
      >
        {day}
      </Text>
      <Text
        className="text-center text-[11px] font-semibold text-foreground"
        style={wideLabelStyle}
      >
        {month}
      </Text>
    </View>
  )
}

/** Opens at the latest week, and scrolls back through any number of weeks. */
export function WeeklyChart({ weeks }: { weeks: WeeklySends[] }): ReactElement {
  const { fontScale } = useWindowDimensions()
  const [chartWidth, setChartWidth] = useState(0)
  const highestCount = weeks.reduce(
    (highest, week) => Math.max(highest, week.sendCount),
    0
  )
  const digitCount = Math.max(String(highestCount).length, MIN_DIGIT_COUNT)
  const visibleCount = Math.min(weeks.length, MAX_VISIBLE_COLUMN_COUNT)
  const columnWidth = Math.max(
    (chartWidth - 2 * EDGE_PADDING_PT) / visibleCount,
    digitCount * DIGIT_WIDTH_PT * fontScale
  )

  return (
    <View
      accessible
      role="img"
      aria-label={summarizeWeeks(weeks)}
      style={{ marginHorizontal: -EDGE_PADDING_PT }}
      onLayout={event => setChartWidth(event.nativeEvent.layout.width)}
    >
      <FlatList
        horizontal
        inverted
        showsHorizontalScrollIndicator={false}
        initialNumToRender={Math.ceil(MAX_VISIBLE_COLUMN_COUNT)}
        contentContainerStyle={{ paddingHorizontal: EDGE_PADDING_PT }}
        data={[...weeks].reverse()}
        keyExtractor={week => week.startDate}
        renderItem={({ item, index }) => (
          <WeekColumn
            week={item}
            highestCount={highestCount}
            width={columnWidth}
            isLatest={index === 0}
          />
        )}
      />
    </View>
  )
}
