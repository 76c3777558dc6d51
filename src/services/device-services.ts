import { createApiClient } from './api/api-client'
import { systemClock } from './clock'
import { openDeviceDatabase } from './database'
import { DeviceDatePicker } from './date-picker'
import { deviceFileSharing } from './file-sharing'
import { createDeviceImageFiles } from './image-files'
import { deviceNetworkStatus } from './network-status'
import { createImageStorage } from './photo-encoder'
import { createDevicePhotoPicker } from './photo-picker'
import { timerScheduler } from './scheduler'
import { deviceSecureStorage } from './secure-storage'
import type { Services } from './services'
import { createSettingsStorage } from './settings-storage'

/** Returns the services that need no store account and no Bugsnag project. */
export function createDeviceServices(
  apiUrl: string
): Omit<Services, 'entitlements' | 'crashReporter'> {
  const imageFiles = createDeviceImageFiles()
  return {
    openDatabase: openDeviceDatabase,
    settingsStorage: createSettingsStorage(),
    secureStorage: deviceSecureStorage,
    imageStorage: createImageStorage(imageFiles),
    photoPicker: createDevicePhotoPicker(imageFiles),
    DatePicker: DeviceDatePicker,
    fileSharing: deviceFileSharing,
    networkStatus: deviceNetworkStatus,
    api: createApiClient({
      baseUrl: apiUrl,
      secureStorage: deviceSecureStorage,
      networkStatus: deviceNetworkStatus
    }),
    clock: systemClock,
    scheduler: timerScheduler
  }
}
