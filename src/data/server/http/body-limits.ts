import { type Context, ORPCError } from '@orpc/server'
import type {
  StandardHandleResult,
  StandardHandlerInterceptorOptions
} from '@orpc/server/standard'

import { UPLOAD_PATH } from '@/data/shared/api-contract'
import { MAX_REQUEST_BYTES, MAX_UPLOAD_BYTES } from '@/data/shared/limits'

type LazyRequest = StandardHandlerInterceptorOptions<Context>['request']

export function isUploadRequest({ method, url }: LazyRequest): boolean {
  return method === 'POST' && url.pathname === UPLOAD_PATH
}

/**
 * An interceptor that rejects a body by its headers, before any of it is
 * buffered. oRPC's BodyLimitPlugin crashes the process on an oversized GET.
 */
export function enforceBodyLimits(options: {
  request: LazyRequest
  next(): Promise<StandardHandleResult>
}): Promise<StandardHandleResult> {
  const { headers } = options.request
  const [maxBytes, mediaType] = isUploadRequest(options.request)
    ? [MAX_UPLOAD_BYTES, 'multipart/form-data']
    : [MAX_REQUEST_BYTES, 'application/json']
  const contentLength = Number(headers['content-length'] ?? 0)

  if (headers['transfer-encoding']) {
    throw new ORPCError('LENGTH_REQUIRED', {
      status: 411,
      message: 'Content-Length is required'
    })
  }
  if (contentLength > maxBytes) {
    throw new ORPCError('PAYLOAD_TOO_LARGE', {
      message: `Content-Length ${contentLength} exceeds ${maxBytes} bytes`
    })
  }
  if (
    contentLength > 0 &&
    !String(headers['content-type']).startsWith(mediaType)
  ) {
    throw new ORPCError('UNSUPPORTED_MEDIA_TYPE', {
      message: `Content-Type must be ${mediaType}`
    })
  }
  return options.next()
}
