import { eq } from 'drizzle-orm'

import type { Database } from '../database'
import { sessions, users } from '../schema'

export async function deleteSession(
  database: Database,
  sessionId: string
): Promise<void> {
  await database.delete(sessions).where(eq(sessions.id, sessionId))
}

/** Foreign keys delete the user's sessions, shares and reports. */
export async function deleteUser(
  database: Database,
  userId: string
): Promise<void> {
  await database.delete(users).where(eq(users.id, userId))
}
