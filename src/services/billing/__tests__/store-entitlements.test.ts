import {
  createFixture,
  type FakeState,
  PRO_PURCHASE
} from './entitlements-fixture'
import { createStoreEntitlements } from '../store-entitlements'

function rejectStoreCall() {
  return Promise.reject(new Error('The store is disconnected'))
}

describe('purchasePro', () => {
  it('finishes a purchase that the API verified', async () => {
    const { entitlements, state } = createFixture()

    expect(await entitlements.purchasePro()).toBe('purchased')
    expect(state.finishedTokens).toEqual(['pro-token'])
  })

  it.each([
    ['unreachable', 'unverified'],
    ['invalid', 'unverified'],
    ['pending', 'pending']
  ] as const)(
    'leaves the transaction unfinished when verification is %s',
    async (apiStatus, expectedResult) => {
      const { entitlements, state } = createFixture({ apiStatus })

      expect(await entitlements.purchasePro()).toBe(expectedResult)
      expect(state.finishedTokens).toEqual([])
    }
  )

  it.each([
    'cancelled',
    'refused',
    'pending',
    'offline',
    'unavailable'
  ] as const)('returns the store result %s', async flowResult => {
    const { entitlements } = createFixture({ flowResult })

    expect(await entitlements.purchasePro()).toBe(flowResult)
  })

  it('takes no payment offline', async () => {
    const { entitlements, state } = createFixture({ isOnline: false })

    expect(await entitlements.purchasePro()).toBe('offline')
    expect(state.purchases).toEqual([])
  })

  it('grants a product that the store account already owns', async () => {
    const { entitlements } = createFixture({
      flowResult: 'alreadyOwned',
      purchases: [PRO_PURCHASE]
    })

    expect(await entitlements.purchasePro()).toBe('purchased')
  })

  it('grants Pro when finishing fails, and finishes on the next check', async () => {
    const finishPurchase = jest
      .fn()
      .mockImplementationOnce(rejectStoreCall)
      .mockResolvedValue(undefined)
    const { entitlements } = createFixture({}, { finishPurchase })

    expect(await entitlements.purchasePro()).toBe('purchased')
    await entitlements.isPro()
    expect(finishPurchase).toHaveBeenCalledTimes(2)
  })

  it('is unverified when the store fails after the payment', async () => {
    const { entitlements } = createFixture(
      {},
      { listPurchases: rejectStoreCall }
    )

    expect(await entitlements.purchasePro()).toBe('unverified')
  })

  it('is unavailable when the payment sheet fails to open', async () => {
    const { entitlements } = createFixture(
      {},
      { launchPurchaseFlow: rejectStoreCall }
    )

    expect(await entitlements.purchasePro()).toBe('unavailable')
  })
})

describe('a payment during an API outage', () => {
  async function payDuringOutage() {
    const fixture = createFixture({ apiStatus: 'unreachable' })
    await fixture.entitlements.purchasePro()
    fixture.state.apiStatus = 'valid'
    return fixture
  }

  it('is completed at the next launch', async () => {
    const { launchApp, state } = await payDuringOutage()

    expect(await launchApp().isPro()).toBe(true)
    expect(state.finishedTokens).toEqual(['pro-token'])
  })

  it('is completed by Restore', async () => {
    const { entitlements, state } = await payDuringOutage()

    expect(await entitlements.restore()).toBe('restored')
    expect(state.finishedTokens).toEqual(['pro-token'])
  })
})

describe('restore', () => {
  it.each<[string, Partial<FakeState>]>([
    ['restored', { unsyncedPurchases: [PRO_PURCHASE] }],
    ['notPurchased', {}],
    ['pending', { purchases: [{ ...PRO_PURCHASE, isPending: true }] }],
    ['unverified', { purchases: [PRO_PURCHASE], apiStatus: 'unreachable' }],
    ['offline', { purchases: [PRO_PURCHASE], isOnline: false }]
  ])('returns %s', async (expectedResult, state) => {
    expect(await createFixture(state).entitlements.restore()).toBe(
      expectedResult
    )
  })

  it('skips the password prompt when the purchase is already listed', async () => {
    const syncPurchases = jest.fn()
    const { entitlements } = createFixture(
      { purchases: [PRO_PURCHASE] },
      { syncPurchases }
    )

    await entitlements.restore()

    expect(syncPurchases).not.toHaveBeenCalled()
  })

  it('is unavailable when the sync fails', async () => {
    const { entitlements } = createFixture(
      {},
      { syncPurchases: rejectStoreCall }
    )

    expect(await entitlements.restore()).toBe('unavailable')
  })
})

describe('isPro', () => {
  it.each<[boolean | null, string, Partial<FakeState>]>([
    [false, 'without a purchase', {}],
    [
      false,
      'for a purchase that needs a sync',
      { unsyncedPurchases: [PRO_PURCHASE] }
    ],
    [
      false,
      'for a pending payment',
      { purchases: [{ ...PRO_PURCHASE, isPending: true }] }
    ],
    [
      false,
      'for another product',
      { purchases: [{ ...PRO_PURCHASE, productId: 'other' }] }
    ],
    [
      false,
      'after a refund',
      { purchases: [PRO_PURCHASE], apiStatus: 'invalid' }
    ],
    [
      true,
      'for a second purchase after a refund',
      { purchases: [{ ...PRO_PURCHASE, token: 'refunded' }, PRO_PURCHASE] }
    ],
    [null, 'offline', { isOnline: false }],
    [
      null,
      'during an API outage',
      { purchases: [PRO_PURCHASE], apiStatus: 'unreachable' }
    ]
  ])('is %s %s', async (expectedResult, _description, state) => {
    expect(await createFixture(state).entitlements.isPro()).toBe(expectedResult)
  })

  it('is null when the store fails', async () => {
    const { entitlements } = createFixture(
      {},
      { listPurchases: rejectStoreCall }
    )

    expect(await entitlements.isPro()).toBeNull()
  })

  it('verifies a valid purchase once per launch', async () => {
    const { entitlements, state } = createFixture({ purchases: [PRO_PURCHASE] })

    await entitlements.isPro()
    await entitlements.isPro()

    expect(state.verificationCount).toBe(1)
  })
})

describe('getProPrice', () => {
  it('returns the localised price', async () => {
    expect(await createFixture().entitlements.getProPrice()).toBe('9,99 €')
  })

  it('is null when the store fails', async () => {
    const { entitlements } = createFixture({}, { getPrice: rejectStoreCall })

    expect(await entitlements.getProPrice()).toBeNull()
  })
})

it('notifies a listener of store changes until it unsubscribes', () => {
  const { entitlements, emitChange } = createFixture()
  const listener = jest.fn()

  const unsubscribe = entitlements.subscribe(listener)
  emitChange()
  unsubscribe()
  emitChange()

  expect(listener).toHaveBeenCalledTimes(1)
})

it('reports purchases as unavailable in a build without the native module', async () => {
  const entitlements = createStoreEntitlements({
    billingModule: null,
    api: { verifyPurchase: async () => 'valid' },
    networkStatus: { isOnline: async () => true }
  })

  expect(await entitlements.purchasePro()).toBe('unavailable')
  expect(await entitlements.restore()).toBe('unavailable')
  expect(await entitlements.isPro()).toBeNull()
  expect(await entitlements.getProPrice()).toBeNull()
})
