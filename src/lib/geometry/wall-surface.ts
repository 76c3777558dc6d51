import type { Point, WallGeometry } from '@/data/shared/wall'

import {
  applyHomography,
  createHomography,
  invertHomography
} from './homography'

/**
 * Returns a function from image points to metres on the wall surface,
 * measured from the bottom left corner with y pointing up.
 */
export function createSurfaceProjection(
  wall: WallGeometry
): (imagePoint: Point) => Point {
  const imageToUnitSquare = invertHomography(createHomography(wall.corners))
  return imagePoint => {
    const { x, y } = applyHomography(imageToUnitSquare, imagePoint)
    return { x: x * wall.widthM, y: (1 - y) * wall.heightM }
  }
}
