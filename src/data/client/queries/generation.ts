import { and, eq, ne, sql } from 'drizzle-orm'

import { createWallLayout } from '@/lib/geometry/wall-layout'
import { getWallGradeOffset } from '@/lib/grading/wall-grade-offset'
import type { Database } from '@/services/database'

import { listHolds } from './holds'
import { PROBLEM_COLUMNS } from './problem-columns'
import { findWall } from './walls'
import { problemHolds, problems } from '../schema'

const { holdId, problemId, role } = problemHolds

/** Returns what getProblemKey gives for each saved problem, without loading its holds. */
export function listProblemKeys(database: Database, wallId: string): string[] {
  return database
    .select({ key: sql<string>`group_concat(${holdId} order by ${holdId})` })
    .from(problems)
    .innerJoin(problemHolds, eq(problemId, problems.id))
    .where(and(eq(problems.wallId, wallId), ne(role, 'foot')))
    .groupBy(problems.id)
    .all()
    .map(row => row.key)
}

export function computeWallGradeOffset(
  database: Database,
  wallId: string
): number {
  const wall = findWall(database, wallId)
  if (!wall) return 0

  const { grade, isGradeManual, holds } = PROBLEM_COLUMNS
  const gradedProblems = database
    .select({ grade, isGradeManual, holds })
    .from(problems)
    .where(and(eq(problems.wallId, wallId), eq(isGradeManual, true)))
    .all()
  const layout = createWallLayout(wall, listHolds(database, wallId))
  return getWallGradeOffset(layout, gradedProblems)
}
