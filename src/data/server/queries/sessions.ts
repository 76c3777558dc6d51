import { eq, sql } from 'drizzle-orm'

import { type Database, memoizeQuery } from '../database'
import { sessions } from '../schema'

const getSessionQuery = memoizeQuery(database =>
  database
    .select({ id: sessions.id })
    .from(sessions)
    .where(eq(sessions.id, sql.placeholder('sessionId')))
    .prepare('find_session')
)

export async function hasSession(
  database: Database,
  sessionId: string
): Promise<boolean> {
  const rows = await getSessionQuery(database).execute({ sessionId })
  return rows.length > 0
}
