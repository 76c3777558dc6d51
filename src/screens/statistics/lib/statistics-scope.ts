import type { StatisticsRange } from '@/lib/statistics/statistics-range'

/** Selects the rows that every chart counts. */
export interface StatisticsScope {
  wallId: string
  range: StatisticsRange
  /** The first local date of `range`, or null for all time. */
  startDate: string | null
  today: string
}
