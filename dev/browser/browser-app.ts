import type { ReactElement } from 'react'

import { createApiClient } from '@/services/api/api-client'
import { systemClock } from '@/services/clock'
import { deviceNetworkStatus } from '@/services/network-status'
import { createImageStorage } from '@/services/photo-encoder'
import type { SecureStorage } from '@/services/secure-storage'
import { createSettingsStorage } from '@/services/settings-storage'

import { loadBrowserDatabase } from './database'
import { BrowserDatePicker } from './date-picker'
import { openFileCache } from './file-cache'
import { browserFileSharing, browserPhotoPicker } from './file-dialogs'
import { createBrowserImageFiles } from './image-files'
import { pausableScheduler } from './scheduler'
import { API_URL_KEY } from './storage-keys'
import { renderDevApp } from '../dev-app'
import { FAKE_SERVER_PORT } from '../server/port'

const secureStorage: SecureStorage = {
  getItem: async key => localStorage.getItem(key),
  setItem: async (key, value) => localStorage.setItem(key, value),
  deleteItem: async key => localStorage.removeItem(key)
}

export async function createBrowserApp(): Promise<ReactElement> {
  const files = await openFileCache()
  const database = await loadBrowserDatabase(files)
  const networkStatus = deviceNetworkStatus
  const baseUrl =
    localStorage.getItem(API_URL_KEY) ??
    `http://${location.hostname}:${FAKE_SERVER_PORT}`

  return renderDevApp(baseUrl, {
    openDatabase: () => database,
    settingsStorage: createSettingsStorage(),
    secureStorage,
    imageStorage: createImageStorage(createBrowserImageFiles(files)),
    photoPicker: browserPhotoPicker,
    DatePicker: BrowserDatePicker,
    fileSharing: browserFileSharing,
    networkStatus,
    api: createApiClient({ baseUrl, secureStorage, networkStatus }),
    clock: systemClock,
    scheduler: pausableScheduler
  })
}
