import {
  and,
  countDistinct,
  eq,
  inArray,
  isNotNull,
  isNull,
  type SQL,
  sql
} from 'drizzle-orm'

import type { Hold } from '@/data/shared/wall'
import type { Database } from '@/services/database'

import { holds, problemHolds } from '../schema'

function selectHolds(database: Database, wallId: string, filter: SQL): Hold[] {
  const { id, x, y, radius, difficulty, defaultType } = holds
  return database
    .select({ id, x, y, radius, difficulty, defaultType })
    .from(holds)
    .where(and(eq(holds.wallId, wallId), filter))
    .orderBy(sql`rowid`)
    .all()
}

/** Returns the holds that are on the wall now, in insertion order. */
export function listHolds(database: Database, wallId: string): Hold[] {
  return selectHolds(database, wallId, isNull(holds.deletedAt))
}

/** Returns the holds that were removed while problems used them. */
export function listDeletedHolds(database: Database, wallId: string): Hold[] {
  return selectHolds(database, wallId, isNotNull(holds.deletedAt))
}

/** `holdIdsJson` is a JSON array, because a query's arguments are primitives. */
export function countProblemsUsingHolds(
  database: Database,
  holdIdsJson: string
): number {
  const [{ problemCount }] = database
    .select({ problemCount: countDistinct(problemHolds.problemId) })
    .from(problemHolds)
    .where(
      inArray(
        problemHolds.holdId,
        sql`(select value from json_each(${holdIdsJson}))`
      )
    )
    .all()
  return problemCount
}
