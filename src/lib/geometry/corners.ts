import type { Corners, Point } from '@/data/shared/wall'

import { getDistance } from './distance'

/** Fractions of the image size and of the image area. */
const MIN_EDGE_LENGTH = 0.05
const MIN_CORNER_AREA = 0.005

export type CornersError = 'CROSSED' | 'COLLAPSED'

/** Returns the corners clockwise from the top left. */
export function listCorners(corners: Corners): Point[] {
  'worklet'
  return [
    corners.topLeft,
    corners.topRight,
    corners.bottomRight,
    corners.bottomLeft
  ]
}

/** Positive when from → to → point turns clockwise, with y pointing down. */
function getCrossProduct(from: Point, to: Point, point: Point): number {
  return (
    (to.x - from.x) * (point.y - from.y) - (to.y - from.y) * (point.x - from.x)
  )
}

/** Returns null when `corners` is a convex, clockwise quadrilateral. */
export function validateCorners(corners: Corners): CornersError | null {
  const points = listCorners(corners)
  const edgeLengths = points.map((point, index) =>
    getDistance(point, points[(index + 1) % 4])
  )
  const cornerAreas = points.map((point, index) =>
    getCrossProduct(point, points[(index + 1) % 4], points[(index + 2) % 4])
  )
  if (Math.min(...edgeLengths) < MIN_EDGE_LENGTH) return 'COLLAPSED'
  if (Math.min(...cornerAreas) < 0) return 'CROSSED'
  if (Math.min(...cornerAreas) < MIN_CORNER_AREA) return 'COLLAPSED'
  return null
}

export function isPointInsideCorners(corners: Corners, point: Point): boolean {
  const points = listCorners(corners)
  return points.every(
    (corner, index) =>
      getCrossProduct(corner, points[(index + 1) % 4], point) >= 0
  )
}
