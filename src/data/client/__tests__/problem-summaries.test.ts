import { createProblemHolds } from '@/test/factories'
import {
  createTestStore,
  insertTestAscent,
  insertTestProblem,
  insertTestWall
} from '@/test/store'

import type { DataStore } from '../data-store'
import { createTag } from '../mutations/tags'
import {
  listProblemIdsUsingHolds,
  listProblemMarkers,
  listProblemSummaries
} from '../queries/problem-summaries'

let store: DataStore

beforeEach(async () => {
  store = await createTestStore()
  insertTestWall(store)
})

function insertLine(startId: string, endId: string) {
  const holds = createProblemHolds({ start: [startId], end: [endId] })
  return insertTestProblem(store, { holds })
}

it('counts sends apart from project attempts', () => {
  const problemId = insertTestProblem(store)
  insertTestAscent(store, problemId, { result: 'project', attempts: 9 })
  insertTestAscent(store, problemId, { result: 'sent', attempts: 3 })

  expect(store.runQuery(listProblemSummaries, 'wall-1')).toMatchObject([
    { ascentCount: 2, sendCount: 1 }
  ])
})

it('includes tags and rules', () => {
  const tagId = store.runMutation(createTag, 'Crimpy')
  insertTestProblem(store, {
    tagIds: [tagId],
    rules: [{ kind: 'footRule', payload: { footRule: 'none' } }]
  })

  expect(store.runQuery(listProblemSummaries, 'wall-1')).toMatchObject([
    { joinedTagIds: tagId, joinedRuleKinds: 'footRule', footRule: 'none' }
  ])
})

it('omits the problems of other walls', () => {
  insertTestProblem(store)

  expect(store.runQuery(listProblemSummaries, 'wall-2')).toEqual([])
})

it('returns the markers of the requested problems only', () => {
  const problemId = insertLine('a1', 'a9')
  insertLine('b1', 'b9')

  expect(store.runQuery(listProblemMarkers, problemId)).toMatchObject([
    { role: 'start', x: 0.1, y: 0.9 },
    { role: 'end', x: 0.1, y: 0.1 }
  ])
})

it('finds the problems that use every given hold', () => {
  const problemId = insertLine('a1', 'a9')
  insertLine('a1', 'b9')

  expect(store.runQuery(listProblemIdsUsingHolds, 'a1', 'a9')).toEqual([
    problemId
  ])
})
