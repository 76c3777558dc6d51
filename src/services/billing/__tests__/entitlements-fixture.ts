import { PRO_PRODUCT_ID, type PurchaseStatus } from '@/data/shared/purchase'

import { ApiError } from '../../api/api-error'
import type {
  BillingModule,
  PurchaseFlowResult,
  StorePurchase
} from '../billing-module'
import { createStoreEntitlements } from '../store-entitlements'

export const PRO_PURCHASE: StorePurchase = {
  store: 'googlePlay',
  token: 'pro-token',
  productId: PRO_PRODUCT_ID,
  isPending: false
}

export interface FakeState {
  isOnline: boolean
  flowResult: PurchaseFlowResult
  purchases: StorePurchase[]
  /** Purchases that the store lists only after a sync. */
  unsyncedPurchases: StorePurchase[]
  apiStatus: PurchaseStatus | 'unreachable'
  verificationCount: number
  finishedTokens: string[]
}

export function createFixture(
  initialState: Partial<FakeState> = {},
  moduleOverrides: Partial<BillingModule> = {}
) {
  const state: FakeState = {
    isOnline: true,
    flowResult: 'purchased',
    purchases: [],
    unsyncedPurchases: [],
    apiStatus: 'valid',
    verificationCount: 0,
    finishedTokens: [],
    ...initialState
  }
  const listeners = new Set<() => void>()
  const billingModule: BillingModule = {
    getPrice: async productId =>
      productId === PRO_PRODUCT_ID ? '9,99 €' : null,
    async launchPurchaseFlow() {
      if (state.flowResult === 'purchased') state.purchases.push(PRO_PURCHASE)
      return state.flowResult
    },
    listPurchases: async () => state.purchases,
    async syncPurchases() {
      state.purchases.push(...state.unsyncedPurchases)
    },
    async finishPurchase(token) {
      state.finishedTokens.push(token)
    },
    addListener(_eventName, listener) {
      listeners.add(listener)
      return { remove: () => listeners.delete(listener) }
    },
    ...moduleOverrides
  }
  const launchApp = () =>
    createStoreEntitlements({
      billingModule,
      networkStatus: { isOnline: async () => state.isOnline },
      api: {
        async verifyPurchase({ token }) {
          state.verificationCount += 1
          if (state.apiStatus === 'unreachable')
            throw new ApiError('unreachable')
          return token === PRO_PURCHASE.token ? state.apiStatus : 'invalid'
        }
      }
    })
  const emitChange = () => listeners.forEach(listener => listener())
  return { state, entitlements: launchApp(), launchApp, emitChange }
}
