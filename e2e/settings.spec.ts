import wallJson from '@/assets/example-wall/wall.json'
import type { DataStore } from '@/data/client/data-store'
import { listWallSummaries } from '@/data/client/queries/walls'
import { insertCompleteDataset } from '@/test/complete-dataset'
import { dumpDatabase } from '@/test/dump-database'
import { insertTestProblem, insertTestWall } from '@/test/store'

import {
  exportFile,
  openBackupScreen,
  pickBackupFile
} from './support/backup-driver'
import { expect, test } from './support/fixtures'

function seedCompleteDataset(store: DataStore) {
  insertCompleteDataset(store, {
    imageUri: 'photos/wall.jpg',
    thumbnailUri: 'photos/wall.jpg',
    imageW: wallJson.imageW,
    imageH: wallJson.imageH
  })
}

test('feet apply to other screens and survive a restart', async ({
  app,
  page
}) => {
  await app.launchApp({ seedDatabase: insertTestWall, photoPath: null })
  await app.openTab('Settings')

  await app.selectOption('Feet')
  await expect(app.getText('5 ft 9 in')).toBeVisible()
  await app.restartApp()

  await app.openWall('Garage')
  await app.selectMenuItem('Wall details')
  await expect(page.getByRole('textbox', { name: 'Height (ft)' })).toHaveValue(
    '9.8'
  )
})

test('the Font scale applies to saved problems', async ({ app }) => {
  await app.launchApp({
    seedDatabase: store => {
      insertTestWall(store)
      insertTestProblem(store, { grade: 4 })
    }
  })
  await app.openTab('Settings')

  await app.selectOption('Font')

  await app.openTab('Walls')
  await app.openWall('Garage')
  await app.tapButton(/^Problems/)
  await expect(app.getText('6B')).toBeVisible()
})

test('switching units and scale changes no stored value', async ({ app }) => {
  await app.launchApp({
    seedDatabase: seedCompleteDataset,
    settings: { armSpanM: 1.79 },
    photoPath: null
  })
  await app.openTab('Settings')
  const expectedRows = dumpDatabase(await app.readDatabase())

  for (const option of ['Feet', 'Font', 'Metres'])
    await app.selectOption(option)

  await expect(app.getText('1.79 m')).toBeVisible()
  expect(dumpDatabase(await app.readDatabase())).toEqual(expectedRows)
})

test("a screen's help button opens its own topic", async ({ app, page }) => {
  await app.launchApp()

  await app.tapButton('Help')
  await expect(
    page.getByRole('heading', { name: 'Supported walls' })
  ).toBeVisible()
  await app.navigateBack()

  await app.openTab('Logbook')
  await app.tapButton('Help')
  await expect(
    page.getByRole('heading', { name: 'Logging ascents' })
  ).toBeVisible()
})

test('a backup restored on a fresh install has equal data', async ({ app }) => {
  await app.launchApp({ seedDatabase: seedCompleteDataset })
  await openBackupScreen(app)
  const expectedRows = dumpDatabase(await app.readDatabase())
  const download = await exportFile(app, 'Save a backup')
  const backupPath = await download.path()

  await app.launchApp()
  await expect(app.getText('No wall yet')).toBeVisible()
  await openBackupScreen(app)
  await pickBackupFile(app, backupPath)
  await app.getButton('Restore 2 walls').dblclick()
  await expect(app.getText('2 walls restored')).toBeVisible()

  const store = await app.readDatabase()
  expect(dumpDatabase(store)).toEqual(expectedRows)
  expect(store.runQuery(listWallSummaries)[0].imageUri).not.toBeNull()
})

test('a running backup shows its progress until it is cancelled', async ({
  app,
  page
}) => {
  await app.launchApp({ seedDatabase: seedCompleteDataset, photoPath: null })
  await openBackupScreen(app)
  await app.setDevFlag('dev.pauseScheduler')

  await app.tapButton('Save a backup')
  await expect(
    page.getByRole('progressbar', { name: 'Preparing your file…' })
  ).toBeVisible()
  await app.tapButton('Cancel')
  await app.setDevFlag('dev.pauseScheduler', false)
  await expect(app.getButton('Save a backup')).toBeVisible()
})
