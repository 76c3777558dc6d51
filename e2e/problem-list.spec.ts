import { MARKER_STYLES } from '@/components/wall-canvas/wall-style'
import type { DataStore } from '@/data/client/data-store'
import { listLogbookDates } from '@/data/client/queries/ascents'
import { insertLargeDataset } from '@/test/large-dataset'
import {
  insertTestAscent,
  insertTestProblem,
  insertTestWall
} from '@/test/store'

import type { AppDriver } from './support/app-driver'
import { createExampleLine, insertExampleWall } from './support/example-wall'
import { expect, test } from './support/fixtures'
import {
  applyFilter,
  expectProblemNames,
  launchProblemList,
  openProblemList
} from './support/problem-list-steps'

/** Oldest first. Each sort mode puts them in a different order. */
const PROBLEMS = [
  { name: 'Crimp 10', grade: 2, sendCount: 1 },
  { name: 'Éclair', grade: 10, sendCount: 2 },
  { name: 'crimp 2', grade: 5, sendCount: 0 }
]

/** Newest is last, so that choosing it replaces another stored mode. */
const SORT_CASES = [
  {
    mode: 'Grade',
    label: 'Easiest first',
    names: ['Crimp 10', 'crimp 2', 'Éclair']
  },
  {
    mode: 'Name',
    label: 'Name A to Z',
    names: ['crimp 2', 'Crimp 10', 'Éclair']
  },
  {
    mode: 'Most sent',
    label: 'Most sent first',
    names: ['Éclair', 'Crimp 10', 'crimp 2']
  },
  {
    mode: 'Newest',
    label: 'Newest first',
    names: ['crimp 2', 'Éclair', 'Crimp 10']
  }
]

function seedDatabase(store: DataStore) {
  insertExampleWall(store)
  for (const { sendCount, ...values } of PROBLEMS) {
    const problemId = insertTestProblem(store, {
      ...values,
      holds: createExampleLine()
    })
    for (let index = 0; index < sendCount; index += 1)
      insertTestAscent(store, problemId)
  }
}

async function selectSortMode(app: AppDriver, mode: string) {
  await app.tapButton(/^Sort: /)
  await app.page.getByRole('menuitem', { name: mode }).tap()
}

async function openAscentForm(app: AppDriver) {
  await app.tapButton(/^crimp 2/)
  await app.tapButton('Log ascent')
}

test('acceptance check 7: a logged send is in the history and in the Logged filter', async ({
  app
}) => {
  await launchProblemList(app, { seedDatabase })
  await applyFilter(app, 'Logged')
  await expectProblemNames(app, ['Éclair', 'Crimp 10'])
  await app.tapButton('Clear')

  await openAscentForm(app)
  await app.tapButton('Save ascent')

  await expect(app.getButton('Today Flash')).toBeVisible()
  await app.navigateBack()
  await applyFilter(app, 'Logged')
  await expectProblemNames(app, ['crimp 2', 'Éclair', 'Crimp 10'])
})

test('acceptance check 8: every sort mode survives a restart', async ({
  app
}) => {
  await launchProblemList(app, { seedDatabase })

  for (const { mode, label, names } of SORT_CASES) {
    await selectSortMode(app, mode)
    await app.restartApp()
    await openProblemList(app)

    await expect(app.getButton(`Sort: ${label}`)).toBeVisible()
    await expectProblemNames(app, names)
  }
})

test('a reversed order and a filter survive a restart', async ({ app }) => {
  await launchProblemList(app, { seedDatabase })
  await app.tapButton('Reverse order')
  await applyFilter(app, 'Sent')

  await app.restartApp()
  await openProblemList(app)

  await expectProblemNames(app, ['Crimp 10', 'Éclair'])
})

test('another wall shares the order but not the filters', async ({ app }) => {
  await launchProblemList(app, {
    seedDatabase: store => {
      seedDatabase(store)
      insertTestProblem(store, {}, insertTestWall(store, { id: 'wall-2' }).id)
    }
  })
  await selectSortMode(app, 'Grade')
  await applyFilter(app, 'Sent')

  await app.navigateBack()
  await app.navigateBack()
  await openProblemList(app, 'Garage')

  await expect(app.getButton('Sort: Easiest first')).toBeVisible()
  await expectProblemNames(app, ['Crimp Line'])
})

test('logging a send re-sorts the list', async ({ app }) => {
  await launchProblemList(app, {
    seedDatabase,
    settings: { sortMode: 'mostSent' }
  })

  await openAscentForm(app)
  await app.tapButton('Save ascent')
  await app.navigateBack()

  await expectProblemNames(app, ['Éclair', 'crimp 2', 'Crimp 10'])
})

test('the list keeps its position until the order changes', async ({
  app,
  page
}) => {
  await launchProblemList(app, {
    seedDatabase: store => {
      insertExampleWall(store)
      insertLargeDataset(store, { problemCount: 60 })
    }
  })
  const list = page.getByTestId('problem-list')
  await list.evaluate(element => (element.scrollTop = 2000))
  const row = app.getButton(/^\w+ \w+ 40 /)
  await expect(row).toBeInViewport()

  await row.tap()
  await app.canvas.locator.waitFor()
  await app.navigateBack()
  await expect(row).toBeInViewport()

  await app.tapButton('Reverse order')
  await expect(list).toHaveJSProperty('scrollTop', 0)
})

test('the detail draws the problem', async ({ app }) => {
  await launchProblemList(app, { seedDatabase })

  await app.tapButton(/^Éclair/)

  await expect
    .poll(() => app.canvas.countPixels(MARKER_STYLES.start.color))
    .toBeGreaterThan(50)
})

test('a copy remains after its original is deleted with its ascents', async ({
  app
}) => {
  await launchProblemList(app, { seedDatabase })
  await app.tapButton(/^Éclair/)
  await app.selectMenuItem('Duplicate')
  await app.navigateBack()

  await app.tapButton(/^Éclair Manual/)
  await app.selectMenuItem('Delete')
  await expect(app.getText(/^Its 2 ascents go with it/)).toBeVisible()
  await app.tapButton('Delete')

  await expectProblemNames(app, ['Éclair (2)', 'crimp 2', 'Crimp 10'])
})

test('a typed note survives a failed save and a tap on Close', async ({
  app,
  page
}) => {
  await launchProblemList(app, { seedDatabase })
  await openAscentForm(app)
  await page.getByRole('textbox', { name: 'Note' }).fill('Left heel')

  await app.setDevFlag('dev.failWrites')
  await app.tapButton('Save ascent')
  await expect(app.getText("Couldn't save")).toBeVisible()
  await app.tapButton('Close')
  await app.tapButton('Keep editing')
  await app.setDevFlag('dev.failWrites', false)
  await app.tapButton('Save ascent')

  await expect(app.getButton('Today Flash Left heel')).toBeVisible()
})

test('a send at 23:30 in Los Angeles keeps its day in Auckland', async ({
  app,
  page
}) => {
  const session = await page.context().newCDPSession(page)
  const setTimeZone = (timezoneId: string) =>
    session.send('Emulation.setTimezoneOverride', { timezoneId })
  await setTimeZone('America/Los_Angeles')
  await page.clock.setSystemTime('2026-07-01T23:30-07:00')
  await launchProblemList(app, { seedDatabase })
  await openAscentForm(app)
  await app.tapButton('Save ascent')
  await expect(app.getButton('Today Flash')).toBeVisible()

  await setTimeZone('Pacific/Auckland')
  await page.clock.setSystemTime('2026-07-04T00:30+12:00')
  await app.restartApp()
  await app.openTab('Logbook')

  await expect(app.getText('Wed 1 July')).toBeVisible()
})

test.describe('in Auckland', () => {
  test.use({ timezoneId: 'Pacific/Auckland' })

  test('an ascent is stored on the day that the user picks', async ({
    app,
    page
  }) => {
    await launchProblemList(app, { seedDatabase })
    await openAscentForm(app)

    await app.tapButton('Date: Today')
    await page.getByRole('textbox', { name: 'Calendar' }).fill('2025-03-01')
    await app.tapButton('Save ascent')

    await expect(app.getButton('Sat 1 Mar 2025 Flash')).toBeVisible()
    const store = await app.readDatabase()
    expect(store.runQuery(listLogbookDates)).toContain('2025-03-01')
  })
})
