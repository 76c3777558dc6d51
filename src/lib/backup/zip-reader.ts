import {
  strFromU8,
  type UnzipFileFilter,
  type Unzipped,
  unzipSync,
  ZipPassThrough
} from 'fflate'
import type { z } from 'zod'

import type { EntryReference } from '@/data/shared/backup'

import {
  assertBackupSize,
  BackupError,
  type BackupErrorCode
} from './backup-error'

const ZIP_SIGNATURE = [0x50, 0x4b, 0x03, 0x04]

/** Entry names are only lookup keys. Nothing is extracted to a path. */
export interface ZipReader {
  hasEntry(name: string): boolean
  /** Reads each entry once at most, so that repeated references cannot exceed the size limit. */
  readEntry(name: string): Uint8Array
}

function extractEntries(
  zipBytes: Uint8Array,
  errorCode: BackupErrorCode,
  filter: UnzipFileFilter
): Unzipped {
  try {
    return unzipSync(zipBytes, { filter })
  } catch (error) {
    throw new BackupError(errorCode, `zipBytes is unreadable: ${error}`)
  }
}

/** Reads the central directory, which is at the end of the file, and decompresses nothing. */
function listEntryNames(zipBytes: Uint8Array): Set<string> {
  const hasSignature = zipBytes
    .subarray(0, ZIP_SIGNATURE.length)
    .every((byte, index) => byte === ZIP_SIGNATURE[index])
  const names = new Set<string>()
  let uncompressedByteCount = 0
  extractEntries(
    zipBytes,
    hasSignature ? 'TRUNCATED' : 'UNKNOWN_FORMAT',
    entry => {
      names.add(entry.name)
      uncompressedByteCount +=
        entry.compression === 0 ? entry.size : entry.originalSize
      return false
    }
  )
  // fflate stops at an entry's declared size, so a false declaration allocates no more.
  assertBackupSize(uncompressedByteCount)
  return names
}

export function openZip(zipBytes: Uint8Array): ZipReader {
  const unreadNames = listEntryNames(zipBytes)
  return {
    hasEntry: name => unreadNames.has(name),
    readEntry(name) {
      if (!unreadNames.delete(name)) {
        throw new BackupError(
          'CORRUPT',
          `entry ${name} is missing or referenced twice`
        )
      }
      return extractEntries(zipBytes, 'CORRUPT', entry => entry.name === name)[
        name
      ]
    }
  }
}

/** fflate computes checksums only in its writer, and verifies none when it reads. */
function computeCrc32(bytes: Uint8Array): number {
  const entry = new ZipPassThrough('')
  entry.ondata = () => {}
  entry.push(bytes, true)
  return entry.crc
}

export function readVerifiedEntry(
  zip: ZipReader,
  { name, crc32 }: EntryReference
): Uint8Array {
  const bytes = zip.readEntry(name)
  if (computeCrc32(bytes) !== crc32) {
    throw new BackupError(
      'CORRUPT',
      `entry ${name} does not match crc32 ${crc32}`
    )
  }
  return bytes
}

export function parseJsonBytes<Value>(
  bytes: Uint8Array,
  schema: z.ZodType<Value>,
  errorCode: BackupErrorCode = 'CORRUPT'
): Value {
  try {
    return schema.parse(JSON.parse(strFromU8(bytes)))
  } catch (error) {
    throw new BackupError(errorCode, `bytes is not the expected JSON: ${error}`)
  }
}
