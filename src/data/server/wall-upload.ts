import { ORPCError } from '@orpc/server'
import { createHash } from 'node:crypto'
import sharp from 'sharp'
import { z } from 'zod'

import { MAX_HOLD_COUNT, MAX_PHOTO_SIDE_PX } from '@/data/shared/limits'
import {
  type PortableWall,
  portableWallSchema
} from '@/data/shared/portable-wall'
import type { Size } from '@/data/shared/wall'
import { listCorners, validateCorners } from '@/lib/geometry/corners'

const JPEG_SIGNATURE = Buffer.from([0xff, 0xd8, 0xff])

/** Corners may lie outside the image, but huge values overflow the homography. */
const MAX_CORNER_MAGNITUDE = 100

export interface WallUpload {
  wall: PortableWall
  image: Buffer<ArrayBuffer>
  /** Equal for equal uploads, which identifies a retry. */
  contentHash: string
}

function hasValidCorners({ corners }: PortableWall): boolean {
  const isBounded = listCorners(corners).every(
    ({ x, y }) => Math.hypot(x, y) <= MAX_CORNER_MAGNITUDE
  )
  return isBounded && validateCorners(corners) === null
}

function hasUniqueHoldIds({ holds }: PortableWall): boolean {
  return new Set(holds.map(hold => hold.id)).size === holds.length
}

// zod validates every element before an array's length, so the length goes first.
const uploadedWallSchema = z
  .looseObject({ holds: z.array(z.unknown()).max(MAX_HOLD_COUNT) })
  .pipe(portableWallSchema)
  .refine(hasValidCorners, {
    path: ['corners'],
    error: 'Expected a convex, clockwise quadrilateral'
  })
  .refine(hasUniqueHoldIds, { path: ['holds'], error: 'Expected unique ids' })

function rejectUpload(message: string): never {
  throw new ORPCError('BAD_REQUEST', { message })
}

function parseWall(wallJson: string): PortableWall {
  try {
    return uploadedWallSchema.parse(JSON.parse(wallJson))
  } catch (error) {
    if (!(error instanceof z.ZodError)) rejectUpload('wall is not valid JSON')
    const [{ path, message }] = error.issues
    rejectUpload(`${['wall', ...path].join('.')}: ${message}`)
  }
}

/** Decodes the whole image, which detects truncation, and returns its upright size. */
async function decodeJpegSize(image: Buffer): Promise<Size> {
  // The signature check keeps uploads away from sharp's other decoders.
  if (!image.subarray(0, JPEG_SIGNATURE.length).equals(JPEG_SIGNATURE)) {
    rejectUpload('image is not a JPEG')
  }
  try {
    const decoder = sharp(image, { limitInputPixels: MAX_PHOTO_SIDE_PX ** 2 })
    const { autoOrient } = await decoder.metadata()
    await decoder.resize(1, 1, { fit: 'fill' }).raw().toBuffer()
    return autoOrient
  } catch {
    rejectUpload(`image is corrupt or larger than ${MAX_PHOTO_SIDE_PX} px`)
  }
}

/** Validates both parts of an upload, and rejects with BAD_REQUEST. */
export async function parseWallUpload(parts: {
  wall: string
  image: Blob
}): Promise<WallUpload> {
  const wall = parseWall(parts.wall)
  const image = Buffer.from(await parts.image.arrayBuffer())
  const { width, height } = await decodeJpegSize(image)
  if (width !== wall.imageW || height !== wall.imageH) {
    rejectUpload(
      `image is ${width} × ${height} px, but imageW × imageH is ${wall.imageW} × ${wall.imageH}`
    )
  }
  const contentHash = createHash('sha256')
    .update(JSON.stringify(wall))
    .update(image)
    .digest('hex')
  return { wall, image, contentHash }
}
