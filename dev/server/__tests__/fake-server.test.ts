import { createApiClient } from '@/services/api/api-client'
import {
  createSharedWall,
  createTestImage,
  sendHttpRequest
} from '@/test/api-fixtures'
import { createMemorySecureStorage } from '@/test/memory-storage'

import { startFakeServer } from '../fake-server'
import { fetchIssuedCode } from '../issued-code'

const EMAIL = 'ada+wall@example.com'

const onCodeIssued = jest.fn()
let server: Awaited<ReturnType<typeof startFakeServer>>

beforeEach(async () => {
  server = await startFakeServer({ port: 0, host: '127.0.0.1' }, onCodeIssued)
})
afterEach(() => server.stop())

function createClient() {
  return createApiClient({
    baseUrl: server.url,
    secureStorage: createMemorySecureStorage(),
    networkStatus: { isOnline: async () => true }
  })
}

it('serves sign-in and sharing without a database or a mail server', async () => {
  const api = createClient()
  await api.requestCode(EMAIL)
  await api.verifyCode(EMAIL, (await fetchIssuedCode(server.url, EMAIL))!)

  const code = await api.uploadWall(createSharedWall(), await createTestImage())

  expect(await api.downloadWall(code)).toEqual(createSharedWall())
})

it('reports each issued code to its listener', async () => {
  await createClient().requestCode(EMAIL)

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
