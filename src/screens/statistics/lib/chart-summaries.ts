import { format } from 'date-fns'

import { parseLocalDate } from '@/lib/dates/local-date'
import { t } from '@/lib/i18n'
import type { GradeCount } from '@/lib/statistics/grade-pyramid'
import type { HeatMap } from '@/lib/statistics/heat-map'
import type { WeeklySends } from '@/lib/statistics/weekly-sends'

export function summarizeHeatMap({
  levels,
  unusedHolds,
  holdCount
}: HeatMap): string {
  return t('statistics.heatMap.summary', {
    usedCount: holdCount - unusedHolds.length,
    holdCount,
    count: levels.at(-1)?.maxCount ?? 0
  })
}

/** `weeks` must not be empty. Of several best weeks, it names the latest. */
export function summarizeWeeks(weeks: WeeklySends[]): string {
  const bestWeek = weeks.reduce((best, week) =>
    week.sendCount >= best.sendCount ? week : best
  )
  return t('statistics.weeks.summary', {
    weekCount: weeks.length,
    activeWeekCount: weeks.filter(week => week.sendCount > 0).length,
    bestCount: bestWeek.sendCount,
    bestWeek: format(parseLocalDate(bestWeek.startDate), 'd MMMM yyyy'),
    latestCount: weeks[weeks.length - 1].sendCount
  })
}

export function summarizePyramid(
  rows: GradeCount[],
  formatGrade: (grade: number) => string
): string {
  const rowTexts = rows
    .filter(row => row.problemCount > 0)
    .map(({ grade, problemCount: count }) =>
      [formatGrade(grade), t('common.problemCount', { count })].join(': ')
    )
  return t('statistics.pyramid.summary', { rows: rowTexts.join(', ') })
}
