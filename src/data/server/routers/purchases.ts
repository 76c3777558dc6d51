import { publicApi } from './procedures'
import { consumeRateLimits } from '../mutations/rate-limits'
import { verifyAppStorePurchase } from '../purchases/app-store'
import { verifyGooglePlayPurchase } from '../purchases/google-play'

export const verifyPurchase = publicApi.verifyPurchase.handler(
  async ({ context, input: { store, token }, errors }) => {
    await consumeRateLimits(context, [
      ['purchaseChecksPerAddress', context.clientAddress]
    ])
    const { appStore, googlePlay } = context.environment
    try {
      if (store === 'appStore' && appStore) {
        return { status: await verifyAppStorePurchase(appStore, token) }
      }
      if (store === 'googlePlay' && googlePlay) {
        return { status: await verifyGooglePlayPurchase(googlePlay, token) }
      }
    } catch (cause) {
      throw errors.SERVICE_UNAVAILABLE({
        message: `The request to store ${store} failed`,
        cause
      })
    }
    throw errors.SERVICE_UNAVAILABLE({
      message: `The server has no credentials for store ${store}`
    })
  }
)
