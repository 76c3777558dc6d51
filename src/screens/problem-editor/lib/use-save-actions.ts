import { randomUUID } from 'expo-crypto'
import { useState } from 'react'
import { Keyboard } from 'react-native'

import { playSuccessHaptic } from '@/components/haptics'
import { showSuccessToast } from '@/components/toast'
import { useGuardedWrite } from '@/components/use-guarded-write'
import {
  useDatabaseQuery,
  useDataStore
} from '@/data/client/data-store-context'
import { deleteProblemDraft } from '@/data/client/mutations/problem-drafts'
import { saveProblem } from '@/data/client/mutations/problems'
import { countAscents } from '@/data/client/queries/ascents'
import { listProblemNames } from '@/data/client/queries/problems'
import { t } from '@/lib/i18n'
import { createCopyName } from '@/lib/problem/copy-name'

import {
  type EditorError,
  hasSameHolds,
  omitRemovedHolds,
  validateValues
} from './editor-document'
import type { Editor } from './use-editor'

export interface SaveActions {
  /** Empty until a save is refused, and then updated with every edit. */
  errors: EditorError[]
  /** Returns whether the problem is now saved. */
  saveChanges(): boolean
  /** Null unless saving would change the holds of a problem that has ascents. */
  saveCopy: (() => void) | null
}

export function useSaveActions(editor: Editor): SaveActions {
  const {
    values,
    savedValues,
    wallData: { wall, layout }
  } = editor
  const store = useDataStore()
  const runWrite = useGuardedWrite()
  const hasAscents = useDatabaseQuery(countAscents, editor.problemId) > 0
  const [wasSaveRefused, setWasSaveRefused] = useState(false)
  const errors = validateValues(layout, values)

  function writeProblem(problemId: string, name: string): boolean {
    Keyboard.dismiss()
    setWasSaveRefused(errors.length > 0)
    if (errors.length > 0) return false

    const holds = omitRemovedHolds(layout, values.holds)
    const saved = { problemId, values: { ...values, name, holds } }
    return runWrite(() => {
      store.runMutation(context => {
        saveProblem(context, { ...saved, wallId: wall.id })
        deleteProblemDraft(context, editor.draftId)
      })
      editor.dispatch({ ...saved, type: 'markSaved' })
      playSuccessHaptic()
    })
  }

  function saveChanges(): boolean {
    if (editor.saveStatus === 'saved') return true
    return writeProblem(editor.problemId, values.name.trim())
  }

  function saveCopy(): void {
    const existingNames = store.runQuery(listProblemNames, wall.id)
    const name = values.name.trim()
    const copyName = existingNames.includes(name)
      ? createCopyName(name, existingNames)
      : name
    if (writeProblem(randomUUID(), copyName))
      showSuccessToast(t('editor.savedCopy'))
  }

  const hasChangedHolds =
    savedValues !== null && !hasSameHolds(values, savedValues)
  return {
    errors: wasSaveRefused ? errors : [],
    saveChanges,
    saveCopy: hasChangedHolds && hasAscents ? saveCopy : null
  }
}
