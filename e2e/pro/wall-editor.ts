import { RATING_COLORS } from '@/components/wall-canvas/rating-style'
import { listDeletedHolds } from '@/data/client/queries/holds'
import { createSurfaceProjection } from '@/lib/geometry/wall-surface'
import { createHoldGrid } from '@/test/factories'
import { insertTestProblem, insertTestWall } from '@/test/store'

import type { AppDriver } from '../support/app-driver'
import { expect, test } from '../support/fixtures'
import {
  choosePhoto,
  countPhotoFiles,
  readStoredWall
} from '../support/wall-wizard'

const [BOTTOM_LEFT_HOLD] = createHoldGrid()
const START_HOLD = { x: 0.5, y: 0.7 }

async function openWallEditor(app: AppDriver, isPro = true) {
  await app.launchApp({
    isPro,
    seedDatabase: store => {
      insertTestWall(store)
      insertTestProblem(store)
    }
  })
  await app.openWall('Garage')
  await app.selectMenuItem('Edit wall')
}

test('a free user gets the upsell instead of the wall editor', async ({
  app
}) => {
  await openWallEditor(app, false)

  await expect(app.getButton(/^Buy Pro/)).toBeVisible()
  await expect(app.getButton('Suggest holds')).toBeHidden()
})

test('a marker dragged off the photo is saved there, and stays reachable', async ({
  app
}) => {
  const target = { x: -0.08, y: 0.9 }
  await openWallEditor(app)

  await app.canvas.dragThroughPoints([BOTTOM_LEFT_HOLD, target, target])
  await app.tapButton('Save')
  await expect(app.getButton('New problem')).toBeVisible()
  await app.selectMenuItem('Edit wall')
  await app.selectOption('Type')
  await app.canvas.tapPoint(target)
  await app.tapButton('Save')

  await expect(app.getButton('New problem')).toBeVisible()
  expect((await readStoredWall(app)).holds[0]).toMatchObject({
    x: expect.closeTo(target.x),
    defaultType: 'foot'
  })
})

test('removing a used hold says how many problems use it', async ({
  app,
  page
}) => {
  await openWallEditor(app)
  await app.canvas.tapPoint(START_HOLD)
  await app.tapButton('Delete hold')

  await app.tapButton('Save')
  await expect(page.getByRole('dialog')).toContainText(
    '1 problem uses a removed hold'
  )
  await app.tapButton('Save anyway')

  await expect(app.getText('80 holds · 1 problem')).toBeVisible()
  const store = await app.readDatabase()
  expect(store.runQuery(listDeletedHolds, 'wall-1')).toMatchObject([START_HOLD])
})

test('nothing is written before Save', async ({ app }) => {
  await openWallEditor(app)
  await app.canvas.tapPoint(START_HOLD)
  await app.selectOption('4, Poor')
  await app.tapButton('Larger')
  await expect
    .poll(() => app.canvas.countPixels(RATING_COLORS[3]))
    .toBeGreaterThan(20)

  await app.navigateBack()
  await app.tapButton('Discard')

  await expect(app.getButton('New problem')).toBeVisible()
  expect((await readStoredWall(app)).holds).toEqual(createHoldGrid())
})

test('a new image keeps the markers, aligned through its corners', async ({
  app
}) => {
  const target = { x: 0.5, y: 1 }
  await openWallEditor(app)
  await app.selectMenuItem('Replace image')
  await choosePhoto(app)

  await app.canvas.dragThroughPoints([{ x: 0, y: 1 }, target, target])
  await app.tapButton('Done')
  await app.tapButton('Save')

  await expect(app.getText('81 holds · 1 problem')).toBeVisible()
  const { wall, holds } = await readStoredWall(app)
  expect(wall.corners.bottomLeft.x).toBeCloseTo(0.5)
  expect(createSurfaceProjection(wall)(holds[0])).toEqual({
    x: expect.closeTo(0.3),
    y: expect.closeTo(0.3)
  })
  await expect.poll(() => countPhotoFiles(app)).toBe(2)
})
