import { createCopyName } from '@/lib/problem/copy-name'

import { insertRows } from './insert-rows'
import { setProblemTags } from './tags'
import type { MutationContext } from '../data-store'
import { findProblem, listProblemNames } from '../queries/problems'
import { genRules, problemHolds, problems } from '../schema'

/**
 * Saves a copy without ascents, and returns its id. Unlike saveProblem, it
 * accepts deleted holds, so that a copy of such a problem can be repaired.
 */
export function duplicateProblem(
  context: MutationContext,
  originalId: string
): string {
  const { database, nowMs, createId } = context
  const original = findProblem(database, originalId)
  if (!original) throw new Error(`originalId ${originalId} does not exist`)

  const { holds, rules, tagIds, ...fields } = original
  const problemId = createId()
  const name = createCopyName(
    fields.name,
    listProblemNames(database, fields.wallId)
  )
  const row = {
    ...fields,
    id: problemId,
    name,
    createdAt: nowMs,
    updatedAt: nowMs
  }
  const holdRows = holds.map(hold => ({ ...hold, problemId }))
  const ruleRows = rules.map(rule => ({ ...rule, id: createId(), problemId }))

  insertRows(database, problems, [row])
  insertRows(database, problemHolds, holdRows)
  insertRows(database, genRules, ruleRows)
  setProblemTags(context, problemId, tagIds)
  return problemId
}
