import { waitFor } from '@testing-library/react-native'
import { DrizzleQueryError } from 'drizzle-orm'

import { createBugsnagReporter } from '../bugsnag-reporter'

const API_KEY = '0123456789abcdef0123456789abcdef'
const USER_TEXT = 'ann@example.com'

const fetchMock = jest.fn()
const isOnline = jest.fn()

beforeEach(() => {
  global.fetch = fetchMock.mockReset().mockResolvedValue(new Response())
  isOnline.mockResolvedValue(true)
  ErrorUtils.setGlobalHandler(() => {})
})

function createReporter() {
  return createBugsnagReporter(API_KEY, { isOnline })
}

async function waitForRequestBody(): Promise<string> {
  await waitFor(() => expect(fetchMock).toHaveBeenCalled())
  return fetchMock.mock.calls[0][1].body
}

async function waitForEvent() {
  return JSON.parse(await waitForRequestBody()).events[0]
}

it('sends an unhandled error with its class and stack trace', async () => {
  createReporter()

  ErrorUtils.getGlobalHandler()(new RangeError('index 9'), true)

  const { unhandled, exceptions } = await waitForEvent()
  expect(unhandled).toBe(true)
  expect(exceptions[0].errorClass).toBe('RangeError')
  expect(exceptions[0].stacktrace[0].file).toBe(__filename)
})

it('sends the generation breadcrumbs and no automatic ones', async () => {
  const reporter = createReporter()

  reporter.addBreadcrumb('generation started')
  reporter.addBreadcrumb('generation cancelled')
  reporter.addBreadcrumb('generation failed')
  reporter.reportError(new Error())

  expect((await waitForEvent()).breadcrumbs).toMatchObject([
    { name: 'generation started' },
    { name: 'generation cancelled' },
    { name: 'generation failed' }
  ])
})

it.each([
  ['a message', new Error(`${USER_TEXT} is invalid`)],
  ['query parameters', new DrizzleQueryError('insert', [USER_TEXT])],
  ['a line that resembles a frame', new Error(`\nat ${USER_TEXT} 18:30`)],
  ['an error cause', new Error('', { cause: new Error(USER_TEXT) })],
  ['an object cause', new Error('', { cause: { note: USER_TEXT } })],
  ['a thrown string', USER_TEXT],
  ['a thrown object', { [USER_TEXT]: USER_TEXT }]
])('sends no user data from %s', async (_location, error) => {
  createReporter().reportError(error)

  expect(await waitForRequestBody()).not.toContain(USER_TEXT)
})

it("keeps SQLite's description of a failure", async () => {
  createReporter().reportError(
    new Error(`${USER_TEXT}: database or disk is full`)
  )

  const { exceptions } = await waitForEvent()
  expect(exceptions[0].message).toBe('database or disk is full')
})

it('discards a report made offline', async () => {
  const reporter = createReporter()
  isOnline.mockResolvedValueOnce(false)

  reporter.reportError(new RangeError())
  reporter.reportError(new TypeError())

  expect((await waitForEvent()).exceptions[0].errorClass).toBe('TypeError')
  expect(fetchMock).toHaveBeenCalledTimes(1)
})

it.each([undefined, ''])('installs no handler when apiKey is %p', apiKey => {
  const previousHandler = ErrorUtils.getGlobalHandler()

  createBugsnagReporter(apiKey, { isOnline }).reportError(new Error())

  expect(ErrorUtils.getGlobalHandler()).toBe(previousHandler)
})
