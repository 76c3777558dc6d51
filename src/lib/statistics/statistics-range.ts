import { subDays } from 'date-fns'

import { getLocalDate, parseLocalDate } from '@/lib/dates/local-date'

export const STATISTICS_RANGES = ['days30', 'days90', 'allTime'] as const
export type StatisticsRange = (typeof STATISTICS_RANGES)[number]

const DAY_COUNTS = { days30: 30, days90: 90 }

/** Returns the first local date of `range`, whose last day is `today`, or null for all time. */
export function getRangeStartDate(
  range: StatisticsRange,
  today: string
): string | null {
  if (range === 'allTime') return null
  return getLocalDate(subDays(parseLocalDate(today), DAY_COUNTS[range] - 1))
}
