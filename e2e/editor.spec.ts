import { MARKER_STYLES } from '@/components/wall-canvas/wall-style'
import { createProblemHolds } from '@/test/factories'
import { insertTestProblem } from '@/test/store'

import type { AppDriver } from './support/app-driver'
import {
  getRoleCount,
  openNewProblem,
  readProblems
} from './support/editor-steps'
import {
  createExampleLine,
  findExampleHold,
  insertExampleWall
} from './support/example-wall'
import { expect, test } from './support/fixtures'

const lowHold = findExampleHold(0.25, 0.6)
const highHold = findExampleHold(0.25, 0.3)

async function openSavedProblem(app: AppDriver) {
  await app.launchApp({
    seedDatabase(store) {
      insertExampleWall(store)
      insertTestProblem(store, { holds: createExampleLine() })
    }
  })
  await app.openWall()
  await app.tapButton('Problems')
  await app.tapButton(/Crimp Line/)
  await app.tapButton('Edit')
}

test('acceptance check 6: changing a hold shows the Edited dot until the problem is saved', async ({
  app,
  page
}) => {
  await openSavedProblem(app)

  await app.canvas.tapPoint(lowHold)
  await expect(page.getByTestId('edited-dot')).toBeVisible()
  await app.tapButton('Save, edited')

  await expect(app.getButton('Saved')).toBeVisible()
  await expect(page.getByTestId('edited-dot')).toBeHidden()
})

test('undoing back to the saved values clears Edited', async ({ app }) => {
  await openSavedProblem(app)
  await app.canvas.tapPoint(lowHold)

  await app.tapButton('Undo')

  await expect(app.getButton('Saved')).toBeVisible()
})

test('a problem from scratch saves one tap as a start and four as an end', async ({
  app
}) => {
  await openNewProblem(app)

  await app.canvas.tapPoint(lowHold)
  await app.canvas.tapPoint(highHold, 4)
  await app.tapButton('Save, new problem')

  await app.getButton('Saved').waitFor()
  expect(await readProblems(app)).toMatchObject([
    {
      source: 'manual',
      holds: createProblemHolds({ start: [lowHold.id], end: [highHold.id] })
    }
  ])
})

test('a tap on the zoomed and panned wall selects the hold under the finger', async ({
  app
}) => {
  await openSavedProblem(app)
  await app.canvas.pinchAtPoint(lowHold, 4)
  await app.canvas.dragThroughPoints([lowHold, { x: 0.35, y: 0.55 }])
  await app.getButton('Fit wall').waitFor()

  await app.selectOption('Foot')
  await app.canvas.tapPoint(lowHold)
  await app.tapButton('Save, edited')

  await app.getButton('Saved').waitFor()
  const [problem] = await readProblems(app)
  expect(problem.holds).toContainEqual({ holdId: lowHold.id, role: 'foot' })
})

test('the fit button undoes a pinch', async ({ app }) => {
  await openNewProblem(app)
  const fittedRect = await app.canvas.getPhotoRect()
  await app.canvas.pinchAtPoint(lowHold, 3)

  await app.tapButton('Fit wall')

  await expect.poll(() => app.canvas.getPhotoRect()).toEqual(fittedRect)
})

test('a drag from one hold to another changes neither', async ({ app }) => {
  await openNewProblem(app)

  await app.canvas.dragThroughPoints([lowHold, highHold])

  expect(await app.canvas.countPixels(MARKER_STYLES.start.color)).toBe(0)
  await expect(app.getButton('Undo')).toBeDisabled()
})

test('a validation error does not move the canvas', async ({ app, page }) => {
  await openNewProblem(app)
  await app.canvas.tapPoint(lowHold)
  const rectBeforeError = await app.canvas.getPhotoRect()

  await app.tapButton('Save, new problem')

  await page.getByRole('alert').waitFor()
  expect(await app.canvas.getPhotoRect()).toEqual(rectBeforeError)
})

test('unsaved edits are offered again after the app is killed', async ({
  app
}) => {
  await openSavedProblem(app)
  await app.canvas.tapPoint(lowHold)
  await getRoleCount(app, 'Start 2').waitFor()

  await app.restartApp()
  await app.openWall()
  await app.tapButton('Continue editing Crimp Line')

  await expect(getRoleCount(app, 'Start 2')).toBeVisible()
  await expect(app.getButton('Save, edited')).toBeVisible()
})

test('edits that are discarded on leaving do not return', async ({ app }) => {
  await openSavedProblem(app)
  await app.canvas.tapPoint(lowHold)

  await app.navigateBack()
  await app.tapButton('Discard')
  await app.tapButton('Edit')

  await expect(getRoleCount(app, 'Start 1')).toBeVisible()
})

test('a failed write says so and keeps the edits', async ({ app }) => {
  await openSavedProblem(app)
  await app.setDevFlag('dev.failWrites')
  await app.canvas.tapPoint(lowHold)

  await app.tapButton('Save, edited')

  await expect(app.getText("Couldn't save")).toBeVisible()
  await expect(getRoleCount(app, 'Start 2')).toBeVisible()
  await expect(app.getButton('Save, edited')).toBeVisible()
})
