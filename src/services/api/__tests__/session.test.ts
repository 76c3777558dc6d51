import {
  type ClientFixture,
  createTextResponder,
  expectErrorKind,
  SHARE_CODE,
  startClientFixture
} from './client-fixture'
import { createApiClient } from '../api-client'

const SESSION = { userId: 'user-1', email: 'ada@example.com' }

let fixture: ClientFixture

beforeEach(async () => {
  fixture = await startClientFixture()
})
afterEach(() => {
  jest.useRealTimers()
  return fixture.stop()
})

function rejectStorageCall() {
  return Promise.reject(new Error('The keychain is locked'))
}

it('keeps the session across launches', async () => {
  await fixture.signIn()

  expect(await createApiClient(fixture.options).getSession()).toEqual(SESSION)
})

it.each([
  { iss: 'other' },
  { aud: 'other' },
  { sub: 'other' },
  { exp: 1 },
  { exp: undefined }
])('refuses to store a token with the claim %o', async claims => {
  await expectErrorKind(fixture.signIn(claims), 'malformedResponse')
  expect(await fixture.api.getSession()).toBeNull()
})

it('has no session after the token expires', async () => {
  await fixture.signIn({ exp: Date.now() / 1000 + 60 })

  jest.useFakeTimers({ now: Date.now() + 61_000 })

  expect(await fixture.api.getSession()).toBeNull()
})

it('has no session when secure storage is unreadable', async () => {
  await fixture.signIn()

  fixture.options.secureStorage.getItem = rejectStorageCall

  expect(await fixture.api.getSession()).toBeNull()
})

it('reports a session that could not be stored', async () => {
  fixture.options.secureStorage.setItem = rejectStorageCall

  await expectErrorKind(fixture.signIn(), 'storage')
})

it('sends no authenticated request without a session', async () => {
  await expectErrorKind(fixture.api.listShares(), 'unauthorized')
  expect(fixture.requests).toEqual([])
})

it('reports being offline before a missing session', async () => {
  fixture.state.isOnline = false

  await expectErrorKind(fixture.api.listShares(), 'offline')
})

it('deletes the session after a 401', async () => {
  await fixture.signIn()
  fixture.state.sendResponse = createTextResponder(401)

  await expectErrorKind(fixture.api.downloadImage(SHARE_CODE), 'unauthorized')

  expect(await fixture.api.getSession()).toBeNull()
})

it('keeps the session after a 500', async () => {
  await fixture.signIn()
  fixture.state.sendResponse = createTextResponder(500)

  await expectErrorKind(fixture.api.deleteAccount(), 'server')

  expect(await fixture.api.getSession()).toEqual(SESSION)
})

it('keeps a new session after a late 401 for the previous one', async () => {
  await fixture.signIn({ jti: 'previous' })
  const result = fixture.api.listShares()
  const response = await fixture.deferResponse()
  await fixture.signIn({ jti: 'new' })

  createTextResponder(401)(response)

  await expectErrorKind(result, 'unauthorized')
  expect(await fixture.api.getSession()).toEqual(SESSION)
})

it('signs out offline', async () => {
  await fixture.signIn()
  fixture.state.isOnline = false

  await fixture.api.signOut()

  expect(await fixture.api.getSession()).toBeNull()
})

it.each(['downloadWall', 'downloadImage'] as const)(
  'follows no redirect in %s',
  async method => {
    await fixture.signIn()
    fixture.state.sendResponse = response =>
      response.writeHead(307, { location: '/other' }).end()

    await expectErrorKind(fixture.api[method](SHARE_CODE), 'malformedResponse')

    expect(fixture.requests).toHaveLength(1)
  }
)

it('does not use a session that another server issued', async () => {
  await fixture.signIn()

  const api = createApiClient({
    ...fixture.options,
    baseUrl: 'https://other.example.com'
  })

  expect(await api.getSession()).toBeNull()
})
