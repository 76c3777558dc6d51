import { createHoldGrid, createTestWall } from '@/test/factories'

import { getHoldHint } from '../hold-hint'

const wall = createTestWall()
const ratedHolds = createHoldGrid().map((hold, index) => ({
  ...hold,
  difficulty: 1 + (index % 5)
}))

it('has no hint for a rated wall with holds from bottom to top', () => {
  expect(getHoldHint(wall, ratedHolds)).toBeNull()
})

it('has no hint before the wall has enough holds', () => {
  expect(getHoldHint(wall, createHoldGrid().slice(0, 7))).toBeNull()
})

it('notices that every hold has the same rating', () => {
  expect(getHoldHint(wall, createHoldGrid())).toBe('UNIFORM_DIFFICULTY')
})

it('notices that the lowest 30 % has no hold', () => {
  const holds = ratedHolds.filter(hold => hold.y < 0.65)

  expect(getHoldHint(wall, holds)).toBe('EMPTY_START_ZONE')
})

it('notices that the top 15 % has no hold', () => {
  const holds = ratedHolds.filter(hold => hold.y > 0.15)

  expect(getHoldHint(wall, holds)).toBe('EMPTY_END_ZONE')
})
