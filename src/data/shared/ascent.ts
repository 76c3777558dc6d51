import { z } from 'zod'

import { MAX_ATTEMPT_COUNT, MAX_NOTE_LENGTH } from './limits'

export const ASCENT_RESULTS = ['sent', 'project'] as const

export const ascentValuesSchema = z.object({
  /** The local calendar day, as YYYY-MM-DD. */
  date: z.iso.date(),
  attempts: z.int().min(1).max(MAX_ATTEMPT_COUNT),
  result: z.enum(ASCENT_RESULTS),
  note: z.string().trim().max(MAX_NOTE_LENGTH)
})
export type AscentValues = z.infer<typeof ascentValuesSchema>

export interface Ascent extends AscentValues {
  id: string
  problemId: string
  /** Milliseconds since the Unix epoch. Orders the ascents of one day. */
  createdAt: number
}
