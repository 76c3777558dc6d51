import type { BackupItem } from '@/data/shared/backup'
import type { PortableWall } from '@/data/shared/portable-wall'
import type { Tag } from '@/data/shared/tag'
import type { WallPhoto } from '@/data/shared/wall'
import type { ImageStorage } from '@/services/image-storage'

import type { DataStore } from './data-store'
import { deleteUnreferencedImages } from './delete-unreferenced-images'
import { insertWall, type WallPhotos } from './mutations/insert-wall'
import { createTag } from './mutations/tags'

/** A shared wall, or a wall of a backup. */
type WallImport = { wall: PortableWall; jpegBytes: Uint8Array } | BackupItem

interface ImportOptions {
  /** Each is merged with an existing tag of the same normalised name. */
  tags?: Tag[]
  /** Awaited after each wall's photos are stored. The synchronous transaction follows `progress` 1. */
  onPhotoProgress?: (progress: number) => Promise<void>
}

/** Without `jpegBytes`, the photo keeps its size, so that its markers keep their positions. */
async function storePhoto(
  imageStorage: ImageStorage,
  jpegBytes: Uint8Array | null,
  { imageW, imageH }: Pick<WallPhoto, 'imageW' | 'imageH'>
): Promise<WallPhoto> {
  return jpegBytes
    ? imageStorage.storeJpeg(jpegBytes)
    : { imageUri: null, thumbnailUri: null, imageW, imageH }
}

async function storeWallPhotos(
  imageStorage: ImageStorage,
  item: WallImport
): Promise<WallPhotos> {
  const photo = await storePhoto(imageStorage, item.jpegBytes, item.wall)
  if (!('sourceJpegBytes' in item) || !item.wall.sourcePhoto) return photo

  const { crop, ...size } = item.wall.sourcePhoto
  const source = await storePhoto(imageStorage, item.sourceJpegBytes, size)
  return { ...photo, sourcePhoto: { ...source, crop } }
}

/** Adds every wall under new ids, or none of them, and returns the wall ids. */
export async function importWalls(
  store: DataStore,
  imageStorage: ImageStorage,
  wallImports: WallImport[],
  { tags = [], onPhotoProgress }: ImportOptions = {}
): Promise<string[]> {
  try {
    const photos: WallPhotos[] = []
    for (const wallImport of wallImports) {
      photos.push(await storeWallPhotos(imageStorage, wallImport))
      await onPhotoProgress?.(photos.length / wallImports.length)
    }
    return store.runMutation(context => {
      const tagIdsByOldId = new Map(
        tags.map(tag => [tag.id, createTag(context, tag.name)])
      )
      return wallImports.map(({ wall }, index) =>
        insertWall(context, wall, photos[index], tagIdsByOldId)
      )
    })
  } catch (error) {
    deleteUnreferencedImages(store, imageStorage)
    throw error
  }
}
