import { FULL_IMAGE_CORNERS } from '@/data/shared/wall'
import {
  createHoldGrid,
  createTestHold,
  createTestWall
} from '@/test/factories'
import { createTestStore } from '@/test/store'

import { saveHolds } from '../mutations/holds'
import {
  completeAttributesStep,
  completeCropStep,
  createWallDraft,
  finishWallDraft,
  replaceDraftPhoto
} from '../mutations/wall-drafts'
import { listHolds } from '../queries/holds'
import { getWall, listReferencedImageUris } from '../queries/walls'

const SOURCE_PHOTO = {
  imageUri: 'source.jpg',
  thumbnailUri: null,
  imageW: 1000,
  imageH: 1000
}
const CROPPED_PHOTO = {
  ...SOURCE_PHOTO,
  imageUri: 'cropped.jpg',
  imageW: 500,
  corners: FULL_IMAGE_CORNERS
}
const RIGHT_HALF = { x: 0.5, y: 0, width: 0.5, height: 1 }

async function createDraft() {
  const store = await createTestStore()
  const wallId = store.runMutation(createWallDraft, SOURCE_PHOTO)
  store.runMutation(completeAttributesStep, wallId, createTestWall())
  return { store, wallId }
}

it('keeps a marker on its hold when the photo is cropped again', async () => {
  const { store, wallId } = await createDraft()
  store.runMutation(saveHolds, wallId, [createTestHold({ x: 0.75 })])

  store.runMutation(completeCropStep, wallId, CROPPED_PHOTO, RIGHT_HALF)

  expect(store.runQuery(listHolds, wallId)).toEqual([
    createTestHold({ x: 0.5, radius: 0.04 })
  ])
})

it('rejects crossed corners', async () => {
  const { store, wallId } = await createDraft()
  const corners = { ...FULL_IMAGE_CORNERS, topLeft: { x: 0.9, y: 0.9 } }

  expect(() =>
    store.runMutation(
      completeCropStep,
      wallId,
      { ...CROPPED_PHOTO, corners },
      RIGHT_HALF
    )
  ).toThrow('CROSSED')
})

it('deletes the holds of the previous photo', async () => {
  const { store, wallId } = await createDraft()
  store.runMutation(saveHolds, wallId, createHoldGrid())

  store.runMutation(replaceDraftPhoto, wallId, SOURCE_PHOTO)

  expect(store.runQuery(listHolds, wallId)).toEqual([])
})

it('refuses to finish with 7 holds', async () => {
  const { store, wallId } = await createDraft()

  expect(() =>
    store.runMutation(finishWallDraft, wallId, createHoldGrid().slice(0, 7))
  ).toThrow('below 8')
})

it('finishes with 8 holds', async () => {
  const { store, wallId } = await createDraft()

  store.runMutation(finishWallDraft, wallId, createHoldGrid().slice(0, 8))

  expect(store.runQuery(getWall, wallId).status).toBe('ready')
})

it('releases the uncropped photo when it finishes', async () => {
  const { store, wallId } = await createDraft()
  store.runMutation(completeCropStep, wallId, CROPPED_PHOTO, RIGHT_HALF)

  store.runMutation(finishWallDraft, wallId, createHoldGrid())

  expect(store.runQuery(listReferencedImageUris)).toEqual(['cropped.jpg'])
})
