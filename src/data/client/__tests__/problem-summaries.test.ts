import { EMPTY_FILTERS, type ProFilterValues } from '@/data/shared/problem-list'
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
  listProblemMarkers,
  listProblemSummaries,
  listProFilterMatchIds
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

it('returns a name that resembles JSON as text', () => {
  const name = '["🧗", "a\\b"]'
  insertTestProblem(store, { name })

  expect(store.runQuery(listProblemSummaries, 'wall-1')).toMatchObject([
    { name }
  ])
})

it('omits the problems of other walls', () => {
  insertTestProblem(store)

  expect(store.runQuery(listProblemSummaries, 'wall-2')).toEqual([])
})

it('returns the markers of the requested problems only', () => {
  const problemId = insertLine('a1', 'a9')
  insertLine('b1', 'b9')

  expect(
    store.runQuery(listProblemMarkers, JSON.stringify([problemId]))
  ).toMatchObject([
    { role: 'start', x: 0.1, y: 0.9 },
    { role: 'end', x: 0.1, y: 0.1 }
  ])
})

describe('listProFilterMatchIds', () => {
  const noFeetRule = {
    kind: 'footRule',
    payload: { footRule: 'none' }
  } as const

  function listMatchIds(overrides: Partial<ProFilterValues>) {
    const filtersJson = JSON.stringify({ ...EMPTY_FILTERS, ...overrides })
    return store.runQuery(listProFilterMatchIds, 'wall-1', filtersJson)
  }

  it('returns null without a Pro filter', () => {
    expect(listMatchIds({})).toBeNull()
  })

  it('requires every hold', () => {
    const problemId = insertLine('a1', 'a9')
    insertLine('a1', 'b9')

    expect(listMatchIds({ holdIds: ['a1', 'a9'] })).toEqual([problemId])
  })

  it('requires every tag', () => {
    const tagIds = ['Crimpy', 'Dyno'].map(name =>
      store.runMutation(createTag, name)
    )
    const problemId = insertTestProblem(store, { tagIds })
    insertTestProblem(store, { tagIds: [tagIds[0]] })

    expect(listMatchIds({ tagIds })).toEqual([problemId])
  })

  it('matches a kind of rule', () => {
    const problemId = insertTestProblem(store, {
      rules: [{ kind: 'footTypeOnly', payload: {} }]
    })
    insertTestProblem(store, { rules: [noFeetRule] })

    expect(listMatchIds({ ruleKinds: ['footTypeOnly'] })).toEqual([problemId])
  })

  it('matches a foot rule by value', () => {
    const problemId = insertTestProblem(store, { rules: [noFeetRule] })
    insertTestProblem(store)

    expect(listMatchIds({ footRule: 'none' })).toEqual([problemId])
  })

  it('matches a problem without a foot rule to marked feet', () => {
    const problemId = insertTestProblem(store)
    insertTestProblem(store, { rules: [noFeetRule] })

    expect(listMatchIds({ footRule: 'marked' })).toEqual([problemId])
  })

  it('requires every kind of filter', () => {
    insertLine('a1', 'a9')

    expect(listMatchIds({ holdIds: ['a1'], footRule: 'none' })).toEqual([])
  })
})
