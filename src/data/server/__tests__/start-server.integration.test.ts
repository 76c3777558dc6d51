import { once } from 'node:events'
import { request } from 'node:http'

import {
  postCode,
  requestCredentials,
  sendHttpRequest,
  shareWall
} from '@/test/api-fixtures'

import { createServerFixture } from './server-fixture'

const { startInstance } = createServerFixture()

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
  const upload = request(`${server.url}/walls`, {
    method: 'POST',
    headers: {
      'content-type': 'multipart/form-data; boundary=x',
      'content-length': 1_000_000
    }
  })

  upload.flushHeaders()
  const [response] = await once(upload, 'response')
  upload.destroy()

  expect(response.statusCode).toBe(401)
})

it('allows no cross-origin browser requests', async () => {
  const server = await startInstance()

  const response = await sendHttpRequest(server, 'GET /health', {
    headers: { origin: 'http://localhost:8081' }
  })

  expect(response.headers.has('access-control-allow-origin')).toBe(false)
})
