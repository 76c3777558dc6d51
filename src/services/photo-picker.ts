import { Paths } from 'expo-file-system'
import { requestCameraPermissionsAsync } from 'expo-image-picker'
import { openSettings } from 'expo-linking'
import {
  type ImagePickerResponse,
  launchCamera,
  launchImageLibrary
} from 'react-native-image-picker'

import type { ImageFiles } from './image-storage'

const ANDROID_COPY_PREFIX = 'rn_image_picker_lib_temp_'

export type PhotoSource = 'camera' | 'library'

export type PhotoPickResult =
  | { status: 'picked'; uri: string }
  | { status: 'cancelled' | 'denied' | 'unavailable' }

export interface PhotoPicker {
  pickPhoto(source: PhotoSource): Promise<PhotoPickResult>
  openSettings(): Promise<void>
}

async function launchPicker(source: PhotoSource): Promise<ImagePickerResponse> {
  if (source === 'library') return launchImageLibrary({ mediaType: 'photo' })
  // launchCamera does not report a denied permission on either platform.
  const { granted } = await requestCameraPermissionsAsync()
  return granted
    ? launchCamera({ mediaType: 'photo' })
    : { errorCode: 'permission' }
}

/** On Android, the picker copies a library photo twice and reports only one copy. */
function deleteUnreportedCopies(): void {
  for (const entry of Paths.cache.list()) {
    if (entry.name.startsWith(ANDROID_COPY_PREFIX)) entry.delete()
  }
}

/**
 * The picker's temporary copy can contain GPS data. It moves into `imageFiles`,
 * where no wall refers to it, so deleteUnreferencedImages deletes it.
 */
export function createDevicePhotoPicker(imageFiles: ImageFiles): PhotoPicker {
  return {
    async pickPhoto(source) {
      const { didCancel, errorCode, assets } = await launchPicker(source)
      if (didCancel) return { status: 'cancelled' }
      if (errorCode === 'permission') return { status: 'denied' }
      const temporaryUri = assets?.[0]?.uri
      if (!temporaryUri) return { status: 'unavailable' }

      const uri = imageFiles.resolveUri(
        await imageFiles.moveImage(temporaryUri)
      )
      deleteUnreportedCopies()
      return uri ? { status: 'picked', uri } : { status: 'unavailable' }
    },
    openSettings
  }
}
