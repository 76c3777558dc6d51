import type { BackupWall } from '@/data/shared/backup'
import {
  type PortableWall,
  portableWallSchema
} from '@/data/shared/portable-wall'
import type { SourcePhoto, WallPhoto } from '@/data/shared/wall'
import { remapIds } from '@/lib/backup/remap-ids'
import { validateCorners } from '@/lib/geometry/corners'

import { insertProblems } from './insert-problems'
import { insertRows } from './insert-rows'
import type { TransactionContext } from '../data-store'
import { holds, walls } from '../schema'

export interface WallPhotos extends WallPhoto {
  sourcePhoto?: SourcePhoto | null
}

/** Returns `wall` as a finished wall without problems. */
function expandPortableWall(wall: PortableWall, nowMs: number): BackupWall {
  return {
    ...portableWallSchema.parse(wall),
    id: '',
    status: 'ready',
    wizardStep: 'holds',
    sourcePhoto: null,
    createdAt: nowMs,
    holds: wall.holds.map(hold => ({ ...hold, deletedAt: null })),
    problems: [],
    problemDrafts: []
  }
}

/** Inserts a wall and everything on it under new ids, and returns the wall's id. */
export function insertWall(
  context: TransactionContext,
  wall: PortableWall | BackupWall,
  photos: WallPhotos,
  tagIdsByOldId: ReadonlyMap<string, string> = new Map()
): string {
  const cornersError = validateCorners(wall.corners)
  if (cornersError) throw new Error(`wall.corners is ${cornersError}`)

  const { database, nowMs, createId } = context
  const newWall = remapIds(
    'problems' in wall ? wall : expandPortableWall(wall, nowMs),
    createId,
    tagIdsByOldId
  )
  const {
    holds: wallHolds,
    problems,
    problemDrafts,
    sourcePhoto,
    ...fields
  } = newWall
  insertRows(database, walls, [{ ...fields, ...photos }])
  insertRows(
    database,
    holds,
    wallHolds.map(hold => ({ ...hold, wallId: newWall.id }))
  )
  insertProblems(context, newWall)
  return newWall.id
}
