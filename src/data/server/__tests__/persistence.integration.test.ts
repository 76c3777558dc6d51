import { addDays } from 'date-fns/addDays'
import { minutesInDay } from 'date-fns/constants'

import {
  postCode,
  postCodeRequest,
  requestCredentials,
  sendHttpRequest,
  shareWall,
  signIn
} from '@/test/api-fixtures'

import { createServerFixture } from './server-fixture'
import { openDatabase } from '../database'
import { createLogger } from '../logger'
import { deleteExpiredRows } from '../mutations/delete-expired-rows'

const { getServices, startInstance } = createServerFixture()

it('mails the code from MAIL_FROM', async () => {
  const server = await startInstance({
    MAIL_FROM: 'Wall Team <team@example.com>'
  })

  const { email } = await requestCredentials(server)

  expect(server.inbox.readMessage(email)).toContain(
    'From: Wall Team <team@example.com>'
  )
})

it('requires TLS when SMTP_URL has a password', async () => {
  const server = await startInstance({
    SMTP_URL: getServices().inbox.url.replace('//', '//user:password@')
  })

  expect((await postCodeRequest(server, 'ada@example.com')).status).toBe(503)
  expect(server.logLines.join()).toContain('"code":"ETLS"')
})

it('stores no code, email or address in clear text before sign-in', async () => {
  const server = await startInstance()
  const { email, code } = await requestCredentials(server)

  const rows = await server.database.runQuery(
    'select * from sign_in_codes, rate_limit_counters'
  )

  expect(rows).not.toEqual([])
  expect(JSON.stringify(rows)).not.toMatch(
    new RegExp(`${code}|${email}|127.0.0.1`)
  )
})

it('invalidates a code when another is requested', async () => {
  const server = await startInstance()
  const firstCredentials = await requestCredentials(server)

  await requestCredentials(server, firstCredentials.email)

  expect((await postCode(server, firstCredentials)).status).toBe(400)
})

it.each([
  [200, 9],
  [400, 10]
])(
  'responds with %i to a code after %i minutes',
  async (expectedStatus, minutes) => {
    const server = await startInstance()
    const credentials = await requestCredentials(server)

    server.advanceClock(minutes)

    expect((await postCode(server, credentials)).status).toBe(expectedStatus)
  }
)

it.each([
  [200, 89],
  [401, 91]
])(
  'responds with %i to a token after %i days',
  async (expectedStatus, days) => {
    const server = await startInstance()
    const { token } = await signIn(server)

    server.advanceClock(days * minutesInDay)

    const response = await sendHttpRequest(server, 'GET /account/shares', {
      token
    })
    expect(response.status).toBe(expectedStatus)
  }
)

it('shares codes, sessions and images between instances', async () => {
  const firstServer = await startInstance()
  const secondServer = await startInstance()
  const credentials = await requestCredentials(firstServer)
  const { token } = await (await postCode(secondServer, credentials)).json()
  const code = await shareWall(firstServer, token)

  const response = await sendHttpRequest(
    secondServer,
    `GET /walls/${code}/image`,
    { token }
  )

  expect(response.status).toBe(200)
})

it("keeps a user's latest report of a wall, with NUL replaced", async () => {
  const server = await startInstance()
  const { token } = await signIn(server)
  const route = `POST /walls/${await shareWall(server, token)}/reports`

  await sendHttpRequest(server, route, { token, body: { reason: 'spam' } })
  await sendHttpRequest(server, route, {
    token,
    body: { reason: 'privacy', note: 'My\0house' }
  })

  expect(
    await server.database.runQuery('select reason, note from reports')
  ).toEqual([{ reason: 'privacy', note: 'My\uFFFDhouse' }])
})

it('lets an operator remove a reported wall by deleting its row', async () => {
  const server = await startInstance()
  const { token } = await signIn(server)
  const code = await shareWall(server, token)
  await sendHttpRequest(server, `POST /walls/${code}/reports`, {
    token,
    body: { reason: 'spam' }
  })

  await server.database.runQuery('delete from shares where code = $1', [code])

  expect(
    (await sendHttpRequest(server, `GET /walls/${code}`, { token })).status
  ).toBe(404)
})

it('deletes expired codes and counters, and keeps an unexpired session', async () => {
  const server = await startInstance()
  await signIn(server)
  await requestCredentials(server)
  const database = openDatabase(
    server.database.url,
    createLogger(process.stderr)
  )

  await deleteExpiredRows(database, addDays(new Date(), 2))
  await database.$client.end()

  const { runQuery } = server.database
  expect(await runQuery('table sign_in_codes')).toEqual([])
  expect(await runQuery('table rate_limit_counters')).toEqual([])
  expect(await runQuery('table sessions')).toHaveLength(1)
})
