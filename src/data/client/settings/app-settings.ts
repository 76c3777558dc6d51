import { z } from 'zod'

import { DEFAULT_ARM_SPAN_M } from '@/data/shared/limits'
import {
  GRADE_SCALES,
  type GradeScale,
  UNITS,
  type Units
} from '@/data/shared/preferences'
import { armSpanSchema } from '@/data/shared/problem'

import type { Setting } from './settings-store'

export const disclaimerAcknowledgedSetting: Setting<boolean> = {
  key: 'disclaimerAcknowledged',
  schema: z.boolean(),
  defaultValue: false
}

export const unitsSetting: Setting<Units> = {
  key: 'units',
  schema: z.enum(UNITS),
  defaultValue: 'metric'
}

export const gradeScaleSetting: Setting<GradeScale> = {
  key: 'gradeScale',
  schema: z.enum(GRADE_SCALES),
  defaultValue: 'v'
}

export const armSpanSetting: Setting<number> = {
  key: 'armSpanM',
  schema: armSpanSchema,
  defaultValue: DEFAULT_ARM_SPAN_M
}

export const proUnlockedSetting: Setting<boolean> = {
  key: 'proUnlocked',
  schema: z.boolean(),
  defaultValue: false
}

export const userIdSetting: Setting<string | null> = {
  key: 'userId',
  schema: z.string().nullable(),
  defaultValue: null
}
