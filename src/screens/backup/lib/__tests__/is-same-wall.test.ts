import { createTestWall } from '@/test/factories'

import { isSameWall } from '../is-same-wall'

it.each([
  ['a renamed wall', { name: 'Shed' }, true],
  ['a restored copy', { id: 'wall-2' }, true],
  ['another wall of the same name', { id: 'wall-2', createdAt: 1 }, false]
])('compares a wall with %s', (_description, overrides, expected) => {
  expect(isSameWall(createTestWall(), createTestWall(overrides))).toBe(expected)
})
