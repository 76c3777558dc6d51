import {
  type PortableWall,
  portableWallSchema
} from '@/data/shared/portable-wall'
import type { WallPhoto } from '@/data/shared/wall'
import { validateCorners } from '@/lib/geometry/corners'

import { insertRows } from './insert-rows'
import type { MutationContext } from '../data-store'
import { holds, walls } from '../schema'

/** Inserts a finished wall under new ids, and returns the wall's id. */
export function insertWall(
  { database, nowMs, createId }: MutationContext,
  wall: PortableWall,
  photo: WallPhoto
): string {
  const { holds: wallHolds, ...fields } = portableWallSchema.parse(wall)
  const cornersError = validateCorners(fields.corners)
  if (cornersError) throw new Error(`wall.corners is ${cornersError}`)

  const wallId = createId()
  database
    .insert(walls)
    .values({
      ...fields,
      ...photo,
      id: wallId,
      status: 'ready',
      wizardStep: 'holds',
      createdAt: nowMs
    })
    .run()
  insertRows(
    database,
    holds,
    wallHolds.map(hold => ({ ...hold, id: createId(), wallId }))
  )
  return wallId
}
