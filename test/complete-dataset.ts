import { eq } from 'drizzle-orm'

import type { DataStore } from '@/data/client/data-store'
import { insertRows } from '@/data/client/mutations/insert-rows'
import { createTag } from '@/data/client/mutations/tags'
import { holds, problemDrafts, problems } from '@/data/client/schema'
import type { GenRule } from '@/data/shared/gen-rule'
import type { WallPhoto } from '@/data/shared/wall'

import {
  createHoldGrid,
  createProblemHolds,
  createTestHold,
  createTestProblemValues
} from './factories'
import { insertTestAscent, insertTestProblem, insertTestWall } from './store'

const EVERY_RULE: GenRule[] = [
  { kind: 'forceHold', payload: { holdId: 'e3', role: 'start' } },
  { kind: 'excludeHold', payload: { holdId: 'outside-image' } },
  {
    kind: 'path',
    payload: {
      points: [
        { x: 1 / 3, y: 0.7 },
        { x: 0.5, y: 0.1 }
      ]
    }
  },
  { kind: 'maxMoveDist', payload: { distanceM: 0.9 } },
  { kind: 'footRule', payload: { footRule: 'marked' } },
  { kind: 'handDifficulty', payload: { min: 1, max: 3 } },
  { kind: 'footCount', payload: { count: 1 } },
  { kind: 'footTypeOnly', payload: {} }
]

function insertGeneratedProblem(store: DataStore): string {
  const problemId = insertTestProblem(store, {
    name: 'Arête 岩',
    source: 'generated',
    genParams: {
      grade: 4,
      length: 'short',
      armSpanM: 1.778,
      wallGradeOffset: -1 / 3,
      seed: 4_000_000_000
    },
    rules: EVERY_RULE,
    tagIds: [store.runMutation(createTag, 'Dévers')]
  })
  insertTestAscent(store, problemId, {
    date: '2026-06-01',
    result: 'project',
    attempts: 7,
    note: '=1+1\nSo "close", très dur 🧗'
  })
  insertTestAscent(store, problemId, { note: '007' })
  return problemId
}

function insertProblemWithRemovedStart(store: DataStore): void {
  insertTestProblem(store, {
    name: 'Removed start',
    grade: 12,
    isGradeManual: true,
    holds: createProblemHolds({ start: ['a2'], end: ['a9'] })
  })
  store.runMutation(({ database, nowMs }) =>
    database
      .update(holds)
      .set({ deletedAt: nowMs })
      .where(eq(holds.id, 'a2'))
      .run()
  )
}

function insertDrafts(store: DataStore, problemId: string): void {
  const values = createTestProblemValues({
    name: '',
    rules: EVERY_RULE,
    tagIds: [store.runMutation(createTag, 'Draft only')]
  })
  store.runMutation(({ database, nowMs }) => {
    const draft = { wallId: 'wall-1', values, updatedAt: nowMs }
    insertRows(database, problemDrafts, [
      { ...draft, id: 'draft-1', problemId },
      { ...draft, id: 'draft-2', problemId: null }
    ])
    database
      .update(problems)
      .set({ dirty: true, updatedAt: nowMs })
      .where(eq(problems.id, problemId))
      .run()
  })
}

/**
 * Fills every table: the finished wall Garage and an unnamed draft, every rule
 * kind, an unused tag, a marker outside the image, and a removed hold in use.
 */
export function insertCompleteDataset(
  store: DataStore,
  photo: WallPhoto
): void {
  insertTestWall(store, { ...photo, shareCode: '7KQMX4TD', createdAt: 2000 }, [
    ...createHoldGrid(),
    createTestHold({
      id: 'outside-image',
      x: -1 / 3,
      y: 1.4,
      difficulty: 5,
      defaultType: 'foot'
    })
  ])
  insertTestWall(
    store,
    {
      ...photo,
      id: 'wall-2',
      name: '',
      status: 'draft',
      wizardStep: 'attributes',
      sourcePhoto: { ...photo, crop: { x: 0.1, y: 0, width: 0.8, height: 1 } },
      createdAt: 1000
    },
    [createTestHold()]
  )
  store.runMutation(createTag, 'Unused')
  insertProblemWithRemovedStart(store)
  insertDrafts(store, insertGeneratedProblem(store))
}
