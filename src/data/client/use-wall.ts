import type { Hold, Wall } from '@/data/shared/wall'
import { createWallLayout, type WallLayout } from '@/lib/geometry/wall-layout'

import { useDatabaseQuery } from './data-store-context'
import { listDeletedHolds, listHolds } from './queries/holds'
import { findWall } from './queries/walls'

export interface WallData {
  wall: Wall
  holds: Hold[]
  /** Removed holds that problems still use. */
  deletedHolds: Hold[]
  layout: WallLayout
}

/** Returns null once the wall has been deleted. */
export function useWall(wallId: string): WallData | null {
  const wall = useDatabaseQuery(findWall, wallId)
  const holds = useDatabaseQuery(listHolds, wallId)
  const deletedHolds = useDatabaseQuery(listDeletedHolds, wallId)
  return (
    wall && { wall, holds, deletedHolds, layout: createWallLayout(wall, holds) }
  )
}
