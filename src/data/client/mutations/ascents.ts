import { eq } from 'drizzle-orm'

import { type AscentValues, ascentValuesSchema } from '@/data/shared/ascent'
import { getLatestAscentDate } from '@/lib/ascents/ascent-form'
import { getLocalDate } from '@/lib/dates/local-date'

import type { TransactionContext } from '../data-store'
import { ascents } from '../schema'

interface SaveAscentInput {
  problemId: string
  /** Null creates an ascent. */
  ascentId: string | null
  values: AscentValues
}

/** Creates or replaces an ascent, and returns its id. */
export function saveAscent(
  { database, nowMs, createId }: TransactionContext,
  input: SaveAscentInput
): string {
  const values = ascentValuesSchema.parse(input.values)
  const id = input.ascentId ?? createId()
  const savedAscent = database
    .select({ date: ascents.date })
    .from(ascents)
    .where(eq(ascents.id, id))
    .get()
  const latestDate = getLatestAscentDate(getLocalDate(nowMs), savedAscent?.date)
  if (values.date > latestDate) {
    throw new Error(`values.date ${values.date} is after ${latestDate}`)
  }

  database
    .insert(ascents)
    .values({ ...values, id, problemId: input.problemId, createdAt: nowMs })
    .onConflictDoUpdate({ target: ascents.id, set: values })
    .run()
  return id
}

export function deleteAscent(
  { database }: TransactionContext,
  ascentId: string
): void {
  database.delete(ascents).where(eq(ascents.id, ascentId)).run()
}
