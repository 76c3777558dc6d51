import { PRO_PRODUCT_ID, type Purchase } from '@/data/shared/purchase'
import { sendHttpRequest } from '@/test/api-fixtures'
import {
  startStoreMock,
  type StoreMock,
  type StoreRecord
} from '@/test/store-mock'

import { countStatuses, createServerFixture } from './server-fixture'
import type { Variables } from '../environment'

const TOKEN = '2000000123456789'
const UNAVAILABLE = 503

const { startInstance, stopAfterTest } = createServerFixture()
let storeMock: StoreMock

beforeEach(async () => {
  storeMock = stopAfterTest(await startStoreMock())
})

function postPurchase(
  server: { url: string },
  store: Purchase['store'],
  token = TOKEN
) {
  return sendHttpRequest(server, 'POST /purchases/verify', {
    body: { store, token }
  })
}

/** Resolves to the purchase status, or to the HTTP status of an error. */
async function verifyPurchase(store: Purchase['store'], overrides?: Variables) {
  const server = await startInstance({ ...storeMock.variables, ...overrides })
  return (await (await postPurchase(server, store)).json()).status
}

describe('App Store', () => {
  const transaction = { productId: PRO_PRODUCT_ID }

  it.each<[string | number, string, StoreRecord, StoreRecord]>([
    ['valid', 'a production transaction', transaction, 404],
    ['valid', 'a sandbox transaction', 404, transaction],
    ['valid', 'App Review before the first release', 401, transaction],
    ['invalid', 'an unknown transaction', 404, 404],
    ['invalid', 'a malformed transaction id', 400, 400],
    ['invalid', 'a refund', { ...transaction, revocationDate: 1 }, 404],
    ['invalid', 'another product', { productId: 'other' }, 404],
    ['invalid', 'another app', { ...transaction, bundleId: 'other' }, 404],
    [UNAVAILABLE, 'a 401 from production alone', 401, 404],
    [UNAVAILABLE, 'a production outage', 500, 404],
    [UNAVAILABLE, 'a sandbox outage', 404, 500],
    [UNAVAILABLE, 'a malformed transaction', {}, 404]
  ])(
    'responds with %s for %s',
    async (expectedStatus, _description, production, sandbox) => {
      storeMock.records.production.set(TOKEN, production)
      storeMock.records.sandbox.set(TOKEN, sandbox)

      expect(await verifyPurchase('appStore')).toBe(expectedStatus)
    }
  )

  it('is unavailable with rejected credentials', async () => {
    storeMock.records.production.set(TOKEN, transaction)

    expect(
      await verifyPurchase('appStore', { APP_STORE_KEY_ID: 'revoked' })
    ).toBe(UNAVAILABLE)
  })
})

describe('Google Play', () => {
  function createRecord(purchaseState: string, productId = PRO_PRODUCT_ID) {
    return {
      productLineItem: [{ productId }],
      purchaseStateContext: { purchaseState }
    }
  }

  it.each<[string | number, string, StoreRecord]>([
    ['valid', 'a completed purchase', createRecord('PURCHASED')],
    ['pending', 'a pending payment', createRecord('PENDING')],
    ['invalid', 'a cancelled purchase', createRecord('CANCELLED')],
    ['invalid', 'another product', createRecord('PURCHASED', 'other')],
    ['invalid', 'a malformed token', 400],
    ['invalid', 'an unknown token', 404],
    [UNAVAILABLE, 'a missing permission', 403],
    [UNAVAILABLE, 'an outage', 500],
    [UNAVAILABLE, 'a malformed purchase', {}]
  ])(
    'responds with %s for %s',
    async (expectedStatus, _description, record) => {
      storeMock.records.googlePlay.set(TOKEN, record)

      expect(await verifyPurchase('googlePlay')).toBe(expectedStatus)
    }
  )

  it.each(['GOOGLE_PLAY_CLIENT_EMAIL', 'GOOGLE_PLAY_PACKAGE_NAME'])(
    'is unavailable with an incorrect %s',
    async name => {
      storeMock.records.googlePlay.set(TOKEN, createRecord('PURCHASED'))

      expect(await verifyPurchase('googlePlay', { [name]: 'incorrect' })).toBe(
        UNAVAILABLE
      )
    }
  )
})

it.each(['appStore', 'googlePlay'] as const)(
  'is unavailable without credentials for %s',
  async store => {
    expect((await postPurchase(await startInstance(), store)).status).toBe(
      UNAVAILABLE
    )
  }
)

it.each(['', '..', 'a/b', 'a?b', 'a:consume'])(
  'rejects the token %j, which would change the store URL',
  async token => {
    const server = await startInstance(storeMock.variables)

    expect((await postPurchase(server, 'googlePlay', token)).status).toBe(400)
  }
)

it("logs a store failure with the store's status and without the token", async () => {
  storeMock.records.googlePlay.set(TOKEN, 403)
  const server = await startInstance(storeMock.variables)

  await postPurchase(server, 'googlePlay')

  expect(server.logLines.join()).toContain('"responseCode":403')
  expect(server.logLines.join()).not.toContain(TOKEN)
})

it('limits verifications per address', async () => {
  const server = await startInstance(storeMock.variables)

  expect(
    await countStatuses(61, () => postPurchase(server, 'appStore'))
  ).toEqual({ 200: 60, 429: 1 })
})
