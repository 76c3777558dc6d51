import { FULL_IMAGE_CORNERS } from '@/data/shared/wall'

import { isPointInsideCorners, validateCorners } from '../corners'

const trapezoid = { ...FULL_IMAGE_CORNERS, bottomLeft: { x: 0.4, y: 1 } }

describe('validateCorners', () => {
  it('accepts a trapezoid', () => {
    expect(validateCorners(trapezoid)).toBeNull()
  })

  it('rejects swapped top corners', () => {
    const { topLeft, topRight } = FULL_IMAGE_CORNERS
    const corners = { ...trapezoid, topLeft: topRight, topRight: topLeft }

    expect(validateCorners(corners)).toBe('CROSSED')
  })

  it('rejects coincident corners', () => {
    const corners = { ...trapezoid, topLeft: trapezoid.topRight }

    expect(validateCorners(corners)).toBe('COLLAPSED')
  })

  it('rejects three collinear corners', () => {
    const corners = { ...FULL_IMAGE_CORNERS, topLeft: { x: 0.5, y: 0.5 } }

    expect(validateCorners(corners)).toBe('COLLAPSED')
  })
})

describe('isPointInsideCorners', () => {
  it('includes an interior point', () => {
    expect(isPointInsideCorners(trapezoid, { x: 0.5, y: 0.9 })).toBe(true)
  })

  it('excludes a point beyond a slanted edge', () => {
    expect(isPointInsideCorners(trapezoid, { x: 0.2, y: 0.9 })).toBe(false)
  })
})
