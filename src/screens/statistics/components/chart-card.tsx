import { Surface } from 'heroui-native'
import type { ReactElement, ReactNode } from 'react'
import { Text, View } from 'react-native'

import { Icon } from '@/components/icon'
import { t } from '@/lib/i18n'
import type { StatisticsRange } from '@/lib/statistics/statistics-range'

const EMPTY_ICONS = { weeks: 'calendar', pyramid: 'grade' } as const

interface ChartCardProps {
  chart: keyof typeof EMPTY_ICONS
  range: StatisticsRange
  /** Shows the empty state instead of `children`. */
  isEmpty: boolean
  children: ReactNode
}

export function ChartCard({
  chart,
  range,
  isEmpty,
  children
}: ChartCardProps): ReactElement {
  const period = t(`statistics.periods.${range}`)
  return (
    <Surface className="gap-3 p-4">
      <View>
        <Text role="heading" className="text-lg font-semibold text-foreground">
          {t(`statistics.${chart}.title`)}
        </Text>
        <Text className="text-sm text-muted">
          {t(`statistics.${chart}.scope`, { period })}
        </Text>
      </View>
      {isEmpty ? (
        <View className="items-center gap-1 rounded-2xl bg-surface-secondary px-4 py-6">
          <Icon name={EMPTY_ICONS[chart]} size={28} color="accent" />
          <Text className="pt-1 text-center text-base font-semibold text-foreground">
            {t(`statistics.${chart}.emptyTitle`, { period })}
          </Text>
          <Text className="text-center text-sm text-muted">
            {t(`statistics.${chart}.emptyHint`)}
          </Text>
        </View>
      ) : (
        children
      )}
    </Surface>
  )
}
