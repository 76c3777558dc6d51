import { getProblemKey } from '@/lib/generation/problem-key'
import { createProblemHolds, createTestProblemValues } from '@/test/factories'
import {
  createTestStore,
  insertTestProblem,
  insertTestWall
} from '@/test/store'

import type { DataStore } from '../data-store'
import { computeWallGradeOffset, listProblemKeys } from '../queries/generation'

let store: DataStore

beforeEach(async () => {
  store = await createTestStore()
  insertTestWall(store)
})

it('lists the same key as getProblemKey', () => {
  insertTestProblem(store)

  expect(store.runQuery(listProblemKeys, 'wall-1')).toEqual([
    getProblemKey(createTestProblemValues().holds)
  ])
})

it('moves the offset by a quarter of the first correction', () => {
  // One 0.6 m move between holds rated 2, at 30°, is estimated at 2.806.
  const holds = createProblemHolds({ start: ['e3'], end: ['e5'] })
  insertTestProblem(store, { holds, grade: 6, isGradeManual: true })

  expect(store.runQuery(computeWallGradeOffset, 'wall-1')).toBeCloseTo(
    (6 - 2.806) / 4
  )
})

it('ignores a grade that follows the estimate', () => {
  insertTestProblem(store, { grade: 12, isGradeManual: false })

  expect(store.runQuery(computeWallGradeOffset, 'wall-1')).toBe(0)
})
