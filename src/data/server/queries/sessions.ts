import { eq } from 'drizzle-orm'

import type { Database } from '../database'
import { sessions } from '../schema'

export async function hasSession(
  database: Database,
  sessionId: string
): Promise<boolean> {
  return (await database.$count(sessions, eq(sessions.id, sessionId))) > 0
}
