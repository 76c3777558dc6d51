import {
  postCode,
  postCodeRequest,
  postWall,
  requestCredentials,
  sendHttpRequest,
  shareWall,
  signIn
} from '@/test/api-fixtures'
import { startTcpProxy } from '@/test/tcp-proxy'

import { countStatuses, createServerFixture } from './server-fixture'

const EMAIL = 'ada@example.com'

const { getServices, startInstance, stopAfterTest } = createServerFixture()

async function startProxiedServer() {
  const { database, inbox } = getServices()
  const databaseProxy = stopAfterTest(await startTcpProxy(database.url))
  const smtpProxy = stopAfterTest(await startTcpProxy(inbox.url))
  const server = await startInstance({
    DATABASE_URL: databaseProxy.url,
    SMTP_URL: smtpProxy.url
  })
  return { server, databaseProxy, smtpProxy }
}

describe('a database outage', () => {
  it('fails the health check until it ends', async () => {
    const { server, databaseProxy } = await startProxiedServer()
    await sendHttpRequest(server, 'GET /health')

    databaseProxy.startOutage()
    expect((await sendHttpRequest(server, 'GET /health')).status).toBe(503)

    databaseProxy.endOutage()
    expect((await sendHttpRequest(server, 'GET /health')).status).toBe(200)
  })

  it('is a server error that signs nobody out', async () => {
    const { server, databaseProxy } = await startProxiedServer()
    const { token } = await signIn(server)
    const route = `GET /walls/${await shareWall(server, token)}`

    databaseProxy.startOutage()
    expect((await sendHttpRequest(server, route, { token })).status).toBe(500)

    databaseProxy.endOutage()
    expect((await sendHttpRequest(server, route, { token })).status).toBe(200)
  })

  it('leaves the code valid when it interrupts a sign-in', async () => {
    const { server, databaseProxy } = await startProxiedServer()
    const credentials = await requestCredentials(server)

    databaseProxy.dropConnectionsOn('insert into "sessions"')
    expect((await postCode(server, credentials)).status).toBe(500)

    databaseProxy.endOutage()
    expect((await postCode(server, credentials)).status).toBe(200)
  })

  it('does not exhaust the pool when transactions fail to begin', async () => {
    const { server, databaseProxy } = await startProxiedServer()
    const { token } = await signIn(server)

    databaseProxy.dropConnectionsOn('begin')
    expect(await countStatuses(12, () => postWall(server, token))).toEqual({
      500: 12
    })

    databaseProxy.endOutage()
    expect((await postWall(server, token)).status).toBe(200)
  })

  it('is logged and reported without the parameters of the failed query', async () => {
    const { server, databaseProxy } = await startProxiedServer()
    const credentials = await requestCredentials(server, EMAIL)
    databaseProxy.dropConnectionsOn('insert into "users"')

    const response = await postCode(server, credentials)

    expect(server.logLines.join()).toContain('Request failed')
    expect(server.logLines.join()).not.toContain(EMAIL)
    expect(await response.text()).not.toContain(EMAIL)
  })
})

describe('an SMTP outage', () => {
  it("fails code requests without consuming the email's rate limit", async () => {
    const { server, smtpProxy } = await startProxiedServer()

    smtpProxy.startOutage()
    expect(
      await countStatuses(5, () => postCodeRequest(server, EMAIL))
    ).toEqual({ 503: 5 })

    smtpProxy.endOutage()
    expect((await postCodeRequest(server, EMAIL)).status).toBe(200)
  })

  it('leaves the earlier code valid after a failed resend', async () => {
    const { server, smtpProxy } = await startProxiedServer()
    const credentials = await requestCredentials(server, EMAIL)

    smtpProxy.startOutage()
    await postCodeRequest(server, EMAIL)

    expect((await postCode(server, credentials)).status).toBe(200)
  })
})
