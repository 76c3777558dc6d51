import { and, eq } from 'drizzle-orm'

import { genRuleSchema } from '@/data/shared/gen-rule'
import { MIN_HOLD_COUNT } from '@/data/shared/limits'
import {
  type Corners,
  type Hold,
  type Wall,
  type WallAttributes,
  wallAttributesSchema,
  type WallPhoto
} from '@/data/shared/wall'
import { validateCorners } from '@/lib/geometry/corners'
import {
  createPhotoAlignment,
  type PhotoAlignment
} from '@/lib/geometry/photo-alignment'

import { saveHolds, updateHold } from './holds'
import type { TransactionContext } from '../data-store'
import { listDeletedHolds, listHolds } from '../queries/holds'
import { listProblemDrafts } from '../queries/problem-drafts'
import { getWall } from '../queries/walls'
import { genRules, problemDrafts, problems, walls } from '../schema'

/** A cropped photo, with the wall's corners in it. */
export interface FramedPhoto extends WallPhoto {
  corners: Corners
}

export function updateWall(
  { database }: TransactionContext,
  wallId: string,
  values: Partial<Omit<Wall, 'id'>>
): void {
  const cornersError = values.corners && validateCorners(values.corners)
  if (cornersError) throw new Error(`values.corners is ${cornersError}`)
  database.update(walls).set(values).where(eq(walls.id, wallId)).run()
}

export function updateWallAttributes(
  context: TransactionContext,
  wallId: string,
  attributes: WallAttributes
): void {
  updateWall(context, wallId, wallAttributesSchema.parse(attributes))
}

function alignProblemRules(
  { database }: TransactionContext,
  wallId: string,
  { alignRule }: PhotoAlignment
): void {
  const rows = database
    .select({ id: genRules.id, kind: genRules.kind, payload: genRules.payload })
    .from(genRules)
    .innerJoin(problems, eq(problems.id, genRules.problemId))
    .where(and(eq(problems.wallId, wallId), eq(genRules.kind, 'path')))
    .all()
  for (const row of rows) {
    const { payload } = alignRule(genRuleSchema.parse(row))
    database
      .update(genRules)
      .set({ payload })
      .where(eq(genRules.id, row.id))
      .run()
  }
}

function alignDraftRules(
  { database }: TransactionContext,
  wallId: string,
  { alignRule }: PhotoAlignment
): void {
  for (const { id, values } of listProblemDrafts(database, wallId)) {
    database
      .update(problemDrafts)
      .set({ values: { ...values, rules: values.rules.map(alignRule) } })
      .where(eq(problemDrafts.id, id))
      .run()
  }
}

/** Keeps every hold and drawn path at its position on the wall. */
export function replaceWallPhoto(
  context: TransactionContext,
  wallId: string,
  photo: FramedPhoto
): void {
  const { database } = context
  const alignment = createPhotoAlignment(getWall(database, wallId), photo)
  updateWall(context, wallId, photo)
  for (const hold of [
    ...listHolds(database, wallId),
    ...listDeletedHolds(database, wallId)
  ]) {
    updateHold(context, alignment.alignHold(hold))
  }
  alignProblemRules(context, wallId, alignment)
  alignDraftRules(context, wallId, alignment)
}

interface WallEdits {
  /** Positions are fractions of `photo` when there is one. */
  holds: Hold[]
  photo?: FramedPhoto
}

export function saveWallEdits(
  context: TransactionContext,
  wallId: string,
  { holds, photo }: WallEdits
): void {
  if (holds.length < MIN_HOLD_COUNT) {
    throw new Error(`holds.length ${holds.length} is below ${MIN_HOLD_COUNT}`)
  }
  if (photo) replaceWallPhoto(context, wallId, photo)
  saveHolds(context, wallId, holds)
}

/** Foreign keys delete the wall's holds, problems, problem drafts and ascents. */
export function deleteWall(
  { database }: TransactionContext,
  wallId: string
): void {
  database.delete(walls).where(eq(walls.id, wallId)).run()
}
