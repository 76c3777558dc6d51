import { createTestWall } from '@/test/factories'

import { createSurfaceProjection } from '../wall-surface'

const corners = {
  topLeft: { x: 0.05, y: 0.1 },
  topRight: { x: 0.9, y: 0.02 },
  bottomRight: { x: 0.75, y: 0.95 },
  bottomLeft: { x: 0.2, y: 0.85 }
}

it.each([
  ['topLeft', 0, 3],
  ['topRight', 4, 3],
  ['bottomRight', 4, 0],
  ['bottomLeft', 0, 0]
] as const)('projects the skewed %s corner to (%d m, %d m)', (name, x, y) => {
  const wall = createTestWall({ corners, widthM: 4, heightM: 3 })

  expect(createSurfaceProjection(wall)(corners[name])).toEqual({
    x: expect.closeTo(x),
    y: expect.closeTo(y)
  })
})

it('projects the intersection of the diagonals to the wall centre', () => {
  const wall = createTestWall({
    widthM: 4,
    heightM: 3,
    corners: {
      topLeft: { x: 0, y: 0 },
      topRight: { x: 1, y: 0 },
      bottomRight: { x: 0.75, y: 1 },
      bottomLeft: { x: 0.25, y: 1 }
    }
  })

  expect(createSurfaceProjection(wall)({ x: 0.5, y: 2 / 3 })).toEqual({
    x: expect.closeTo(2),
    y: expect.closeTo(1.5)
  })
})
