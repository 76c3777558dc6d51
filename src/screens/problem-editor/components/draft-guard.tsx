import { type ReactElement, useEffect } from 'react'

import { UnsavedChangesGuard } from '@/components/navigation/unsaved-changes-guard'
import { useGuardedWrite } from '@/components/use-guarded-write'
import { useDataStore } from '@/data/client/data-store-context'
import {
  deleteProblemDraft,
  saveProblemDraft
} from '@/data/client/mutations/problem-drafts'
import { useServices } from '@/services/services-context'

import type { EditorProps } from '../lib/use-editor'

/** Keeps unsaved values in the database until the user saves or leaves, and asks before leaving. */
export function DraftGuard({ editor }: EditorProps): ReactElement {
  const { draftId, values, saveStatus, hasManualEdits } = editor
  const store = useDataStore()
  const runWrite = useGuardedWrite()
  const { crashReporter } = useServices()

  const wallId = editor.wallData.wall.id
  const isNew = saveStatus === 'new'
  const problemId = isNew ? null : editor.problemId
  const hasUnsavedEdits = isNew ? hasManualEdits : saveStatus === 'edited'
  const needsDraft = hasUnsavedEdits || (isNew && values.holds.length > 0)

  useEffect(() => {
    try {
      if (needsDraft) {
        store.runAutosave(saveProblemDraft, {
          id: draftId,
          wallId,
          problemId,
          values
        })
      } else {
        store.runAutosave(deleteProblemDraft, draftId)
      }
    } catch (error) {
      // The values are still on screen, and Save reports a failure to the user.
      crashReporter.reportError(error)
    }
  }, [store, crashReporter, needsDraft, draftId, wallId, problemId, values])

  return (
    <UnsavedChangesGuard
      hasUnsavedChanges={hasUnsavedEdits}
      onLeave={() =>
        runWrite(() => store.runMutation(deleteProblemDraft, draftId))
      }
    />
  )
}
