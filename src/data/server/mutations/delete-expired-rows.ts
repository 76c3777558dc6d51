import { lte } from 'drizzle-orm'

import type { Database } from '../database'
import { rateLimitCounters, sessions, signInCodes } from '../schema'

export async function deleteExpiredRows(
  database: Database,
  now: Date
): Promise<void> {
  for (const table of [rateLimitCounters, sessions, signInCodes]) {
    await database.delete(table).where(lte(table.expiresAt, now))
  }
}
