import type { Point } from '@/data/shared/wall'

import { clampToRange } from './clamp'

export const MAGNIFIER_RADIUS_PT = 48
const MAGNIFIER_MARGIN_PT = MAGNIFIER_RADIUS_PT + 6
const MAGNIFIER_DISTANCE_PT = 104

/** Moves `point` as far as the finger has moved, so that it never jumps to the finger. */
export function applyDrag(point: Point, from: Point, to: Point): Point {
  'worklet'
  return { x: point.x + to.x - from.x, y: point.y + to.y - from.y }
}

/** Returns a view point above the finger, which swings to its side near the top of the view. */
export function getMagnifierCenter(finger: Point, viewWidth: number): Point {
  'worklet'
  const y = Math.max(finger.y - MAGNIFIER_DISTANCE_PT, MAGNIFIER_MARGIN_PT)
  const rise = clampToRange(finger.y - y, 0, MAGNIFIER_DISTANCE_PT)
  const sideOffset = Math.sqrt(MAGNIFIER_DISTANCE_PT ** 2 - rise ** 2)
  const x = finger.x + (finger.x < viewWidth / 2 ? sideOffset : -sideOffset)
  return {
    x: clampToRange(x, MAGNIFIER_MARGIN_PT, viewWidth - MAGNIFIER_MARGIN_PT),
    y
  }
}
