import { z } from 'zod'

import { getWallSettingKey, type Setting } from './settings-store'

/** The photo of the wall's last upload. A replaced photo has another URI. */
export function getSharedImageUriSetting(
  wallId: string
): Setting<string | null> {
  return {
    key: getWallSettingKey(wallId, 'sharedImageUri'),
    schema: z.string().nullable(),
    defaultValue: null
  }
}
