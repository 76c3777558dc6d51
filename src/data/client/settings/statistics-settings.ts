import { z } from 'zod'

import {
  STATISTICS_RANGES,
  type StatisticsRange
} from '@/lib/statistics/statistics-range'

import type { Setting } from './settings-store'

export const statisticsRangeSetting: Setting<StatisticsRange> = {
  key: 'statisticsRange',
  schema: z.enum(STATISTICS_RANGES),
  defaultValue: 'allTime'
}
