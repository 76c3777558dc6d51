import type { BackupWall } from '@/data/shared/backup'
import type { GenRule } from '@/data/shared/gen-rule'
import type { ProblemValues } from '@/data/shared/problem'

type IdMapper = (oldId: string) => string

/** Returns a function that gives the same new id for the same `oldId`. */
function createIdMapper(createId: () => string): IdMapper {
  const newIdsByOldId = new Map<string, string>()
  return oldId => {
    const newId = newIdsByOldId.get(oldId) ?? createId()
    newIdsByOldId.set(oldId, newId)
    return newId
  }
}

function remapRule<Rule extends GenRule>(
  rule: Rule,
  mapHoldId: IdMapper
): Rule {
  const { payload } = rule
  if (!('holdId' in payload)) return rule
  return { ...rule, payload: { ...payload, holdId: mapHoldId(payload.holdId) } }
}

/** Returns a copy of `wall` with new ids, and with every reference following its target. */
export function remapIds(
  wall: BackupWall,
  createId: () => string,
  tagIdsByOldId: ReadonlyMap<string, string>
): BackupWall {
  const mapHoldId = createIdMapper(createId)
  const mapProblemId = createIdMapper(createId)

  function remapValues<Values extends ProblemValues>(values: Values): Values {
    // A draft may name a deleted tag, and two tags may have merged into one.
    const tagIds = new Set(
      values.tagIds.flatMap(id => tagIdsByOldId.get(id) ?? [])
    )
    return {
      ...values,
      holds: values.holds.map(({ holdId, role }) => ({
        holdId: mapHoldId(holdId),
        role
      })),
      rules: values.rules.map(rule => remapRule(rule, mapHoldId)),
      tagIds: [...tagIds]
    }
  }

  return {
    ...wall,
    id: createId(),
    holds: wall.holds.map(hold => ({ ...hold, id: mapHoldId(hold.id) })),
    problems: wall.problems.map(problem => ({
      ...remapValues(problem),
      id: mapProblemId(problem.id)
    })),
    problemDrafts: wall.problemDrafts.map(draft => ({
      ...draft,
      problemId: draft.problemId && mapProblemId(draft.problemId),
      values: remapValues(draft.values)
    }))
  }
}
