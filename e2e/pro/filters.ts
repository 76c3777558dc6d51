import type { DataStore } from '@/data/client/data-store'
import { createTag } from '@/data/client/mutations/tags'
import { listTags } from '@/data/client/queries/tags'
import { insertTestProblem } from '@/test/store'

import type { AppDriver } from '../support/app-driver'
import {
  createExampleLine,
  findExampleHold,
  insertExampleWall
} from '../support/example-wall'
import { expect, test } from '../support/fixtures'
import {
  applyFilter,
  expectProblemNames,
  getChip,
  launchProblemList
} from '../support/problem-list-steps'

function seedDatabase(store: DataStore) {
  insertExampleWall(store)
  insertTestProblem(store, {
    name: 'Left',
    holds: createExampleLine(0.2),
    tagIds: [store.runMutation(createTag, 'Dyno')]
  })
  insertTestProblem(store, {
    name: 'Right',
    holds: createExampleLine(0.7),
    tagIds: [store.runMutation(createTag, 'Slopey')],
    rules: [{ kind: 'footRule', payload: { footRule: 'any' } }]
  })
}

async function openTagSheet(app: AppDriver) {
  await app.tapButton(/^Left/)
  await app.selectMenuItem('Tags')
}

async function submitText(app: AppDriver, label: string, text: string) {
  const input = app.page.getByRole('textbox', { name: label })
  await input.fill(text)
  await input.press('Enter')
}

test.describe('with Pro', () => {
  test.beforeEach(({ app }) =>
    launchProblemList(app, { seedDatabase, isPro: true })
  )

  test('a new tag is assigned once, and filters the list', async ({
    app,
    page
  }) => {
    await openTagSheet(app)

    await submitText(app, 'New tag', 'Crimpy')
    await submitText(app, 'New tag', ' crimpy')

    await expect(page.getByRole('checkbox', { name: /crimpy/i })).toHaveCount(1)
    await app.tapButton('Close')
    await app.navigateBack()
    await applyFilter(app, 'Crimpy')
    await expectProblemNames(app, ['Left'])
  })

  test('a tag can be renamed, but not to the name of another', async ({
    app
  }) => {
    await openTagSheet(app)
    await app.tapButton('Rename or delete tags')
    await app.tapButton('Rename Dyno')

    await submitText(app, 'Tag name', 'slopey')
    await expect(
      app.getText('You already have a tag with this name')
    ).toBeVisible()
    await submitText(app, 'Tag name', 'Jump')

    await app.tapButton('Back to choosing tags')
    await expect(getChip(app, 'Jump')).toBeChecked()
  })

  test('deleting a tag removes its filter', async ({ app }) => {
    await applyFilter(app, 'Dyno')
    await openTagSheet(app)

    await app.tapButton('Rename or delete tags')
    await app.tapButton('Delete Dyno')
    await app.tapButton('Delete')

    await app.tapButton('Close')
    await app.navigateBack()
    await expectProblemNames(app, ['Right', 'Left'])
    const store = await app.readDatabase()
    expect(store.runQuery(listTags)).toMatchObject([{ name: 'Slopey' }])
  })

  test('the list filters by foot rule', async ({ app }) => {
    await applyFilter(app, 'Any feet')

    await expectProblemNames(app, ['Right'])
  })

  test('the list filters by a hold picked on the wall', async ({ app }) => {
    await app.tapButton('Filters')
    await app.tapButton(/^Holds/)

    await app.canvas.tapPoint(findExampleHold(0.2, 0.68))
    await app.tapButton('Show 1 problem')

    await expectProblemNames(app, ['Left'])
    await expect(app.getButton('Remove filter: 1 hold')).toBeVisible()
  })
})

test.describe('without Pro', () => {
  test.beforeEach(({ app }) => launchProblemList(app, { seedDatabase }))

  test('the hold filter and the Tags menu item open the upsell', async ({
    app
  }) => {
    await app.tapButton('Filters')
    await app.tapButton(/^Holds/)
    await expect(app.getButton(/^Buy Pro/)).toBeVisible()
    await app.tapButton('Close')
    await expect(app.getButton(/^Buy Pro/)).toBeHidden()

    await openTagSheet(app)
    await expect(app.getButton(/^Buy Pro/)).toBeVisible()
  })

  test('a purchase returns to the tag and rule filters', async ({ app }) => {
    await app.tapButton('Filters')
    await app.tapButton(/^Tags and rules/)

    await app.tapButton(/^Buy Pro/)
    await app.tapButton(/^Grant/)

    await expect(getChip(app, 'Dyno')).toBeVisible()
  })
})
