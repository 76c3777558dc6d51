import { count, eq, getTableColumns, type SQL, sql } from 'drizzle-orm'

import { genRuleSchema } from '@/data/shared/gen-rule'
import type { Problem } from '@/data/shared/problem'
import type { Database } from '@/services/database'

import { genRules, problemHolds, problems, problemTags } from '../schema'

/** Loads the problems that match `filter` with their child rows, in four queries. */
function selectProblems(database: Database, filter: SQL): Problem[] {
  const { dirty, ...problemColumns } = getTableColumns(problems)
  const problemsById = new Map<string, Problem>(
    database
      .select(problemColumns)
      .from(problems)
      .where(filter)
      .all()
      .map(row => [row.id, { ...row, holds: [], rules: [], tagIds: [] }])
  )

  const holdRows = database
    .select(getTableColumns(problemHolds))
    .from(problemHolds)
    .innerJoin(problems, eq(problems.id, problemHolds.problemId))
    .where(filter)
    .orderBy(sql`${problemHolds}.rowid`)
    .all()
  for (const { problemId, holdId, role } of holdRows) {
    problemsById.get(problemId)?.holds.push({ holdId, role })
  }

  const ruleRows = database
    .select(getTableColumns(genRules))
    .from(genRules)
    .innerJoin(problems, eq(problems.id, genRules.problemId))
    .where(filter)
    .orderBy(sql`${genRules}.rowid`)
    .all()
  for (const row of ruleRows) {
    problemsById.get(row.problemId)?.rules.push(genRuleSchema.parse(row))
  }

  const tagRows = database
    .select(getTableColumns(problemTags))
    .from(problemTags)
    .innerJoin(problems, eq(problems.id, problemTags.problemId))
    .where(filter)
    .all()
  for (const { problemId, tagId } of tagRows) {
    problemsById.get(problemId)?.tagIds.push(tagId)
  }

  return [...problemsById.values()]
}

export function findProblem(
  database: Database,
  problemId: string
): Problem | null {
  return selectProblems(database, eq(problems.id, problemId)).at(0) ?? null
}

/** Reads every hold of every problem: too slow for a screen on a large wall. */
export function listProblems(database: Database, wallId: string): Problem[] {
  return selectProblems(database, eq(problems.wallId, wallId))
}

export function countProblems(database: Database, wallId: string): number {
  const [{ problemCount }] = database
    .select({ problemCount: count() })
    .from(problems)
    .where(eq(problems.wallId, wallId))
    .all()
  return problemCount
}

export function listProblemNames(database: Database, wallId: string): string[] {
  return database
    .select({ name: problems.name })
    .from(problems)
    .where(eq(problems.wallId, wallId))
    .all()
    .map(row => row.name)
}
