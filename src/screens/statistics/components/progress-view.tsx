import type { ReactElement } from 'react'

import { ScrollScreen } from '@/components/scroll-screen'
import { useDatabaseQuery } from '@/data/client/data-store-context'
import {
  countSendsByDay,
  countSentProblemsByGrade
} from '@/data/client/queries/statistics'
import { createGradePyramid } from '@/lib/statistics/grade-pyramid'
import { groupSendsByWeek } from '@/lib/statistics/weekly-sends'

import { ChartCard } from './chart-card'
import { PyramidChart } from './pyramid-chart'
import { SendTotals } from './send-totals'
import { WeeklyChart } from './weekly-chart'
import type { StatisticsScope } from '../lib/statistics-scope'

export function ProgressView({
  scope: { wallId, range, startDate, today }
}: {
  scope: StatisticsScope
}): ReactElement {
  const days = useDatabaseQuery(countSendsByDay, wallId, startDate)
  const grades = useDatabaseQuery(countSentProblemsByGrade, wallId, startDate)
  const weeks = groupSendsByWeek(days, startDate, today)
  const pyramid = createGradePyramid(grades)
  const isEmpty = days.length === 0

  return (
    <ScrollScreen>
      <SendTotals weeks={weeks} pyramid={pyramid} />
      <ChartCard chart="weeks" range={range} isEmpty={isEmpty}>
        {/* The key scrolls back to the current week. */}
        <WeeklyChart key={range} weeks={weeks} />
      </ChartCard>
      <ChartCard chart="pyramid" range={range} isEmpty={isEmpty}>
        <PyramidChart rows={pyramid} />
      </ChartCard>
    </ScrollScreen>
  )
}
