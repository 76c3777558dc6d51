import type { FileChooser } from '@playwright/test'

import wallJson from '@/assets/example-wall/wall.json'
import { listHolds } from '@/data/client/queries/holds'
import { listWallSummaries } from '@/data/client/queries/walls'
import { FULL_IMAGE_RECT, type Hold, type Wall } from '@/data/shared/wall'
import { insertTestWall } from '@/test/store'

import type { AppDriver } from './app-driver'
import { EXAMPLE_PHOTO_PATH } from './example-wall'
import { expect } from './fixtures'
import { FILE_CACHE_NAME } from '../../dev/browser/storage-keys'

type PhotoFile = Parameters<FileChooser['setFiles']>[0]

/** Goes from the empty Walls tab to the wizard's photo step. */
export async function startWizard(app: AppDriver): Promise<void> {
  await app.tapButton('Add wall')
  await app.tapButton('Next')
}

async function chooseFile(app: AppDriver, file: PhotoFile): Promise<void> {
  const fileChooser = app.page.waitForEvent('filechooser')
  await app.tapButton('Choose photo')
  await (await fileChooser).setFiles(file)
}

/** Ends in the crop and corner editor. */
export async function choosePhoto(
  app: AppDriver,
  file: PhotoFile = EXAMPLE_PHOTO_PATH
): Promise<void> {
  await chooseFile(app, file)
  await expect(
    app.getText("Drag the rings to your wall's corners")
  ).toBeVisible()
}

/** Describes a wall of 3.2 m at 30°, and ends at the holds step. */
async function enterAttributes(app: AppDriver, name = 'Garage'): Promise<void> {
  await app.page.getByRole('textbox', { name: 'Name' }).fill(name)
  await app.page.getByRole('textbox', { name: 'Height' }).fill('3,2')
  await app.page.getByRole('textbox', { name: 'Angle' }).fill('30')
  await app.tapButton('Next')
}

async function suggestHolds(app: AppDriver): Promise<void> {
  await app.tapButton('Suggest holds')
  await expect(app.getText(/^[1-9]\d+ holds$/)).toBeVisible()
}

/** Takes a photo from the empty Walls tab through all five steps to Wall home. */
export async function setUpWall(
  app: AppDriver,
  file?: PhotoFile
): Promise<void> {
  await startWizard(app)
  await choosePhoto(app, file)
  await app.tapButton('Next')
  await enterAttributes(app)
  await suggestHolds(app)
  await app.tapButton('Finish')
  await expect(app.getButton('New problem')).toBeVisible()
}

/** Returns the newest wall or draft in the app's database. */
export async function readStoredWall(
  app: AppDriver
): Promise<{ wall: Wall; holds: Hold[] }> {
  const store = await app.readDatabase()
  const [wall] = store.runQuery(listWallSummaries)
  return { wall, holds: store.runQuery(listHolds, wall.id) }
}

export function countPhotoFiles(app: AppDriver): Promise<number> {
  return app.page.evaluate(async cacheName => {
    await window.flushFiles()
    const requests = await (await caches.open(cacheName)).keys()
    return requests.filter(request => request.url.endsWith('.jpg')).length
  }, FILE_CACHE_NAME)
}

/** Opens the holds step of a draft of the example photo. */
export async function launchHoldsStep(
  app: AppDriver,
  holds: Hold[] = []
): Promise<void> {
  const { imageW, imageH } = wallJson
  const photo = {
    imageUri: 'photos/draft.jpg',
    thumbnailUri: 'photos/draft.jpg',
    imageW,
    imageH
  }
  const sourcePhoto = { ...photo, crop: FULL_IMAGE_RECT }
  await app.launchApp({
    seedDatabase: store =>
      insertTestWall(store, { ...photo, sourcePhoto, status: 'draft' }, holds)
  })
  await app.tapButton('Continue setup')
  await expect(app.getButton('Suggest holds')).toBeEnabled()
}

/** Returns the image file of the newest wall or draft. */
export async function readStoredPhoto(app: AppDriver): Promise<Buffer> {
  const { wall } = await readStoredWall(app)
  const base64 = await app.page.evaluate(async imageUri => {
    const response = await caches.match(`/${imageUri}`)
    return (await response!.bytes()).toBase64()
  }, wall.imageUri)
  return Buffer.from(base64, 'base64')
}
