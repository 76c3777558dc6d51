import type { Rect, WallPhoto } from '@/data/shared/wall'

/** Every `imageUri` is relative, because the iOS container path changes on update. */
export interface ImageFiles {
  /** Writes a JPEG under a new name, and returns its `imageUri`. */
  writeImage(jpegBytes: Uint8Array): Promise<string>
  /** Moves a temporary JPEG into storage, and returns its `imageUri`. */
  moveImage(temporaryUri: string): Promise<string>
  /** Returns a URI that image views can load, or null when the file is missing. */
  resolveUri(imageUri: string): string | null
  /** Returns the file for reading and for use as a FormData part. */
  openImage(imageUri: string): Blob
  listImages(): string[]
  deleteImage(imageUri: string): void
}

export interface StoredPhoto extends WallPhoto {
  imageUri: string
  thumbnailUri: string
}

/** Both store methods reject when their input cannot be decoded as an image. */
export interface ImageStorage extends Omit<
  ImageFiles,
  'writeImage' | 'moveImage'
> {
  /**
   * Re-encodes the image at the absolute `sourceUri` as an upright JPEG without
   * metadata, within MAX_PHOTO_SIDE_PX. `crop` is in fractions of the source.
   */
  storePhoto(sourceUri: string, crop?: Rect): Promise<StoredPhoto>
  /** Stores a JPEG that storePhoto produced on any device, without re-encoding it. */
  storeJpeg(jpegBytes: Uint8Array): Promise<StoredPhoto>
}
