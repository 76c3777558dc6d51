import { z } from 'zod'

import { ascentValuesSchema } from './ascent'
import { MAX_HOLD_COUNT, MAX_NAME_LENGTH } from './limits'
import { portableWallSchema } from './portable-wall'
import { problemValuesSchema } from './problem'
import { type Tag, tagNameSchema } from './tag'
import {
  holdSchema,
  nameSchema,
  rectSchema,
  WALL_STATUSES,
  WIZARD_STEPS
} from './wall'

export const BACKUP_FORMAT = 'spraysmith-backup'
export const BACKUP_VERSION = 1
export const MANIFEST_ENTRY_NAME = 'manifest.json'

const MAX_DATE_MS = 8.64e15
const timestampSchema = z.int().min(0).max(MAX_DATE_MS)

/** The part of the manifest that no version may change. */
export const manifestHeaderSchema = z.object({
  format: z.literal(BACKUP_FORMAT),
  version: z.int().min(1)
})

const entryReferenceSchema = z.object({ name: z.string(), crc32: z.int() })
export type EntryReference = z.infer<typeof entryReferenceSchema>

const wallEntriesSchema = z.object({
  wall: entryReferenceSchema,
  photo: entryReferenceSchema.nullable(),
  sourcePhoto: entryReferenceSchema.nullable(),
  problemPages: z.array(entryReferenceSchema)
})
export type WallEntries = z.infer<typeof wallEntriesSchema>

export const manifestSchema = manifestHeaderSchema.extend({
  createdAt: timestampSchema,
  tags: entryReferenceSchema,
  walls: z.array(wallEntriesSchema)
})
export type Manifest = z.infer<typeof manifestSchema>

export const backupTagsSchema = z.array(
  z.object({ id: z.string(), name: tagNameSchema })
)

export const problemPageSchema = z.array(
  problemValuesSchema.extend({
    id: z.string(),
    name: nameSchema,
    createdAt: timestampSchema,
    updatedAt: timestampSchema,
    ascents: z.array(ascentValuesSchema.extend({ createdAt: timestampSchema }))
  })
)
/** A wall edit may have made the problem invalid to save. */
export type BackupProblem = z.infer<typeof problemPageSchema>[number]

const sourcePhotoSchema = portableWallSchema
  .pick({ imageW: true, imageH: true })
  .extend({ crop: rectSchema })

/** Wider than portableWallSchema: it accepts unfinished walls and removed holds. */
export const wallEntrySchema = portableWallSchema.extend({
  id: z.string(),
  name: z.string().max(MAX_NAME_LENGTH),
  status: z.enum(WALL_STATUSES),
  wizardStep: z.enum(WIZARD_STEPS),
  sourcePhoto: sourcePhotoSchema.nullable(),
  createdAt: timestampSchema,
  holds: z
    .array(holdSchema.extend({ deletedAt: timestampSchema.nullable() }))
    .refine(
      holds =>
        holds.filter(hold => hold.deletedAt === null).length <= MAX_HOLD_COUNT
    ),
  problemDrafts: z.array(
    z.object({
      problemId: z.string().nullable(),
      values: problemValuesSchema,
      updatedAt: timestampSchema
    })
  )
})
export type WallEntry = z.infer<typeof wallEntrySchema>

export interface BackupWall extends WallEntry {
  problems: BackupProblem[]
}

export interface BackupItem {
  wall: BackupWall
  /** Null when the wall has no photo, or its file is missing. */
  jpegBytes: Uint8Array | null
  /** The uncropped photo of an unfinished wall. */
  sourceJpegBytes: Uint8Array | null
}

export interface Backup {
  createdAt: number
  tags: Tag[]
  items: BackupItem[]
}
