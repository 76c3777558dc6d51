import {
  type ApiServer,
  createUniqueEmail,
  postCode,
  postCodeRequest,
  postWall,
  sendHttpRequest,
  shareWall,
  signIn
} from '@/test/api-fixtures'

import { countStatuses, createServerFixture } from './server-fixture'

const EMAIL = 'ada@example.com'

const { startInstance } = createServerFixture()

function createForwardedHeader(index: number) {
  return { 'x-forwarded-for': `203.0.113.${index}` }
}

/** Resolves to the tokens of `count` new accounts. */
function createTokens(server: ApiServer, count: number) {
  return Promise.all(
    Array.from({ length: count }, async () => (await signIn(server)).token)
  )
}

function sendLookup(server: ApiServer, token: string) {
  return sendHttpRequest(server, 'GET /walls/22222222', { token })
}

it('limits code requests per email, however it is typed', async () => {
  const server = await startInstance()

  const counts = await countStatuses(8, index =>
    postCodeRequest(server, ' '.repeat(index) + EMAIL)
  )

  expect(counts).toEqual({ 200: 5, 429: 3 })
})

it('states the remaining time of the window in Retry-After', async () => {
  const server = await startInstance()
  await countStatuses(5, () => postCodeRequest(server, EMAIL))
  server.advanceClock(10)

  const response = await postCodeRequest(server, EMAIL)

  expect(Math.round(Number(response.headers.get('retry-after')) / 60)).toBe(5)
})

it('resets a limit after its window', async () => {
  const server = await startInstance()
  await countStatuses(6, () => postCodeRequest(server, EMAIL))

  server.advanceClock(15)

  expect(await countStatuses(6, () => postCodeRequest(server, EMAIL))).toEqual({
    200: 5,
    429: 1
  })
})

it('limits code requests per email and day', async () => {
  const server = await startInstance()
  for (let windowIndex = 0; windowIndex < 4; windowIndex++) {
    await countStatuses(5, () => postCodeRequest(server, EMAIL))
    server.advanceClock(15)
  }

  expect((await postCodeRequest(server, EMAIL)).status).toBe(429)
})

it('limits code requests per address, despite a forged X-Forwarded-For', async () => {
  const server = await startInstance()

  const counts = await countStatuses(32, index =>
    postCodeRequest(server, createUniqueEmail(), createForwardedHeader(index))
  )

  expect(counts).toEqual({ 200: 30, 429: 2 })
})

it('distinguishes the clients of a TLS-terminating proxy', async () => {
  const server = await startInstance({ PUBLIC_URL: 'https://api.example.com' })

  const counts = await countStatuses(32, index =>
    postCodeRequest(server, createUniqueEmail(), createForwardedHeader(index))
  )

  expect(counts).toEqual({ 200: 32 })
})

it('limits sign-in attempts per email', async () => {
  const server = await startInstance()

  const counts = await countStatuses(31, () =>
    postCode(server, { email: EMAIL, code: '000000' })
  )

  expect(counts).toEqual({ 400: 30, 429: 1 })
})

it('limits sign-in attempts per address', async () => {
  const server = await startInstance()

  const counts = await countStatuses(61, () =>
    postCode(server, { email: createUniqueEmail(), code: '000000' })
  )

  expect(counts).toEqual({ 400: 60, 429: 1 })
})

it('limits look-ups per account on every route that reveals a code', async () => {
  const server = await startInstance()
  const { token } = await signIn(server)
  const code = await shareWall(server, token)
  const routes = [
    `GET /walls/${code}`,
    `GET /walls/${code}/image`,
    `POST /walls/${code}/reports`
  ]

  const allowedCounts = await countStatuses(60, () => sendLookup(server, token))
  const excessCounts = await countStatuses(routes.length, index =>
    sendHttpRequest(server, routes[index], { token })
  )

  expect(allowedCounts).toEqual({ 404: 60 })
  expect(excessCounts).toEqual({ 429: 3 })
})

it('limits look-ups per address across accounts', async () => {
  const server = await startInstance()
  const [lastToken, ...tokens] = await createTokens(server, 6)
  for (const token of tokens) {
    expect(await countStatuses(60, () => sendLookup(server, token))).toEqual({
      404: 60
    })
  }

  expect((await sendLookup(server, lastToken)).status).toBe(429)
})

it('limits uploads per account', async () => {
  const server = await startInstance()
  const { token } = await signIn(server)

  expect(await countStatuses(41, () => postWall(server, token))).toEqual({
    200: 40,
    429: 1
  })
})

it('limits uploads per address across accounts, invalid ones included', async () => {
  const server = await startInstance()
  const [lastToken, ...tokens] = await createTokens(server, 4)
  const invalidParts = { wall: '', image: new Blob([]) }
  for (const token of tokens) {
    expect(
      await countStatuses(40, () => postWall(server, token, invalidParts))
    ).toEqual({ 400: 40 })
  }

  expect((await postWall(server, lastToken)).status).toBe(429)
})

it('shares counters between instances', async () => {
  const servers = [await startInstance(), await startInstance()]

  const counts = await countStatuses(8, index =>
    postCodeRequest(servers[index % 2], EMAIL)
  )

  expect(counts).toEqual({ 200: 5, 429: 3 })
})
