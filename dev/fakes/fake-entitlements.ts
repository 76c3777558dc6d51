import type { Entitlements } from '@/services/entitlements'
import type { NetworkStatus } from '@/services/network-status'
import type { SettingsStorage } from '@/services/settings-storage'

import { showDevPrompt } from './dev-prompt'

const PURCHASE_KEY = 'dev.proPurchased'
const RESULTS_BY_OPTION = {
  Grant: 'purchased',
  Refuse: 'refused',
  'Leave pending': 'pending',
  Cancel: 'cancelled'
} as const

/** A store whose payment sheet lets the developer choose the result. */
export function createFakeEntitlements(
  storage: SettingsStorage,
  networkStatus: NetworkStatus
): Entitlements {
  const isPurchased = (): boolean => storage.getString(PURCHASE_KEY) === 'true'
  return {
    async purchasePro() {
      if (!(await networkStatus.isOnline())) return 'offline'
      const option = await showDevPrompt('Test store', [
        'Grant',
        'Refuse',
        'Leave pending',
        'Cancel'
      ])
      if (option === 'Grant') storage.set(PURCHASE_KEY, 'true')
      return RESULTS_BY_OPTION[option]
    },
    async restore() {
      if (!(await networkStatus.isOnline())) return 'offline'
      return isPurchased() ? 'restored' : 'notPurchased'
    },
    isPro: async () =>
      (await networkStatus.isOnline()) ? isPurchased() : null,
    getProPrice: async () =>
      (await networkStatus.isOnline()) ? '€9.99' : null,
    // The fake's purchases change only through purchasePro.
    subscribe: () => () => {}
  }
}
