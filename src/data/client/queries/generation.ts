import { and, eq, ne, sql } from 'drizzle-orm'

import type { ProblemHold } from '@/data/shared/problem'
import { createWallLayout } from '@/lib/geometry/wall-layout'
import { getWallGradeOffset } from '@/lib/grading/wall-grade-offset'
import type { Database } from '@/services/database'

import { listHolds } from './holds'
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

  const gradedProblems = database
    .select({
      grade: problems.grade,
      isGradeManual: problems.isGradeManual,
      holds:
        sql`json_group_array(json_object('holdId', ${holdId}, 'role', ${role}))`.mapWith(
          (json: string): ProblemHold[] => JSON.parse(json)
        )
    })
    .from(problems)
    .innerJoin(problemHolds, eq(problemId, problems.id))
    .where(and(eq(problems.wallId, wallId), eq(problems.isGradeManual, true)))
    .groupBy(problems.id)
    .all()
  const layout = createWallLayout(wall, listHolds(database, wallId))
  return getWallGradeOffset(layout, gradedProblems)
}
