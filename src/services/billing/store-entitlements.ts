import { PRO_PRODUCT_ID } from '@/data/shared/purchase'

import type { BillingModule, StorePurchase } from './billing-module'
import type { ApiClient } from '../api/api-client'
import type {
  Entitlements,
  PurchaseResult,
  RestoreResult
} from '../entitlements'
import type { NetworkStatus } from '../network-status'

interface StoreEntitlementsOptions {
  billingModule: BillingModule | null
  api: Pick<ApiClient, 'verifyPurchase'>
  networkStatus: NetworkStatus
}

/** With several purchases, the first result in this order applies. */
const RESULT_PRECEDENCE: RestoreResult[] = ['restored', 'unverified', 'pending']

const UNAVAILABLE_ENTITLEMENTS: Entitlements = {
  purchasePro: async () => 'unavailable',
  restore: async () => 'unavailable',
  isPro: async () => null,
  getProPrice: async () => null,
  subscribe: () => () => {}
}

/** After a payment, any failure is `unverified`: the next launch or Restore retries it. */
function getPaidPurchaseResult(result: RestoreResult): PurchaseResult {
  if (result === 'restored') return 'purchased'
  return result === 'pending' ? 'pending' : 'unverified'
}

/** Returns a function that verifies the store account's Pro purchases and finishes the valid ones. */
function createPurchaseProcessor(
  billingModule: BillingModule,
  api: StoreEntitlementsOptions['api']
): () => Promise<RestoreResult> {
  // Android reports a change on every resume, which needs no second verification.
  const verifiedTokens = new Set<string>()

  async function processPurchase(
    purchase: StorePurchase
  ): Promise<RestoreResult> {
    if (purchase.isPending) return 'pending'
    if (!verifiedTokens.has(purchase.token)) {
      const status = await api.verifyPurchase(purchase).catch(() => null)
      if (status === null) return 'unverified'
      if (status === 'pending') return 'pending'
      if (status === 'invalid') return 'notPurchased'
      verifiedTokens.add(purchase.token)
    }
    // The user has paid, so a failure here grants Pro and is retried next time.
    await billingModule.finishPurchase(purchase.token).catch(() => null)
    return 'restored'
  }

  return async () => {
    const purchases = await billingModule.listPurchases().catch(() => null)
    if (!purchases) return 'unavailable'
    const results = await Promise.all(
      purchases
        .filter(purchase => purchase.productId === PRO_PRODUCT_ID)
        .map(processPurchase)
    )
    return (
      RESULT_PRECEDENCE.find(result => results.includes(result)) ??
      'notPurchased'
    )
  }
}

export function createStoreEntitlements({
  billingModule,
  api,
  networkStatus
}: StoreEntitlementsOptions): Entitlements {
  if (!billingModule) return UNAVAILABLE_ENTITLEMENTS
  const processPurchases = createPurchaseProcessor(billingModule, api)

  return {
    async purchasePro() {
      if (!(await networkStatus.isOnline())) return 'offline'
      const flowResult = await billingModule
        .launchPurchaseFlow(PRO_PRODUCT_ID)
        .catch(() => 'unavailable' as const)
      if (flowResult !== 'purchased' && flowResult !== 'alreadyOwned') {
        return flowResult
      }
      return getPaidPurchaseResult(await processPurchases())
    },
    async restore() {
      if (!(await networkStatus.isOnline())) return 'offline'
      const result = await processPurchases()
      if (result !== 'notPurchased') return result
      // Syncing asks for a password, so it runs only when no purchase is listed.
      return billingModule
        .syncPurchases()
        .then(processPurchases, () => 'unavailable')
    },
    async isPro() {
      if (!(await networkStatus.isOnline())) return null
      const result = await processPurchases()
      if (result === 'unverified' || result === 'unavailable') return null
      return result === 'restored'
    },
    getProPrice: () => billingModule.getPrice(PRO_PRODUCT_ID).catch(() => null),
    subscribe(listener) {
      const subscription = billingModule.addListener(
        'onPurchasesChange',
        listener
      )
      return () => subscription.remove()
    }
  }
}
