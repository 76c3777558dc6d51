import {
  type Backup,
  BACKUP_FORMAT,
  BACKUP_VERSION,
  type BackupItem,
  type Manifest,
  MANIFEST_ENTRY_NAME,
  type WallEntries
} from '@/data/shared/backup'
import type { SlicedTask } from '@/lib/scheduling/sliced-task'

import { mapPages, mapTasks } from './map-tasks'
import { createZipWriter, type ZipWriter } from './zip-writer'

/** An entry is compressed and parsed in one step, so small entries keep the screen responsive. */
const PROBLEMS_PER_ENTRY = 50

function* writeItem(
  zip: ZipWriter,
  { wall: { problems, ...wall }, jpegBytes, sourceJpegBytes }: BackupItem,
  prefix: string
): SlicedTask<WallEntries> {
  return {
    wall: zip.addJson(`${prefix}/wall.json`, wall),
    photo: jpegBytes && zip.addJpeg(`${prefix}/photo.jpg`, jpegBytes),
    sourcePhoto:
      sourceJpegBytes &&
      zip.addJpeg(`${prefix}/source-photo.jpg`, sourceJpegBytes),
    problemPages: yield* mapPages(problems.length, PROBLEMS_PER_ENTRY, offset =>
      zip.addJson(
        `${prefix}/problems-${offset}.json`,
        problems.slice(offset, offset + PROBLEMS_PER_ENTRY)
      )
    )
  }
}

/** Returns the zip archive of `backup`. Throws a BackupError when it is too large to restore. */
export function* writeBackup(backup: Backup): SlicedTask<Uint8Array> {
  const zip = createZipWriter()
  const manifest: Manifest = {
    format: BACKUP_FORMAT,
    version: BACKUP_VERSION,
    createdAt: backup.createdAt,
    tags: zip.addJson('tags.json', backup.tags),
    walls: yield* mapTasks(backup.items, (item, index) =>
      writeItem(zip, item, `walls/${index}`)
    )
  }
  zip.addJson(MANIFEST_ENTRY_NAME, manifest)
  return zip.finishArchive()
}
