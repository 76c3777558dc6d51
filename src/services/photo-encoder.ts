import {
  ImageManipulator,
  type ImageManipulatorContext,
  type ImageRef,
  type ImageResult,
  SaveFormat
} from 'expo-image-manipulator'

import { MAX_PHOTO_SIDE_PX } from '@/data/shared/limits'
import { FULL_IMAGE_RECT, type Rect } from '@/data/shared/wall'

import type { ImageFiles, ImageStorage } from './image-storage'

const THUMBNAIL_SIDE_PX = 720
const JPEG_QUALITY = 0.85

/** Releases the bitmap after `processImage`: a 48-megapixel photo occupies 190 MB. */
async function renderImage<Result>(
  context: ImageManipulatorContext,
  processImage: (image: ImageRef) => Promise<Result>
): Promise<Result> {
  const image = await context.renderAsync()
  try {
    return await processImage(image)
  } finally {
    image.release()
    context.release()
  }
}

function encodeJpeg(
  source: ImageRef,
  crop: Rect,
  maxSidePx: number
): Promise<ImageResult> {
  const originX = Math.round(crop.x * source.width)
  const originY = Math.round(crop.y * source.height)
  const width = Math.round((crop.x + crop.width) * source.width) - originX
  const height = Math.round((crop.y + crop.height) * source.height) - originY
  const scale = Math.min(1, maxSidePx / Math.max(width, height))

  const context = ImageManipulator.manipulate(source)
    .crop({ originX, originY, width, height })
    .resize({
      width: Math.max(1, Math.round(width * scale)),
      height: Math.max(1, Math.round(height * scale))
    })
  return renderImage(context, image =>
    image.saveAsync({ format: SaveFormat.JPEG, compress: JPEG_QUALITY })
  )
}

/** Adds photo and thumbnail encoding to plain file access. */
export function createImageStorage(files: ImageFiles): ImageStorage {
  async function storeThumbnail(source: ImageRef, crop: Rect): Promise<string> {
    const thumbnail = await encodeJpeg(source, crop, THUMBNAIL_SIDE_PX)
    return files.moveImage(thumbnail.uri)
  }

  return {
    ...files,
    storePhoto: (sourceUri, crop = FULL_IMAGE_RECT) =>
      renderImage(ImageManipulator.manipulate(sourceUri), async source => {
        const photo = await encodeJpeg(source, crop, MAX_PHOTO_SIDE_PX)
        return {
          imageUri: await files.moveImage(photo.uri),
          thumbnailUri: await storeThumbnail(source, crop),
          imageW: photo.width,
          imageH: photo.height
        }
      }),
    async storeJpeg(jpegBytes) {
      const imageUri = await files.writeImage(jpegBytes)
      const sourceUri = files.resolveUri(imageUri)
      if (!sourceUri) throw new Error(`imageUri ${imageUri} was not written`)

      return renderImage(
        ImageManipulator.manipulate(sourceUri),
        async source => ({
          imageUri,
          thumbnailUri: await storeThumbnail(source, FULL_IMAGE_RECT),
          imageW: source.width,
          imageH: source.height
        })
      )
    }
  }
}
