import { formatShareCode, MAX_SHARE_COUNT } from '@/data/shared/share'
import {
  type ApiServer,
  createSharedWall,
  createTestImage,
  postWall,
  sendHttpRequest,
  shareWall,
  signIn
} from '@/test/api-fixtures'

import { countStatuses, createServerFixture } from './server-fixture'

const { implementations } = createServerFixture()

describe.each(implementations)(
  'sharing on the %s server',
  (_name, startServer) => {
    let server: ApiServer
    let ownerToken: string
    let recipientToken: string

    beforeEach(async () => {
      server = await startServer()
      const [owner, recipient] = await Promise.all([
        signIn(server),
        signIn(server)
      ])
      ownerToken = owner.token
      recipientToken = recipient.token
    })

    function sendAsOwner(route: string) {
      return sendHttpRequest(server, route, { token: ownerToken })
    }

    function sendAsRecipient(route: string, body?: object) {
      return sendHttpRequest(server, route, { token: recipientToken, body })
    }

    function uploadDistinctWalls(count: number) {
      return countStatuses(count, index =>
        postWall(server, ownerToken, {
          wall: createSharedWall({ name: `Wall ${index}` })
        })
      )
    }

    it('issues a code of eight unambiguous characters', async () => {
      expect(await shareWall(server, ownerToken)).toMatch(
        /^[2-9A-HJKMNP-TV-Z]{8}$/
      )
    })

    it('returns the uploaded wall and its image URL to another account', async () => {
      const code = await shareWall(server, ownerToken)

      const response = await sendAsRecipient(`GET /walls/${code}`)

      expect(await response.json()).toEqual({
        wall: createSharedWall(),
        imageUrl: `${server.url}/walls/${code}/image`
      })
    })

    it('returns the image byte for byte', async () => {
      const code = await shareWall(server, ownerToken)
      const image = await createTestImage()

      const response = await sendAsRecipient(`GET /walls/${code}/image`)

      expect(response.headers.get('content-type')).toBe('image/jpeg')
      expect(Buffer.from(await response.arrayBuffer())).toEqual(
        Buffer.from(await image.arrayBuffer())
      )
    })

    it('forbids caching a wall', async () => {
      const response = await sendAsRecipient(
        `GET /walls/${await shareWall(server, ownerToken)}`
      )

      expect(response.headers.get('cache-control')).toBe('no-store')
    })

    it.each(['a\0b', '\ud83e', '🧗 Стіна', "'; drop table shares; --", '123'])(
      'preserves the wall name %j',
      async name => {
        const code = await shareWall(server, ownerToken, { name })

        const response = await sendAsRecipient(`GET /walls/${code}`)

        expect((await response.json()).wall.name).toBe(name)
      }
    )

    it('accepts a code in lower case with spaces and dashes', async () => {
      const code = await shareWall(server, ownerToken)
      const typedCode = ` ${formatShareCode(code).toLowerCase()} `

      const response = await sendAsRecipient(
        `GET /walls/${encodeURIComponent(typedCode)}`
      )

      expect(response.status).toBe(200)
    })

    it.each(['22222222', 'short', '%00', '%E0%A4%A'])(
      'responds with "Code not found" to the code %s',
      async code => {
        const response = await sendAsRecipient(`GET /walls/${code}`)

        expect(await response.json()).toMatchObject({
          status: 404,
          message: 'Code not found'
        })
      }
    )

    it('creates one share for concurrent retries of an upload', async () => {
      const codes = await Promise.all(
        Array.from({ length: 5 }, () => shareWall(server, ownerToken))
      )

      expect(new Set(codes).size).toBe(1)
    })

    it('gives each account its own share of the same wall', async () => {
      expect(await shareWall(server, ownerToken)).not.toBe(
        await shareWall(server, recipientToken)
      )
    })

    it('enforces the quota under concurrent uploads', async () => {
      expect(await uploadDistinctWalls(MAX_SHARE_COUNT + 5)).toEqual({
        200: MAX_SHARE_COUNT,
        409: 5
      })
    })

    it('accepts a retried upload when the quota is exhausted', async () => {
      await uploadDistinctWalls(MAX_SHARE_COUNT)

      expect(await uploadDistinctWalls(1)).toEqual({ 200: 1 })
    })

    it("lists the account's own shares, newest first", async () => {
      const firstCode = await shareWall(server, ownerToken, { name: 'Attic' })
      const secondCode = await shareWall(server, ownerToken, { name: 'Barn' })
      await shareWall(server, recipientToken)

      const { shares } = await (await sendAsOwner('GET /account/shares')).json()

      expect(shares).toMatchObject([
        { shareCode: secondCode, name: 'Barn', holdCount: 81 },
        { shareCode: firstCode, name: 'Attic', holdCount: 81 }
      ])
    })

    it('removes the wall and the image of a stopped share', async () => {
      const code = await shareWall(server, ownerToken)

      await sendAsOwner(`DELETE /walls/${code}`)

      expect((await sendAsRecipient(`GET /walls/${code}`)).status).toBe(404)
      expect((await sendAsRecipient(`GET /walls/${code}/image`)).status).toBe(
        404
      )
    })

    it('lets only the owner stop a share', async () => {
      const code = await shareWall(server, ownerToken)

      expect((await sendAsRecipient(`DELETE /walls/${code}`)).status).toBe(404)
      expect((await sendAsRecipient(`GET /walls/${code}`)).status).toBe(200)
    })

    it('deletes the shares of a deleted account, and no others', async () => {
      const ownerCode = await shareWall(server, ownerToken)
      const otherCode = await shareWall(server, recipientToken)

      await sendAsOwner('DELETE /account')

      expect((await sendAsRecipient(`GET /walls/${ownerCode}`)).status).toBe(
        404
      )
      expect((await sendAsRecipient(`GET /walls/${otherCode}`)).status).toBe(
        200
      )
    })

    it('accepts a report of a shared wall', async () => {
      const code = await shareWall(server, ownerToken)

      const response = await sendAsRecipient(`POST /walls/${code}/reports`, {
        reason: 'spam'
      })

      expect(response.status).toBe(200)
    })

    it('rejects a report of an unknown code', async () => {
      const response = await sendAsRecipient('POST /walls/22222222/reports', {
        reason: 'spam'
      })

      expect(response.status).toBe(404)
    })
  }
)
