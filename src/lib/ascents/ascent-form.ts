import { z } from 'zod'

import { type AscentValues, ascentValuesSchema } from '@/data/shared/ascent'
import { MAX_ATTEMPT_COUNT, MAX_NOTE_LENGTH } from '@/data/shared/limits'
import { t } from '@/lib/i18n'

export interface AscentFormValues extends Omit<AscentValues, 'attempts'> {
  attempts: string
}

/**
 * Returns the latest valid date of an ascent. `savedDate` stays valid when a
 * change of time zone has put it after `today`.
 */
export function getLatestAscentDate(today: string, savedDate = today): string {
  return savedDate > today ? savedDate : today
}

/** Applies ascentValuesSchema to typed text, with a message for each field. */
export function createAscentFormSchema(
  latestDate: string
): z.ZodType<AscentValues, AscentFormValues> {
  const { date, attempts, note } = ascentValuesSchema.shape
  return ascentValuesSchema.extend({
    date: date.refine(value => value <= latestDate, t('ascents.futureDate')),
    attempts: z
      .string()
      .transform(Number)
      .refine(
        value => attempts.safeParse(value).success,
        t('ascents.invalidAttempts', { max: MAX_ATTEMPT_COUNT })
      ),
    note: z
      .string()
      .refine(
        value => note.safeParse(value).success,
        t('common.tooLong', { max: MAX_NOTE_LENGTH })
      )
  })
}
