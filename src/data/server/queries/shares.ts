import { desc, eq, sql } from 'drizzle-orm'

import type { ShareSummary } from '@/data/shared/share'

import { type Database, memoizeQuery } from '../database'
import { shares } from '../schema'

const getWallQuery = memoizeQuery(database =>
  database
    .select({ wallJson: sql<string>`${shares.wall}::text` })
    .from(shares)
    .where(eq(shares.code, sql.placeholder('code')))
    .prepare('find_wall')
)

export async function findSharedWallJson(
  database: Database,
  code: string
): Promise<string | null> {
  const [row] = await getWallQuery(database).execute({ code })
  return row?.wallJson ?? null
}

export async function findSharedImage(
  database: Database,
  code: string
): Promise<Buffer<ArrayBuffer> | null> {
  const [row] = await database
    .select({ image: shares.image })
    .from(shares)
    .where(eq(shares.code, code))
  return row?.image ?? null
}

/** Returns the user's shares, newest first. */
export async function listShares(
  database: Database,
  userId: string
): Promise<ShareSummary[]> {
  const rows = await database
    .select({
      shareCode: shares.code,
      name: shares.name,
      holdCount: shares.holdCount,
      createdAt: shares.createdAt
    })
    .from(shares)
    .where(eq(shares.userId, userId))
    .orderBy(desc(shares.createdAt))
  return rows.map(row => ({ ...row, createdAt: row.createdAt.getTime() }))
}
