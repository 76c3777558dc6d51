import type { Scheduler } from '@/lib/scheduling/sliced-task'

import type { ApiClient } from './api/api-client'
import type { Clock } from './clock'
import type { CrashReporter } from './crash-reporter'
import type { Database } from './database'
import type { DatePicker } from './date-picker'
import type { Entitlements } from './entitlements'
import type { FileSharing } from './file-sharing'
import type { ImageStorage } from './image-storage'
import type { NetworkStatus } from './network-status'
import type { PhotoPicker } from './photo-picker'
import type { SecureStorage } from './secure-storage'
import type { SettingsStorage } from './settings-storage'

/** Everything that an entry point or a test can replace. */
export interface Services {
  openDatabase(): Database
  settingsStorage: SettingsStorage
  secureStorage: SecureStorage
  imageStorage: ImageStorage
  photoPicker: PhotoPicker
  DatePicker: DatePicker
  fileSharing: FileSharing
  networkStatus: NetworkStatus
  api: ApiClient
  entitlements: Entitlements
  crashReporter: CrashReporter
  clock: Clock
  scheduler: Scheduler
}
