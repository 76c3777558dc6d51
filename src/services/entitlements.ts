export type PurchaseResult =
  | 'purchased'
  | 'cancelled'
  | 'refused'
  | 'pending'
  | 'offline'
  /** The store accepted the payment, but the API has not verified it yet. */
  | 'unverified'
  | 'unavailable'

export type RestoreResult =
  | 'restored'
  | 'notPurchased'
  | 'pending'
  | 'offline'
  | 'unverified'
  | 'unavailable'

export interface Entitlements {
  purchasePro(): Promise<PurchaseResult>
  restore(): Promise<RestoreResult>
  /** Resolves to null when the answer is unknown, as it is offline. */
  isPro(): Promise<boolean | null>
  /** Resolves to the store's localised price, or null when it is unavailable. */
  getProPrice(): Promise<string | null>
}
