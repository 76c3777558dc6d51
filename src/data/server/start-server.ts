import type { ServerResponse } from 'node:http'
import type { Logger } from 'pino'

import { openDatabase } from './database'
import type { Environment } from './environment'
import { createApiHandler } from './http/api-handler'
import { getClientAddress } from './http/client-address'
import {
  type HttpServer,
  type RequestHandler,
  startHttpServer
} from './http/http-server'
import { deleteExpiredRows } from './mutations/delete-expired-rows'

const CLEANUP_INTERVAL_MS = 10 * 60_000

interface ServerOptions {
  environment: Environment
  logger: Logger
  getCurrentTime?: () => Date
}

function logResponse(response: ServerResponse, logger: Logger): void {
  const startMs = performance.now()
  response.on('close', () => {
    const status = response.writableFinished ? response.statusCode : 'aborted'
    const durationMs = Math.round(performance.now() - startMs)
    logger.info({ status, durationMs }, 'Request ended')
  })
}

export async function startServer({
  environment,
  logger,
  getCurrentTime = () => new Date()
}: ServerOptions): Promise<HttpServer> {
  const database = openDatabase(environment.DATABASE_URL, logger)
  const apiHandler = createApiHandler()

  const handleRequest: RequestHandler = async (request, response) => {
    const { headers, method, socket } = request
    const context = {
      environment,
      database,
      logger: logger.child({ method }),
      now: getCurrentTime(),
      authorization: headers.authorization,
      bodyStream: request,
      clientAddress: getClientAddress(
        socket.remoteAddress ?? '',
        String(headers['x-forwarded-for'] ?? ''),
        environment
      )
    }
    logResponse(response, context.logger)
    return apiHandler.handle(request, response, { context })
  }
  const httpServer = await startHttpServer(
    { port: environment.PORT, host: environment.HOST },
    handleRequest
  )

  const cleanupTimer = setInterval(() => {
    deleteExpiredRows(database, getCurrentTime()).catch(error =>
      logger.error({ error }, 'Deleting expired rows failed')
    )
  }, CLEANUP_INTERVAL_MS)

  return {
    port: httpServer.port,
    async stop() {
      clearInterval(cleanupTimer)
      await httpServer.stop()
      await database.$client.end()
    }
  }
}
