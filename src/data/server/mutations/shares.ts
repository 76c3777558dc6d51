import { and, eq } from 'drizzle-orm'

import { MAX_SHARE_COUNT } from '@/data/shared/share'

import { type Database, runTransaction } from '../database'
import { createShareCode } from '../random-codes'
import { reports, shares, users } from '../schema'
import type { WallUpload } from '../wall-upload'

/**
 * Resolves to the share code, which is the existing one for a repeated upload,
 * or to null when the account's quota is exhausted.
 */
export function insertShare(
  database: Database,
  userId: string,
  upload: WallUpload
): Promise<string | null> {
  return runTransaction(database, async transaction => {
    // Serializes one account's uploads, so that they cannot exceed the quota.
    await transaction
      .select()
      .from(users)
      .where(eq(users.id, userId))
      .for('update')

    const userShares = await transaction
      .select({ code: shares.code, contentHash: shares.contentHash })
      .from(shares)
      .where(eq(shares.userId, userId))
    const duplicate = userShares.find(
      share => share.contentHash === upload.contentHash
    )
    if (duplicate) return duplicate.code
    if (userShares.length >= MAX_SHARE_COUNT) return null

    const code = createShareCode()
    const { name, holds } = upload.wall
    await transaction
      .insert(shares)
      .values({ ...upload, code, userId, name, holdCount: holds.length })
    return code
  })
}

/** Resolves to false unless `userId` owned a share with `code`. */
export async function deleteShare(
  database: Database,
  userId: string,
  code: string
): Promise<boolean> {
  const { rowCount } = await database
    .delete(shares)
    .where(and(eq(shares.code, code), eq(shares.userId, userId)))
  return rowCount === 1
}

/** Replaces the user's earlier report. Resolves to false when the share does not exist. */
export function saveReport(
  database: Database,
  report: typeof reports.$inferInsert
): Promise<boolean> {
  return runTransaction(database, async transaction => {
    const [share] = await transaction
      .select({ code: shares.code })
      .from(shares)
      .where(eq(shares.code, report.shareCode))
      .for('key share')
    if (!share) return false

    await transaction
      .insert(reports)
      .values(report)
      .onConflictDoUpdate({
        target: [reports.shareCode, reports.userId],
        set: report
      })
    return true
  })
}
