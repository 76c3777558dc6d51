import type { Point } from '@/data/shared/wall'

import { clampToRange } from './clamp'

export const MAGNIFIER_RADIUS_PT = 48
const MAGNIFIER_MARGIN_PT = MAGNIFIER_RADIUS_PT + 6
const MAGNIFIER_DISTANCE_PT = 104

/** Translates `point` by `to` minus `from`, so that it keeps its offset from the touch. */
export function applyDrag(point: Point, from: Point, to: Point): Point {
  'worklet'
  return { x: point.x + to.x - from.x, y: point.y + to.y - from.y }
}

/** Returns a view point above `touchPoint`, or beside it near the top of the view. */
export function getMagnifierCenter(
  touchPoint: Point,
  viewWidth: number
): Point {
  'worklet'
  const y = Math.max(touchPoint.y - MAGNIFIER_DISTANCE_PT, MAGNIFIER_MARGIN_PT)
  const rise = clampToRange(touchPoint.y - y, 0, MAGNIFIER_DISTANCE_PT)
  const sideOffset = Math.sqrt(MAGNIFIER_DISTANCE_PT ** 2 - rise ** 2)
  const x =
    touchPoint.x + (touchPoint.x < viewWidth / 2 ? sideOffset : -sideOffset)
  return {
    x: clampToRange(x, MAGNIFIER_MARGIN_PT, viewWidth - MAGNIFIER_MARGIN_PT),
    y
  }
}
