import { act, configure, render } from '@testing-library/react-native'
import { drizzle } from 'drizzle-orm/sql-js'

import { App } from '@/app/app'
import type { DataStore } from '@/data/client/data-store'
import { createApiClient } from '@/services/api/api-client'
import { DeviceDatePicker } from '@/services/date-picker'
import { timerScheduler } from '@/services/scheduler'
import type { Services } from '@/services/services'

import {
  createMemoryImageStorage,
  createMemorySecureStorage,
  createMemorySettingsStorage
} from './memory-storage'
import { createSqlJsClient, createTestClock, createTestStore } from './store'

// On a busy machine, the first render of a screen exceeds the default of 1 s.
configure({ asyncUtilTimeout: 10_000 })

export const offlineEntitlements: Services['entitlements'] = {
  purchasePro: async () => 'offline',
  restore: async () => 'offline',
  isPro: async () => null,
  getProPrice: async () => null,
  subscribe: () => () => {}
}

interface RenderOptions {
  seedDatabase?: (store: DataStore) => unknown
  services?: Partial<Services>
}

/** Renders the whole app on in-memory services, offline and past the disclaimer. */
export async function renderApp(
  options: RenderOptions = {}
): Promise<Services> {
  const client = await createSqlJsClient()
  options.seedDatabase?.(await createTestStore(client))

  const secureStorage = createMemorySecureStorage()
  const networkStatus = { isOnline: async () => false }
  const services: Services = {
    openDatabase: () => drizzle(client),
    settingsStorage: createMemorySettingsStorage({
      disclaimerAcknowledged: 'true'
    }),
    secureStorage,
    imageStorage: createMemoryImageStorage(),
    photoPicker: { pickPhoto: jest.fn(), openSettings: jest.fn() },
    DatePicker: DeviceDatePicker,
    fileSharing: {
      shareText: jest.fn(),
      shareFile: jest.fn(),
      pickFile: jest.fn()
    },
    networkStatus,
    api: createApiClient({
      baseUrl: 'http://127.0.0.1',
      secureStorage,
      networkStatus
    }),
    entitlements: { ...offlineEntitlements },
    crashReporter: { reportError: jest.fn(), addBreadcrumb: jest.fn() },
    clock: createTestClock(),
    scheduler: timerScheduler,
    ...options.services
  }
  render(<App services={services} />)
  // Waits for the database to open.
  await act(async () => {})
  return services
}
