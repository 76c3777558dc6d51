import {
  and,
  count,
  desc,
  eq,
  exists,
  gte,
  inArray,
  or,
  type SQL
} from 'drizzle-orm'

import type { Problem } from '@/data/shared/problem'
import { parseLocalDate } from '@/lib/dates/local-date'
import type { GradeCount } from '@/lib/statistics/grade-pyramid'
import type { HoldUsage } from '@/lib/statistics/heat-map'
import type { DailySends } from '@/lib/statistics/weekly-sends'
import type { Database } from '@/services/database'

import { ascents, holds, problemHolds, problems } from '../schema'

/** The first local date of the range, or null for all time. */
type StartDate = string | null

function isSendInRange(startDate: StartDate): SQL | undefined {
  return and(
    eq(ascents.result, 'sent'),
    startDate ? gte(ascents.date, startDate) : undefined
  )
}

function hasAscent(database: Database, filter?: SQL): SQL {
  return exists(
    database
      .select({ date: ascents.date })
      .from(ascents)
      .where(and(eq(ascents.problemId, problems.id), filter))
  )
}

/** A problem is in the range when it was saved in it, or has any ascent in it. */
function isProblemInRange(
  database: Database,
  startDate: StartDate
): SQL | undefined {
  if (!startDate) return undefined
  return or(
    gte(problems.createdAt, parseLocalDate(startDate).getTime()),
    hasAscent(database, gte(ascents.date, startDate))
  )
}

/** Returns the days that have a send, oldest first. */
export function countSendsByDay(
  database: Database,
  wallId: string,
  startDate: StartDate
): DailySends[] {
  return database
    .select({ date: ascents.date, sendCount: count() })
    .from(ascents)
    .innerJoin(problems, eq(problems.id, ascents.problemId))
    .where(and(eq(problems.wallId, wallId), isSendInRange(startDate)))
    .groupBy(ascents.date)
    .orderBy(ascents.date)
    .all()
}

export function countSentProblemsByGrade(
  database: Database,
  wallId: string,
  startDate: StartDate
): GradeCount[] {
  const isSent = hasAscent(database, isSendInRange(startDate))
  return database
    .select({ grade: problems.grade, problemCount: count() })
    .from(problems)
    .where(and(eq(problems.wallId, wallId), isSent))
    .groupBy(problems.grade)
    .all()
}

export function countProblemsByHold(
  database: Database,
  wallId: string,
  startDate: StartDate
): HoldUsage[] {
  const problemIds = database
    .select({ id: problems.id })
    .from(problems)
    .where(
      and(eq(problems.wallId, wallId), isProblemInRange(database, startDate))
    )
  const holdIds = database
    .select({ id: holds.id })
    .from(holds)
    .where(eq(holds.wallId, wallId))
  // All time needs only the holdId index, which is already in group order.
  const filter = startDate
    ? inArray(problemHolds.problemId, problemIds)
    : inArray(problemHolds.holdId, holdIds)
  return database
    .select({ holdId: problemHolds.holdId, problemCount: count() })
    .from(problemHolds)
    .where(filter)
    .groupBy(problemHolds.holdId)
    .all()
}

/** Returns the problems that countProblemsByHold counts for `holdId`, newest first. */
export function listProblemsOnHold(
  database: Database,
  holdId: string,
  startDate: StartDate
): Pick<Problem, 'id' | 'name' | 'grade'>[] {
  const isInRange = isProblemInRange(database, startDate)
  return database
    .select({ id: problems.id, name: problems.name, grade: problems.grade })
    .from(problemHolds)
    .innerJoin(problems, eq(problems.id, problemHolds.problemId))
    .where(and(eq(problemHolds.holdId, holdId), isInRange))
    .orderBy(desc(problems.createdAt), problems.id)
    .all()
}
