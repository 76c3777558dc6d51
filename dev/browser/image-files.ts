import type { ImageFiles } from '@/services/image-storage'

import type { FileCache } from './file-cache'

const PATH_PREFIX = 'photos/'

export function createBrowserImageFiles(files: FileCache): ImageFiles {
  const objectUrls = new WeakMap<Blob, string>()

  function writeJpeg(content: BlobPart): string {
    const imageUri = `${PATH_PREFIX}${crypto.randomUUID()}.jpg`
    files.writeFile(imageUri, new Blob([content], { type: 'image/jpeg' }))
    return imageUri
  }

  return {
    writeImage: async jpegBytes => writeJpeg(new Uint8Array(jpegBytes)),
    async moveImage(temporaryUri) {
      const response = await fetch(temporaryUri)
      return writeJpeg(await response.blob())
    },
    resolveUri(imageUri) {
      const file = files.readFile(imageUri)
      if (!file) return null
      const objectUrl = objectUrls.get(file) ?? URL.createObjectURL(file)
      objectUrls.set(file, objectUrl)
      return objectUrl
    },
    openImage(imageUri) {
      const file = files.readFile(imageUri)
      if (!file) throw new Error(`imageUri ${imageUri} does not exist`)
      return file
    },
    listImages: () =>
      files.listPaths().filter(path => path.startsWith(PATH_PREFIX)),
    deleteImage: files.deleteFile
  }
}
