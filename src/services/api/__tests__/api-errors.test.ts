import { once } from 'node:events'

import { MAX_UPLOAD_BYTES } from '@/data/shared/limits'
import { createSharedWall } from '@/test/api-fixtures'

import {
  type ClientFixture,
  createJsonResponder,
  createTextResponder,
  expectErrorKind,
  type Responder,
  SHARE_CODE,
  startClientFixture
} from './client-fixture'
import { runWithTimeout } from '../run-with-timeout'

let fixture: ClientFixture

beforeEach(async () => {
  fixture = await startClientFixture()
  await fixture.signIn()
})
afterEach(() => {
  jest.useRealTimers()
  return fixture.stop()
})

it.each<[string, string, Responder]>([
  [
    'notFound',
    'an unknown code',
    createJsonResponder(404, { code: 'SHARE_NOT_FOUND' })
  ],
  [
    'quotaExceeded',
    'an exhausted quota',
    createJsonResponder(409, { code: 'QUOTA_EXCEEDED' })
  ],
  [
    'invalidInput',
    'a validation error',
    createJsonResponder(400, { code: 'BAD_REQUEST', data: { issues: [] } })
  ],
  [
    'server',
    'a 500',
    createJsonResponder(500, { code: 'INTERNAL_SERVER_ERROR' })
  ],
  ['server', "a proxy's 502", createTextResponder(502)],
  ['tooLarge', "a proxy's 413", createTextResponder(413)],
  ['rateLimited', "a proxy's 429", createTextResponder(429)],
  ['malformedResponse', "a proxy's 404", createTextResponder(404)],
  ['malformedResponse', "a captive portal's page", createTextResponder(200)],
  [
    'malformedResponse',
    'invalid JSON',
    createTextResponder(200, '{"wall":', 'application/json')
  ],
  [
    'malformedResponse',
    'an invalid wall',
    createJsonResponder(200, {
      wall: createSharedWall({ holds: [] }),
      imageUrl: ''
    })
  ],
  ['unreachable', 'a dropped connection', response => response.destroy()],
  [
    'unreachable',
    'an interrupted body',
    response => response.write('{"wall":', () => response.destroy())
  ]
])('rejects with %s for %s', async (kind, _description, responder) => {
  fixture.state.sendResponse = responder

  await expectErrorKind(fixture.api.downloadWall(SHARE_CODE), kind)
})

it('reports the delay of a rate limit', async () => {
  fixture.state.sendResponse = createJsonResponder(429, {
    code: 'TOO_MANY_REQUESTS',
    data: { retryAfterSeconds: 90 }
  })

  await expect(fixture.api.listShares()).rejects.toMatchObject({
    kind: 'rateLimited',
    retryAfterSeconds: 90
  })
})

it("does not accept a captive portal's page as a deletion", async () => {
  fixture.state.sendResponse = createTextResponder(200)

  await expectErrorKind(fixture.api.deleteAccount(), 'malformedResponse')
})

it("does not accept a captive portal's page as an image", async () => {
  fixture.state.sendResponse = createTextResponder(200)

  await expectErrorKind(
    fixture.api.downloadImage(SHARE_CODE),
    'malformedResponse'
  )
})

describe('without sending a request', () => {
  afterEach(() => expect(fixture.requests).toEqual([]))

  it('rejects offline', async () => {
    fixture.state.isOnline = false

    await expectErrorKind(fixture.api.listShares(), 'offline')
  })

  it('rejects a malformed share code', async () => {
    await expectErrorKind(fixture.api.stopShare('../account'), 'notFound')
  })

  it('rejects an upload whose parts together exceed the limit', async () => {
    const image = new Blob([new Uint8Array(MAX_UPLOAD_BYTES - 2000)])

    await expectErrorKind(
      fixture.api.uploadWall(createSharedWall(), image),
      'tooLarge'
    )
  })

  it('rejects an empty image', async () => {
    await expectErrorKind(
      fixture.api.uploadWall(createSharedWall(), new Blob([])),
      'invalidInput'
    )
  })

  it('rejects an already aborted signal', async () => {
    await expectErrorKind(
      fixture.api.listShares(AbortSignal.abort()),
      'cancelled'
    )
  })
})

it('closes the connection when the caller cancels', async () => {
  const controller = new AbortController()
  const result = fixture.api.listShares(controller.signal)
  const response = await fixture.deferResponse()

  controller.abort()

  await Promise.all([
    expectErrorKind(result, 'cancelled'),
    once(response, 'close')
  ])
})

describe('timeouts', () => {
  beforeEach(() => {
    jest.useFakeTimers({ doNotFake: ['nextTick'] })
  })

  it('accepts a response just before 8 s', async () => {
    const result = fixture.api.listShares()
    const response = await fixture.deferResponse()

    jest.advanceTimersByTime(7_999)
    createJsonResponder(200, { shares: [] })(response)

    expect(await result).toEqual([])
  })

  it('times out after 8 s without a response', async () => {
    const result = fixture.api.listShares()
    await fixture.deferResponse()

    jest.advanceTimersByTime(8_000)

    await expectErrorKind(result, 'timeout')
  })

  it('times out after 8 s with an incomplete body', async () => {
    const result = fixture.api.listShares()
    const response = await fixture.deferResponse()
    await new Promise(resolve => response.write('{"shares":', resolve))

    await jest.advanceTimersByTimeAsync(7_999)
    jest.advanceTimersByTime(1)

    await expectErrorKind(result, 'timeout')
  })

  it('allows an image download more time', async () => {
    const result = fixture.api.downloadImage(SHARE_CODE)
    const response = await fixture.deferResponse()

    jest.advanceTimersByTime(100_000)
    createTextResponder(200, 'jpeg', 'image/jpeg')(response)

    expect(await result).toHaveLength(4)
  })

  it('allows an upload more time once the server has responded', async () => {
    const result = fixture.api.uploadWall(
      createSharedWall(),
      new Blob(['jpeg'])
    )
    createJsonResponder(200, { shares: [] })(await fixture.deferResponse())
    const response = await fixture.deferResponse()

    jest.advanceTimersByTime(100_000)
    createJsonResponder(200, { shareCode: SHARE_CODE })(response)

    expect(await result).toBe(SHARE_CODE)
  })

  it('times out an upload to an unresponsive server after 8 s', async () => {
    const result = fixture.api.uploadWall(
      createSharedWall(),
      new Blob(['jpeg'])
    )
    await fixture.deferResponse()

    jest.advanceTimersByTime(8_000)

    await expectErrorKind(result, 'timeout')
  })

  it('times out a task that ignores its signal', async () => {
    const result = runWithTimeout(() => new Promise(() => {}), 1_000)

    jest.advanceTimersByTime(1_000)

    await expectErrorKind(result, 'timeout')
  })
})
