import type { GenRule } from '@/data/shared/gen-rule'
import { FULL_IMAGE_CORNERS } from '@/data/shared/wall'
import { mapCorners } from '@/lib/geometry/framing'
import {
  createHoldGrid,
  createTestHold,
  createTestProblemValues
} from '@/test/factories'
import {
  createTestStore,
  insertTestAscent,
  insertTestProblem,
  insertTestWall
} from '@/test/store'

import type { DataStore } from '../data-store'
import { saveProblemDraft } from '../mutations/problem-drafts'
import { resetWall } from '../mutations/wall-drafts'
import { deleteWall, replaceWallPhoto, saveWallEdits } from '../mutations/walls'
import {
  countProblemsUsingHolds,
  listDeletedHolds,
  listHolds
} from '../queries/holds'
import { listProblemDrafts } from '../queries/problem-drafts'
import { findProblem } from '../queries/problems'
import { countWallAscents, getWall } from '../queries/walls'
import * as schema from '../schema'

/** Shows the wall at half its previous size. */
const HALF_SCALE_PHOTO = {
  imageUri: 'new.jpg',
  thumbnailUri: null,
  imageW: 1000,
  imageH: 1000,
  corners: mapCorners(FULL_IMAGE_CORNERS, ({ x, y }) => ({
    x: x / 2,
    y: y / 2
  }))
}

let store: DataStore
let problemId: string

beforeEach(async () => {
  store = await createTestStore()
  insertTestWall(store, { shareCode: '7KQMX4TD' })
  problemId = insertTestProblem(store)
  insertTestAscent(store, problemId)
})

function removeHolds(...holdIds: string[]) {
  const holds = createHoldGrid().filter(hold => !holdIds.includes(hold.id))
  store.runMutation(saveWallEdits, 'wall-1', { holds })
}

function createDiagonalPath(size: number): GenRule {
  const points = [
    { x: size, y: size },
    { x: 0, y: 0 }
  ]
  return { kind: 'path', payload: { points } }
}

function listContentRows() {
  return store.runQuery(database =>
    [schema.holds, schema.problems, schema.ascents].flatMap(table =>
      database.select().from(table).all()
    )
  )
}

describe.each([
  ['resetWall', resetWall],
  ['deleteWall', deleteWall]
])('%s', (_name, mutation) => {
  it('deletes the holds, problems and ascents of that wall only', () => {
    insertTestWall(store, { id: 'wall-2' }, [createTestHold()])
    removeHolds('e3')

    store.runMutation(mutation, 'wall-1')

    expect(listContentRows()).toMatchObject([{ wallId: 'wall-2' }])
  })
})

it('resets a wall to an unshared draft with its attributes', () => {
  store.runMutation(resetWall, 'wall-1')

  expect(store.runQuery(getWall, 'wall-1')).toMatchObject({
    status: 'draft',
    wizardStep: 'tips',
    shareCode: null,
    name: 'Garage',
    angleDeg: 30
  })
})

describe('saveWallEdits', () => {
  it('saves changed, added and removed holds together', () => {
    const [changedHold, , ...otherHolds] = createHoldGrid()
    const holds = [
      { ...changedHold, x: -0.1, difficulty: 5 },
      ...otherHolds,
      createTestHold()
    ]

    store.runMutation(saveWallEdits, 'wall-1', { holds })

    expect(store.runQuery(listHolds, 'wall-1')).toEqual(holds)
  })

  it('keeps a removed hold only if a problem uses it', () => {
    removeHolds('a1', 'e3')

    expect(store.runQuery(listDeletedHolds, 'wall-1')).toMatchObject([
      { id: 'e3' }
    ])
  })

  it("keeps a removed hold that a problem's rule names", () => {
    insertTestProblem(store, {
      rules: [{ kind: 'excludeHold', payload: { holdId: 'a1' } }]
    })

    removeHolds('a1')

    expect(store.runQuery(listDeletedHolds, 'wall-1')).toMatchObject([
      { id: 'a1' }
    ])
  })

  it('keeps the holds and ascents of a problem that loses a hold', () => {
    removeHolds('e3')

    expect(store.runQuery(findProblem, problemId)?.holds).toHaveLength(5)
    expect(store.runQuery(countWallAscents, 'wall-1')).toBe(1)
  })

  it('writes nothing when one hold is invalid', () => {
    const holds = [...createHoldGrid(), createTestHold({ x: 9 })]

    expect(() =>
      store.runMutation(saveWallEdits, 'wall-1', {
        holds,
        photo: HALF_SCALE_PHOTO
      })
    ).toThrow()
    expect(store.runQuery(listHolds, 'wall-1')).toEqual(createHoldGrid())
  })
})

describe('replaceWallPhoto', () => {
  it('aligns removed holds too', () => {
    removeHolds('e3')

    store.runMutation(replaceWallPhoto, 'wall-1', HALF_SCALE_PHOTO)

    expect(store.runQuery(listDeletedHolds, 'wall-1')).toMatchObject([
      { x: 0.25, y: 0.35 }
    ])
  })

  it("aligns a problem's drawn path", () => {
    const pathProblemId = insertTestProblem(store, {
      rules: [createDiagonalPath(1)]
    })

    store.runMutation(replaceWallPhoto, 'wall-1', HALF_SCALE_PHOTO)

    expect(store.runQuery(findProblem, pathProblemId)?.rules).toEqual([
      createDiagonalPath(0.5)
    ])
  })

  it("aligns an unsaved problem's drawn path", () => {
    store.runMutation(saveProblemDraft, {
      id: 'draft-1',
      wallId: 'wall-1',
      problemId: null,
      values: createTestProblemValues({ rules: [createDiagonalPath(1)] })
    })

    store.runMutation(replaceWallPhoto, 'wall-1', HALF_SCALE_PHOTO)

    const [draft] = store.runQuery(listProblemDrafts, 'wall-1')
    expect(draft.values.rules).toEqual([createDiagonalPath(0.5)])
  })
})

it('counts a problem once when it uses two of the holds', () => {
  expect(store.runQuery(countProblemsUsingHolds, '["e3","e9","a1"]')).toBe(1)
})
