import type { ImageStorage } from '@/services/image-storage'

import type { DataStore } from './data-store'
import { listReferencedImageUris } from './queries/walls'

/**
 * Deletes the image files that no wall refers to. It runs after a mutation
 * that drops a photo, and at launch in case the app was killed in between.
 */
export function deleteUnreferencedImages(
  store: DataStore,
  imageStorage: ImageStorage
): void {
  const referencedUris = new Set(store.runQuery(listReferencedImageUris))
  for (const imageUri of imageStorage.listImages()) {
    if (!referencedUris.has(imageUri)) imageStorage.deleteImage(imageUri)
  }
}
