import { requireOptionalNativeModule } from 'expo'

import type { Purchase } from '@/data/shared/purchase'

export interface StorePurchase extends Purchase {
  productId: string
  /** Google Play lists a purchase before its payment completes. */
  isPending: boolean
}

export type PurchaseFlowResult =
  | 'purchased'
  | 'alreadyOwned'
  | 'pending'
  | 'cancelled'
  | 'refused'
  | 'offline'
  | 'unavailable'

/** The native module in modules/store-billing. A store failure rejects. */
export interface BillingModule {
  /** Resolves to null when the store does not sell `productId`. */
  getPrice(productId: string): Promise<string | null>
  /** Shows the store's payment sheet, and leaves the transaction unfinished. */
  launchPurchaseFlow(productId: string): Promise<PurchaseFlowResult>
  /** Lists what the store account owns, whether finished or not. */
  listPurchases(): Promise<StorePurchase[]>
  /** Refreshes that list. The App Store asks for the user's password. */
  syncPurchases(): Promise<void>
  /** Finishes or acknowledges the purchase, unless that is already done. */
  finishPurchase(token: string): Promise<void>
  addListener(
    eventName: 'onPurchasesChange',
    listener: () => void
  ): { remove(): void }
}

/** Returns null in a build that excludes the module from autolinking. */
export function loadBillingModule(): BillingModule | null {
  return requireOptionalNativeModule<BillingModule>('StoreBilling')
}
