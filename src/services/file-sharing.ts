import { getDocumentAsync } from 'expo-document-picker'
import { Directory, File, Paths } from 'expo-file-system'
import { shareAsync } from 'expo-sharing'
import { Share } from 'react-native'

export interface SharedFile {
  name: string
  mimeType: string
  bytes: Uint8Array
}

export interface FileSharing {
  shareText(text: string): Promise<void>
  shareFile(file: SharedFile): Promise<void>
  /** Resolves to null when the user cancels. `size` is known before the file is read. */
  pickFile(): Promise<Pick<Blob, 'size' | 'arrayBuffer'> | null>
}

/** An export is deleted only by the next one: the receiving app may read it after the share sheet closes. */
function resetExportDirectory(): Directory {
  const directory = new Directory(Paths.cache, 'exports')
  if (directory.exists) directory.delete()
  directory.create()
  return directory
}

export const deviceFileSharing: FileSharing = {
  async shareText(text) {
    await Share.share({ message: text })
  },
  async shareFile({ name, mimeType, bytes }) {
    const file = new File(resetExportDirectory(), name)
    file.create()
    file.write(bytes)
    await shareAsync(file.uri, { mimeType })
  },
  async pickFile() {
    const result = await getDocumentAsync()
    return result.canceled ? null : new File(result.assets[0].uri)
  }
}
