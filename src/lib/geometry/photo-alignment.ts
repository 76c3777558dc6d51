import type { GenRule } from '@/data/shared/gen-rule'
import {
  MAX_HOLD_COORDINATE,
  MAX_HOLD_RADIUS,
  MIN_HOLD_COORDINATE
} from '@/data/shared/limits'
import type { Circle, Point, Wall } from '@/data/shared/wall'

import { clampToRange } from './clamp'
import { getDistance } from './distance'
import {
  applyHomography,
  createHomography,
  invertHomography
} from './homography'

/** A photo's size, and the wall's corners in it. */
export type PhotoGeometry = Pick<Wall, 'imageW' | 'imageH' | 'corners'>

function getPixelDistance(
  from: Point,
  to: Point,
  { imageW, imageH }: PhotoGeometry
): number {
  return getDistance(
    { x: from.x * imageW, y: from.y * imageH },
    { x: to.x * imageW, y: to.y * imageH }
  )
}

/** Returns the wall's width over its height, as the photo shows them. */
export function getWallAspectRatio(photo: PhotoGeometry): number {
  const { topLeft, topRight, bottomRight, bottomLeft } = photo.corners
  const widthSum =
    getPixelDistance(topLeft, topRight, photo) +
    getPixelDistance(bottomLeft, bottomRight, photo)
  const heightSum =
    getPixelDistance(topLeft, bottomLeft, photo) +
    getPixelDistance(topRight, bottomRight, photo)
  return widthSum / heightSum
}

export function clampHoldPosition({ x, y }: Point): Point {
  return {
    x: clampToRange(x, MIN_HOLD_COORDINATE, MAX_HOLD_COORDINATE),
    y: clampToRange(y, MIN_HOLD_COORDINATE, MAX_HOLD_COORDINATE)
  }
}

export interface PhotoAlignment {
  /** Changes only a drawn path. */
  alignRule(rule: GenRule): GenRule
  alignHold<Target extends Circle>(hold: Target): Target
}

/** Maps one photo of a wall to another, through the wall's corners in each. */
export function createPhotoAlignment(
  from: PhotoGeometry,
  to: PhotoGeometry
): PhotoAlignment {
  const toUnitSquare = invertHomography(createHomography(from.corners))
  const fromUnitSquare = createHomography(to.corners)
  const projectPoint = (point: Point): Point =>
    applyHomography(fromUnitSquare, applyHomography(toUnitSquare, point))

  /** Perspective turns a circle into an ellipse, so this takes the mean of two radii. */
  function projectRadius({ x, y, radius }: Circle): number {
    const [horizontalPx, verticalPx] = [
      { x: x + radius, y },
      { x, y: y + (radius * from.imageW) / from.imageH }
    ].map(rimPoint =>
      getPixelDistance(projectPoint({ x, y }), projectPoint(rimPoint), to)
    )
    return (horizontalPx + verticalPx) / 2 / to.imageW
  }

  const alignPoint = (point: Point): Point =>
    clampHoldPosition(projectPoint(point))

  return {
    alignRule: rule =>
      rule.kind === 'path'
        ? { ...rule, payload: { points: rule.payload.points.map(alignPoint) } }
        : rule,
    alignHold: hold => ({
      ...hold,
      ...alignPoint(hold),
      radius: Math.min(projectRadius(hold), MAX_HOLD_RADIUS)
    })
  }
}
