import { FULL_IMAGE_CORNERS } from '@/data/shared/wall'
import { createTestHold, createTestWall } from '@/test/factories'

import { mapCorners } from '../framing'
import { createPhotoAlignment, getWallAspectRatio } from '../photo-alignment'
import { createSurfaceProjection } from '../wall-surface'

const fullScaleWall = createTestWall()
const halfScaleWall = createTestWall({
  corners: mapCorners(FULL_IMAGE_CORNERS, ({ x, y }) => ({
    x: x / 2,
    y: y / 2
  }))
})
const skewedWall = createTestWall({
  imageW: 2000,
  corners: {
    topLeft: { x: 0.1, y: 0.05 },
    topRight: { x: 0.9, y: 0.2 },
    bottomRight: { x: 0.8, y: 0.8 },
    bottomLeft: { x: 0.2, y: 0.95 }
  }
})

it('keeps a hold at its position on the wall in a photo from another angle', () => {
  const hold = createTestHold({ x: 0.3, y: 0.6 })

  const alignedHold = createPhotoAlignment(fullScaleWall, skewedWall).alignHold(
    hold
  )

  expect(createSurfaceProjection(skewedWall)(alignedHold)).toEqual({
    x: expect.closeTo(0.9),
    y: expect.closeTo(1.2)
  })
})

it('halves a radius when the wall appears half as large', () => {
  const { alignHold } = createPhotoAlignment(fullScaleWall, halfScaleWall)

  expect(alignHold(createTestHold({ radius: 0.04 })).radius).toBeCloseTo(
    0.02,
    6
  )
})

it('keeps a hold far outside the new photo within the coordinate limits', () => {
  const { alignHold } = createPhotoAlignment(halfScaleWall, fullScaleWall)

  expect(alignHold(createTestHold({ x: 1, y: 1 }))).toMatchObject({
    x: 1.5,
    y: 1.5
  })
})

it('measures the aspect ratio in pixels, not in image fractions', () => {
  expect(getWallAspectRatio({ ...halfScaleWall, imageW: 2000 })).toBe(2)
})
