import { screen } from '@testing-library/react-native'

import { createMemorySettingsStorage } from '@/test/memory-storage'
import { offlineEntitlements, renderApp } from '@/test/render-app'

it.each([
  ['keeps Pro when the store is unreachable', true, null, 'true'],
  ['removes Pro when the store reports no purchase', true, false, 'false'],
  ['grants Pro when the store reports a purchase', false, true, 'true']
])('%s at launch', async (_title, wasPro, storeAnswer, expectedValue) => {
  const settingsStorage = createMemorySettingsStorage({
    disclaimerAcknowledged: 'true',
    proUnlocked: String(wasPro)
  })
  const entitlements = {
    ...offlineEntitlements,
    isPro: async () => storeAnswer
  }

  await renderApp({ services: { settingsStorage, entitlements } })
  await screen.findByText('No wall yet')

  expect(settingsStorage.getString('proUnlocked')).toBe(expectedValue)
})
