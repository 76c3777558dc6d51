import {
  type Backup,
  BACKUP_VERSION,
  type BackupItem,
  backupTagsSchema,
  type BackupWall,
  type Manifest,
  MANIFEST_ENTRY_NAME,
  manifestHeaderSchema,
  manifestSchema,
  problemPageSchema,
  type WallEntries,
  wallEntrySchema
} from '@/data/shared/backup'
import type { SlicedTask } from '@/lib/scheduling/sliced-task'

import { BackupError } from './backup-error'
import { mapPages, mapTasks } from './map-tasks'
import {
  openZip,
  parseJsonBytes,
  readVerifiedEntry,
  type ZipReader
} from './zip-reader'

function readManifest(zip: ZipReader): Manifest {
  if (!zip.hasEntry(MANIFEST_ENTRY_NAME)) {
    throw new BackupError(
      'UNKNOWN_FORMAT',
      `entry ${MANIFEST_ENTRY_NAME} is missing`
    )
  }
  const bytes = zip.readEntry(MANIFEST_ENTRY_NAME)
  const { version } = parseJsonBytes(
    bytes,
    manifestHeaderSchema,
    'UNKNOWN_FORMAT'
  )
  if (version > BACKUP_VERSION) {
    throw new BackupError(
      'NEWER_VERSION',
      `version ${version} exceeds BACKUP_VERSION ${BACKUP_VERSION}`
    )
  }
  return parseJsonBytes(bytes, manifestSchema)
}

function assertHoldReferences(wall: BackupWall): void {
  const holdIds = new Set(wall.holds.map(hold => hold.id))
  for (const { holdId } of wall.problems.flatMap(problem => problem.holds)) {
    if (!holdIds.has(holdId)) {
      throw new BackupError(
        'CORRUPT',
        `holdId ${holdId} does not belong to wallId ${wall.id}`
      )
    }
  }
}

function* readItem(
  zip: ZipReader,
  entries: WallEntries
): SlicedTask<BackupItem> {
  const { photo, sourcePhoto, problemPages } = entries
  const pages = yield* mapPages(problemPages.length, 1, index =>
    parseJsonBytes(
      readVerifiedEntry(zip, problemPages[index]),
      problemPageSchema
    )
  )
  const wall = {
    ...parseJsonBytes(readVerifiedEntry(zip, entries.wall), wallEntrySchema),
    problems: pages.flat()
  }
  assertHoldReferences(wall)
  return {
    wall,
    jpegBytes: photo && readVerifiedEntry(zip, photo),
    sourceJpegBytes: sourcePhoto && readVerifiedEntry(zip, sourcePhoto)
  }
}

/** Validates the whole archive. Throws a BackupError whose code names the cause. */
export function* readBackup(zipBytes: Uint8Array): SlicedTask<Backup> {
  const zip = openZip(zipBytes)
  const { createdAt, tags, walls } = readManifest(zip)
  return {
    createdAt,
    tags: parseJsonBytes(readVerifiedEntry(zip, tags), backupTagsSchema),
    items: yield* mapTasks(walls, entries => readItem(zip, entries))
  }
}
