import { z } from 'zod'

import { MAX_HOLD_COUNT, MAX_PHOTO_SIDE_PX, MIN_HOLD_COUNT } from './limits'
import { cornersSchema, holdSchema, wallAttributesSchema } from './wall'

const imageSideSchema = z.int().min(1).max(MAX_PHOTO_SIDE_PX)

export const portableWallSchema = wallAttributesSchema.extend({
  imageW: imageSideSchema,
  imageH: imageSideSchema,
  corners: cornersSchema,
  holds: z.array(holdSchema).min(MIN_HOLD_COUNT).max(MAX_HOLD_COUNT)
})
/** A finished wall without its device-specific values, as it is shared and imported. */
export type PortableWall = z.infer<typeof portableWallSchema>
