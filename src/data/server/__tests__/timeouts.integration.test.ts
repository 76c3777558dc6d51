import { once } from 'node:events'
import { createServer } from 'node:net'
import { Client } from 'pg'

import {
  createUniqueEmail,
  postCode,
  postCodeRequest,
  requestCredentials,
  sendHttpRequest,
  signIn
} from '@/test/api-fixtures'
import {
  type BackingServices,
  startBackingServices,
  startServerInstance
} from '@/test/api-server'
import { listenOnLoopback, LOOPBACK_HOST } from '@/test/loopback'
import { createStoreVariables } from '@/test/store-mock'
import { startTcpProxy } from '@/test/tcp-proxy'

import type { Variables } from '../environment'
import { migrateDatabase } from '../migrate-database'

// The tests wait for real timeouts, so they run concurrently. This limit is
// below the libraries' default timeouts.
jest.setTimeout(25_000)

const unresponsiveServer = createServer(socket => socket.resume())
const resources: { stop(): Promise<void> }[] = []
let unresponsiveHost: string
let services: BackingServices

beforeAll(async () => {
  unresponsiveHost = `${LOOPBACK_HOST}:${await listenOnLoopback(unresponsiveServer)}`
  services = await startBackingServices()
  resources.push(services)
})
afterAll(async () => {
  for (const resource of resources.reverse()) await resource.stop()
  await once(unresponsiveServer.close(), 'close')
})

async function startInstance(overrides?: Variables) {
  const server = await startServerInstance(services, overrides)
  resources.push(server)
  return server
}

it.concurrent(
  'fails the health check when the database does not respond',
  async () => {
    const server = await startInstance({
      DATABASE_URL: `postgres://postgres@${unresponsiveHost}`
    })

    expect((await sendHttpRequest(server, 'GET /health')).status).toBe(503)
  }
)

it.concurrent(
  'fails a migration when the database does not respond',
  async () => {
    await expect(
      migrateDatabase(`postgres://postgres@${unresponsiveHost}`)
    ).rejects.toThrow('timeout')
  }
)

it.concurrent(
  'rolls back a sign-in when the database stops responding',
  async () => {
    const proxy = await startTcpProxy(services.database.url)
    resources.push(proxy)
    const server = await startInstance({ DATABASE_URL: proxy.url })
    const credentials = await requestCredentials(server)

    proxy.stallConnectionsOn('insert into "sessions"')
    expect((await postCode(server, credentials)).status).toBe(500)

    proxy.endOutage()
    expect((await postCode(server, credentials)).status).toBe(200)
  }
)

it.concurrent('cancels a query that waits for a lock', async () => {
  const server = await startInstance()
  const { token } = await signIn(server)
  const lockClient = new Client(services.database.url)
  resources.push({ stop: () => lockClient.end() })
  await lockClient.connect()
  await lockClient.query('begin; lock table shares')

  const response = await sendHttpRequest(server, 'GET /account/shares', {
    token
  })

  expect(response.status).toBe(500)
  expect(
    await services.database.runQuery(
      "select query from pg_stat_activity where datname = current_database() and wait_event_type = 'Lock'"
    )
  ).toEqual([])
})

it.concurrent(
  'fails a code request when the SMTP server does not respond',
  async () => {
    const server = await startInstance({
      SMTP_URL: `smtp://${unresponsiveHost}`
    })

    expect((await postCodeRequest(server, createUniqueEmail())).status).toBe(
      503
    )
  }
)

it.concurrent.each(['appStore', 'googlePlay'])(
  'fails a verification when store %s does not respond',
  async store => {
    const server = await startInstance(
      createStoreVariables(`http://${unresponsiveHost}`)
    )

    const response = await sendHttpRequest(server, 'POST /purchases/verify', {
      body: { store, token: '1000' }
    })

    expect(response.status).toBe(503)
    expect(server.logLines.join()).toContain('TimeoutError')
  }
)
