import { count, eq, getTableColumns, type SQL, sql } from 'drizzle-orm'
import type { SQLiteTable } from 'drizzle-orm/sqlite-core'

import type { BackupProblem, WallEntry } from '@/data/shared/backup'
import type { Database } from '@/services/database'

import {
  ascents,
  genRules,
  holds,
  problemDrafts,
  problemHolds,
  problems,
  problemTags
} from '../schema'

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

/** Aggregates a problem's rows of `table` in SQLite, which is far faster than Drizzle's row mapping. */
function aggregateRows<Key extends keyof BackupProblem>(
  table: SQLiteTable,
  element: SQL
): SQL<BackupProblem[Key]> {
  return sql`(
    select json_group_array(${element} order by rowid)
    from ${table} where problemId = ${problems}.id
  )`.mapWith(JSON.parse)
}

/** Returns one page of a wall's problems with all their child rows, in insertion order. */
export function listBackupProblems(
  database: Database,
  wallId: string,
  offset: number,
  limit: number
): BackupProblem[] {
  const { wallId: wallIdColumn, dirty, ...columns } = getTableColumns(problems)
  return database
    .select({
      ...columns,
      holds: aggregateRows<'holds'>(
        problemHolds,
        sql`json_object('holdId', holdId, 'role', role)`
      ),
      rules: aggregateRows<'rules'>(
        genRules,
        sql`json_object('kind', kind, 'payload', json(payload))`
      ),
      tagIds: aggregateRows<'tagIds'>(problemTags, sql`tagId`),
      ascents: aggregateRows<'ascents'>(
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
