import { count, eq, getTableColumns, sql } from 'drizzle-orm'

import type { BackupProblem, WallEntry } from '@/data/shared/backup'
import type { Database } from '@/services/database'

import { aggregateRows, PROBLEM_COLUMNS } from './problem-columns'
import { ascents, holds, problemDrafts, problems } from '../schema'

/** Returns current and removed holds, in insertion order. */
export function listBackupHolds(
  database: Database,
  wallId: string
): WallEntry['holds'] {
  const { wallId: wallIdColumn, ...columns } = getTableColumns(holds)
  return database
    .select(columns)
    .from(holds)
    .where(eq(wallIdColumn, wallId))
    .orderBy(sql`rowid`)
    .all()
}

export function listBackupDrafts(
  database: Database,
  wallId: string
): WallEntry['problemDrafts'] {
  const { problemId, values, updatedAt } = problemDrafts
  return database
    .select({ problemId, values, updatedAt })
    .from(problemDrafts)
    .where(eq(problemDrafts.wallId, wallId))
    .orderBy(sql`rowid`)
    .all()
}

/** Returns one page of a wall's problems with all their child rows, in insertion order. */
export function listBackupProblems(
  database: Database,
  wallId: string,
  offset: number,
  limit: number
): BackupProblem[] {
  const { wallId: wallIdColumn, ...columns } = PROBLEM_COLUMNS
  return database
    .select({
      ...columns,
      ascents: aggregateRows<BackupProblem['ascents'][number]>(
        ascents,
        sql`json_object(
          'date', date, 'attempts', attempts, 'result', result,
          'note', note, 'createdAt', createdAt
        )`
      )
    })
    .from(problems)
    .where(eq(wallIdColumn, wallId))
    .orderBy(sql`rowid`)
    .limit(limit)
    .offset(offset)
    .all()
}

export function countAllAscents(database: Database): number {
  const [{ ascentCount }] = database
    .select({ ascentCount: count() })
    .from(ascents)
    .all()
  return ascentCount
}
