import { holdSchema } from '@/data/shared/wall'
import {
  createHoldGrid,
  createTestHold,
  createTestWall
} from '@/test/factories'

import {
  findSweptHolds,
  findTouchedHold,
  getExtendedBounds,
  scaleHold
} from '../hold-geometry'

const IMAGE_SIZE = { width: 400, height: 400 }
const holds = createHoldGrid()

it('finds every hold between two distant samples of a fast sweep', () => {
  const sweptHolds = findSweptHolds(
    holds,
    { x: 0.15, y: 0.9 },
    { x: 0.45, y: 0.9 },
    IMAGE_SIZE
  )

  expect(sweptHolds.map(hold => hold.id)).toEqual(['b1', 'c1', 'd1'])
})

it('touches a hold from just outside its ring', () => {
  expect(findTouchedHold(holds, { x: 0.525, y: 0.5 }, IMAGE_SIZE)?.id).toBe(
    'e5'
  )
})

it('touches nothing in the gap between two close holds', () => {
  expect(findTouchedHold(holds, { x: 0.55, y: 0.5 }, IMAGE_SIZE)).toBeNull()
})

it.each([0, 1000])('keeps a hold valid when it is scaled by %d', scale => {
  expect(holdSchema.safeParse(scaleHold(createTestHold(), scale)).success).toBe(
    true
  )
})

describe('getExtendedBounds', () => {
  it('adds a margin beyond a marker that is already outside the photo', () => {
    const hold = createTestHold({ x: -0.18, radius: 0.02 })

    expect(getExtendedBounds(createTestWall(), [hold]).x).toBeCloseTo(-0.3)
  })

  it('ends at the coordinate limit', () => {
    expect(
      getExtendedBounds(createTestWall(), [createTestHold({ x: -0.5 })]).x
    ).toBe(-0.5)
  })
})
