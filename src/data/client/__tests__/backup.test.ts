import { strFromU8, unzipSync } from 'fflate'

import { GEN_RULE_KINDS } from '@/data/shared/gen-rule'
import { MAX_BACKUP_BYTES } from '@/data/shared/limits'
import {
  createEmptyDevice,
  createSeededDevice,
  exportBackup,
  PHOTO_BYTES,
  restoreBackup,
  type TestDevice
} from '@/test/backup'
import { dumpDatabase } from '@/test/dump-database'
import { createHoldGrid, createTestWall } from '@/test/factories'
import { insertLargeDataset } from '@/test/large-dataset'

import { importWalls } from '../import-walls'
import { createTag } from '../mutations/tags'
import { listTags } from '../queries/tags'
import { listWallSummaries } from '../queries/walls'

let source: TestDevice
let target: TestDevice

beforeEach(async () => {
  source = await createSeededDevice()
  target = await createEmptyDevice()
})

async function transferBackup() {
  await restoreBackup(target, await exportBackup(source))
}

async function readTargetPhoto(imageUri?: string | null) {
  return new Uint8Array(
    await target.imageStorage.openImage(imageUri!).arrayBuffer()
  )
}

describe('the complete dataset', () => {
  it('has rows in every table', () => {
    expect(Object.values(dumpDatabase(source.store))).not.toContainEqual([])
  })

  it('has every rule kind', () => {
    const kinds = dumpDatabase(source.store).genRules.map(rule => rule.kind)

    expect(new Set(kinds)).toEqual(new Set(GEN_RULE_KINDS))
  })
})

describe('export', () => {
  it('omits share codes and file paths', async () => {
    const entries = Object.values(unzipSync(await exportBackup(source)))

    const text = entries.map(bytes => strFromU8(bytes)).join()

    expect(text).not.toMatch(/7KQMX4TD|photos\//)
  })

  it('rejects photos above the size limit', async () => {
    source.imageStorage.openImage = () => ({ size: MAX_BACKUP_BYTES }) as Blob

    await expect(exportBackup(source)).rejects.toMatchObject({
      code: 'TOO_LARGE'
    })
  })
})

describe('restore', () => {
  it('reproduces every row on an empty device', async () => {
    await transferBackup()

    expect(dumpDatabase(target.store)).toEqual(dumpDatabase(source.store))
  })

  it('reproduces a wall that spans several pages', async () => {
    insertLargeDataset(source.store, { problemCount: 120 })

    await transferBackup()

    expect(dumpDatabase(target.store)).toEqual(dumpDatabase(source.store))
  })

  it('copies photos byte for byte', async () => {
    await transferBackup()

    const [wall, draft] = target.store.runQuery(listWallSummaries)
    expect(await readTargetPhoto(wall.imageUri)).toEqual(PHOTO_BYTES)
    expect(await readTargetPhoto(draft.sourcePhoto?.imageUri)).toEqual(
      PHOTO_BYTES
    )
  })

  it('reproduces a wall whose photo file is missing', async () => {
    source.imageStorage.listImages().forEach(source.imageStorage.deleteImage)

    await transferBackup()

    expect(dumpDatabase(target.store)).toEqual(dumpDatabase(source.store))
  })

  it('adds a copy beside a wall that is already on the device', async () => {
    const { tags, ...rowsByTable } = dumpDatabase(source.store)

    await restoreBackup(source, await exportBackup(source))

    const doubledEntries = Object.entries(rowsByTable).map(([name, rows]) => [
      name,
      rows.flatMap(row => [row, row])
    ])
    expect(dumpDatabase(source.store)).toEqual({
      ...Object.fromEntries(doubledEntries),
      tags
    })
  })

  it('merges a tag with one that differs only in letter case', async () => {
    target.store.runMutation(createTag, 'DÉVERS')

    await transferBackup()

    expect(target.store.runQuery(listTags)).toHaveLength(3)
    expect(dumpDatabase(target.store).problemTags).toEqual([
      { problemId: '<Arête 岩>', tagId: '<DÉVERS>' }
    ])
  })

  it('leaves no row and no photo when the last wall fails', async () => {
    target.store.runMutation(({ database }) =>
      database.run(`create trigger failure before insert on walls when new.status = 'draft'
        begin select raise(abort, 'disk is full'); end`)
    )

    await expect(transferBackup()).rejects.toThrow('disk is full')

    expect(Object.values(dumpDatabase(target.store)).flat()).toEqual([])
    expect(target.imageStorage.listImages()).toEqual([])
  })
})

it('imports a shared wall as a finished wall without problems', async () => {
  const wall = { ...createTestWall(), holds: createHoldGrid() }

  const [id] = await importWalls(target.store, target.imageStorage, [
    { wall, jpegBytes: PHOTO_BYTES }
  ])

  expect(target.store.runQuery(listWallSummaries)).toMatchObject([
    { id, name: 'Garage', status: 'ready', holdCount: 81, problemCount: 0 }
  ])
})
