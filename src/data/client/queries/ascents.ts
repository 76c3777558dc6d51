import {
  and,
  count,
  desc,
  eq,
  getTableColumns,
  inArray,
  lte
} from 'drizzle-orm'

import type { Ascent } from '@/data/shared/ascent'
import { findFlashIds } from '@/lib/ascents/flash'
import type { Database } from '@/services/database'

import { ascents, problems, walls } from '../schema'

export interface LogbookEntry extends Ascent {
  problemName: string
  grade: number
  wallName: string
  isFlash: boolean
}

/** Returns a problem's ascents, latest first. */
export function listAscents(database: Database, problemId: string): Ascent[] {
  return database
    .select()
    .from(ascents)
    .where(eq(ascents.problemId, problemId))
    .orderBy(desc(ascents.date), desc(ascents.createdAt))
    .all()
}

export function countAscents(database: Database, problemId: string): number {
  const [{ ascentCount }] = database
    .select({ ascentCount: count() })
    .from(ascents)
    .where(eq(ascents.problemId, problemId))
    .all()
  return ascentCount
}

/** Returns the days that have an ascent on any wall, latest first. */
export function listLogbookDates(database: Database): string[] {
  return database
    .selectDistinct({ date: ascents.date })
    .from(ascents)
    .orderBy(desc(ascents.date))
    .all()
    .map(row => row.date)
}

/** Returns the ascents up to `date` of the problems that were climbed on `date`. */
function listHistoriesUntil(database: Database, date: string): Ascent[] {
  const problemIds = database
    .select({ problemId: ascents.problemId })
    .from(ascents)
    .where(eq(ascents.date, date))
  return database
    .select()
    .from(ascents)
    .where(and(inArray(ascents.problemId, problemIds), lte(ascents.date, date)))
    .all()
}

/** Returns one day's ascents on all walls, latest first. */
export function listLogbookEntries(
  database: Database,
  date: string
): LogbookEntry[] {
  const flashIds = findFlashIds(listHistoriesUntil(database, date))
  return database
    .select({
      ...getTableColumns(ascents),
      problemName: problems.name,
      grade: problems.grade,
      wallName: walls.name
    })
    .from(ascents)
    .innerJoin(problems, eq(problems.id, ascents.problemId))
    .innerJoin(walls, eq(walls.id, problems.wallId))
    .where(eq(ascents.date, date))
    .orderBy(desc(ascents.createdAt))
    .all()
    .map(row => ({ ...row, isFlash: flashIds.has(row.id) }))
}
