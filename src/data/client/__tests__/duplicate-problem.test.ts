import type { Problem } from '@/data/shared/problem'
import {
  createTestStore,
  insertTestAscent,
  insertTestProblem,
  insertTestWall
} from '@/test/store'

import type { DataStore } from '../data-store'
import { duplicateProblem } from '../mutations/problems'
import { createTag } from '../mutations/tags'
import { listAscents } from '../queries/ascents'
import { findProblem } from '../queries/problems'
import { holds } from '../schema'

let store: DataStore
let original: Problem

beforeEach(async () => {
  store = await createTestStore()
  insertTestWall(store)
  const problemId = insertTestProblem(store, {
    tagIds: [store.runMutation(createTag, 'Crimpy')],
    rules: [{ kind: 'footRule', payload: { footRule: 'any' } }]
  })
  original = store.runQuery(findProblem, problemId)!
})

function createCopy() {
  return store.runQuery(
    findProblem,
    store.runMutation(duplicateProblem, original.id)
  )!
}

it('copies the grade, holds, rules and tags', () => {
  const { grade, rules, tagIds } = original

  expect(createCopy()).toMatchObject({
    grade,
    holds: original.holds,
    rules,
    tagIds
  })
})

it('gives each copy its own name', () => {
  expect([createCopy().name, createCopy().name]).toEqual([
    'Crimp Line (2)',
    'Crimp Line (3)'
  ])
})

it('makes the copy newer than the original', () => {
  expect(createCopy().createdAt).toBeGreaterThan(original.createdAt)
})

it('copies no ascents', () => {
  insertTestAscent(store, original.id)

  expect(store.runQuery(listAscents, createCopy().id)).toEqual([])
})

it('copies a problem that uses deleted holds', () => {
  store.runMutation(({ database }) =>
    database.update(holds).set({ deletedAt: 1 }).run()
  )

  expect(createCopy().holds).toEqual(original.holds)
})
