import { ORPCError } from '@orpc/server'
import type { StandardHandlerOptions } from '@orpc/server/standard'
import { Readable } from 'node:stream'

import { MAX_UPLOAD_BYTES } from '@/data/shared/limits'

import { isUploadRequest } from './body-limits'
import type { RequestContext } from '../context'
import { consumeRateLimits } from '../mutations/rate-limits'
import { authenticateRequest } from '../routers/procedures'

/** For all the uploads that one instance is receiving or has queued. */
const MAX_BUFFERED_BYTES = 12 * MAX_UPLOAD_BYTES

type Interceptor = NonNullable<
  StandardHandlerOptions<RequestContext>['interceptors']
>[number]

async function authorizeUpload(context: RequestContext): Promise<void> {
  const { userId } = await authenticateRequest(context)
  await consumeRateLimits(context, [
    ['uploadsPerUser', userId],
    ['uploadsPerAddress', context.clientAddress]
  ])
}

function readChunks(bodyStream: Readable): Promise<Buffer[]> {
  return bodyStream.toArray().catch(() => {
    throw new ORPCError('CLIENT_CLOSED_REQUEST')
  })
}

/** Returns a flat object. From a FormData, oRPC would expand names like a[0][0] to any depth. */
async function parseParts(
  chunks: Buffer[],
  contentType: string
): Promise<object> {
  const stream = Readable.toWeb(Readable.from(chunks)) as ReadableStream
  const headers = { 'content-type': contentType }
  // The declared result is React Native's FormData, which is not iterable.
  const form: unknown = await new Response(stream, { headers }).formData()
  return Object.fromEntries(form as FormData)
}

/**
 * Bounds the memory that uploads use. An upload is authorized before its body
 * is read. Bodies are received concurrently, so a slow client blocks nobody,
 * and processed one at a time, because each is then copied several times.
 */
export function createUploadInterceptor(): Interceptor {
  let bufferedBytes = 0
  let queue: Promise<unknown> = Promise.resolve()

  return async ({ context, request, next }) => {
    if (!isUploadRequest(request)) return next()
    await authorizeUpload(context)

    const contentLength = Number(request.headers['content-length'] ?? 0)
    if (bufferedBytes + contentLength > MAX_BUFFERED_BYTES) {
      throw new ORPCError('SERVICE_UNAVAILABLE', {
        message: 'Too many uploads are in progress'
      })
    }
    bufferedBytes += contentLength
    try {
      const chunks = await readChunks(context.bodyStream)
      const contentType = String(request.headers['content-type'])
      const result = queue.then(() =>
        next({
          context,
          request: { ...request, body: () => parseParts(chunks, contentType) }
        })
      )
      queue = result.catch(() => null)
      return await result
    } finally {
      bufferedBytes -= contentLength
    }
  }
}
