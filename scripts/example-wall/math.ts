import type { Point } from '@/data/shared/wall'
import { clampToRange } from '@/lib/geometry/clamp'

/** x points right, y up, and z from the wall to the camera. */
export interface Vector extends Point {
  z: number
}

export function interpolateValue(
  from: number,
  to: number,
  ratio: number
): number {
  return from + (to - from) * ratio
}

/** Returns 0 where `value` is at or before `start`, and 1 at or beyond `end`. */
export function applySmoothstep(
  start: number,
  end: number,
  value: number
): number {
  const ratio = clampToRange((value - start) / (end - start), 0, 1)
  return ratio * ratio * (3 - 2 * ratio)
}

export function rotatePoint({ x, y }: Point, angleRad: number): Point {
  const cosine = Math.cos(angleRad)
  const sine = Math.sin(angleRad)
  return { x: x * cosine - y * sine, y: x * sine + y * cosine }
}

/** Returns the signed distance from the nearest multiple of `period`. */
export function getGridOffset(value: number, period: number): number {
  return value - Math.round(value / period) * period
}

/** Omits the overflow guards of `Math.hypot`, since it runs for every pixel. */
export function getLength(x: number, y: number, z = 0): number {
  return Math.sqrt(x * x + y * y + z * z)
}

export function createUnitVector(x: number, y: number, z: number): Vector {
  const length = getLength(x, y, z)
  return { x: x / length, y: y / length, z: z / length }
}
