import { createProblemHolds } from '@/test/factories'
import {
  createTestStore,
  insertTestAscent,
  insertTestProblem,
  insertTestWall
} from '@/test/store'

import type { DataStore } from '../data-store'
import {
  countProblemsByHold,
  countSendsByDay,
  countSentProblemsByGrade,
  listProblemsOnHold
} from '../queries/statistics'

/** Later than the test clock, so every problem is saved before the range. */
const START_DATE = '2026-07-01'
const DAY_BEFORE_START = '2026-06-30'

let store: DataStore
let problemId: string

beforeEach(async () => {
  store = await createTestStore()
  insertTestWall(store)
  problemId = insertLine('Left', 'a9')
})

function insertLine(name: string, endHoldId: string) {
  const holds = createProblemHolds({ start: ['e3'], end: [endHoldId] })
  return insertTestProblem(store, { name, grade: 4, holds })
}

describe('countSendsByDay', () => {
  it('counts repeats', () => {
    insertTestAscent(store, problemId, { date: START_DATE })
    insertTestAscent(store, problemId, { date: START_DATE })

    expect(store.runQuery(countSendsByDay, 'wall-1', null)).toEqual([
      { date: START_DATE, sendCount: 2 }
    ])
  })

  it('starts on the first day of the range', () => {
    insertTestAscent(store, problemId, { date: DAY_BEFORE_START })
    insertTestAscent(store, problemId, { date: START_DATE })

    expect(store.runQuery(countSendsByDay, 'wall-1', START_DATE)).toEqual([
      { date: START_DATE, sendCount: 1 }
    ])
  })

  it('ignores a project', () => {
    insertTestAscent(store, problemId, { result: 'project' })

    expect(store.runQuery(countSendsByDay, 'wall-1', null)).toEqual([])
  })
})

describe('countSentProblemsByGrade', () => {
  it('counts a repeated problem once', () => {
    insertTestAscent(store, problemId)
    insertTestAscent(store, problemId)

    expect(store.runQuery(countSentProblemsByGrade, 'wall-1', null)).toEqual([
      { grade: 4, problemCount: 1 }
    ])
  })

  it('ignores a problem that has only a project in the range', () => {
    insertTestAscent(store, problemId, { date: DAY_BEFORE_START })
    insertTestAscent(store, problemId, { date: START_DATE, result: 'project' })

    expect(
      store.runQuery(countSentProblemsByGrade, 'wall-1', START_DATE)
    ).toEqual([])
  })
})

describe('countProblemsByHold', () => {
  it('counts every saved problem for all time', () => {
    insertLine('Right', 'i9')

    expect(store.runQuery(countProblemsByHold, 'wall-1', null)).toEqual([
      { holdId: 'a9', problemCount: 1 },
      { holdId: 'e3', problemCount: 2 },
      { holdId: 'i9', problemCount: 1 }
    ])
  })

  it('counts a problem that was saved in the range', () => {
    expect(
      store.runQuery(countProblemsByHold, 'wall-1', '2026-06-14')
    ).toHaveLength(2)
  })

  it('counts an older problem only when it was climbed in the range', () => {
    const climbedId = insertLine('Right', 'i9')
    insertTestAscent(store, climbedId, { date: START_DATE, result: 'project' })
    insertTestAscent(store, problemId, { date: DAY_BEFORE_START })

    expect(store.runQuery(countProblemsByHold, 'wall-1', START_DATE)).toEqual([
      { holdId: 'e3', problemCount: 1 },
      { holdId: 'i9', problemCount: 1 }
    ])
  })
})

describe('listProblemsOnHold', () => {
  it('lists the newest problem first', () => {
    insertLine('Right', 'i9')

    expect(store.runQuery(listProblemsOnHold, 'e3', null)).toMatchObject([
      { name: 'Right' },
      { name: 'Left' }
    ])
  })

  it('applies the range', () => {
    insertTestAscent(store, insertLine('Right', 'i9'), { date: START_DATE })

    expect(store.runQuery(listProblemsOnHold, 'e3', START_DATE)).toMatchObject([
      { name: 'Right' }
    ])
  })
})

it("counts nothing from another wall's problems", () => {
  insertTestWall(store, { id: 'wall-2' }, [])
  insertTestAscent(store, problemId)

  expect([
    ...store.runQuery(countSendsByDay, 'wall-2', null),
    ...store.runQuery(countSentProblemsByGrade, 'wall-2', null),
    ...store.runQuery(countProblemsByHold, 'wall-2', null)
  ]).toEqual([])
})
