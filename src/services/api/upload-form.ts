import { MAX_UPLOAD_BYTES } from '@/data/shared/limits'
import type { PortableWall } from '@/data/shared/portable-wall'

import { ApiError } from './api-error'

/** An upper bound for the boundaries and headers of two parts. */
export const MULTIPART_OVERHEAD_BYTES = 1024

/**
 * oRPC sends a FormData unchanged. From an object it would drop `image`,
 * because Expo's File is not an instance of Blob.
 */
export function createUploadForm(wall: PortableWall, image: Blob): FormData {
  // Expo's File has no size when the file is missing.
  if (!image.size) throw new ApiError('invalidInput')

  const wallJson = JSON.stringify(wall)
  const partBytes = new TextEncoder().encode(wallJson).length + image.size
  if (partBytes + MULTIPART_OVERHEAD_BYTES > MAX_UPLOAD_BYTES) {
    throw new ApiError('tooLarge')
  }

  const form = new FormData()
  form.append('wall', wallJson)
  form.append('image', image)
  return form
}
