import { MARKER_STYLES } from '@/components/wall-canvas/wall-style'
import { createHoldGrid } from '@/test/factories'

import {
  getRoleCount,
  openGenerateScreen,
  openNewProblem,
  readProblems
} from './support/editor-steps'
import { findExampleHold } from './support/example-wall'
import { expect, test } from './support/fixtures'
import {
  launchHoldsStep,
  readStoredWall,
  setUpWall
} from './support/wall-wizard'

const MIN_RING_PIXEL_COUNT = 60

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

test('acceptance check 3: V4 medium opens the editor, and saving adds it to the list', async ({
  app,
  page
}) => {
  await openGenerateScreen(app)
  await expect(app.getText('V4')).toBeVisible()
  await app.selectOption('Medium')

  await app.tapButton('Generate')

  await expect(getRoleCount(app, /^Start [12]$/)).toBeVisible()
  await expect(getRoleCount(app, /^End [12]$/)).toBeVisible()
  for (const { color } of [MARKER_STYLES.start, MARKER_STYLES.end]) {
    await expect
      .poll(() => app.canvas.countPixels(color))
      .toBeGreaterThan(MIN_RING_PIXEL_COUNT)
  }

  const name = await page.getByLabel('Problem name').inputValue()
  await app.tapButton('Save, new problem')
  await app.navigateBack()
  await app.navigateBack()
  await app.tapButton('Problems')

  await expect(app.getText(name)).toBeVisible()
})

test('acceptance check 5: a problem without a start hold is not saved', async ({
  app,
  page
}) => {
  await openNewProblem(app)
  await app.selectOption('End')
  await app.canvas.tapPoint(findExampleHold(0.5, 0.1))

  await app.tapButton('Save, new problem')

  await expect(page.getByRole('alert')).toHaveText('Add a start hold.')
  expect(await readProblems(app)).toEqual([])
})

test('a photo leads to a generated and edited problem that survives a restart', async ({
  app,
  page
}) => {
  await app.launchApp()
  await setUpWall(app)
  await app.tapButton('Generate')
  await app.selectOption('Medium')
  await app.tapButton('Generate')
  await app.tapButton('Harder')
  await page.getByLabel('Problem name').fill('First Ascent')
  await app.tapButton('Save, new problem')
  await app.getButton('Saved').waitFor()

  await app.restartApp()
  await app.openWall('Garage')
  await app.tapButton('Problems')

  await expect(app.getText('First Ascent')).toBeVisible()
})
