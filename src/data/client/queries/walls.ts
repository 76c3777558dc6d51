import { and, count, desc, eq, getTableColumns, isNull } from 'drizzle-orm'

import type { Wall } from '@/data/shared/wall'
import type { Database } from '@/services/database'

import { ascents, holds, problems, walls } from '../schema'

export interface WallSummary extends Wall {
  holdCount: number
  problemCount: number
}

export function findWall(database: Database, wallId: string): Wall | null {
  return database.select().from(walls).where(eq(walls.id, wallId)).get() ?? null
}

/** Like findWall, for a wall that must exist. */
export function getWall(database: Database, wallId: string): Wall {
  const wall = findWall(database, wallId)
  if (!wall) throw new Error(`wallId ${wallId} does not exist`)
  return wall
}

export function countWallAscents(database: Database, wallId: string): number {
  const [{ ascentCount }] = database
    .select({ ascentCount: count() })
    .from(ascents)
    .innerJoin(problems, eq(problems.id, ascents.problemId))
    .where(eq(problems.wallId, wallId))
    .all()
  return ascentCount
}

/** Returns finished walls and drafts, newest first. */
export function listWallSummaries(database: Database): WallSummary[] {
  return database
    .select({
      ...getTableColumns(walls),
      holdCount: database.$count(
        holds,
        and(eq(holds.wallId, walls.id), isNull(holds.deletedAt))
      ),
      problemCount: database.$count(problems, eq(problems.wallId, walls.id))
    })
    .from(walls)
    .orderBy(desc(walls.createdAt), walls.id)
    .all()
}

export function listReferencedImageUris(database: Database): string[] {
  return database
    .select()
    .from(walls)
    .all()
    .flatMap(wall => [wall, wall.sourcePhoto])
    .flatMap(photo => [photo?.imageUri, photo?.thumbnailUri])
    .filter(uri => typeof uri === 'string')
}
