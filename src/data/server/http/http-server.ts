import { ORPCError } from '@orpc/server'
import { once } from 'node:events'
import {
  createServer,
  type IncomingMessage,
  type Server,
  type ServerResponse
} from 'node:http'
import type { AddressInfo } from 'node:net'

/** Exceeds the 60 s for which load balancers commonly reuse an idle connection. */
const KEEP_ALIVE_TIMEOUT_MS = 65_000
/** Exceeds the app's timeout for an upload. */
const REQUEST_TIMEOUT_MS = 150_000
const SHUTDOWN_TIMEOUT_MS = 25_000

export interface ListenAddress {
  /** 0 selects a free port. */
  port: number
  /** Defaults to all interfaces. */
  host?: string
}

export type RequestHandler = (
  request: IncomingMessage,
  response: ServerResponse
) => Promise<{ matched: boolean }>

export interface HttpServer {
  port: number
  /** Refuses new connections, and resolves when active requests have ended. */
  stop(): Promise<void>
}

function sendNotFound(response: ServerResponse): void {
  response
    .writeHead(404, { 'content-type': 'application/json' })
    .end(JSON.stringify(new ORPCError('NOT_FOUND')))
}

async function stopServer(server: Server): Promise<void> {
  const timer = setTimeout(
    () => server.closeAllConnections(),
    SHUTDOWN_TIMEOUT_MS
  )
  await once(server.close(), 'close')
  clearTimeout(timer)
}

export async function startHttpServer(
  address: ListenAddress,
  handleRequest: RequestHandler
): Promise<HttpServer> {
  const server = createServer({
    keepAliveTimeout: KEEP_ALIVE_TIMEOUT_MS,
    requestTimeout: REQUEST_TIMEOUT_MS
  })
  server.on('request', (request, response) => {
    // A phone's HTTP cache would otherwise serve a share after it was stopped.
    response.setHeader('cache-control', 'no-store')
    response.setHeader('x-content-type-options', 'nosniff')
    response.on('close', () => {
      if (!server.listening) server.closeIdleConnections()
    })
    handleRequest(request, response).then(
      ({ matched }) => {
        if (!matched) sendNotFound(response)
      },
      // oRPC responds to procedure errors itself, so the connection has failed.
      () => response.destroy()
    )
  })

  await once(server.listen(address), 'listening')
  const { port } = server.address() as AddressInfo
  return { port, stop: () => stopServer(server) }
}
