import type { FileSharing } from '@/services/file-sharing'
import type { PhotoPicker } from '@/services/photo-picker'

import { isDevFlagSet } from './dev-flags'
import { showDevPrompt } from '../fakes/dev-prompt'

function pickFile(): Promise<File | null> {
  return new Promise(resolve => {
    const input = document.createElement('input')
    input.type = 'file'
    input.onchange = () => resolve(input.files?.[0] ?? null)
    input.oncancel = () => resolve(null)
    input.click()
  })
}

export const browserPhotoPicker: PhotoPicker = {
  async pickPhoto(source) {
    const denialFlag =
      source === 'camera' ? 'dev.denyCamera' : 'dev.denyLibrary'
    if (isDevFlagSet(denialFlag)) return { status: 'denied' }
    const file = await pickFile()
    if (!file) return { status: 'cancelled' }
    return { status: 'picked', uri: URL.createObjectURL(file) }
  },
  async openSettings() {
    await showDevPrompt('System settings', ['Close'])
  }
}

export const browserFileSharing: FileSharing = {
  async shareText(text) {
    await showDevPrompt(text, ['Close'])
  },
  async shareFile({ name, mimeType, bytes }) {
    const link = document.createElement('a')
    link.href = URL.createObjectURL(
      new Blob([new Uint8Array(bytes)], { type: mimeType })
    )
    link.download = name
    link.click()
  },
  pickFile
}
