import { strToU8, Zip, ZipDeflate, ZipPassThrough } from 'fflate'

import type { EntryReference } from '@/data/shared/backup'

import { assertBackupSize } from './backup-error'

/** The fastest level, because compression runs in the JavaScript interpreter. */
const COMPRESSION_LEVEL = 1

/** Throws TOO_LARGE rather than produce an archive that openZip would reject. */
export interface ZipWriter {
  addJson(name: string, value: unknown): EntryReference
  addJpeg(name: string, jpegBytes: Uint8Array): EntryReference
  finishArchive(): Uint8Array
}

function concatenateChunks(chunks: Uint8Array[]): Uint8Array {
  const byteCount = chunks.reduce((sum, chunk) => sum + chunk.length, 0)
  assertBackupSize(byteCount)
  const bytes = new Uint8Array(byteCount)
  let offset = 0
  for (const chunk of chunks) {
    bytes.set(chunk, offset)
    offset += chunk.length
  }
  return bytes
}

/** Uses fflate's synchronous streams: its asynchronous ones need Worker, which Hermes lacks. */
export function createZipWriter(): ZipWriter {
  const chunks: Uint8Array[] = []
  const zip = new Zip((error, chunk) => {
    if (error) throw error
    chunks.push(chunk)
  })
  let uncompressedByteCount = 0

  function addEntry(
    entry: ZipDeflate | ZipPassThrough,
    bytes: Uint8Array
  ): EntryReference {
    uncompressedByteCount += bytes.length
    assertBackupSize(uncompressedByteCount)
    zip.add(entry)
    entry.push(bytes, true)
    return { name: entry.filename, crc32: entry.crc }
  }

  return {
    addJson: (name, value) =>
      addEntry(
        new ZipDeflate(name, { level: COMPRESSION_LEVEL }),
        strToU8(JSON.stringify(value))
      ),
    addJpeg: (name, jpegBytes) => addEntry(new ZipPassThrough(name), jpegBytes),
    finishArchive() {
      zip.end()
      return concatenateChunks(chunks)
    }
  }
}
