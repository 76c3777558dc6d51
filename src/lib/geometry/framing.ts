import { MAX_HOLD_RADIUS } from '@/data/shared/limits'
import {
  type Circle,
  type Corners,
  FULL_IMAGE_RECT,
  type Point,
  type Rect
} from '@/data/shared/wall'

import { clampToRange } from './clamp'

/** A crop and the wall's corners inside it, both in fractions of the uncropped photo. */
export interface Framing {
  crop: Rect
  corners: Corners
}

export function mapCorners(
  corners: Corners,
  mapPoint: (point: Point) => Point
): Corners {
  'worklet'
  return {
    topLeft: mapPoint(corners.topLeft),
    topRight: mapPoint(corners.topRight),
    bottomRight: mapPoint(corners.bottomRight),
    bottomLeft: mapPoint(corners.bottomLeft)
  }
}

export function clampToRect({ x, y }: Point, rect: Rect): Point {
  'worklet'
  return {
    x: clampToRange(x, rect.x, rect.x + rect.width),
    y: clampToRange(y, rect.y, rect.y + rect.height)
  }
}

/** Absorbs the rounding error of a point that was converted between crops. */
const EDGE_TOLERANCE = 1e-9

export function isPointInsideRect(point: Point, rect: Rect): boolean {
  const { x, y } = clampToRect(point, rect)
  return Math.hypot(x - point.x, y - point.y) < EDGE_TOLERANCE
}

function convertToCrop(point: Point, crop: Rect): Point {
  return {
    x: (point.x - crop.x) / crop.width,
    y: (point.y - crop.y) / crop.height
  }
}

function convertFromCrop(point: Point, crop: Rect): Point {
  return { x: crop.x + point.x * crop.width, y: crop.y + point.y * crop.height }
}

/** Returns the corners in fractions of the cropped photo, as a wall stores them. */
export function getCroppedCorners({ crop, corners }: Framing): Corners {
  return mapCorners(corners, corner =>
    clampToRect(convertToCrop(corner, crop), FULL_IMAGE_RECT)
  )
}

/** The inverse of getCroppedCorners. */
export function createFraming(crop: Rect, croppedCorners: Corners): Framing {
  const corners = mapCorners(croppedCorners, corner =>
    convertFromCrop(corner, crop)
  )
  return { crop, corners }
}

/** Keeps each hold on the same pixels of the photo, and drops those outside `toCrop`. */
export function recropHolds<Target extends Circle>(
  holds: Target[],
  fromCrop: Rect,
  toCrop: Rect
): Target[] {
  return holds
    .map(hold => ({
      ...hold,
      ...convertToCrop(convertFromCrop(hold, fromCrop), toCrop),
      radius: Math.min(
        (hold.radius * fromCrop.width) / toCrop.width,
        MAX_HOLD_RADIUS
      )
    }))
    .filter(hold => isPointInsideRect(hold, FULL_IMAGE_RECT))
}
