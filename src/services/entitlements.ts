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
  /**
   * Resolves to null when the answer is unknown, as it is offline. It also
   * completes unverified purchases, so the app calls it at every launch.
   */
  isPro(): Promise<boolean | null>
  /** Resolves to the store's localised price, or null when it is unavailable. */
  getProPrice(): Promise<string | null>
  /**
   * Calls `listener` when isPro may have changed outside purchasePro and
   * restore, as when a pending payment completes. Returns the unsubscribe function.
   */
  subscribe(listener: () => void): () => void
}
