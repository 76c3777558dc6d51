import type { Point } from '@/data/shared/wall'

export function getDistance(from: Point, to: Point): number {
  'worklet'
  const deltaX = to.x - from.x
  const deltaY = to.y - from.y
  return Math.sqrt(deltaX * deltaX + deltaY * deltaY)
}
