import { strToU8 } from 'fflate'
import { unparse } from 'papaparse'

import type { Ascent } from '@/data/shared/ascent'
import type { BackupProblem, BackupWall } from '@/data/shared/backup'
import type { GradeScale } from '@/data/shared/preferences'
import { findFlashIds } from '@/lib/ascents/flash'
import { formatGrade } from '@/lib/format/grade'
import { t } from '@/lib/i18n'
import type { SlicedTask } from '@/lib/scheduling/sliced-task'
import { compareStrings } from '@/lib/text/collation'

import { mapPages } from './map-tasks'

/** Without it, Excel decodes the file in a legacy code page. */
const BYTE_ORDER_MARK = '\ufeff'
/** Papa Parse's own pattern misses a formula that has several lines. */
const FORMULA_PATTERN = /^[=+\-@\t\r]/
const ROWS_PER_STEP = 200
const COLUMNS = [
  'date',
  'wall',
  'angle',
  'problem',
  'grade',
  'result',
  'attempts',
  'note'
] as const

interface LogbookEntry extends Ascent {
  wall: BackupWall
  problem: BackupProblem
}

/** Returns every ascent, oldest first. */
function listEntries(walls: BackupWall[]): LogbookEntry[] {
  const entries = walls.flatMap(wall =>
    wall.problems.flatMap(problem =>
      problem.ascents.map(
        ({ date, attempts, result, note, createdAt }, index) => ({
          date,
          attempts,
          result,
          note,
          createdAt,
          id: `${problem.id}/${index}`,
          problemId: problem.id,
          wall,
          problem
        })
      )
    )
  )
  return entries.sort(
    (first, second) =>
      compareStrings(first.date, second.date) ||
      first.createdAt - second.createdAt
  )
}

function formatRows(rows: (string | number)[][]): string {
  return `${unparse(rows, { escapeFormulae: FORMULA_PATTERN })}\r\n`
}

export function* writeLogbookCsv(
  walls: BackupWall[],
  gradeScale: GradeScale
): SlicedTask<Uint8Array> {
  const entries = listEntries(walls)
  const flashIds = findFlashIds(entries)
  const resultLabels = t('ascents.statuses', { returnObjects: true })

  const pages = yield* mapPages(entries.length, ROWS_PER_STEP, offset =>
    formatRows(
      entries
        .slice(offset, offset + ROWS_PER_STEP)
        .map(entry => [
          entry.date,
          entry.wall.name,
          entry.wall.angleDeg,
          entry.problem.name,
          formatGrade(entry.problem.grade, gradeScale),
          resultLabels[flashIds.has(entry.id) ? 'flash' : entry.result],
          entry.attempts,
          entry.note
        ])
    )
  )
  const header = formatRows([
    COLUMNS.map(column => t(`backup.csv.columns.${column}`))
  ])
  return strToU8(BYTE_ORDER_MARK + header + pages.join(''))
}
