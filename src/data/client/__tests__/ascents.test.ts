import type { AscentValues } from '@/data/shared/ascent'
import {
  createHoldGrid,
  createProblemHolds,
  createTestAscentValues
} from '@/test/factories'
import {
  createTestStore,
  insertTestAscent,
  insertTestProblem,
  insertTestWall
} from '@/test/store'

import type { DataStore } from '../data-store'
import { deleteAscent, saveAscent } from '../mutations/ascents'
import { deleteProblem } from '../mutations/problems'
import {
  listAscents,
  listLogbookDates,
  listLogbookEntries
} from '../queries/ascents'

/** After the test clock's date in every time zone. */
const FUTURE_DATE = '2026-06-17'

let store: DataStore
let problemId: string

beforeEach(async () => {
  store = await createTestStore()
  insertTestWall(store)
  problemId = insertTestProblem(store)
})

function saveValues(
  overrides: Partial<AscentValues>,
  ascentId: string | null = null
) {
  const values = createTestAscentValues(overrides)
  return store.runMutation(saveAscent, { problemId, ascentId, values })
}

function listNotes() {
  return store.runQuery(listAscents, problemId).map(ascent => ascent.note)
}

describe('history', () => {
  it('orders ascents by date, then by the time of logging', () => {
    saveValues({ note: 'morning' })
    saveValues({ note: 'evening' })
    saveValues({ note: 'backdated', date: '2026-06-01' })

    expect(listNotes()).toEqual(['evening', 'morning', 'backdated'])
  })

  it('keeps the position of an edited ascent', () => {
    const ascentId = saveValues({ note: 'morning' })
    saveValues({ note: 'evening' })

    saveValues({ note: 'dawn' }, ascentId)

    expect(listNotes()).toEqual(['evening', 'dawn'])
  })

  it('deletes only the given ascent', () => {
    const ascentId = saveValues({ note: 'morning' })
    saveValues({ note: 'evening' })

    store.runMutation(deleteAscent, ascentId)

    expect(listNotes()).toEqual(['evening'])
  })

  it('rejects a date in the future', () => {
    expect(() => saveValues({ date: FUTURE_DATE })).toThrow(
      `values.date ${FUTURE_DATE} is after`
    )
  })

  it('edits an ascent that a change of time zone has put in the future', () => {
    insertTestAscent(store, problemId, { date: FUTURE_DATE })
    const [ascent] = store.runQuery(listAscents, problemId)

    saveValues({ date: FUTURE_DATE, note: 'before the flight' }, ascent.id)

    expect(listNotes()).toEqual(['before the flight'])
  })
})

describe('logbook', () => {
  it('lists each day once, latest first', () => {
    for (const date of ['2026-06-01', '2026-06-15', '2026-06-01'])
      saveValues({ date })

    expect(store.runQuery(listLogbookDates)).toEqual([
      '2026-06-15',
      '2026-06-01'
    ])
  })

  it('lists the ascents of all walls', () => {
    const gymHolds = createHoldGrid().map(hold => ({
      ...hold,
      id: `gym-${hold.id}`
    }))
    const holds = createProblemHolds({ start: ['gym-a1'], end: ['gym-a9'] })
    insertTestWall(store, { id: 'gym', name: 'Gym' }, gymHolds)
    insertTestAscent(store, problemId)
    insertTestAscent(store, insertTestProblem(store, { holds }, 'gym'))

    expect(store.runQuery(listLogbookEntries, '2026-06-15')).toMatchObject([
      { wallName: 'Gym' },
      { wallName: 'Garage' }
    ])
  })

  it('marks a flash', () => {
    saveValues({ date: '2026-06-15' })

    expect(store.runQuery(listLogbookEntries, '2026-06-15')).toMatchObject([
      { isFlash: true }
    ])
  })

  it('marks no flash after an attempt on an earlier day', () => {
    saveValues({ date: '2026-06-01', result: 'project' })
    saveValues({ date: '2026-06-15' })

    expect(store.runQuery(listLogbookEntries, '2026-06-15')).toMatchObject([
      { isFlash: false }
    ])
  })

  it('loses the ascents of a deleted problem', () => {
    insertTestAscent(store, problemId)

    store.runMutation(deleteProblem, problemId)

    expect(store.runQuery(listLogbookDates)).toEqual([])
  })
})
