import {
  createTestStore,
  insertTestProblem,
  insertTestWall
} from '@/test/store'

import type { DataStore } from '../data-store'
import {
  createTag,
  deleteTag,
  renameTag,
  setProblemTags
} from '../mutations/tags'
import { findProblem } from '../queries/problems'
import { listTags } from '../queries/tags'

let store: DataStore
let tagId: string

beforeEach(async () => {
  store = await createTestStore()
  insertTestWall(store)
  tagId = store.runMutation(createTag, 'Crimpy')
})

function listTagNames() {
  return store.runQuery(listTags).map(tag => tag.name)
}

it('treats "Crimpy" and " crimpy" as one tag', () => {
  expect(store.runMutation(createTag, ' crimpy')).toBe(tagId)
})

it('ignores letter case and Unicode composition beyond ASCII', () => {
  const overhangId = store.runMutation(createTag, 'Überhang')

  expect(store.runMutation(createTag, 'u\u0308berhang')).toBe(overhangId)
})

it('stores a name without extra spaces', () => {
  store.runMutation(createTag, '  Warm   up ')

  expect(listTagNames()).toContain('Warm up')
})

it.each(['  ', 'a'.repeat(31)])('rejects the name "%s"', name => {
  expect(() => store.runMutation(createTag, name)).toThrow()
})

it('lists tags in natural order', () => {
  for (const name of ['Set 10', 'set 2', 'Épaule']) {
    store.runMutation(createTag, name)
  }

  expect(listTagNames()).toEqual(['Crimpy', 'Épaule', 'set 2', 'Set 10'])
})

it('finds a renamed tag under its new name', () => {
  store.runMutation(renameTag, tagId, 'Fingery')

  expect(store.runMutation(createTag, 'fingery')).toBe(tagId)
})

it('rejects renaming a tag to the name of another', () => {
  const dynoId = store.runMutation(createTag, 'Dyno')

  expect(() => store.runMutation(renameTag, dynoId, 'CRIMPY')).toThrow()
})

it('replaces the tags of a problem', () => {
  const problemId = insertTestProblem(store, { tagIds: [tagId] })
  const dynoId = store.runMutation(createTag, 'Dyno')

  store.runMutation(setProblemTags, problemId, [dynoId])

  expect(store.runQuery(findProblem, problemId)?.tagIds).toEqual([dynoId])
})

it('removes a deleted tag from its problems', () => {
  const problemId = insertTestProblem(store, { tagIds: [tagId] })

  store.runMutation(deleteTag, tagId)

  expect(store.runQuery(findProblem, problemId)?.tagIds).toEqual([])
})
