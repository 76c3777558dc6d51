import { FILE_CACHE_NAME } from './storage-keys'

/** Synchronous files in memory, copied to Cache Storage in the background. */
export interface FileCache {
  readFile(path: string): Blob | undefined
  writeFile(path: string, content: Blob): void
  deleteFile(path: string): void
  listPaths(): string[]
  waitForWrites(): Promise<unknown>
}

export async function openFileCache(): Promise<FileCache> {
  const cache = await caches.open(FILE_CACHE_NAME)
  const filesByPath = new Map<string, Blob>()
  for (const request of await cache.keys()) {
    const response = await cache.match(request)
    const path = new URL(request.url).pathname.slice(1)
    if (response) filesByPath.set(path, await response.blob())
  }

  let writeQueue: Promise<unknown> = Promise.resolve()

  return {
    readFile: path => filesByPath.get(path),
    writeFile(path, content) {
      filesByPath.set(path, content)
      writeQueue = writeQueue.then(() =>
        cache.put(`/${path}`, new Response(content))
      )
    },
    deleteFile(path) {
      filesByPath.delete(path)
      writeQueue = writeQueue.then(() => cache.delete(`/${path}`))
    },
    listPaths: () => [...filesByPath.keys()],
    waitForWrites: () => writeQueue
  }
}
