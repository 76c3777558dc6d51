import { openGenerateScreen, readProblems } from './support/editor-steps'
import { expect, test } from './support/fixtures'

const FAILURE_MESSAGE =
  "Couldn't build a climb with these settings. Loosen the parameters."
/** A child's reach allows no V12 on the example wall. */
const INFEASIBLE_SETTINGS = {
  armSpanM: 1,
  'wall.wall-1.generationInputs': { grade: 12, length: 'long', rules: [] }
}

test('acceptance check 4: Cancel returns to the Generate screen without a problem', async ({
  app
}) => {
  await openGenerateScreen(app)
  await app.setDevFlag('dev.pauseScheduler')
  await app.tapButton('Generate')

  await app.tapButton('Cancel')
  await app.setDevFlag('dev.pauseScheduler', false)

  await expect(app.getButton('Generate')).toBeVisible()
  await expect(app.getButton(/^Save/)).toBeHidden()
  expect(await readProblems(app)).toEqual([])
})

test('a run that is not cancelled opens the editor after showing progress', async ({
  app,
  page
}) => {
  await openGenerateScreen(app)
  await app.setDevFlag('dev.pauseScheduler')
  await app.tapButton('Generate')
  await page
    .getByRole('progressbar', { name: 'Setting your problem' })
    .waitFor()

  await app.setDevFlag('dev.pauseScheduler', false)

  await expect(app.getButton('Save, new problem')).toBeVisible()
})

test('a failure shows the message and its cause', async ({ app }) => {
  await openGenerateScreen(app, { settings: INFEASIBLE_SETTINGS })

  await app.tapButton('Generate')

  await expect(app.getText(FAILURE_MESSAGE)).toBeVisible()
  await expect(
    app.getText('This wall has nothing that hard at this length.')
  ).toBeVisible()
})

test('the nearest settings of a failure generate in one tap', async ({
  app
}) => {
  await openGenerateScreen(app, { settings: INFEASIBLE_SETTINGS })
  await app.tapButton('Generate')

  await app.tapButton(/^Try V\d+/)

  await expect(app.getButton('Save, new problem')).toBeVisible()
})

test('the grade and length are remembered across a restart', async ({
  app,
  page
}) => {
  await openGenerateScreen(app)
  const thumb = page.getByRole('slider', { name: 'Grade' })
  await app.selectOption('Long')
  const { y, height } = (await thumb.boundingBox())!
  await page.touchscreen.tap(24, y + height / 2)
  await app.getText('V0').waitFor()

  await app.restartApp()
  await app.openWall()
  await app.tapButton('Generate')

  await expect(thumb).toHaveAttribute('aria-valuetext', 'V0')
  await expect(page.getByRole('radio', { name: 'Long' })).toBeChecked()
})
