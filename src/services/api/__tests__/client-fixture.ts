import { UnsecuredJWT, type JWTPayload } from 'jose'
import { once } from 'node:events'
import {
  createServer,
  type IncomingMessage,
  type ServerResponse
} from 'node:http'

import { TOKEN_AUDIENCE, TOKEN_ISSUER } from '@/data/shared/auth'
import { listenOnLoopback, LOOPBACK_HOST } from '@/test/loopback'
import { createMemorySecureStorage } from '@/test/memory-storage'

import { createApiClient } from '../api-client'

export const SHARE_CODE = '7KQMX4TD'

export type Responder = (response: ServerResponse) => void

export function createJsonResponder(status: number, body: object): Responder {
  return createTextResponder(status, JSON.stringify(body), 'application/json')
}

export function createTextResponder(
  status: number,
  body = '<html>',
  contentType = 'text/html'
): Responder {
  return response =>
    response.writeHead(status, { 'content-type': contentType }).end(body)
}

/** Starts an HTTP server with scripted responses, and a client that calls it. */
export async function startClientFixture() {
  const requests: IncomingMessage[] = []
  const state = {
    isOnline: true,
    sendResponse: createJsonResponder(200, { ok: true })
  }
  const server = createServer((request, response) => {
    requests.push(request)
    state.sendResponse(response)
  })
  const options = {
    baseUrl: `http://${LOOPBACK_HOST}:${await listenOnLoopback(server)}`,
    secureStorage: createMemorySecureStorage(),
    networkStatus: { isOnline: async () => state.isOnline }
  }
  const api = createApiClient(options)

  return {
    api,
    options,
    requests,
    state,
    async signIn(claims: JWTPayload = {}) {
      const token = new UnsecuredJWT({
        iss: TOKEN_ISSUER,
        aud: TOKEN_AUDIENCE,
        sub: 'user-1',
        exp: Date.now() / 1000 + 3600,
        ...claims
      }).encode()
      state.sendResponse = createJsonResponder(200, { token, userId: 'user-1' })
      await api.verifyCode('ada@example.com', '123456')
      requests.length = 0
    },
    /** Resolves to the unsent response of the next request. */
    deferResponse: () =>
      new Promise<ServerResponse>(resolve => {
        state.sendResponse = resolve
      }),
    async stop() {
      server.closeAllConnections()
      await once(server.close(), 'close')
    }
  }
}

export type ClientFixture = Awaited<ReturnType<typeof startClientFixture>>

export function expectErrorKind(promise: Promise<unknown>, kind: string) {
  return expect(promise).rejects.toMatchObject({ name: 'ApiError', kind })
}
