import { listTags } from '@/data/client/queries/tags'

import type { AppDriver } from '../support/app-driver'
import {
  openGenerateScreen,
  openNewProblem,
  readProblems
} from '../support/editor-steps'
import { findExampleHold } from '../support/example-wall'
import { expect, test } from '../support/fixtures'

async function openUpsell(app: AppDriver) {
  await openGenerateScreen(app)
  await app.tapButton('Holds and rules')
  await app.getButton('Buy Pro for €9.99').waitFor()
}

test('a purchase opens the feature that was tapped', async ({ app }) => {
  await openUpsell(app)

  await app.tapButton(/^Buy Pro/)
  await app.tapButton('Grant')

  await expect(app.getButton('Moves and feet')).toBeVisible()
})

test('restoring an earlier purchase opens the feature', async ({ app }) => {
  await openUpsell(app)
  await app.writeSettings({ 'dev.proPurchased': true })

  await app.tapButton('Restore purchase')

  await expect(app.getButton('Moves and feet')).toBeVisible()
})

test('each unsuccessful purchase keeps the upsell open with its own message', async ({
  app,
  context
}) => {
  await openUpsell(app)

  for (const [option, message] of [
    ['Cancel', 'Purchase cancelled'],
    ['Refuse', 'The store refused the payment'],
    ['Leave pending', 'Your payment is pending']
  ]) {
    await app.tapButton(/^Buy Pro/)
    await app.tapButton(option)
    await expect(app.getText(message)).toBeVisible()
  }
  await context.setOffline(true)
  await app.tapButton(/^Buy Pro/)
  await expect(app.getText('Needs connection')).toBeVisible()
})

test('a manual problem takes a foot rule and a tag after a purchase in the editor', async ({
  app,
  page
}) => {
  await openNewProblem(app)
  await app.canvas.tapPoint(findExampleHold(0.5, 0.6))
  await app.canvas.tapPoint(findExampleHold(0.5, 0.3), 4)
  await app.tapButton(/^Grade V/)
  await app.tapButton(/^Tags and foot rule/)
  await app.tapButton(/^Buy Pro/)
  await app.tapButton('Grant')

  await app.selectOption('Any feet')
  await page.getByRole('textbox', { name: 'New tag' }).fill('Dyno')
  await page.keyboard.press('Enter')
  await app.tapButton('Close')
  await app.tapButton('Save, new problem')

  await app.getButton('Saved').waitFor()
  const [tag] = (await app.readDatabase()).runQuery(listTags)
  expect(await readProblems(app)).toMatchObject([
    {
      rules: [{ kind: 'footRule', payload: { footRule: 'any' } }],
      tagIds: [tag.id]
    }
  ])
})
