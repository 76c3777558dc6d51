import { eq } from 'drizzle-orm'

import {
  FULL_IMAGE_CORNERS,
  FULL_IMAGE_RECT,
  type Hold,
  type Rect,
  type Wall,
  type WallAttributes,
  type WallPhoto,
  type WizardStep
} from '@/data/shared/wall'
import { recropHolds } from '@/lib/geometry/framing'

import { saveHolds } from './holds'
import {
  type FramedPhoto,
  saveWallEdits,
  updateWall,
  updateWallAttributes
} from './walls'
import type { TransactionContext } from '../data-store'
import { listHolds } from '../queries/holds'
import { getWall } from '../queries/walls'
import { holds, problemDrafts, problems, walls } from '../schema'

/** An empty name marks attributes that the user has not entered yet. */
const PLACEHOLDER_ATTRIBUTES: WallAttributes = {
  name: '',
  type: 'home',
  heightM: 3,
  widthM: 3,
  angleDeg: 20
}

function createUncroppedValues(
  photo: WallPhoto
): FramedPhoto & Pick<Wall, 'sourcePhoto' | 'wizardStep'> {
  return {
    ...photo,
    sourcePhoto: { ...photo, crop: FULL_IMAGE_RECT },
    corners: FULL_IMAGE_CORNERS,
    wizardStep: 'crop'
  }
}

/** Starts a draft at the crop step, and returns its wall id. */
export function createWallDraft(
  { database, nowMs, createId }: TransactionContext,
  photo: WallPhoto
): string {
  const id = createId()
  const values = { ...PLACEHOLDER_ATTRIBUTES, ...createUncroppedValues(photo) }
  database
    .insert(walls)
    .values({ ...values, id, status: 'draft', createdAt: nowMs })
    .run()
  return id
}

export function setWizardStep(
  context: TransactionContext,
  wallId: string,
  wizardStep: WizardStep
): void {
  updateWall(context, wallId, { wizardStep })
}

/** Deletes the draft's holds, which were marked on the previous photo. */
export function replaceDraftPhoto(
  context: TransactionContext,
  wallId: string,
  photo: WallPhoto
): void {
  saveHolds(context, wallId, [])
  updateWall(context, wallId, createUncroppedValues(photo))
}

/** `photo` is the draft's source photo cropped to `crop`. Markers stay on their holds. */
export function completeCropStep(
  context: TransactionContext,
  wallId: string,
  photo: FramedPhoto,
  crop: Rect
): void {
  const { sourcePhoto } = getWall(context.database, wallId)
  if (!sourcePhoto) throw new Error(`wallId ${wallId} has no sourcePhoto`)

  const wallHolds = listHolds(context.database, wallId)
  saveHolds(context, wallId, recropHolds(wallHolds, sourcePhoto.crop, crop))
  updateWall(context, wallId, {
    ...photo,
    sourcePhoto: { ...sourcePhoto, crop },
    wizardStep: 'attributes'
  })
}

export function completeAttributesStep(
  context: TransactionContext,
  wallId: string,
  attributes: WallAttributes
): void {
  updateWallAttributes(context, wallId, attributes)
  setWizardStep(context, wallId, 'holds')
}

export function finishWallDraft(
  context: TransactionContext,
  wallId: string,
  wallHolds: Hold[]
): void {
  saveWallEdits(context, wallId, { holds: wallHolds })
  updateWall(context, wallId, { status: 'ready', sourcePhoto: null })
}

/** Turns a wall back into a draft that has only its attributes and its photo. */
export function resetWall(context: TransactionContext, wallId: string): void {
  const { database, nowMs } = context
  const { imageUri, thumbnailUri, imageW, imageH } = getWall(database, wallId)
  for (const table of [problemDrafts, problems, holds]) {
    database.delete(table).where(eq(table.wallId, wallId)).run()
  }
  updateWall(context, wallId, {
    status: 'draft',
    wizardStep: 'tips',
    shareCode: null,
    // Distinguishes the reset wall from its copy in an earlier backup.
    createdAt: nowMs,
    sourcePhoto: {
      imageUri,
      thumbnailUri,
      imageW,
      imageH,
      crop: FULL_IMAGE_RECT
    }
  })
}
