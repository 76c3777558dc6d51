import { randomUUID } from 'node:crypto'

import type { ImageStorage, StoredPhoto } from '@/services/image-storage'
import type { SecureStorage } from '@/services/secure-storage'
import type { SettingsStorage } from '@/services/settings-storage'

export function createMemorySettingsStorage(
  initialValues: Record<string, string> = {}
): SettingsStorage {
  const valuesByKey = new Map(Object.entries(initialValues))
  return {
    getString: key => valuesByKey.get(key),
    getAllKeys: () => [...valuesByKey.keys()],
    set: (key, value) => valuesByKey.set(key, value),
    remove: key => valuesByKey.delete(key)
  }
}

export function createMemorySecureStorage(): SecureStorage {
  const storage = createMemorySettingsStorage()
  return {
    getItem: async key => storage.getString(key) ?? null,
    setItem: async (key, value) => storage.set(key, value),
    deleteItem: async key => storage.remove(key)
  }
}

/** Stores bytes without decoding them, and reports every photo as 1000 × 1000 px. */
export function createMemoryImageStorage(): ImageStorage {
  const bytesByUri = new Map<string, Uint8Array>()

  async function storeJpeg(jpegBytes: Uint8Array): Promise<StoredPhoto> {
    const imageUri = `photos/${randomUUID()}.jpg`
    const thumbnailUri = `photos/${randomUUID()}.jpg`
    bytesByUri.set(imageUri, jpegBytes).set(thumbnailUri, jpegBytes)
    return { imageUri, thumbnailUri, imageW: 1000, imageH: 1000 }
  }

  return {
    storeJpeg,
    storePhoto: sourceUri => storeJpeg(Buffer.from(sourceUri)),
    resolveUri: imageUri =>
      bytesByUri.has(imageUri) ? `memory://${imageUri}` : null,
    openImage(imageUri) {
      const bytes = bytesByUri.get(imageUri)
      if (!bytes) throw new Error(`imageUri ${imageUri} does not exist`)
      return new Blob([new Uint8Array(bytes)], { type: 'image/jpeg' })
    },
    listImages: () => [...bytesByUri.keys()],
    deleteImage: imageUri => bytesByUri.delete(imageUri)
  }
}
