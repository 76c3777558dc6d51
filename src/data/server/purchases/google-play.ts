import { SignJWT } from 'jose'
import { z } from 'zod'

import { PRO_PRODUCT_ID, type PurchaseStatus } from '@/data/shared/purchase'

import {
  parseStoreResponse,
  sendStoreRequest,
  STORE_TIMEOUT_MS
} from './store-request'
import type { GooglePlaySettings } from '../environment'

const OAUTH_SCOPE = 'https://www.googleapis.com/auth/androidpublisher'
const INVALID_TOKEN_STATUSES = [400, 404, 410]

const tokenResponseSchema = z.object({ access_token: z.string() })

const productPurchaseSchema = z.object({
  productLineItem: z.array(z.object({ productId: z.string() })),
  purchaseStateContext: z.object({
    purchaseState: z.enum(['PURCHASED', 'PENDING', 'CANCELLED'])
  })
})

const STATUSES_BY_PURCHASE_STATE = {
  PURCHASED: 'valid',
  PENDING: 'pending',
  CANCELLED: 'invalid'
} as const

async function requestAccessToken(
  settings: GooglePlaySettings,
  signal: AbortSignal
): Promise<string> {
  const assertion = await new SignJWT({ scope: OAUTH_SCOPE })
    .setProtectedHeader({ alg: 'RS256', typ: 'JWT' })
    .setIssuer(settings.GOOGLE_PLAY_CLIENT_EMAIL)
    .setAudience(settings.GOOGLE_PLAY_TOKEN_URL)
    .setIssuedAt()
    .setExpirationTime('5m')
    .sign(settings.GOOGLE_PLAY_PRIVATE_KEY)
  const response = await sendStoreRequest(settings.GOOGLE_PLAY_TOKEN_URL, {
    method: 'POST',
    body: new URLSearchParams({
      grant_type: 'urn:ietf:params:oauth:grant-type:jwt-bearer',
      assertion
    }),
    signal
  })
  return parseStoreResponse(response, tokenResponseSchema).access_token
}

export async function verifyGooglePlayPurchase(
  settings: GooglePlaySettings,
  purchaseToken: string
): Promise<PurchaseStatus> {
  const signal = AbortSignal.timeout(STORE_TIMEOUT_MS)
  const accessToken = await requestAccessToken(settings, signal)
  const applicationUrl = `${settings.GOOGLE_PLAY_API_URL}/androidpublisher/v3/applications/${settings.GOOGLE_PLAY_PACKAGE_NAME}`
  const response = await sendStoreRequest(
    `${applicationUrl}/purchases/productsv2/tokens/${purchaseToken}`,
    { headers: { authorization: `Bearer ${accessToken}` }, signal }
  )
  // A wrong package name also gets 404, and must not revoke every user's Pro.
  const isTokenInvalid =
    INVALID_TOKEN_STATUSES.includes(response.status) &&
    !response.body.includes('applicationNotFound')
  if (isTokenInvalid) return 'invalid'

  const { productLineItem, purchaseStateContext } = parseStoreResponse(
    response,
    productPurchaseSchema
  )
  return productLineItem.some(item => item.productId === PRO_PRODUCT_ID)
    ? STATUSES_BY_PURCHASE_STATE[purchaseStateContext.purchaseState]
    : 'invalid'
}
