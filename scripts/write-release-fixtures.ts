import { mkdirSync, writeFileSync } from 'node:fs'
import sharp from 'sharp'

import { exportBackup } from '@/test/backup'
import { insertCompleteDataset } from '@/test/complete-dataset'
import { COMPLETE_SETTINGS } from '@/test/complete-settings'
import { dumpDatabase } from '@/test/dump-database'
import { createMemoryImageStorage } from '@/test/memory-storage'
import { createSqlJsClient, createTestStore } from '@/test/store'

import { version } from '../package.json'

const PHOTO_SIDE_PX = 1000

/** Writes what this release stores on a phone. Fails if the directory exists: fixtures never change. */
async function writeFixtures(outputDirectory: string): Promise<void> {
  const jpegBytes = await sharp({
    create: {
      width: PHOTO_SIDE_PX,
      height: PHOTO_SIDE_PX,
      channels: 3,
      background: 'tan'
    }
  })
    .jpeg()
    .toBuffer()
  const client = await createSqlJsClient()
  const store = await createTestStore(client)
  const imageStorage = createMemoryImageStorage()
  insertCompleteDataset(store, await imageStorage.storeJpeg(jpegBytes))
  const settings = Object.fromEntries(
    COMPLETE_SETTINGS.map(({ setting, value }) => [
      setting.key,
      JSON.stringify(value)
    ])
  )

  const contentsByFileName = {
    'backup.zip': await exportBackup({ store, imageStorage }),
    'expected-rows.json': JSON.stringify(dumpDatabase(store)),
    'settings.json': JSON.stringify(settings),
    'spraysmith.db': client.export()
  }
  mkdirSync(outputDirectory)
  for (const [fileName, contents] of Object.entries(contentsByFileName)) {
    writeFileSync(`${outputDirectory}/${fileName}`, contents)
  }
}

void writeFixtures(`test/fixtures/${version}`)
