import fc from 'fast-check'
import { strFromU8, strToU8, unzipSync, zipSync } from 'fflate'
import { randomBytes } from 'node:crypto'

import { MAX_BACKUP_BYTES, MEGABYTE } from '@/data/shared/limits'
import { runToCompletion } from '@/lib/scheduling/sliced-task'
import { createSeededDevice, exportBackup } from '@/test/backup'

import { BackupError } from '../backup-error'
import { readBackup } from '../read-backup'
import { writeBackup } from '../write-backup'

let validBytes: Uint8Array

beforeAll(async () => {
  validBytes = await exportBackup(await createSeededDevice())
})

function parseBackup(zipBytes = validBytes) {
  return runToCompletion(readBackup(zipBytes))
}

/** Returns null when `zipBytes` is accepted. */
function getErrorCode(zipBytes: Uint8Array) {
  try {
    parseBackup(zipBytes)
    return null
  } catch (error) {
    if (error instanceof BackupError) return error.code
    throw error
  }
}

function replaceEntryText(
  name: string,
  search: string | RegExp,
  replacement: string
) {
  const entries = unzipSync(validBytes)
  const text = strFromU8(entries[name]).replace(search, replacement)
  return zipSync({ ...entries, [name]: strToU8(text) })
}

it.each([0, 2, 100, -30, -1])(
  'rejects a file that ends at offset %i as truncated',
  offset => {
    expect(getErrorCode(validBytes.slice(0, offset))).toBe('TRUNCATED')
  }
)

it.each([
  ['a text file', strToU8('Date,Wall,Angle,Problem,Grade,Result')],
  ['a zip without a manifest', zipSync({ 'notes.txt': strToU8('text') })],
  [
    "another app's manifest",
    zipSync({ 'manifest.json': strToU8('{"version":1}') })
  ]
])('rejects %s as an unknown format', (_description, bytes) => {
  expect(getErrorCode(bytes)).toBe('UNKNOWN_FORMAT')
})

it('rejects a newer version whatever its other fields are', () => {
  const manifest = strToU8('{"format":"spraysmith-backup","version":2}')

  expect(getErrorCode(zipSync({ 'manifest.json': manifest }))).toBe(
    'NEWER_VERSION'
  )
})

it('rejects a small file that declares more than the limit uncompressed', () => {
  const incompressibleBytes = new Uint8Array(randomBytes(MEGABYTE / 4))
  const bytes = Buffer.from(zipSync({ padding: incompressibleBytes }))
  const uncompressedSizeOffset = bytes.lastIndexOf('PK\x01\x02') + 24
  bytes.writeUInt32LE(MAX_BACKUP_BYTES + 1, uncompressedSizeOffset)

  expect(getErrorCode(bytes)).toBe('TOO_LARGE')
})

it('refuses to write an archive that it would reject as too large', () => {
  const backup = parseBackup()
  backup.items[0].jpegBytes = new Uint8Array(MAX_BACKUP_BYTES)

  expect(() => runToCompletion(writeBackup(backup))).toThrow(
    'exceeds MAX_BACKUP_BYTES'
  )
})

it('rejects an entry whose content changed', () => {
  const bytes = replaceEntryText('walls/0/wall.json', 'Garage', 'Garbge')

  expect(getErrorCode(bytes)).toBe('CORRUPT')
})

it('rejects an archive that lacks a listed photo', () => {
  const entries = unzipSync(validBytes)
  delete entries['walls/0/photo.jpg']

  expect(getErrorCode(zipSync(entries))).toBe('CORRUPT')
})

it('rejects a manifest that lists an entry twice', () => {
  const bytes = replaceEntryText(
    'manifest.json',
    /"problemPages":\[(.+?)]/,
    '"problemPages":[$1,$1]'
  )

  expect(getErrorCode(bytes)).toBe('CORRUPT')
})

it('rejects a grade outside its range', () => {
  const backup = parseBackup()
  backup.items[0].wall.problems[0].grade = 13

  expect(getErrorCode(runToCompletion(writeBackup(backup)))).toBe('CORRUPT')
})

it('rejects a problem with a hold that its wall lacks', () => {
  const backup = parseBackup()
  backup.items[0].wall.problems[0].holds[0].holdId = 'unknown'

  expect(getErrorCode(runToCompletion(writeBackup(backup)))).toBe('CORRUPT')
})

it('ignores entries that the manifest does not list', () => {
  const bytes = zipSync({
    ...unzipSync(validBytes),
    '../../spraysmith.db': strToU8('text')
  })

  expect(parseBackup(bytes)).toEqual(parseBackup())
})

it('never returns different walls after a bit flips', () => {
  const expectedItems = parseBackup().items
  const property = fc.property(
    fc.nat(validBytes.length - 1),
    fc.nat(7),
    (offset, bitIndex) => {
      const bytes = validBytes.slice()
      bytes[offset] ^= 1 << bitIndex
      if (getErrorCode(bytes) === null)
        expect(parseBackup(bytes).items).toEqual(expectedItems)
    }
  )

  fc.assert(property, { seed: 1, numRuns: 200 })
})
