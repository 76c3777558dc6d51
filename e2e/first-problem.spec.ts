import { createHoldGrid } from '@/test/factories'

import { expect, test } from './support/fixtures'
import {
  launchHoldsStep,
  readStoredWall,
  setUpWall
} from './support/wall-wizard'

test('acceptance check 1: a fresh install shows the disclaimer, then no wall', async ({
  app,
  page
}) => {
  await page.goto('/')
  await expect(app.getButton('I understand')).toBeVisible()
  await expect(app.getText('No wall yet')).toBeHidden()

  await app.tapButton('I understand')

  await expect(app.getText('No wall yet')).toBeVisible()
})

test('acceptance check 2: Finish is blocked with 7 holds', async ({ app }) => {
  await launchHoldsStep(app)
  for (const point of createHoldGrid().filter((_, index) => index % 12 === 0)) {
    await app.canvas.tapPoint(point)
  }
  await expect(app.getText('7 holds')).toBeVisible()

  await app.tapButton('Finish')

  await expect(app.getText('Add at least 8 holds')).toBeVisible()
  expect((await readStoredWall(app)).wall.status).toBe('draft')
})

test('a photo goes through the wizard to a wall that survives a restart', async ({
  app
}) => {
  await app.launchApp()

  await setUpWall(app)
  await app.restartApp()
  await app.openWall('Garage')

  await expect(app.getText(/^Home wall · .+ × 3\.2 m · 30°$/)).toBeVisible()
  await expect(app.getText(/^\d{3} holds · 0 problems$/)).toBeVisible()
})
