import { format } from 'date-fns'
import { daysInWeek } from 'date-fns/constants'

import { parseLocalDate } from '@/lib/dates/local-date'

/**
 * Returns the axis labels of the week that begins on `startDate`. Only a
 * month's first week has `month`, which for January is the year.
 */
export function getWeekLabels(startDate: string): {
  day: string
  month: string
} {
  const date = parseLocalDate(startDate)
  const month = format(date, date.getMonth() === 0 ? 'yyyy' : 'MMM')
  return {
    day: format(date, 'd'),
    month: date.getDate() <= daysInWeek ? month : ''
  }
}
