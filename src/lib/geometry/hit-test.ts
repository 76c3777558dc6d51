import type { Circle, Point, Size } from '@/data/shared/wall'

export const TAP_TOLERANCE_PT = 22

/**
 * Returns the smallest hold that contains `imagePoint`, otherwise the hold whose
 * edge is nearest within TAP_TOLERANCE_PT. `imageSize` is the zoomed size in points.
 */
export function findHoldAtPoint<Target extends Circle>(
  holds: readonly Target[],
  imagePoint: Point,
  imageSize: Size
): Target | null {
  'worklet'
  let smallestContaining: Target | null = null
  let nearest: Target | null = null
  let nearestDistance = TAP_TOLERANCE_PT

  for (const hold of holds) {
    const deltaX = (hold.x - imagePoint.x) * imageSize.width
    const radius = hold.radius * imageSize.width
    if (Math.abs(deltaX) > radius + TAP_TOLERANCE_PT) continue

    const deltaY = (hold.y - imagePoint.y) * imageSize.height
    const edgeDistance = Math.hypot(deltaX, deltaY) - radius
    if (edgeDistance <= 0) {
      if (!smallestContaining || hold.radius < smallestContaining.radius) {
        smallestContaining = hold
      }
    } else if (edgeDistance <= nearestDistance) {
      nearest = hold
      nearestDistance = edgeDistance
    }
  }
  return smallestContaining ?? nearest
}
