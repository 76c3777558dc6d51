import {
  createSharedWall,
  createTestApiClient,
  createTestImage,
  sendHttpRequest
} from '@/test/api-fixtures'

import { startFakeServer } from '../fake-server'
import { fetchIssuedCode } from '../issued-code'

const EMAIL = 'ada+wall@example.com'

const onCodeIssued = jest.fn()
let server: Awaited<ReturnType<typeof startFakeServer>>

beforeEach(async () => {
  server = await startFakeServer({ port: 0, host: '127.0.0.1' }, onCodeIssued)
})
afterEach(() => server.stop())

it('serves sign-in and sharing without a database or a mail server', async () => {
  const api = createTestApiClient(server.url)
  await api.requestCode(EMAIL)
  await api.verifyCode(EMAIL, (await fetchIssuedCode(server.url, EMAIL))!)

  const code = await api.uploadWall(createSharedWall(), await createTestImage())

  expect(await api.downloadWall(code)).toEqual(createSharedWall())
})

it('reports each issued code to its listener', async () => {
  await createTestApiClient(server.url).requestCode(EMAIL)

  expect(onCodeIssued).toHaveBeenLastCalledWith(
    EMAIL,
    await fetchIssuedCode(server.url, EMAIL)
  )
})

it('returns no code for an email that requested none', async () => {
  expect(await fetchIssuedCode(server.url, EMAIL)).toBeNull()
})

it('lets the browser preview read an error response', async () => {
  const origin = 'http://localhost:8081'

  const response = await sendHttpRequest(server, 'GET /account/shares', {
    headers: { origin }
  })

  expect(response.status).toBe(401)
  expect(response.headers.get('access-control-allow-origin')).toBe(origin)
})
