import { eq } from 'drizzle-orm'

import type { Database } from '@/services/database'

import type { TransactionContext } from '../data-store'
import type { ProblemDraft } from '../queries/problem-drafts'
import { problemDrafts, problems } from '../schema'

function setDirtyFlag(
  database: Database,
  problemId: string | null,
  dirty: boolean
): void {
  if (problemId === null) return
  database
    .update(problems)
    .set({ dirty })
    .where(eq(problems.id, problemId))
    .run()
}

export function deleteProblemDraft(
  { database }: TransactionContext,
  draftId: string
): void {
  const deletedDrafts = database
    .delete(problemDrafts)
    .where(eq(problemDrafts.id, draftId))
    .returning({ problemId: problemDrafts.problemId })
    .all()
  for (const { problemId } of deletedDrafts)
    setDirtyFlag(database, problemId, false)
}

export function saveProblemDraft(
  context: TransactionContext,
  draft: Omit<ProblemDraft, 'updatedAt'>
): void {
  const { database, nowMs } = context
  deleteProblemDraft(context, draft.id)
  database
    .insert(problemDrafts)
    .values({ ...draft, updatedAt: nowMs })
    .run()
  setDirtyFlag(database, draft.problemId, true)
}
