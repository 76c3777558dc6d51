import { type BackupWall, wallEntrySchema } from '@/data/shared/backup'
import type { GradeScale } from '@/data/shared/preferences'
import type { WallPhoto } from '@/data/shared/wall'
import { assertBackupSize } from '@/lib/backup/backup-error'
import { mapPages, mapTasks } from '@/lib/backup/map-tasks'
import { writeBackup } from '@/lib/backup/write-backup'
import { writeLogbookCsv } from '@/lib/backup/write-logbook-csv'
import { scaleProgress } from '@/lib/scheduling/scale-progress'
import type { SlicedTask } from '@/lib/scheduling/sliced-task'
import type { ImageStorage } from '@/services/image-storage'

import type { DataStore } from './data-store'
import {
  listBackupDrafts,
  listBackupHolds,
  listBackupProblems
} from './queries/backup'
import { listTags } from './queries/tags'
import { listWallSummaries, type WallSummary } from './queries/walls'

const PROBLEMS_PER_QUERY = 100
/** The part of an export's duration that reading the database takes. */
const LOADING_FRACTION = 0.3

function* loadWall(
  store: DataStore,
  wall: WallSummary
): SlicedTask<BackupWall> {
  const pages = yield* mapPages(wall.problemCount, PROBLEMS_PER_QUERY, offset =>
    // The store caches by function, so an inline query leaves no page in memory.
    store.runQuery(database =>
      listBackupProblems(database, wall.id, offset, PROBLEMS_PER_QUERY)
    )
  )
  // Parsing removes the values of this device: file paths and the share code.
  const entry = wallEntrySchema.parse({
    ...wall,
    holds: store.runQuery(database => listBackupHolds(database, wall.id)),
    problemDrafts: store.runQuery(database =>
      listBackupDrafts(database, wall.id)
    )
  })
  return { ...entry, problems: pages.flat() }
}

/** Loads each of `summaries` with everything on it, and passes the result to `encodeWalls`. */
function* exportWalls(
  store: DataStore,
  summaries: WallSummary[],
  encodeWalls: (walls: BackupWall[]) => SlicedTask<Uint8Array>
): SlicedTask<Uint8Array> {
  const loading = mapTasks(summaries, wall => loadWall(store, wall))
  const walls = yield* scaleProgress(loading, 0, LOADING_FRACTION)
  return yield* scaleProgress(encodeWalls(walls), LOADING_FRACTION, 1)
}

/** Returns null for each photo that has no file. */
function readPhotos(
  imageStorage: ImageStorage,
  photos: (WallPhoto | null)[]
): Promise<(Uint8Array | null)[]> {
  const files = photos.map(photo =>
    photo?.imageUri && imageStorage.resolveUri(photo.imageUri)
      ? imageStorage.openImage(photo.imageUri)
      : null
  )
  assertBackupSize(files.reduce((sum, file) => sum + (file?.size ?? 0), 0))
  return Promise.all(
    files.map(async file => file && new Uint8Array(await file.arrayBuffer()))
  )
}

/** Reads the photos, which a sliced task cannot await, and returns the task that writes the zip archive. */
export async function createBackupTask(
  store: DataStore,
  imageStorage: ImageStorage,
  createdAt: number
): Promise<SlicedTask<Uint8Array>> {
  const summaries = store.runQuery(listWallSummaries)
  const photos = await readPhotos(imageStorage, summaries)
  const sourcePhotos = await readPhotos(
    imageStorage,
    summaries.map(wall => wall.sourcePhoto)
  )
  return exportWalls(store, summaries, walls =>
    writeBackup({
      createdAt,
      tags: store.runQuery(listTags),
      items: walls.map((wall, index) => ({
        wall,
        jpegBytes: photos[index],
        sourceJpegBytes: sourcePhotos[index]
      }))
    })
  )
}

export function createLogbookCsvTask(
  store: DataStore,
  gradeScale: GradeScale
): SlicedTask<Uint8Array> {
  return exportWalls(store, store.runQuery(listWallSummaries), walls =>
    writeLogbookCsv(walls, gradeScale)
  )
}
