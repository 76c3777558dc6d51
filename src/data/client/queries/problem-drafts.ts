import { desc, eq } from 'drizzle-orm'

import type { Database } from '@/services/database'

import { problemDrafts } from '../schema'

export type ProblemDraft = typeof problemDrafts.$inferSelect

/** Returns the wall's unsaved edits, newest first. */
export function listProblemDrafts(
  database: Database,
  wallId: string
): ProblemDraft[] {
  return database
    .select()
    .from(problemDrafts)
    .where(eq(problemDrafts.wallId, wallId))
    .orderBy(desc(problemDrafts.updatedAt))
    .all()
}
