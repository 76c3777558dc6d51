import { count, eq, type SQL } from 'drizzle-orm'

import { genRuleSchema } from '@/data/shared/gen-rule'
import type { Problem } from '@/data/shared/problem'
import type { Database } from '@/services/database'

import { PROBLEM_COLUMNS } from './problem-columns'
import { problems } from '../schema'

function selectProblems(database: Database, filter: SQL): Problem[] {
  return database
    .select(PROBLEM_COLUMNS)
    .from(problems)
    .where(filter)
    .all()
    .map(row => ({
      ...row,
      rules: row.rules.map(rule => genRuleSchema.parse(rule))
    }))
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
