import { count, eq, inArray, sql } from 'drizzle-orm'

import type { HoldRole } from '@/data/shared/problem'
import type { ProblemSummary } from '@/data/shared/problem-list'
import type { Point } from '@/data/shared/wall'
import type { Database } from '@/services/database'

import { holds, problemHolds } from '../schema'

export interface ProblemMarker extends Point {
  problemId: string
  role: HoldRole
  deletedAt: number | null
}

/**
 * Returns a wall's problems without their holds, in one statement. It is
 * plain SQL, because Drizzle's mapping of each value is slow without a JIT.
 */
export function listProblemSummaries(
  database: Database,
  wallId: string
): ProblemSummary[] {
  return database.all<ProblemSummary>(sql`
    select id, name, grade, source, createdAt,
      (select count(*) from ascents
        where problemId = problems.id) as ascentCount,
      (select count(*) from ascents
        where problemId = problems.id and result = 'sent') as sendCount,
      (select payload ->> 'footRule' from genRules
        where problemId = problems.id and kind = 'footRule') as footRule,
      (select group_concat(tagId) from problemTags
        where problemId = problems.id) as joinedTagIds,
      (select group_concat(kind) from genRules
        where problemId = problems.id) as joinedRuleKinds
    from problems
    where wallId = ${wallId}
  `)
}

export function listProblemMarkers(
  database: Database,
  ...problemIds: string[]
): ProblemMarker[] {
  const { problemId, role } = problemHolds
  const { x, y, deletedAt } = holds
  return database
    .select({ problemId, role, x, y, deletedAt })
    .from(problemHolds)
    .innerJoin(holds, eq(holds.id, problemHolds.holdId))
    .where(inArray(problemId, problemIds))
    .all()
}

/** Returns the problems that use every one of `holdIds`, and none without `holdIds`. */
export function listProblemIdsUsingHolds(
  database: Database,
  ...holdIds: string[]
): string[] {
  return database
    .select({ problemId: problemHolds.problemId })
    .from(problemHolds)
    .where(inArray(problemHolds.holdId, holdIds))
    .groupBy(problemHolds.problemId)
    .having(eq(count(), holdIds.length))
    .all()
    .map(row => row.problemId)
}
