import type { ProblemValues } from '@/data/shared/problem'
import { createProblemHolds, createTestProblemValues } from '@/test/factories'
import {
  createTestStore,
  insertTestProblem,
  insertTestWall
} from '@/test/store'

import type { DataStore } from '../data-store'
import { saveProblem } from '../mutations/problems'
import { countProblems, findProblem } from '../queries/problems'
import { listWallSummaries } from '../queries/walls'

let store: DataStore

beforeEach(async () => {
  store = await createTestStore()
  insertTestWall(store)
})

function updateProblem(problemId: string, overrides: Partial<ProblemValues>) {
  const values = createTestProblemValues(overrides)
  store.runMutation(saveProblem, { wallId: 'wall-1', problemId, values })
}

it('stores every value of a problem', () => {
  const values = createTestProblemValues({
    rules: [{ kind: 'footRule', payload: { footRule: 'none' } }]
  })

  const problemId = insertTestProblem(store, values)

  expect(store.runQuery(findProblem, problemId)).toMatchObject(values)
})

it('replaces the holds of a saved problem', () => {
  const problemId = insertTestProblem(store)
  const holds = createProblemHolds({ start: ['a1'], end: ['a9'] })

  updateProblem(problemId, { holds })

  expect(store.runQuery(findProblem, problemId)?.holds).toEqual(holds)
})

it('keeps createdAt when a problem is saved again', () => {
  const problemId = insertTestProblem(store)
  const { createdAt } = store.runQuery(findProblem, problemId)!

  updateProblem(problemId, { name: 'Renamed' })

  expect(store.runQuery(findProblem, problemId)?.createdAt).toBe(createdAt)
})

it('counts the problem on its wall', () => {
  insertTestProblem(store)

  expect(store.runQuery(listWallSummaries)).toMatchObject([{ problemCount: 1 }])
})

it('rejects a problem without a start hold', () => {
  const holds = createProblemHolds({ end: ['a9'] })

  expect(() => insertTestProblem(store, { holds })).toThrow('NO_START_HOLD')
})

it('rejects a hold of another wall', () => {
  const holds = createProblemHolds({ start: ['a1', 'foreign'], end: ['a9'] })

  expect(() => insertTestProblem(store, { holds })).toThrow(
    'holdId foreign does not belong to wallId wall-1'
  )
})

it('stores nothing when a child row is rejected', () => {
  expect(() => insertTestProblem(store, { tagIds: ['unknown'] })).toThrow()

  expect(store.runQuery(countProblems, 'wall-1')).toBe(0)
})
