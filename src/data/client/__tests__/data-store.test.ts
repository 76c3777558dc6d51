import { createTestStore, insertTestWall } from '@/test/store'

import type { TransactionContext } from '../data-store'
import { findWall, listWallSummaries } from '../queries/walls'
import { walls } from '../schema'

function renameWalls({ database }: TransactionContext, name: string) {
  database.update(walls).set({ name }).run()
}

async function createStoreWithWall() {
  const store = await createTestStore()
  insertTestWall(store)
  return store
}

it('returns the changed result after a mutation', async () => {
  const store = await createStoreWithWall()
  store.runQuery(findWall, 'wall-1')

  store.runMutation(renameWalls, 'Attic')

  expect(store.runQuery(findWall, 'wall-1')?.name).toBe('Attic')
})

it('keeps the identity of a result that a mutation did not change', async () => {
  const store = await createStoreWithWall()
  const summaries = store.runQuery(listWallSummaries)

  store.runMutation(renameWalls, 'Garage')

  expect(store.runQuery(listWallSummaries)).toBe(summaries)
})

it('rolls back a mutation that throws', async () => {
  const store = await createStoreWithWall()

  expect(() =>
    store.runMutation(context => {
      renameWalls(context, 'Attic')
      renameWalls(context, '')
    })
  ).toThrow('walls_ready')
  expect(store.runQuery(findWall, 'wall-1')?.name).toBe('Garage')
})

it('notifies listeners of a mutation', async () => {
  const store = await createStoreWithWall()
  const listener = jest.fn()
  store.subscribe(listener)

  store.runMutation(renameWalls, 'Attic')

  expect(listener).toHaveBeenCalledTimes(1)
})

it('does not notify listeners of an autosave', async () => {
  const store = await createStoreWithWall()
  const listener = jest.fn()
  store.subscribe(listener)

  store.runAutosave(renameWalls, 'Attic')

  expect(listener).not.toHaveBeenCalled()
})
