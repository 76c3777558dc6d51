import { randomUUID } from 'expo-crypto'
import { Directory, File, Paths } from 'expo-file-system'

import type { ImageFiles } from './image-storage'

const DIRECTORY_NAME = 'photos'

function getFile(imageUri: string): File {
  return new File(Paths.document, imageUri)
}

function createImageUri(): string {
  return `${DIRECTORY_NAME}/${randomUUID()}.jpg`
}

export function createDeviceImageFiles(): ImageFiles {
  const directory = new Directory(Paths.document, DIRECTORY_NAME)
  directory.create({ idempotent: true })

  return {
    async writeImage(jpegBytes) {
      const imageUri = createImageUri()
      getFile(imageUri).write(jpegBytes)
      return imageUri
    },
    async moveImage(temporaryUri) {
      const imageUri = createImageUri()
      await new File(temporaryUri).move(getFile(imageUri))
      return imageUri
    },
    resolveUri(imageUri) {
      const file = getFile(imageUri)
      return file.exists ? file.uri : null
    },
    openImage: getFile,
    listImages: () =>
      directory.list().map(entry => `${DIRECTORY_NAME}/${entry.name}`),
    deleteImage: imageUri => getFile(imageUri).delete()
  }
}
