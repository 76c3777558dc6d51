import type { Hold, Point, WallGeometry } from '@/data/shared/wall'

import { createSurfaceProjection } from './wall-surface'

export interface SurfaceHold extends Hold {
  /** Metres from the wall's bottom left corner, with y pointing up. */
  positionM: Point
}

/** A wall and its holds in metres: the input of generation, grading and validation. */
export interface WallLayout extends WallGeometry {
  /** Sorted by height, lowest first. */
  holds: SurfaceHold[]
  holdsById: Map<string, SurfaceHold>
}

export function createWallLayout(
  wall: WallGeometry,
  holds: Hold[]
): WallLayout {
  const projectToSurface = createSurfaceProjection(wall)
  const surfaceHolds = holds
    .map(hold => ({ ...hold, positionM: projectToSurface(hold) }))
    .sort((first, second) => first.positionM.y - second.positionM.y)
  return {
    corners: wall.corners,
    heightM: wall.heightM,
    widthM: wall.widthM,
    angleDeg: wall.angleDeg,
    holds: surfaceHolds,
    holdsById: new Map(surfaceHolds.map(hold => [hold.id, hold]))
  }
}

/** Returns the holds that `references` name, without those absent from `holdsById`. */
export function resolveHolds(
  holdsById: ReadonlyMap<string, Hold>,
  references: { holdId: string }[]
): Hold[] {
  return references.flatMap(({ holdId }) => holdsById.get(holdId) ?? [])
}
