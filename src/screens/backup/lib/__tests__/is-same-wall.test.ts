import { resetWall } from '@/data/client/mutations/wall-drafts'
import { getWall } from '@/data/client/queries/walls'
import { createTestWall } from '@/test/factories'
import { createTestStore, insertTestWall } from '@/test/store'

import { isSameWall } from '../is-same-wall'

it.each([
  ['a renamed wall', { name: 'Shed' }, true],
  ['a restored copy', { id: 'wall-2' }, true],
  ['another wall of the same name', { id: 'wall-2', createdAt: 1 }, false]
])('compares a wall with %s', (_description, overrides, expected) => {
  expect(isSameWall(createTestWall(), createTestWall(overrides))).toBe(expected)
})

it('treats a wall as a different one after a reset', async () => {
  const store = await createTestStore()
  const originalWall = insertTestWall(store)

  store.runMutation(resetWall, 'wall-1')

  expect(isSameWall(originalWall, store.runQuery(getWall, 'wall-1'))).toBe(
    false
  )
})
