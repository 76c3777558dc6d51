import { requestCameraPermissionsAsync } from 'expo-image-picker'
import { openSettings } from 'expo-linking'
import {
  type ImagePickerResponse,
  launchCamera,
  launchImageLibrary
} from 'react-native-image-picker'

export type PhotoSource = 'camera' | 'library'

export type PhotoPickResult =
  | { status: 'picked'; uri: string }
  | { status: 'cancelled' | 'denied' | 'unavailable' }

export interface PhotoPicker {
  pickPhoto(source: PhotoSource): Promise<PhotoPickResult>
  openSettings(): Promise<void>
}

function convertResponse(response: ImagePickerResponse): PhotoPickResult {
  if (response.didCancel) return { status: 'cancelled' }
  if (response.errorCode === 'permission') return { status: 'denied' }
  const uri = response.assets?.[0]?.uri
  return uri ? { status: 'picked', uri } : { status: 'unavailable' }
}

export const devicePhotoPicker: PhotoPicker = {
  async pickPhoto(source) {
    if (source === 'library') {
      return convertResponse(await launchImageLibrary({ mediaType: 'photo' }))
    }
    // launchCamera does not report a denied permission on either platform.
    const { granted } = await requestCameraPermissionsAsync()
    if (!granted) return { status: 'denied' }
    return convertResponse(await launchCamera({ mediaType: 'photo' }))
  },
  openSettings
}
