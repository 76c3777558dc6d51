import { OpenAPIHandler } from '@orpc/openapi/node'
import { CORSPlugin } from '@orpc/server/plugins'

import { enforceBodyLimits } from '@/data/server/http/body-limits'
import {
  type HttpServer,
  type ListenAddress,
  startHttpServer
} from '@/data/server/http/http-server'
import { createMemoryWallStore } from '@/test/memory-wall-store'

import { type FakeContext, fakeRouter } from './fake-router'
import { createMemoryAccountStore } from './memory-account-store'

interface FakeServer extends HttpServer {
  url: string
}

/** Starts the in-memory API, by default on a free loopback port. */
export async function startFakeServer(
  address: ListenAddress = { port: 0, host: '127.0.0.1' },
  onCodeIssued?: FakeContext['onCodeIssued']
): Promise<FakeServer> {
  const accountStore = createMemoryAccountStore()
  const wallStore = createMemoryWallStore()
  const handler = new OpenAPIHandler<FakeContext>(fakeRouter, {
    // The browser preview is served from another port.
    plugins: [new CORSPlugin()],
    interceptors: [enforceBodyLimits]
  })

  const server = await startHttpServer(address, (request, response) =>
    handler.handle(request, response, {
      context: {
        accountStore,
        wallStore,
        onCodeIssued,
        origin: `http://${request.headers.host}`,
        authorization: request.headers.authorization
      }
    })
  )
  return { ...server, url: `http://127.0.0.1:${server.port}` }
}
