import { and, desc, eq, getTableColumns, isNull } from 'drizzle-orm'

import type { Wall } from '@/data/shared/wall'
import type { Database } from '@/services/database'

import { holds, problems, walls } from '../schema'

export interface WallSummary extends Wall {
  holdCount: number
  problemCount: number
}

export function findWall(database: Database, wallId: string): Wall | null {
  return database.select().from(walls).where(eq(walls.id, wallId)).get() ?? null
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
