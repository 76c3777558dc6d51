import type { SQLiteTable } from 'drizzle-orm/sqlite-core'

import type { BackupProblem, BackupWall } from '@/data/shared/backup'

import { insertJsonRows } from './insert-json-rows'
import type { TransactionContext } from '../data-store'
import {
  ascents,
  genRules,
  problemDrafts,
  problemHolds,
  problems,
  problemTags
} from '../schema'

/** Inserts a wall's problems and drafts as they are, including those that saveProblem would reject. */
export function insertProblems(
  { database, createId }: TransactionContext,
  wall: BackupWall
): void {
  const wallId = wall.id
  const editedIds = new Set(wall.problemDrafts.map(draft => draft.problemId))

  function insertForEachProblem<Table extends SQLiteTable>(
    table: Table,
    createRows: (problem: BackupProblem) => Table['$inferSelect'][]
  ): void {
    insertJsonRows(database, table, wall.problems.flatMap(createRows))
  }

  insertForEachProblem(
    problems,
    ({ holds, rules, tagIds, ascents, ...row }) => [
      { ...row, wallId, dirty: editedIds.has(row.id) }
    ]
  )
  insertForEachProblem(problemHolds, problem =>
    problem.holds.map(({ holdId, role }) => ({
      holdId,
      role,
      problemId: problem.id
    }))
  )
  insertForEachProblem(genRules, problem =>
    problem.rules.map(rule => ({
      ...rule,
      id: createId(),
      problemId: problem.id
    }))
  )
  insertForEachProblem(problemTags, problem =>
    problem.tagIds.map(tagId => ({ tagId, problemId: problem.id }))
  )
  insertForEachProblem(ascents, problem =>
    problem.ascents.map(({ date, attempts, result, note, createdAt }) => ({
      date,
      attempts,
      result,
      note,
      createdAt,
      id: createId(),
      problemId: problem.id
    }))
  )
  insertJsonRows(
    database,
    problemDrafts,
    wall.problemDrafts.map(draft => ({ ...draft, id: createId(), wallId }))
  )
}
