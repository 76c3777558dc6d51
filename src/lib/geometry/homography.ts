import type { Corners, Point } from '@/data/shared/wall'

type Row = readonly [number, number, number]

/** A projective transform as a 3 × 3 matrix, defined up to scale. */
export type Homography = readonly [Row, Row, Row]

/** Returns the transform from the unit square (y = 0 at the top) to `corners`. */
export function createHomography(corners: Corners): Homography {
  const { topLeft, topRight, bottomRight, bottomLeft } = corners
  const right = { x: topRight.x - bottomRight.x, y: topRight.y - bottomRight.y }
  const bottom = {
    x: bottomLeft.x - bottomRight.x,
    y: bottomLeft.y - bottomRight.y
  }
  // Both components are zero for a parallelogram, which needs no perspective.
  const skew = {
    x: topLeft.x - topRight.x + bottomRight.x - bottomLeft.x,
    y: topLeft.y - topRight.y + bottomRight.y - bottomLeft.y
  }
  const determinant = right.x * bottom.y - bottom.x * right.y
  const perspectiveX = (skew.x * bottom.y - bottom.x * skew.y) / determinant
  const perspectiveY = (right.x * skew.y - skew.x * right.y) / determinant

  const createRow = (axis: 'x' | 'y'): Row => [
    topRight[axis] * (1 + perspectiveX) - topLeft[axis],
    bottomLeft[axis] * (1 + perspectiveY) - topLeft[axis],
    topLeft[axis]
  ]
  return [createRow('x'), createRow('y'), [perspectiveX, perspectiveY, 1]]
}

/** Returns the adjugate matrix, which equals the inverse up to scale. */
export function invertHomography(homography: Homography): Homography {
  const [[a, b, c], [d, e, f], [g, h, i]] = homography
  return [
    [e * i - f * h, c * h - b * i, b * f - c * e],
    [f * g - d * i, a * i - c * g, c * d - a * f],
    [d * h - e * g, b * g - a * h, a * e - b * d]
  ]
}

function multiplyRow(row: Row, point: Point): number {
  return row[0] * point.x + row[1] * point.y + row[2]
}

export function applyHomography(homography: Homography, point: Point): Point {
  const weight = multiplyRow(homography[2], point)
  return {
    x: multiplyRow(homography[0], point) / weight,
    y: multiplyRow(homography[1], point) / weight
  }
}
