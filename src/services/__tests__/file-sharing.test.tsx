import { getDocumentAsync } from 'expo-document-picker'
import { File } from 'expo-file-system'
import { shareAsync } from 'expo-sharing'

import { deviceFileSharing } from '../file-sharing'

async function shareFile(name: string) {
  await deviceFileSharing.shareFile({
    name,
    mimeType: 'application/zip',
    bytes: new Uint8Array([1, 2, 3])
  })
  return new File(jest.mocked(shareAsync).mock.lastCall![0])
}

it('passes a file with the given bytes to the share sheet', async () => {
  const file = await shareFile('backup.zip')

  expect([...(await file.bytes())]).toEqual([1, 2, 3])
})

it('deletes the previous export', async () => {
  const previousFile = await shareFile('monday.zip')

  await shareFile('tuesday.zip')

  expect(previousFile.exists).toBe(false)
})

it('resolves to null when the document picker is cancelled', async () => {
  jest
    .mocked(getDocumentAsync)
    .mockResolvedValue({ canceled: true, assets: null })

  expect(await deviceFileSharing.pickFile()).toBeNull()
})
