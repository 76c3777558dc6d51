import { MAX_SIGN_IN_ATTEMPT_COUNT } from '@/data/shared/auth'
import {
  type ApiServer,
  createIncorrectCode,
  postCode,
  postCodeRequest,
  postWall,
  requestCredentials,
  sendHttpRequest,
  signIn
} from '@/test/api-fixtures'

import { countStatuses, createServerFixture } from './server-fixture'

const EMAIL = 'ada@example.com'

const { implementations } = createServerFixture()

describe.each(implementations)(
  'sign-in on the %s server',
  (_name, startServer) => {
    let server: ApiServer

    beforeEach(async () => {
      server = await startServer()
    })

    async function getTokenStatus(token: string) {
      return (await sendHttpRequest(server, 'GET /account/shares', { token }))
        .status
    }

    async function signInAfterFailures(failureCount: number) {
      const { email, code } = await requestCredentials(server, EMAIL)
      await countStatuses(failureCount, () =>
        postCode(server, { email, code: createIncorrectCode(code) })
      )
      return postCode(server, { email, code })
    }

    it('issues a six-digit code', async () => {
      expect((await requestCredentials(server)).code).toMatch(/^\d{6}$/)
    })

    it('exchanges the code for a working token', async () => {
      const { token } = await signIn(server)

      expect(await getTokenStatus(token)).toBe(200)
    })

    it('finds the same account regardless of email case and outer spaces', async () => {
      const { userId } = await signIn(server, EMAIL)

      expect((await signIn(server, ' Ada@Example.COM ')).userId).toBe(userId)
    })

    it('rejects an incorrect code', async () => {
      const { email, code } = await requestCredentials(server)

      const response = await postCode(server, {
        email,
        code: createIncorrectCode(code)
      })

      expect(await response.json()).toMatchObject({
        status: 400,
        code: 'INVALID_CODE'
      })
    })

    it("rejects another email's code", async () => {
      const { code } = await requestCredentials(server)

      expect((await postCode(server, { email: EMAIL, code })).status).toBe(400)
    })

    it('accepts a code once under concurrent requests', async () => {
      const credentials = await requestCredentials(server)

      expect(
        await countStatuses(10, () => postCode(server, credentials))
      ).toEqual({ 200: 1, 400: 9 })
    })

    it('accepts the code after four incorrect attempts', async () => {
      expect((await signInAfterFailures(4)).status).toBe(200)
    })

    it('rejects the code after five incorrect attempts', async () => {
      expect((await signInAfterFailures(5)).status).toBe(400)
    })

    it('resets the attempt count with a new code', async () => {
      await signInAfterFailures(MAX_SIGN_IN_ATTEMPT_COUNT)

      expect((await signInAfterFailures(0)).status).toBe(200)
    })

    it('responds identically for a known and an unknown account', async () => {
      await signIn(server, EMAIL)
      const readBodies = async (email: string) => [
        await (await postCode(server, { email, code: '000000' })).text(),
        await (await postCodeRequest(server, email)).text()
      ]

      expect(await readBodies('eve@example.com')).toEqual(
        await readBodies(EMAIL)
      )
    })

    it('rejects a malformed email', async () => {
      expect((await postCodeRequest(server, 'ada\0@example.com')).status).toBe(
        400
      )
    })

    it('revokes only the token that signs out', async () => {
      const phone = await signIn(server, EMAIL)
      const tablet = await signIn(server, EMAIL)

      await sendHttpRequest(server, 'POST /auth/signout', {
        token: phone.token
      })

      expect(await getTokenStatus(phone.token)).toBe(401)
      expect(await getTokenStatus(tablet.token)).toBe(200)
    })

    it("rejects a token with another token's signature", async () => {
      const [header, payload] = (await signIn(server)).token.split('.')
      const [, , signature] = (await signIn(server)).token.split('.')

      expect(await getTokenStatus(`${header}.${payload}.${signature}`)).toBe(
        401
      )
    })

    it('rejects an unsigned token', async () => {
      const [, payload] = (await signIn(server)).token.split('.')
      const header = Buffer.from('{"alg":"none"}').toString('base64url')

      expect(await getTokenStatus(`${header}.${payload}.`)).toBe(401)
    })

    it('revokes every token of a deleted account', async () => {
      const phone = await signIn(server, EMAIL)
      const tablet = await signIn(server, EMAIL)

      await sendHttpRequest(server, 'DELETE /account', { token: phone.token })

      expect(await getTokenStatus(tablet.token)).toBe(401)
    })

    it('creates a new account for the email of a deleted one', async () => {
      const { token, userId } = await signIn(server, EMAIL)

      await sendHttpRequest(server, 'DELETE /account', { token })

      expect((await signIn(server, EMAIL)).userId).not.toBe(userId)
    })

    it.each([
      'POST /auth/signout',
      'GET /account/shares',
      'DELETE /account',
      'GET /walls/22222222',
      'GET /walls/22222222/image',
      'DELETE /walls/22222222',
      'POST /walls/22222222/reports'
    ])('requires a token for %s', async route => {
      expect((await sendHttpRequest(server, route)).status).toBe(401)
    })

    it('requires a token for an upload', async () => {
      expect((await postWall(server, '')).status).toBe(401)
    })
  }
)
