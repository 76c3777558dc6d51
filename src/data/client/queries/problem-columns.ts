import { getTableColumns, type SQL, sql } from 'drizzle-orm'
import type { SQLiteTable } from 'drizzle-orm/sqlite-core'

import type { GenRule } from '@/data/shared/gen-rule'
import type { ProblemHold } from '@/data/shared/problem'

import { genRules, problemHolds, problems, problemTags } from '../schema'

/** Aggregates a problem's rows of `table` in SQLite, which is far faster than Drizzle's row mapping. */
export function aggregateRows<Element>(
  table: SQLiteTable,
  element: SQL
): SQL<Element[]> {
  return sql`(
    select json_group_array(${element} order by rowid)
    from ${table} where problemId = ${problems}.id
  )`.mapWith(JSON.parse)
}

const { dirty, ...storedColumns } = getTableColumns(problems)

/** Selects a whole Problem, child rows included, from the problems table. */
export const PROBLEM_COLUMNS = {
  ...storedColumns,
  holds: aggregateRows<ProblemHold>(
    problemHolds,
    sql`json_object('holdId', holdId, 'role', role)`
  ),
  rules: aggregateRows<GenRule>(
    genRules,
    sql`json_object('kind', kind, 'payload', json(payload))`
  ),
  tagIds: aggregateRows<string>(problemTags, sql`tagId`)
}
