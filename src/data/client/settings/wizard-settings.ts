import { z } from 'zod'

import { cornersSchema, rectSchema, type SourcePhoto } from '@/data/shared/wall'
import type { Framing } from '@/lib/geometry/framing'
import {
  type AttributesForm,
  attributesFormSchema
} from '@/lib/wall-form/attributes-form'

import { getWallSettingKey, type Setting } from './settings-store'

// A step's input can be invalid until Next accepts it, so it is kept outside the database.

const framingSchema = z.object({
  crop: rectSchema,
  corners: cornersSchema
})

/** The key names the source photo, so that a new photo starts without a framing. */
export function getDraftFramingSetting(
  wallId: string,
  { imageUri }: SourcePhoto
): Setting<Framing | null> {
  return {
    key: getWallSettingKey(wallId, `draftFraming.${imageUri}`),
    schema: framingSchema.nullable(),
    defaultValue: null
  }
}

export function getDraftAttributesSetting(
  wallId: string
): Setting<AttributesForm | null> {
  return {
    key: getWallSettingKey(wallId, 'draftAttributes'),
    schema: attributesFormSchema.nullable(),
    defaultValue: null
  }
}
