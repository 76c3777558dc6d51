import { createTestProblemValues } from '@/test/factories'
import {
  createTestStore,
  insertTestProblem,
  insertTestWall
} from '@/test/store'

import type { DataStore } from '../data-store'
import {
  deleteProblemDraft,
  saveProblemDraft
} from '../mutations/problem-drafts'
import { listProblemDrafts } from '../queries/problem-drafts'
import { problems } from '../schema'

let store: DataStore

function saveDraft(problemId: string | null, name = 'Draft') {
  const values = createTestProblemValues({ name })
  store.runMutation(saveProblemDraft, {
    id: 'draft-1',
    wallId: 'wall-1',
    problemId,
    values
  })
}

function readDirtyFlag() {
  return store.runQuery(
    database => database.select().from(problems).get()?.dirty
  )
}

beforeEach(async () => {
  store = await createTestStore()
  insertTestWall(store)
  saveDraft(insertTestProblem(store))
})

it('marks a problem dirty while it has a draft', () => {
  expect(readDirtyFlag()).toBe(true)
})

it('clears the dirty flag when the draft is deleted', () => {
  store.runMutation(deleteProblemDraft, 'draft-1')

  expect(readDirtyFlag()).toBe(false)
})

it('clears the dirty flag when the draft becomes a new problem', () => {
  saveDraft(null)

  expect(readDirtyFlag()).toBe(false)
})

it('replaces the earlier values of the same draft', () => {
  saveDraft(null, 'Second')

  expect(store.runQuery(listProblemDrafts, 'wall-1')).toMatchObject([
    { values: { name: 'Second' } }
  ])
})
