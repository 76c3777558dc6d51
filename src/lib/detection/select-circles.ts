import { MAX_HOLD_COUNT } from '@/data/shared/limits'
import type { Circle, Corners, Size } from '@/data/shared/wall'
import { isPointInsideCorners } from '@/lib/geometry/corners'
import type { SlicedTask } from '@/lib/scheduling/sliced-task'

import type { Ellipse } from './ellipse'
import { getImageDistance, normalizeRadius } from './pixel-image'

export interface DetectionOptions {
  corners: Corners
  existingCircles: readonly Circle[]
}

function convertToCircle(ellipse: Ellipse, size: Size): Circle {
  const radiusPx =
    Math.hypot(ellipse.majorRadius, ellipse.minorRadius) / Math.SQRT2
  return {
    x: ellipse.x / size.width,
    y: ellipse.y / size.height,
    radius: normalizeRadius(radiusPx, size)
  }
}

/** True when either circle contains the centre of the other. */
function isSameHold(first: Circle, second: Circle, size: Size): boolean {
  return (
    getImageDistance(first, second, size) <=
    Math.max(first.radius, second.radius)
  )
}

/** Returns circles for the unmarked holds inside `corners`, up to the hold limit. */
export function* selectCircles(
  ellipses: Ellipse[],
  size: Size,
  { corners, existingCircles }: DetectionOptions
): SlicedTask<Circle[]> {
  const circles: Circle[] = []
  for (const [index, ellipse] of ellipses.entries()) {
    if (existingCircles.length + circles.length >= MAX_HOLD_COUNT) break

    const circle = convertToCircle(ellipse, size)
    const isMarked = existingCircles.some(existing =>
      isSameHold(circle, existing, size)
    )
    if (!isMarked && isPointInsideCorners(corners, circle)) circles.push(circle)
    yield index / ellipses.length
  }
  return circles
}
