import { sql } from 'drizzle-orm'

import type { ProblemSummary } from '@/data/shared/problem-list'
import type { Database } from '@/services/database'

/**
 * Returns everything that the list shows and filters by, in one statement. It is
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
      (select json_group_object(holdId, role) from problemHolds
        where problemId = problems.id) as holdRolesJson,
      (select json_group_array(tagId) from problemTags
        where problemId = problems.id) as tagIdsJson,
      (select json_group_array(kind) from genRules
        where problemId = problems.id) as ruleKindsJson
    from problems
    where wallId = ${wallId}
  `)
}
