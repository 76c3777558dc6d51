import {
  ImageManipulator,
  type ImageManipulatorContext,
  type ImageRef,
  SaveFormat
} from 'expo-image-manipulator'

import { MAX_PHOTO_SIDE_PX } from '@/data/shared/limits'
import { FULL_IMAGE_RECT, type Rect } from '@/data/shared/wall'

import type { ImageFiles, ImageStorage, StoredPhoto } from './image-storage'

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

/** Returns a context that crops `source`, and shrinks it to at most `maxSidePx`. */
function fitImage(
  source: ImageRef,
  crop: Rect,
  maxSidePx: number
): ImageManipulatorContext {
  const originX = Math.round(crop.x * source.width)
  const originY = Math.round(crop.y * source.height)
  const width = Math.round((crop.x + crop.width) * source.width) - originX
  const height = Math.round((crop.y + crop.height) * source.height) - originY
  const scale = maxSidePx / Math.max(width, height)

  // Each step can copy the bitmap, even when it changes nothing.
  const context = ImageManipulator.manipulate(source)
  if (width < source.width || height < source.height) {
    context.crop({ originX, originY, width, height })
  }
  if (scale < 1) {
    context.resize({
      width: Math.max(1, Math.round(width * scale)),
      height: Math.max(1, Math.round(height * scale))
    })
  }
  return context
}

/** Adds photo and thumbnail encoding to plain file access. */
export function createImageStorage(files: ImageFiles): ImageStorage {
  /** The encoder writes only pixels, so no metadata survives. */
  async function saveJpeg(image: ImageRef): Promise<string> {
    const options = { format: SaveFormat.JPEG, compress: JPEG_QUALITY }
    return files.moveImage((await image.saveAsync(options)).uri)
  }

  async function addThumbnail(
    imageUri: string,
    image: ImageRef
  ): Promise<StoredPhoto> {
    const context = fitImage(image, FULL_IMAGE_RECT, THUMBNAIL_SIDE_PX)
    const thumbnailUri = await renderImage(context, saveJpeg)
    return { imageUri, thumbnailUri, imageW: image.width, imageH: image.height }
  }

  return {
    ...files,
    // Both platforms apply the EXIF orientation as they load `sourceUri`.
    storePhoto: (sourceUri, crop = FULL_IMAGE_RECT) =>
      renderImage(ImageManipulator.manipulate(sourceUri), source =>
        renderImage(fitImage(source, crop, MAX_PHOTO_SIDE_PX), async image =>
          addThumbnail(await saveJpeg(image), image)
        )
      ),
    async storeJpeg(jpegBytes) {
      const imageUri = await files.writeImage(jpegBytes)
      const sourceUri = files.resolveUri(imageUri)
      if (!sourceUri) throw new Error(`imageUri ${imageUri} was not written`)

      return renderImage(ImageManipulator.manipulate(sourceUri), image =>
        addThumbnail(imageUri, image)
      )
    }
  }
}
