import { and, eq, inArray, isNull, or, sql } from 'drizzle-orm'

import { MAX_HOLD_COUNT } from '@/data/shared/limits'
import { type Hold, holdSchema } from '@/data/shared/wall'
import { hasHoldValues } from '@/lib/hold-editor/hold-editor-reducer'

import { insertRows } from './insert-rows'
import type { TransactionContext } from '../data-store'
import { listHolds } from '../queries/holds'
import { genRules, holds, problemHolds } from '../schema'

/** A hold that a problem or one of its rules refers to is only marked as deleted. */
function removeHolds(
  { database, nowMs }: TransactionContext,
  holdIds: string[]
): void {
  if (holdIds.length === 0) return
  const isRemoved = inArray(holds.id, holdIds)
  const ruleHoldId = sql`json_extract(${genRules.payload}, '$.holdId')`
  const isReferenced = or(
    inArray(
      holds.id,
      database.select({ id: problemHolds.holdId }).from(problemHolds)
    ),
    inArray(holds.id, database.select({ id: ruleHoldId }).from(genRules))
  )
  database
    .update(holds)
    .set({ deletedAt: nowMs })
    .where(and(isRemoved, isReferenced))
    .run()
  database
    .delete(holds)
    .where(and(isRemoved, isNull(holds.deletedAt)))
    .run()
}

export function updateHold({ database }: TransactionContext, hold: Hold): void {
  const { id, ...values } = holdSchema.parse(hold)
  database.update(holds).set(values).where(eq(holds.id, id)).run()
}

/** Makes `wallHolds` the wall's holds, and writes only the rows that differ. */
export function saveHolds(
  context: TransactionContext,
  wallId: string,
  wallHolds: Hold[]
): void {
  if (wallHolds.length > MAX_HOLD_COUNT) {
    throw new Error(
      `wallHolds.length ${wallHolds.length} exceeds ${MAX_HOLD_COUNT}`
    )
  }
  const unmatchedHolds = new Map(
    listHolds(context.database, wallId).map(hold => [hold.id, hold])
  )
  const addedRows = wallHolds
    .filter(hold => !unmatchedHolds.has(hold.id))
    .map(hold => ({ ...holdSchema.parse(hold), wallId }))

  for (const hold of wallHolds) {
    const storedHold = unmatchedHolds.get(hold.id)
    if (storedHold && !hasHoldValues(hold, storedHold))
      updateHold(context, hold)
    unmatchedHolds.delete(hold.id)
  }
  insertRows(context.database, holds, addedRows)
  removeHolds(context, [...unmatchedHolds.keys()])
}
