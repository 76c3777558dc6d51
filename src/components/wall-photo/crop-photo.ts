import type { Rect, WallPhoto } from '@/data/shared/wall'
import type { ImageStorage } from '@/services/image-storage'

/** An uncropped photo keeps its files, which avoids a second lossy encoding. */
export async function cropPhoto(
  imageStorage: ImageStorage,
  { imageUri, thumbnailUri, imageW, imageH }: WallPhoto,
  crop: Rect
): Promise<WallPhoto> {
  const sourceUri = imageUri && imageStorage.resolveUri(imageUri)
  if (!sourceUri) throw new Error(`imageUri ${imageUri} does not exist`)

  return crop.width === 1 && crop.height === 1
    ? { imageUri, thumbnailUri, imageW, imageH }
    : imageStorage.storePhoto(sourceUri, crop)
}
