import { spawnSync } from 'node:child_process'
import { once } from 'node:events'
import { type OutgoingHttpHeaders, request } from 'node:http'

import { sendHttpRequest, signIn } from '@/test/api-fixtures'
import { createServerVariables } from '@/test/api-server'
import { findFreePort } from '@/test/loopback'
import { createTestDatabase } from '@/test/postgres'
import { startServerProcess } from '@/test/server-process'

import { createServerFixture } from './server-fixture'
import { migrateDatabase } from '../migrate-database'

const { getServices, startInstance, stopAfterTest } = createServerFixture()

function runScript(script: string, variables: Record<string, string>) {
  return spawnSync('npm', ['run', '--silent', script], {
    env: { ...process.env, ...variables },
    encoding: 'utf8'
  })
}

/** Resolves when the server has received the headers and awaits the body. */
async function openRequest(url: string, headers: OutgoingHttpHeaders) {
  const clientRequest = request(url, {
    method: 'POST',
    headers: { ...headers, expect: '100-continue' }
  })
  await once(clientRequest, 'continue')
  return clientRequest
}

describe('server:start', () => {
  it('exits with a message that names an invalid variable', async () => {
    const variables = await createServerVariables(getServices())

    const { status, stderr } = runScript('server:start', {
      ...variables,
      JWT_SECRET: 'secret'
    })

    expect(status).toBe(1)
    expect(stderr).toContain('JWT_SECRET must be at least 32 random characters')
  })

  it('completes an active request before it exits on SIGTERM', async () => {
    const server = stopAfterTest(await startServerProcess(getServices()))
    const body = JSON.stringify({ email: 'ada@example.com' })
    const codeRequest = await openRequest(`${server.url}/auth/request-code`, {
      'content-type': 'application/json',
      'content-length': body.length
    })

    const stopPromise = server.stop()
    await server.waitForLog('Server stopping')
    const [response] = await once(codeRequest.end(body), 'response')
    await stopPromise

    expect(response.statusCode).toBe(200)
    expect(server.child.exitCode).toBe(0)
  })

  it('keeps running after a client disconnects during an upload', async () => {
    const server = stopAfterTest(await startServerProcess(getServices()))
    const { token } = await signIn(server)
    const upload = await openRequest(`${server.url}/walls`, {
      authorization: `Bearer ${token}`,
      'content-type': 'multipart/form-data; boundary=x',
      'content-length': 1_000_000
    })

    upload.write('--x\r\n', () => upload.destroy())
    await Promise.all([once(upload, 'error'), server.waitForLog('aborted')])

    expect((await sendHttpRequest(server, 'GET /health')).status).toBe(200)
  })
})

describe('db:migrate', () => {
  async function createEmptyDatabase() {
    const database = await createTestDatabase()
    stopAfterTest({ stop: database.drop })
    return database
  }

  it('makes a server on an empty database healthy', async () => {
    const variables = { DATABASE_URL: (await createEmptyDatabase()).url }
    const server = await startInstance(variables)
    expect((await sendHttpRequest(server, 'GET /health')).status).toBe(503)

    expect(runScript('db:migrate', variables).status).toBe(0)

    expect((await sendHttpRequest(server, 'GET /health')).status).toBe(200)
  })

  it('can run on several instances at once', async () => {
    const { url, runQuery } = await createEmptyDatabase()

    await Promise.all([url, url, url].map(migrateDatabase))

    expect(await runQuery('table users')).toEqual([])
  })

  it('names PostgreSQL when the connection is refused', async () => {
    const { status, stderr } = runScript('db:migrate', {
      DATABASE_URL: `postgres://postgres@127.0.0.1:${await findFreePort()}/postgres`
    })

    expect(status).toBe(1)
    expect(stderr).toMatch(/PostgreSQL at DATABASE_URL.*ECONNREFUSED/s)
  })
})
