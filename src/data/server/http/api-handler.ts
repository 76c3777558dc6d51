import { OpenAPIHandler } from '@orpc/openapi/node'
import { onError, onStart, ORPCError } from '@orpc/server'
import { ResponseHeadersPlugin } from '@orpc/server/plugins'
import type { StandardHandlerOptions } from '@orpc/server/standard'

import { enforceBodyLimits, isUploadRequest } from './body-limits'
import type { RequestContext } from '../context'
import { consumeRateLimits } from '../mutations/rate-limits'
import { apiRouter } from '../routers/api-router'
import { authenticateRequest } from '../routers/procedures'

type Interceptor = NonNullable<
  StandardHandlerOptions<RequestContext>['interceptors']
>[number]

/** oRPC buffers a body before any middleware runs, which is too late for 8 MB. */
const authorizeUpload: Interceptor = async ({ context, request, next }) => {
  if (!isUploadRequest(request)) return next()

  const { userId } = await authenticateRequest(context)
  await consumeRateLimits(context, [
    ['uploadsPerUser', userId],
    ['uploadsPerAddress', context.clientAddress]
  ])
  // From a FormData, oRPC would expand names like a[0][0] to any depth.
  const readParts = async (): Promise<object> =>
    Object.fromEntries((await request.body()) as FormData)
  return next({ context, request: { ...request, body: readParts } })
}

export function createApiHandler(): OpenAPIHandler<RequestContext> {
  return new OpenAPIHandler<RequestContext>(apiRouter, {
    plugins: [new ResponseHeadersPlugin()],
    interceptors: [
      onError((error, { context }) => {
        const isClientError = error instanceof ORPCError && error.status < 500
        if (!isClientError) context.logger.error({ error }, 'Request failed')
      }),
      enforceBodyLimits,
      authorizeUpload
    ],
    clientInterceptors: [
      // Logs name the procedure, because a URL can contain a share code.
      onStart(({ context, path }) =>
        context.logger.setBindings({ procedure: path.join('.') })
      )
    ]
  })
}
