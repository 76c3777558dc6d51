import { randomUUID } from 'expo-crypto'

import { createUnusedName } from '@/components/generation/random-values'
import type { ProblemEditorParams } from '@/components/navigation/routes'
import type { DataStore } from '@/data/client/data-store'
import { computeWallGradeOffset } from '@/data/client/queries/generation'
import { listProblemDrafts } from '@/data/client/queries/problem-drafts'
import { findProblem } from '@/data/client/queries/problems'
import {
  createHistory,
  pushState,
  type UndoHistory
} from '@/lib/history/undo-history'

import {
  createDocument,
  createEmptyValues,
  type EditorDocument
} from './editor-document'

/** The values that stay fixed for as long as the editor is open. */
interface EditorSession {
  draftId: string
  /** Fixed, so that saving a corrected grade does not move the estimate on screen. */
  wallGradeOffset: number
  initialHistory: UndoHistory<EditorDocument>
}

export function openSession(
  store: DataStore,
  params: ProblemEditorParams
): EditorSession {
  const { wallId } = params
  const wallGradeOffset = store.runQuery(computeWallGradeOffset, wallId)
  const draft = store
    .runQuery(listProblemDrafts, wallId)
    .find(
      ({ id, problemId }) =>
        id === params.draftId || problemId === params.problemId
    )
  const problemId = draft?.problemId ?? params.problemId ?? randomUUID()
  const savedValues = store.runQuery(findProblem, problemId)

  if (!draft) {
    const values =
      savedValues ??
      params.generatedValues ??
      createEmptyValues(createUnusedName(store, wallId))
    const initialHistory = createHistory(createDocument(problemId, values))
    return { draftId: randomUUID(), wallGradeOffset, initialHistory }
  }

  const restored = {
    ...createDocument(problemId, draft.values),
    hasManualEdits: true,
    // A draft does not record where its name came from, so Regenerate keeps an unsaved one.
    isNameTyped: draft.values.name !== savedValues?.name
  }
  // Undo leads from the restored edits back to the saved problem.
  const initialHistory = savedValues
    ? pushState(createHistory(createDocument(problemId, savedValues)), restored)
    : createHistory(restored)
  return { draftId: draft.id, wallGradeOffset, initialHistory }
}
