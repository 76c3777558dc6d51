import type { PortableWall } from '@/data/shared/portable-wall'
import type { WallPhoto } from '@/data/shared/wall'
import type { ImageStorage } from '@/services/image-storage'

import type { DataStore } from './data-store'
import { deleteUnreferencedImages } from './delete-unreferenced-images'
import { insertWall } from './mutations/insert-wall'

export interface WallImport {
  wall: PortableWall
  jpegBytes: Uint8Array
}

/** Adds every wall under new ids, or none of them, and returns the wall ids. */
export async function importWalls(
  store: DataStore,
  imageStorage: ImageStorage,
  wallImports: WallImport[]
): Promise<string[]> {
  try {
    const photos: WallPhoto[] = []
    for (const { jpegBytes } of wallImports) {
      photos.push(await imageStorage.storeJpeg(jpegBytes))
    }
    return store.runMutation(context =>
      wallImports.map(({ wall }, index) =>
        insertWall(context, wall, photos[index])
      )
    )
  } catch (error) {
    deleteUnreferencedImages(store, imageStorage)
    throw error
  }
}
