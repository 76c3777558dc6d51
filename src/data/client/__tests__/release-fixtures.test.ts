import { drizzle } from 'drizzle-orm/sql-js'
import { randomUUID } from 'node:crypto'
import { readdirSync, readFileSync } from 'node:fs'

import {
  createEmptyDevice,
  exportBackup,
  restoreBackup,
  type TestDevice
} from '@/test/backup'
import { COMPLETE_SETTINGS } from '@/test/complete-settings'
import { dumpDatabase } from '@/test/dump-database'
import {
  createMemoryImageStorage,
  createMemorySettingsStorage
} from '@/test/memory-storage'
import { createSqlJsClient, createTestClock } from '@/test/store'

import { createDataStore } from '../data-store'
import { migrateDatabase } from '../migrate-database'
import { listWallSummaries } from '../queries/walls'
import { createSettingsStore } from '../settings/settings-store'

const VERSIONS = readdirSync('test/fixtures').filter(name => /^\d/.test(name))

describe.each(VERSIONS)('the data of release %s', version => {
  const readFixture = (fileName: string) =>
    readFileSync(`test/fixtures/${version}/${fileName}`)
  const expectedRows = JSON.parse(readFixture('expected-rows.json').toString())

  async function openFixtureDatabase(): Promise<TestDevice> {
    const database = drizzle(
      await createSqlJsClient(readFixture('spraysmith.db'))
    )
    await migrateDatabase(database)
    return {
      store: createDataStore({
        database,
        clock: createTestClock(),
        createId: randomUUID
      }),
      imageStorage: createMemoryImageStorage()
    }
  }

  async function restoreToEmptyStore(zipBytes: Uint8Array) {
    const device = await createEmptyDevice()
    await restoreBackup(device, zipBytes)
    return device.store
  }

  it('migrates with every row', async () => {
    const { store } = await openFixtureDatabase()

    expect(dumpDatabase(store)).toMatchObject(expectedRows)
  })

  it('can be backed up after the migration', async () => {
    const zipBytes = await exportBackup(await openFixtureDatabase())

    expect(dumpDatabase(await restoreToEmptyStore(zipBytes))).toMatchObject(
      expectedRows
    )
  })

  it('restores from its backup with every row', async () => {
    const store = await restoreToEmptyStore(readFixture('backup.zip'))

    expect(dumpDatabase(store)).toMatchObject(expectedRows)
  })

  it('restores from its backup with every photo', async () => {
    const store = await restoreToEmptyStore(readFixture('backup.zip'))

    const photo = { imageUri: expect.any(String) }
    expect(store.runQuery(listWallSummaries)).toMatchObject([
      photo,
      { ...photo, sourcePhoto: photo }
    ])
  })

  it('keeps every setting', () => {
    const jsonByKey: Record<string, string> = JSON.parse(
      readFixture('settings.json').toString()
    )
    const store = createSettingsStore(createMemorySettingsStorage(jsonByKey))

    const entries = COMPLETE_SETTINGS.map(({ setting }) => [
      setting.key,
      store.getValue(setting)
    ])

    const expectedEntries = Object.entries(jsonByKey).map(([key, json]) => [
      key,
      JSON.parse(json)
    ])
    expect(Object.fromEntries(entries)).toMatchObject(
      Object.fromEntries(expectedEntries)
    )
  })
})
