import { Surface } from 'heroui-native'
import type { ReactElement } from 'react'
import { Text, View } from 'react-native'

import { useFormatters } from '@/components/use-formatters'
import { t } from '@/lib/i18n'
import type { GradeCount } from '@/lib/statistics/grade-pyramid'
import type { WeeklySends } from '@/lib/statistics/weekly-sends'

interface TotalProps {
  label: string
  value: number | string
}

function Total({ label, value }: TotalProps): ReactElement {
  return (
    <View
      accessible
      aria-label={`${label}: ${value}`}
      className="grow items-center"
    >
      <Text className="text-[28px] font-bold text-foreground">{value}</Text>
      <Text className="text-[13px] text-muted">{label}</Text>
    </View>
  )
}

interface SendTotalsProps {
  weeks: WeeklySends[]
  pyramid: GradeCount[]
}

export function SendTotals({ weeks, pyramid }: SendTotalsProps): ReactElement {
  const { formatGrade } = useFormatters()
  const hardestRow = pyramid.at(0)
  return (
    <Surface className="flex-row flex-wrap gap-3 p-3">
      <Total
        label={t('statistics.totals.sends')}
        value={weeks.reduce((sum, week) => sum + week.sendCount, 0)}
      />
      <Total
        label={t('statistics.totals.problems')}
        value={pyramid.reduce((sum, row) => sum + row.problemCount, 0)}
      />
      <Total
        label={t('statistics.totals.hardest')}
        value={
          hardestRow
            ? formatGrade(hardestRow.grade)
            : t('statistics.totals.none')
        }
      />
    </Surface>
  )
}
