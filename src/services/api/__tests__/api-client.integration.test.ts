import { PRO_PRODUCT_ID } from '@/data/shared/purchase'
import { formatShareCode } from '@/data/shared/share'
import {
  createIncorrectCode,
  createSharedWall,
  createTestApiClient,
  createTestImage,
  createUniqueEmail
} from '@/test/api-fixtures'
import { startTestServer, type TestServer } from '@/test/api-server'
import { startStoreMock, type StoreMock } from '@/test/store-mock'

import { expectErrorKind } from './client-fixture'

let storeMock: StoreMock
let server: TestServer

beforeAll(async () => {
  storeMock = await startStoreMock()
  server = await startTestServer(storeMock.variables)
})
afterAll(() => Promise.all([server?.stop(), storeMock.stop()]))

async function createSignedInClient(email = createUniqueEmail()) {
  const api = createTestApiClient(`${server.url}/`)
  await api.requestCode(email)
  const { userId } = await api.verifyCode(email, server.readCode(email))
  return { api, userId }
}

async function createShare() {
  const { api } = await createSignedInClient()
  const shareCode = await api.uploadWall(
    createSharedWall(),
    await createTestImage()
  )
  return { api, shareCode }
}

it('stores the session under the normalized email', async () => {
  const { api, userId } = await createSignedInClient(' Ada@Example.com ')

  expect(await api.getSession()).toEqual({ userId, email: 'ada@example.com' })
})

it('reports an incorrect sign-in code', async () => {
  const api = createTestApiClient(server.url)
  const email = createUniqueEmail()
  await api.requestCode(email)

  await expectErrorKind(
    api.verifyCode(email, createIncorrectCode(server.readCode(email))),
    'invalidCode'
  )
})

it('revokes the token when signing out', async () => {
  const { api, userId } = await createSignedInClient()

  await api.signOut()

  expect(
    await server.database.runQuery(
      'select id from sessions where user_id = $1',
      [userId]
    )
  ).toEqual([])
})

it('transfers a wall and its image to another account', async () => {
  const { shareCode } = await createShare()
  const { api } = await createSignedInClient()
  const typedCode = formatShareCode(shareCode).toLowerCase()
  const image = await createTestImage()

  expect(await api.downloadWall(typedCode)).toEqual(createSharedWall())
  expect(await api.downloadImage(typedCode)).toEqual(
    new Uint8Array(await image.arrayBuffer())
  )
})

it('lists a share', async () => {
  const { api, shareCode } = await createShare()

  expect(await api.listShares()).toMatchObject([{ shareCode, name: 'Garage' }])
})

it('stops a share', async () => {
  const { api, shareCode } = await createShare()

  await api.stopShare(shareCode)

  await expectErrorKind(api.downloadImage(shareCode), 'notFound')
})

it('reports a wall', async () => {
  const { api, shareCode } = await createShare()

  await api.reportWall(shareCode, { reason: 'other', note: 'Not a wall' })

  expect(
    await server.database.runQuery('select share_code, note from reports')
  ).toEqual([{ share_code: shareCode, note: 'Not a wall' }])
})

it('deletes the account and the stored session', async () => {
  const { api, userId } = await createSignedInClient()

  await api.deleteAccount()

  expect(await api.getSession()).toBeNull()
  expect(
    await server.database.runQuery('select id from users where id = $1', [
      userId
    ])
  ).toEqual([])
})

it('verifies a purchase without a session', async () => {
  storeMock.records.production.set('1000', { productId: PRO_PRODUCT_ID })
  const api = createTestApiClient(server.url)

  expect(await api.verifyPurchase({ store: 'appStore', token: '1000' })).toBe(
    'valid'
  )
})
