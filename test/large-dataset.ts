import { millisecondsInDay } from 'date-fns/constants'
import { randomUUID } from 'node:crypto'

import type { DataStore } from '@/data/client/data-store'
import { insertJsonRows } from '@/data/client/mutations/insert-json-rows'
import { listHolds } from '@/data/client/queries/holds'
import * as tables from '@/data/client/schema'
import { type Ascent, ASCENT_RESULTS } from '@/data/shared/ascent'
import { MAX_GRADE, MIN_GRADE } from '@/data/shared/limits'
import {
  type HoldRole,
  type Problem,
  PROBLEM_SOURCES,
  type ProblemHold
} from '@/data/shared/problem'
import type { Hold } from '@/data/shared/wall'
import { getLocalDate } from '@/lib/dates/local-date'
import { createRandomName } from '@/lib/problem/random-name'
import {
  createRandom,
  pickInteger,
  pickItem,
  type Random
} from '@/lib/random/seeded-random'

const ASCENTS_PER_PROBLEM = 10
const PROBLEMS_PER_DAY = 2
/** A problem's ascents fall within this time after its creation. */
const ASCENT_PERIOD_MS = 30 * millisecondsInDay
/** From the bottom of the wall to the top. */
const LINE_ROLES: HoldRole[] = [
  'foot',
  'foot',
  'start',
  ...Array<HoldRole>(6).fill('hand'),
  'end'
]

interface DatasetOptions {
  problemCount: number
  wallId?: string
  /** The end of the history. The default is the start of the test clock. */
  endTimeMs?: number
}

interface LargeDataset {
  problems: Problem[]
  ascents: Ascent[]
}

/** Picks one hold from each horizontal band of `sortedHolds`, which are lowest first. */
function pickLine(random: Random, sortedHolds: Hold[]): ProblemHold[] {
  const bandSize = Math.floor(sortedHolds.length / LINE_ROLES.length)
  return LINE_ROLES.map((role, bandIndex) => {
    const index = bandIndex * bandSize + pickInteger(random, 0, bandSize - 1)
    return { holdId: sortedHolds[index].id, role }
  })
}

function createAscents(
  random: Random,
  problem: Problem,
  endTimeMs: number
): Ascent[] {
  const lastTimeMs = Math.min(problem.createdAt + ASCENT_PERIOD_MS, endTimeMs)
  return Array.from({ length: ASCENTS_PER_PROBLEM }, () => {
    const createdAt = pickInteger(random, problem.createdAt, lastTimeMs)
    return {
      id: randomUUID(),
      problemId: problem.id,
      date: getLocalDate(createdAt),
      attempts: pickInteger(random, 1, 6),
      result: pickItem(random, ASCENT_RESULTS),
      note: '',
      createdAt
    }
  })
}

/** Returns problems of ten holds and ten ascents each. Only the ids differ between calls. */
export function createLargeDataset(
  holds: Hold[],
  {
    problemCount,
    wallId = 'wall-1',
    endTimeMs = Date.UTC(2026, 5, 15, 12)
  }: DatasetOptions
): LargeDataset {
  const random = createRandom(1)
  const sortedHolds = [...holds].sort((first, second) => second.y - first.y)
  const problems = Array.from({ length: problemCount }, (_, index) => {
    const ageInDays = (problemCount - index) / PROBLEMS_PER_DAY
    const createdAt = endTimeMs - ageInDays * millisecondsInDay
    return {
      id: randomUUID(),
      wallId,
      name: `${createRandomName([], index)} ${index + 1}`,
      grade: pickInteger(random, MIN_GRADE, MAX_GRADE),
      isGradeManual: false,
      source: pickItem(random, PROBLEM_SOURCES),
      genParams: null,
      holds: pickLine(random, sortedHolds),
      rules: [],
      tagIds: [],
      createdAt,
      updatedAt: createdAt
    }
  })
  const ascents = problems.flatMap(problem =>
    createAscents(random, problem, endTimeMs)
  )
  return { problems, ascents }
}

/** Adds createLargeDataset's rows to an existing wall of at least ten holds. */
export function insertLargeDataset(
  store: DataStore,
  options: DatasetOptions
): void {
  const holds = store.runQuery(listHolds, options.wallId ?? 'wall-1')
  const { problems, ascents } = createLargeDataset(holds, options)
  const problemRows = problems.map(({ holds, rules, tagIds, ...row }) => ({
    ...row,
    dirty: false
  }))
  const holdRows = problems.flatMap(problem =>
    problem.holds.map(hold => ({ ...hold, problemId: problem.id }))
  )
  store.runMutation(({ database }) => {
    insertJsonRows(database, tables.problems, problemRows)
    insertJsonRows(database, tables.problemHolds, holdRows)
    insertJsonRows(database, tables.ascents, ascents)
  })
}
