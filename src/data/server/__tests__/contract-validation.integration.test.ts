import { once } from 'node:events'
import { type OutgoingHttpHeaders, request } from 'node:http'

import {
  MAX_HOLD_COUNT,
  MAX_REQUEST_BYTES,
  MAX_UPLOAD_BYTES
} from '@/data/shared/limits'
import { FULL_IMAGE_CORNERS } from '@/data/shared/wall'
import {
  type ApiServer,
  createHolds,
  createSharedWall,
  createTestImage,
  postWall,
  sendHttpRequest,
  signIn
} from '@/test/api-fixtures'
import { createTestHold } from '@/test/factories'

import { createServerFixture } from './server-fixture'

const { implementations } = createServerFixture()

describe.each(implementations)('the %s server', (_name, startServer) => {
  let server: ApiServer

  beforeEach(async () => {
    server = await startServer()
  })

  describe('upload validation', () => {
    let token: string

    beforeEach(async () => {
      token = (await signIn(server)).token
    })

    async function expectRejection(
      parts: Parameters<typeof postWall>[2],
      message: string
    ) {
      const response = await postWall(server, token, parts)
      expect(await response.json()).toMatchObject({
        status: 400,
        message: expect.stringContaining(message)
      })
    }

    it('accepts the maximum hold count', async () => {
      const wall = createSharedWall({ holds: createHolds(MAX_HOLD_COUNT) })

      expect((await postWall(server, token, { wall })).status).toBe(200)
    })

    it.each([
      ['seven holds', { holds: createHolds(7) }],
      ['too many holds', { holds: createHolds(MAX_HOLD_COUNT + 1) }],
      ['duplicate hold ids', { holds: Array(8).fill(createTestHold()) }],
      ['a blank name', { name: '  ' }],
      ['an angle of 71°', { angleDeg: 71 }],
      [
        'crossed corners',
        { corners: { ...FULL_IMAGE_CORNERS, topLeft: { x: 2, y: 2 } } }
      ],
      [
        'a huge corner coordinate',
        {
          corners: {
            ...FULL_IMAGE_CORNERS,
            bottomRight: { x: 1e308, y: 1e308 }
          }
        }
      ]
    ])(
      'rejects a wall with %s, and names the field',
      async (_description, overrides) => {
        const [field] = Object.keys(overrides)

        await expectRejection(
          { wall: createSharedWall(overrides) },
          `wall.${field}`
        )
      }
    )

    it('rejects a wall that is not JSON', async () => {
      await expectRejection({ wall: '{"name":' }, 'wall is not valid JSON')
    })

    it('rejects a PNG that is labelled as a JPEG', async () => {
      await expectRejection(
        { image: await createTestImage('png') },
        'image is not a JPEG'
      )
    })

    it('rejects a truncated JPEG', async () => {
      const image = (await createTestImage()).slice(0, -200)

      await expectRejection({ image }, 'image is corrupt')
    })

    it('rejects a JPEG that differs from the declared size', async () => {
      await expectRejection(
        { wall: createSharedWall({ imageW: 121 }) },
        'image is 120 × 90 px'
      )
    })

    it('rejects an upload without an image', async () => {
      const body = new FormData()
      body.append('wall', JSON.stringify(createSharedWall()))

      expect(
        (await sendHttpRequest(server, 'POST /walls', { token, body })).status
      ).toBe(400)
    })

    it('rejects an upload above the size limit', async () => {
      const image = new Blob([new Uint8Array(MAX_UPLOAD_BYTES)])

      expect((await postWall(server, token, { image })).status).toBe(413)
    })
  })

  describe('request validation', () => {
    const oversizedBody = ' '.repeat(MAX_REQUEST_BYTES + 1)

    /** Sends what fetch refuses to, such as a GET with a body. */
    async function getRawStatus(
      route: string,
      body: string,
      headers: OutgoingHttpHeaders = { 'content-length': body.length }
    ) {
      const [method, path] = route.split(' ')
      const options = {
        method,
        headers: { 'content-type': 'application/json', ...headers },
        agent: false
      }
      const [response] = await once(
        request(server.url + path, options).end(body),
        'response'
      )
      return response.resume().statusCode
    }

    it.each(['POST /auth/verify', 'GET /health'])(
      'rejects an oversized body on %s',
      async route => {
        expect(await getRawStatus(route, oversizedBody)).toBe(413)
      }
    )

    it('rejects a chunked body', async () => {
      expect(
        await getRawStatus('POST /auth/verify', '{}', {
          'transfer-encoding': 'chunked'
        })
      ).toBe(411)
    })

    it('rejects another media type', async () => {
      expect(
        await getRawStatus('POST /auth/verify', '{}', {
          'content-type': 'text/event-stream'
        })
      ).toBe(415)
    })

    it.each(['{"email":', 'null', '[]', ''])(
      'rejects the body %j',
      async body => {
        expect(await getRawStatus('POST /auth/verify', body)).toBe(400)
      }
    )

    it('rejects a purchase from an unknown store', async () => {
      const body = '{"store":"other","token":"1"}'

      expect(await getRawStatus('POST /purchases/verify', body)).toBe(400)
    })

    it('responds with 404 to an unknown path', async () => {
      expect((await sendHttpRequest(server, 'GET /unknown')).status).toBe(404)
    })
  })

  it('reports its health', async () => {
    expect(await (await sendHttpRequest(server, 'GET /health')).json()).toEqual(
      { ok: true }
    )
  })
})
