import { parse } from 'papaparse'

import type { DataStore } from '@/data/client/data-store'
import { createLogbookCsvTask } from '@/data/client/export-walls'
import type { GradeScale } from '@/data/shared/preferences'
import { runToCompletion } from '@/lib/scheduling/sliced-task'
import {
  createTestStore,
  insertTestAscent,
  insertTestProblem,
  insertTestWall
} from '@/test/store'

let store: DataStore
let problemId: string

beforeEach(async () => {
  store = await createTestStore()
  insertTestWall(store)
  problemId = insertTestProblem(store, { name: 'Arête 岩' })
})

function exportText(gradeScale: GradeScale = 'v') {
  return Buffer.from(
    runToCompletion(createLogbookCsvTask(store, gradeScale))
  ).toString()
}

function exportColumn(columnName: string, gradeScale?: GradeScale) {
  const { data } = parse<Record<string, string>>(exportText(gradeScale), {
    header: true,
    skipEmptyLines: true
  })
  return data.map(row => row[columnName])
}

it('writes UTF-8 with a byte order mark and CRLF line ends', () => {
  insertTestAscent(store, problemId, { attempts: 3, note: 'très dur 🧗' })

  expect(exportText()).toBe(
    '\ufeffDate,Wall,Angle,Problem,Grade,Result,Attempts,Note\r\n' +
      '2026-06-15,Garage,30,Arête 岩,V4,Sent,3,très dur 🧗\r\n'
  )
})

it('keeps commas, quotes and line breaks inside one cell', () => {
  const note = 'Left, then "pop"\nto the top'
  insertTestAscent(store, problemId, { note })

  expect(exportColumn('Note')).toEqual([note])
})

it.each(['=1+1', '+1', '-2 degrees', '@SUM(A1)', '=1+1\nsecond line'])(
  'keeps the note %j as text',
  note => {
    insertTestAscent(store, problemId, { note })

    expect(exportColumn('Note')).toEqual([`'${note}`])
  }
)

it('keeps a problem name that looks like a formula as text', () => {
  insertTestAscent(store, insertTestProblem(store, { name: '=A1' }))

  expect(exportColumn('Problem')).toEqual(["'=A1"])
})

it('orders ascents by date across problems', () => {
  insertTestAscent(store, problemId, { date: '2026-03-01' })
  insertTestAscent(store, problemId, { date: '2026-01-01' })
  insertTestAscent(store, insertTestProblem(store), { date: '2026-02-01' })

  expect(exportColumn('Date')).toEqual([
    '2026-01-01',
    '2026-02-01',
    '2026-03-01'
  ])
})

it('calls only the first one-attempt send a flash', () => {
  insertTestAscent(store, problemId)
  insertTestAscent(store, problemId)

  expect(exportColumn('Result')).toEqual(['Flash', 'Sent'])
})

it('uses the chosen grade scale', () => {
  insertTestAscent(store, problemId)

  expect(exportColumn('Grade', 'font')).toEqual(['6B'])
})
