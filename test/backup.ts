import type { DataStore } from '@/data/client/data-store'
import { createBackupTask } from '@/data/client/export-walls'
import { importWalls } from '@/data/client/import-walls'
import { readBackup } from '@/lib/backup/read-backup'
import { runToCompletion } from '@/lib/scheduling/sliced-task'
import type { ImageStorage } from '@/services/image-storage'

import { insertCompleteDataset } from './complete-dataset'
import { createMemoryImageStorage } from './memory-storage'
import { createTestClock, createTestStore } from './store'

export const PHOTO_BYTES = new TextEncoder().encode('photo bytes')

export interface TestDevice {
  store: DataStore
  imageStorage: ImageStorage
}

export async function createEmptyDevice(): Promise<TestDevice> {
  return {
    store: await createTestStore(),
    imageStorage: createMemoryImageStorage()
  }
}

export async function createSeededDevice(): Promise<TestDevice> {
  const { store, imageStorage } = await createEmptyDevice()
  insertCompleteDataset(store, await imageStorage.storeJpeg(PHOTO_BYTES))
  return { store, imageStorage }
}

export async function exportBackup({
  store,
  imageStorage
}: TestDevice): Promise<Uint8Array> {
  const createdAt = createTestClock().getTimeMs()
  return runToCompletion(await createBackupTask(store, imageStorage, createdAt))
}

/** Restores every wall of `zipBytes`. */
export async function restoreBackup(
  { store, imageStorage }: TestDevice,
  zipBytes: Uint8Array
): Promise<void> {
  const { items, tags } = runToCompletion(readBackup(zipBytes))
  await importWalls(store, imageStorage, items, { tags })
}
