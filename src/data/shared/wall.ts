import { z } from 'zod'

import {
  MAX_ANGLE_DEG,
  MAX_DIFFICULTY,
  MAX_HEIGHT_M,
  MAX_HOLD_COORDINATE,
  MAX_HOLD_RADIUS,
  MAX_NAME_LENGTH,
  MAX_WIDTH_M,
  MIN_ANGLE_DEG,
  MIN_DIFFICULTY,
  MIN_HEIGHT_M,
  MIN_HOLD_COORDINATE,
  MIN_WIDTH_M
} from './limits'

export const WALL_TYPES = ['home', 'spray', 'board', 'training'] as const

export const WALL_STATUSES = ['draft', 'ready'] as const

export const WIZARD_STEPS = [
  'tips',
  'photo',
  'crop',
  'attributes',
  'holds'
] as const
export type WizardStep = (typeof WIZARD_STEPS)[number]

export const HOLD_TYPES = ['any', 'foot'] as const

export const pointSchema = z.object({ x: z.number(), y: z.number() })
/** Unless stated otherwise, fractions of the stored image with y = 0 at the top. */
export type Point = z.infer<typeof pointSchema>

export const cornersSchema = z.object({
  topLeft: pointSchema,
  topRight: pointSchema,
  bottomRight: pointSchema,
  bottomLeft: pointSchema
})
export type Corners = z.infer<typeof cornersSchema>

export const FULL_IMAGE_CORNERS: Corners = {
  topLeft: { x: 0, y: 0 },
  topRight: { x: 1, y: 0 },
  bottomRight: { x: 1, y: 1 },
  bottomLeft: { x: 0, y: 1 }
}

export interface Size {
  width: number
  height: number
}

export const rectSchema = pointSchema.extend({
  width: z.number(),
  height: z.number()
})
export type Rect = z.infer<typeof rectSchema>

export const FULL_IMAGE_RECT: Rect = { x: 0, y: 0, width: 1, height: 1 }

export interface Circle extends Point {
  /** A fraction of the image width. */
  radius: number
}

export const nameSchema = z.string().trim().min(1).max(MAX_NAME_LENGTH)
export const difficultySchema = z.int().min(MIN_DIFFICULTY).max(MAX_DIFFICULTY)

const coordinateSchema = z
  .number()
  .min(MIN_HOLD_COORDINATE)
  .max(MAX_HOLD_COORDINATE)

export const holdSchema = z.object({
  id: z.string(),
  x: coordinateSchema,
  y: coordinateSchema,
  radius: z.number().positive().max(MAX_HOLD_RADIUS),
  difficulty: difficultySchema,
  defaultType: z.enum(HOLD_TYPES).nullable()
})
export type Hold = z.infer<typeof holdSchema>

export const wallAttributesSchema = z.object({
  name: nameSchema,
  type: z.enum(WALL_TYPES),
  /** Measured along the climbing surface. */
  heightM: z.number().min(MIN_HEIGHT_M).max(MAX_HEIGHT_M),
  widthM: z.number().min(MIN_WIDTH_M).max(MAX_WIDTH_M),
  angleDeg: z.int().min(MIN_ANGLE_DEG).max(MAX_ANGLE_DEG)
})
export type WallAttributes = z.infer<typeof wallAttributesSchema>

/** The values that map image points to metres on the wall surface. */
export interface WallGeometry {
  corners: Corners
  heightM: number
  widthM: number
  angleDeg: number
}

/** URIs are relative to the document directory, and null until a draft has a photo. */
export interface WallPhoto {
  imageUri: string | null
  thumbnailUri: string | null
  imageW: number
  imageH: number
}

/** The uncropped photo that a draft keeps, so that it can be cropped again. */
export interface SourcePhoto extends WallPhoto {
  /** Fractions of the uncropped photo. */
  crop: Rect
}

export interface Wall extends WallAttributes, WallGeometry, WallPhoto {
  id: string
  status: (typeof WALL_STATUSES)[number]
  wizardStep: WizardStep
  sourcePhoto: SourcePhoto | null
  shareCode: string | null
  /** Milliseconds since the Unix epoch. */
  createdAt: number
}
