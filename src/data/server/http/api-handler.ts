import { OpenAPIHandler } from '@orpc/openapi/node'
import { onError, onStart, ORPCError } from '@orpc/server'
import { ResponseHeadersPlugin } from '@orpc/server/plugins'

import { enforceBodyLimits } from './body-limits'
import { createUploadInterceptor } from './upload-interceptor'
import type { RequestContext } from '../context'
import { apiRouter } from '../routers/api-router'

export function createApiHandler(): OpenAPIHandler<RequestContext> {
  return new OpenAPIHandler<RequestContext>(apiRouter, {
    plugins: [new ResponseHeadersPlugin()],
    interceptors: [
      onError((error, { context }) => {
        const isClientError = error instanceof ORPCError && error.status < 500
        if (!isClientError) context.logger.error({ error }, 'Request failed')
      }),
      enforceBodyLimits,
      createUploadInterceptor()
    ],
    clientInterceptors: [
      // Logs name the procedure, because a URL can contain a share code.
      onStart(({ context, path }) =>
        context.logger.setBindings({ procedure: path.join('.') })
      )
    ]
  })
}
