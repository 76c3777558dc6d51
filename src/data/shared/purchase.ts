import { z } from 'zod'

/** The non-consumable product, under the same id in both stores. */
export const PRO_PRODUCT_ID = 'spraysmith_pro'

export const purchaseSchema = z.object({
  store: z.enum(['appStore', 'googlePlay']),
  /**
   * An App Store transaction id or a Google Play purchase token. It becomes a
   * segment of the store API's URL, so it cannot start with a dot.
   */
  token: z.string().regex(/^[\w-][\w.-]{0,4095}$/)
})
export type Purchase = z.infer<typeof purchaseSchema>

/** `invalid` covers unknown, refunded and revoked purchases, and other products. */
export const purchaseStatusSchema = z.enum(['valid', 'pending', 'invalid'])
export type PurchaseStatus = z.infer<typeof purchaseStatusSchema>
