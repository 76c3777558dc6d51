import { eq, inArray } from 'drizzle-orm'

import { shareCodeSchema } from '@/data/shared/share'

import type { TransactionContext } from '../data-store'
import { walls } from '../schema'

export function setShareCode(
  { database }: TransactionContext,
  wallId: string,
  shareCode: string
): void {
  database
    .update(walls)
    .set({ shareCode: shareCodeSchema.parse(shareCode) })
    .where(eq(walls.id, wallId))
    .run()
}

/** Marks the walls that have one of `shareCodes` as not shared. */
export function clearShareCodes(
  { database }: TransactionContext,
  shareCodes: string[]
): void {
  database
    .update(walls)
    .set({ shareCode: null })
    .where(inArray(walls.shareCode, shareCodes))
    .run()
}
