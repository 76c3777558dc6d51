import { differenceInCalendarDays, format, isSameYear } from 'date-fns'

import { parseLocalDate } from '@/lib/dates/local-date'
import { t } from '@/lib/i18n'

/** Returns "Today", "Yesterday" or a date such as "Mon 15 June". Both parameters are YYYY-MM-DD. */
export function formatDay(localDate: string, today: string): string {
  const date = parseLocalDate(localDate)
  const currentDate = parseLocalDate(today)
  const ageInDays = differenceInCalendarDays(currentDate, date)
  if (ageInDays === 0) return t('ascents.today')
  if (ageInDays === 1) return t('ascents.yesterday')
  return format(
    date,
    isSameYear(date, currentDate) ? 'EEE d MMMM' : 'EEE d MMM yyyy'
  )
}
