import { once } from 'node:events'
import { request } from 'node:http'

import { MAX_UPLOAD_BYTES } from '@/data/shared/limits'
import {
  postCode,
  postWall,
  requestCredentials,
  sendHttpRequest,
  shareWall,
  signIn
} from '@/test/api-fixtures'

import { createServerFixture } from './server-fixture'

const { startInstance, stopAfterTest } = createServerFixture()

/** Sends the headers, but never the body. */
function startLargestUpload(server: { url: string }, token: string) {
  const upload = request(`${server.url}/walls`, {
    method: 'POST',
    headers: {
      authorization: `Bearer ${token}`,
      expect: '100-continue',
      'content-type': 'multipart/form-data; boundary=x',
      'content-length': MAX_UPLOAD_BYTES
    }
  })
  stopAfterTest({
    async stop() {
      upload.on('error', () => {}).destroy()
    }
  })
  return upload
}

it('logs each request as JSON with its procedure and status', async () => {
  const server = await startInstance()

  await sendHttpRequest(server, 'GET /walls/22222222')

  expect(server.logLines.map(line => JSON.parse(line))).toMatchObject([
    { method: 'GET', procedure: 'walls.downloadWall', status: 401 }
  ])
})

it('logs no code, token, email or client address', async () => {
  const server = await startInstance()
  const { email, code } = await requestCredentials(server)
  const { token } = await (await postCode(server, { email, code })).json()
  const shareCode = await shareWall(server, token)

  await sendHttpRequest(server, `GET /walls/${shareCode}`, { token })

  expect(server.logLines).toHaveLength(4)
  expect(server.logLines.join()).not.toMatch(
    new RegExp(
      `\\b(${[email, code, token, shareCode, '127.0.0.1'].join('|')})\\b`
    )
  )
})

it('rejects an unauthenticated upload before its body arrives', async () => {
  const server = await startInstance()

  const [response] = await once(startLargestUpload(server, ''), 'response')

  expect(response.statusCode).toBe(401)
})

it('completes an upload while another one is stalled', async () => {
  const server = await startInstance()
  const { token } = await signIn(server)
  await once(startLargestUpload(server, token), 'continue')

  expect((await postWall(server, token)).status).toBe(200)
})

it('refuses to buffer more than 12 of the largest uploads', async () => {
  const server = await startInstance()
  const { token } = await signIn(server)

  const [response] = await Promise.race(
    Array.from({ length: 13 }, () =>
      once(startLargestUpload(server, token), 'response')
    )
  )

  expect(response.statusCode).toBe(503)
})

it('releases the buffer capacity of interrupted uploads', async () => {
  const server = await startInstance()
  const { token } = await signIn(server)

  for (let index = 0; index < 13; index++) {
    const upload = startLargestUpload(server, token)
    await once(upload, 'continue')
    await sendHttpRequest(server, 'GET /health')
    await once(upload.destroy(), 'error')
  }

  expect((await postWall(server, token)).status).toBe(200)
})

it('allows no cross-origin browser requests', async () => {
  const server = await startInstance()

  const response = await sendHttpRequest(server, 'GET /health', {
    headers: { origin: 'http://localhost:8081' }
  })

  expect(response.headers.has('access-control-allow-origin')).toBe(false)
})
