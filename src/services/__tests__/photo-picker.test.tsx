import { File, Paths } from 'expo-file-system'
import {
  type PermissionResponse,
  requestCameraPermissionsAsync
} from 'expo-image-picker'
import { launchImageLibrary } from 'react-native-image-picker'

import { createDeviceImageFiles } from '../image-files'
import { createDevicePhotoPicker } from '../photo-picker'

const imageFiles = createDeviceImageFiles()
const photoPicker = createDevicePhotoPicker(imageFiles)

afterEach(() => imageFiles.listImages().forEach(imageFiles.deleteImage))

function writeTemporaryCopy(name: string) {
  const file = new File(Paths.cache, `rn_image_picker_lib_temp_${name}.jpg`)
  file.write(new Uint8Array([1]))
  return file
}

function pickFromLibrary({ uri }: File) {
  jest.mocked(launchImageLibrary).mockResolvedValue({ assets: [{ uri }] })
  return photoPicker.pickPhoto('library')
}

it('lists the picked photo among the images that the cleanup checks', async () => {
  const result = await pickFromLibrary(writeTemporaryCopy('reported'))

  const [imageUri] = imageFiles.listImages()
  expect(result).toEqual({
    status: 'picked',
    uri: imageFiles.resolveUri(imageUri)
  })
})

it('leaves no copy of the photo in the cache', async () => {
  writeTemporaryCopy('unreported')

  await pickFromLibrary(writeTemporaryCopy('reported'))

  expect(Paths.cache.list()).toEqual([])
})

it.each([
  ['cancelled', { didCancel: true }],
  ['denied', { errorCode: 'permission' as const }],
  ['unavailable', { errorCode: 'others' as const }]
])('reports %s for the response %j', async (status, response) => {
  jest.mocked(launchImageLibrary).mockResolvedValue(response)

  expect(await photoPicker.pickPhoto('library')).toEqual({ status })
})

it('reports a denied camera permission', async () => {
  jest
    .mocked(requestCameraPermissionsAsync)
    .mockResolvedValue({ granted: false } as PermissionResponse)

  expect(await photoPicker.pickPhoto('camera')).toEqual({ status: 'denied' })
})
