import { eachWeekOfInterval, max, min, subWeeks } from 'date-fns'

import { getLocalDate, parseLocalDate } from '@/lib/dates/local-date'

/** The chart of a short history is as wide as that of a few months. */
const MIN_ALL_TIME_WEEK_COUNT = 8
const MONDAY = 1

export interface DailySends {
  date: string
  sendCount: number
}

export interface WeeklySends {
  /** The local date of the week's Monday. */
  startDate: string
  sendCount: number
}

function listWeekStartDates(
  days: DailySends[],
  rangeStartDate: string | null,
  today: string
): string[] {
  const currentDay = parseLocalDate(today)
  const firstSendDay = parseLocalDate(days.at(0)?.date ?? today)
  // After a change of time zone, the last send can be later than today.
  const lastSendDay = parseLocalDate(days.at(-1)?.date ?? today)
  const start = rangeStartDate
    ? parseLocalDate(rangeStartDate)
    : min([firstSendDay, subWeeks(currentDay, MIN_ALL_TIME_WEEK_COUNT - 1)])
  const end = max([lastSendDay, currentDay])
  return eachWeekOfInterval({ start, end }, { weekStartsOn: MONDAY }).map(
    getLocalDate
  )
}

/**
 * Returns every week of the range, oldest first, including those without a
 * send. `days` must lie in the range, oldest first.
 */
export function groupSendsByWeek(
  days: DailySends[],
  rangeStartDate: string | null,
  today: string
): WeeklySends[] {
  const weeks = listWeekStartDates(days, rangeStartDate, today).map(
    startDate => ({ startDate, sendCount: 0 })
  )
  let weekIndex = weeks.length - 1
  for (const { date, sendCount } of [...days].reverse()) {
    while (weeks[weekIndex].startDate > date) weekIndex -= 1
    weeks[weekIndex].sendCount += sendCount
  }
  return weeks
}
