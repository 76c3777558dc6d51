import sharp from 'sharp'

import { RATING_COLORS } from '@/components/wall-canvas/rating-style'
import type { DataStore } from '@/data/client/data-store'
import { countProblems } from '@/data/client/queries/problems'
import { createHoldGrid, createTestHold } from '@/test/factories'
import {
  insertTestAscent,
  insertTestProblem,
  insertTestWall
} from '@/test/store'

import { EXAMPLE_PHOTO_PATH } from './support/example-wall'
import { expect, test } from './support/fixtures'
import {
  choosePhoto,
  countPhotoFiles,
  launchHoldsStep,
  readStoredPhoto,
  readStoredWall,
  startWizard
} from './support/wall-wizard'

const HOLD = createTestHold({ x: 0.6, y: 0.5, radius: 0.04 })

function insertWallWithAscent(store: DataStore) {
  insertTestWall(store)
  insertTestAscent(store, insertTestProblem(store))
}

test('acceptance check 11: a reset removes the problems and restarts the wizard', async ({
  app,
  page
}) => {
  await app.launchApp({ seedDatabase: insertWallWithAscent })
  await app.openWall('Garage')
  await app.selectMenuItem('Reset wall')
  await expect(page.getByRole('dialog')).toContainText(
    '81 holds, 1 problem and 1 ascent'
  )
  await expect(app.getButton('Reset wall')).toBeDisabled()

  await page.getByRole('textbox').fill('Reset ')
  await app.tapButton('Reset wall')

  await expect(app.getText('Shoot straight on')).toBeVisible()
  expect((await app.readDatabase()).runQuery(countProblems, 'wall-1')).toBe(0)
})

test('a denied camera offers the settings and the photo library', async ({
  app
}) => {
  await app.launchApp()
  await app.setDevFlag('dev.denyCamera')
  await startWizard(app)

  await app.tapButton('Take photo')

  await expect(app.getText('Camera access is off')).toBeVisible()
  await expect(app.getButton('Open settings')).toBeVisible()
  await expect(app.getButton('Choose photo')).toBeEnabled()
})

test('a large rotated photo is stored upright, smaller and without EXIF data', async ({
  app
}) => {
  const buffer = await sharp(EXAMPLE_PHOTO_PATH)
    .resize(3200, 400)
    .withMetadata({ orientation: 6 })
    .toBuffer()
  await app.launchApp()
  await startWizard(app)

  await choosePhoto(app, { name: 'wall.jpg', mimeType: 'image/jpeg', buffer })

  const { width, height, exif } = await sharp(
    await readStoredPhoto(app)
  ).metadata()
  expect({ width, height, exif }).toEqual({ width: 320, height: 2560 })
})

test('a draft keeps its holds and half-typed details through restarts', async ({
  app,
  page
}) => {
  const heightField = page.getByRole('textbox', { name: 'Height' })
  await launchHoldsStep(app)
  await app.canvas.tapPoint(HOLD)
  await expect(app.getText('1 hold')).toBeVisible()

  await app.restartApp()
  await app.tapButton('Continue setup')
  await expect(app.getText('1 hold')).toBeVisible()
  await app.tapButton('Previous step')
  await heightField.fill('4,')
  await app.restartApp()
  await app.tapButton('Continue setup')

  await expect(heightField).toHaveValue('4,')
})

test('a drag moves a marker while the wall stays still', async ({ app }) => {
  await launchHoldsStep(app, [HOLD])
  const photoRect = await app.canvas.getPhotoRect()

  await app.canvas.dragThroughPoints([HOLD, { x: 1.01, y: 0.3 }])

  await expect(app.getButton('Delete hold')).toBeVisible()
  expect((await readStoredWall(app)).holds).toMatchObject([
    { x: 1, y: expect.closeTo(0.3) }
  ])
  expect(await app.canvas.getPhotoRect()).toEqual(photoRect)
})

test('a pinch resizes the selected marker, and zooms anywhere else', async ({
  app
}) => {
  const readRadius = async () => (await readStoredWall(app)).holds[0].radius
  await launchHoldsStep(app, [HOLD])
  const photoRect = await app.canvas.getPhotoRect()
  await app.canvas.tapPoint(HOLD)
  await expect(app.getButton('Delete hold')).toBeVisible()

  await app.canvas.pinchAtPoint(HOLD, 3)
  await expect.poll(readRadius).toBeGreaterThan(1.2 * HOLD.radius)
  expect(await app.canvas.getPhotoRect()).toEqual(photoRect)

  await app.canvas.pinchAtPoint({ x: 0.3, y: 0.85 }, 3)
  expect((await app.canvas.getPhotoRect()).width).toBeGreaterThan(
    photoRect.width
  )
})

test('a sweep rates a row of holds, and their markers show it', async ({
  app
}) => {
  await launchHoldsStep(app, createHoldGrid())
  await app.selectOption('Rate')
  await app.selectOption('4, Poor')
  const pixelCount = await app.canvas.countPixels(RATING_COLORS[3])

  await app.canvas.dragThroughPoints([
    { x: 0.05, y: 0.5 },
    { x: 0.95, y: 0.5 }
  ])

  await expect
    .poll(() => app.canvas.countPixels(RATING_COLORS[3]))
    .toBeGreaterThan(pixelCount + 300)
  const { holds } = await readStoredWall(app)
  expect(holds.filter(hold => hold.difficulty === 4)).toHaveLength(9)
})

test.describe('back at the crop', () => {
  test.beforeEach(async ({ app }) => {
    await launchHoldsStep(app, [HOLD])
    await app.tapButton('Previous step')
    await app.tapButton('Previous step')
  })

  test('a new crop keeps a marker on its hold', async ({ app, page }) => {
    await app.canvas.dragThroughPoints([
      { x: 0, y: 0.5 },
      { x: 0.5, y: 0.5 }
    ])
    await app.restartApp()
    await app.tapButton('Continue setup')
    await app.tapButton('Next')

    await expect(page.getByRole('textbox', { name: 'Name' })).toBeVisible()
    expect((await readStoredWall(app)).holds).toMatchObject([
      { x: expect.closeTo(0.2), radius: expect.closeTo(0.08) }
    ])
  })

  test('crossed corners are refused', async ({ app }) => {
    await app.canvas.dragThroughPoints([
      { x: 0, y: 0 },
      { x: 0.8, y: 0.8 }
    ])

    await expect(app.getText('The corners are crossed')).toBeVisible()
    await expect(app.getButton('Next')).toBeDisabled()
  })
})

test('a free user replaces a missing image', async ({ app }) => {
  await app.launchApp({ seedDatabase: insertWallWithAscent, photoPath: null })
  await app.openWall('Garage')
  await expect(app.getText('Photo missing')).toBeVisible()

  await app.tapButton('Replace image')
  await choosePhoto(app)
  await app.tapButton('Save')

  await expect(app.getText('81 holds · 1 problem')).toBeVisible()
  await expect(app.getText('Photo missing')).toBeHidden()
})

test('corrected details appear on Wall home', async ({ app, page }) => {
  await app.launchApp({ seedDatabase: insertTestWall })
  await app.openWall('Garage')
  await app.selectMenuItem('Wall details')

  await app.selectOption('Woody board')
  await page.getByRole('textbox', { name: 'Angle' }).fill('45')
  await app.tapButton('Save')

  await expect(app.getText('Woody board · 3 m × 3 m · 45°')).toBeVisible()
})

test('deleting a wall deletes its photo', async ({ app }) => {
  await app.launchApp({ seedDatabase: insertWallWithAscent })
  await app.openWall('Garage')

  await app.selectMenuItem('Delete wall')
  await app.tapButton('Delete wall')

  await expect(app.getText('No wall yet')).toBeVisible()
  expect(await countPhotoFiles(app)).toBe(0)
})
