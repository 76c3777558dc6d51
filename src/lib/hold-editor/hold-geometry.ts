import { MAX_HOLD_RADIUS } from '@/data/shared/limits'
import type {
  Circle,
  Hold,
  Point,
  Rect,
  Size,
  WallPhoto
} from '@/data/shared/wall'
import { clampToRange } from '@/lib/geometry/clamp'
import { findHoldAtPoint } from '@/lib/geometry/hit-test'
import { clampHoldPosition } from '@/lib/geometry/photo-alignment'
import { getContentBounds } from '@/lib/geometry/viewport'

/** Fractions of the image width. */
export const FALLBACK_HOLD_RADIUS = 0.02
const MIN_HOLD_RADIUS = 0.002
/** The margin around the photo and its markers in the Pro editor, in image fractions. */
const EDITING_MARGIN = 0.1
/** Far below the usual tap tolerance, so that a hold can be marked beside a marker. */
const TOUCH_TOLERANCE_PT = 4

export function scaleHold(hold: Hold, scale: number): Hold {
  'worklet'
  const radius = clampToRange(
    hold.radius * scale,
    MIN_HOLD_RADIUS,
    MAX_HOLD_RADIUS
  )
  return { ...hold, radius }
}

/**
 * Returns the holds that intersect the segment between the image points `from`
 * and `to`. `imageSize` is the zoomed size in points.
 */
export function findSweptHolds(
  holds: Hold[],
  from: Point,
  to: Point,
  { width, height }: Size
): Hold[] {
  'worklet'
  const segmentX = (to.x - from.x) * width
  const segmentY = (to.y - from.y) * height
  const squaredLength = segmentX ** 2 + segmentY ** 2
  return holds.filter(hold => {
    const offsetX = (hold.x - from.x) * width
    const offsetY = (hold.y - from.y) * height
    const projection = offsetX * segmentX + offsetY * segmentY
    const fraction =
      squaredLength === 0 ? 0 : clampToRange(projection / squaredLength, 0, 1)
    const distance = Math.hypot(
      offsetX - fraction * segmentX,
      offsetY - fraction * segmentY
    )
    return distance <= hold.radius * width + TOUCH_TOLERANCE_PT
  })
}

/** Like findHoldAtPoint, with a tolerance of only TOUCH_TOLERANCE_PT. */
export function findTouchedHold(
  holds: Hold[],
  imagePoint: Point,
  imageSize: Size
): Hold | null {
  'worklet'
  const touchedHolds = findSweptHolds(holds, imagePoint, imagePoint, imageSize)
  return findHoldAtPoint(touchedHolds, imagePoint, imageSize)
}

/** Returns the area, in image fractions, in which the Pro editor can put a marker. */
export function getExtendedBounds(photo: WallPhoto, holds: Circle[]): Rect {
  const imageSize = { width: photo.imageW, height: photo.imageH }
  const { x, y, width, height } = getContentBounds(imageSize, holds)
  const start = clampHoldPosition({
    x: x - EDITING_MARGIN,
    y: y - EDITING_MARGIN
  })
  const end = clampHoldPosition({
    x: x + width + EDITING_MARGIN,
    y: y + height + EDITING_MARGIN
  })
  return { ...start, width: end.x - start.x, height: end.y - start.y }
}
