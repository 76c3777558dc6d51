import { decodeJwt, SignJWT } from 'jose'
import { z } from 'zod'

import { PRO_PRODUCT_ID, type PurchaseStatus } from '@/data/shared/purchase'

import {
  parseStoreResponse,
  sendStoreRequest,
  STORE_TIMEOUT_MS,
  type StoreResponse
} from './store-request'
import type { AppStoreSettings } from '../environment'

/** Production responds with 401 until the app's first release. */
const SANDBOX_FALLBACK_STATUSES = [401, 404]
const INVALID_TRANSACTION_STATUSES = [400, 404]

const responseSchema = z.object({ signedTransactionInfo: z.string() })

const transactionSchema = z.object({
  bundleId: z.string(),
  productId: z.string(),
  revocationDate: z.number().optional()
})

function signApiToken(settings: AppStoreSettings): Promise<string> {
  return new SignJWT({ bid: settings.APP_STORE_BUNDLE_ID })
    .setProtectedHeader({
      alg: 'ES256',
      kid: settings.APP_STORE_KEY_ID,
      typ: 'JWT'
    })
    .setIssuer(settings.APP_STORE_ISSUER_ID)
    .setAudience('appstoreconnect-v1')
    .setIssuedAt()
    .setExpirationTime('5m')
    .sign(settings.APP_STORE_PRIVATE_KEY)
}

/** Tries production and then the sandbox, which App Review and TestFlight use. */
async function requestTransaction(
  settings: AppStoreSettings,
  transactionId: string
): Promise<StoreResponse> {
  const path = `/inApps/v1/transactions/${transactionId}`
  const init = {
    headers: { authorization: `Bearer ${await signApiToken(settings)}` },
    signal: AbortSignal.timeout(STORE_TIMEOUT_MS)
  }
  const production = await sendStoreRequest(
    settings.APP_STORE_API_URL + path,
    init
  )
  if (!SANDBOX_FALLBACK_STATUSES.includes(production.status)) return production

  const sandbox = await sendStoreRequest(
    settings.APP_STORE_SANDBOX_API_URL + path,
    init
  )
  // After a 401, absence from the sandbox says nothing about production.
  return sandbox.status === 404 ? production : sandbox
}

export async function verifyAppStorePurchase(
  settings: AppStoreSettings,
  transactionId: string
): Promise<PurchaseStatus> {
  const response = await requestTransaction(settings, transactionId)
  if (INVALID_TRANSACTION_STATUSES.includes(response.status)) return 'invalid'

  // TLS authenticates Apple as the sender, so the JWS is only decoded.
  const { signedTransactionInfo } = parseStoreResponse(response, responseSchema)
  const transaction = transactionSchema.parse(decodeJwt(signedTransactionInfo))
  const isValid =
    transaction.bundleId === settings.APP_STORE_BUNDLE_ID &&
    transaction.productId === PRO_PRODUCT_ID &&
    transaction.revocationDate === undefined
  return isValid ? 'valid' : 'invalid'
}
