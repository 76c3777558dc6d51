import type { Point } from '@/data/shared/wall'

/** Returns `count` unit vectors at equal angles. */
export function listDirections(count: number): Point[] {
  return Array.from({ length: count }, (_, index) => {
    const angleRad = (2 * Math.PI * index) / count
    return { x: Math.cos(angleRad), y: Math.sin(angleRad) }
  })
}
