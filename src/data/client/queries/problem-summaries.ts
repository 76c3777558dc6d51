import { and, eq, inArray, sql } from 'drizzle-orm'

import type { HoldRole } from '@/data/shared/problem'
import type {
  ProblemSummary,
  ProFilterValues
} from '@/data/shared/problem-list'
import type { Point } from '@/data/shared/wall'
import { DEFAULT_FOOT_RULE } from '@/lib/problem/rules'
import type { Database } from '@/services/database'

import { holds, problemHolds, problems } from '../schema'

export interface ProblemMarker extends Point {
  problemId: string
  role: HoldRole
  deletedAt: number | null
}

/**
 * Returns a wall's problems without their holds. They arrive as one JSON
 * array, which parses faster than the driver converts the values of each row.
 */
export function listProblemSummaries(
  database: Database,
  wallId: string
): ProblemSummary[] {
  const [{ json }] = database.all<{ json: string }>(sql`
    select json_group_array(json_object(
      'id', id,
      'name', name,
      'grade', grade,
      'source', source,
      'createdAt', createdAt,
      'ascentCount', (select count(*) from ascents
        where problemId = problems.id),
      'sendCount', (select count(*) from ascents
        where problemId = problems.id and result = 'sent')
    )) as json
    from problems
    where wallId = ${wallId}
  `)
  return JSON.parse(json)
}

/** `problemIdsJson` is a JSON array, because a query's arguments are primitives. */
export function listProblemMarkers(
  database: Database,
  problemIdsJson: string
): ProblemMarker[] {
  const problemIds: string[] = JSON.parse(problemIdsJson)
  const { problemId, role } = problemHolds
  const { x, y, deletedAt } = holds
  return database
    .select({ problemId, role, x, y, deletedAt })
    .from(problemHolds)
    .innerJoin(holds, eq(holds.id, problemHolds.holdId))
    .where(inArray(problemId, problemIds))
    .all()
}

/** Returns the ids of the problems that match every Pro filter, or null when none is set. */
export function listProFilterMatchIds(
  database: Database,
  wallId: string,
  filtersJson: string
): string[] | null {
  const { holdIds, tagIds, ruleKinds, footRule }: ProFilterValues =
    JSON.parse(filtersJson)
  const conditions = [
    ...holdIds.map(
      id => sql`id in (select problemId from problemHolds where holdId = ${id})`
    ),
    ...tagIds.map(
      id => sql`id in (select problemId from problemTags where tagId = ${id})`
    ),
    ...ruleKinds.map(
      kind => sql`id in (select problemId from genRules where kind = ${kind})`
    )
  ]
  if (footRule) {
    conditions.push(sql`${footRule} = coalesce(
      (select payload ->> 'footRule' from genRules
        where problemId = problems.id and kind = 'footRule'),
      ${DEFAULT_FOOT_RULE}
    )`)
  }
  if (conditions.length === 0) return null

  return database
    .select({ id: problems.id })
    .from(problems)
    .where(and(eq(problems.wallId, wallId), ...conditions))
    .all()
    .map(row => row.id)
}
