import { useReducer, useState } from 'react'

import type { ProblemEditorParams } from '@/components/navigation/routes'
import {
  useDatabaseQuery,
  useDataStore
} from '@/data/client/data-store-context'
import { findProblem } from '@/data/client/queries/problems'
import { listTags } from '@/data/client/queries/tags'
import { armSpanSetting } from '@/data/client/settings/app-settings'
import { useSetting } from '@/data/client/settings/settings-context'
import type { WallData } from '@/data/client/use-wall'
import type { ProblemValues } from '@/data/shared/problem'
import type { Hold } from '@/data/shared/wall'
import {
  measureProblem,
  type ProblemMeasurements
} from '@/lib/grading/measure-problem'
import type { Move } from '@/lib/grading/move-order'
import { getReachLimitM } from '@/lib/grading/reach-limit'

import {
  type EditorDocument,
  getSaveStatus,
  type SaveStatus
} from './editor-document'
import {
  type EditorAction,
  type EditorState,
  reduceEditor
} from './editor-reducer'
import { findHoldRole } from './hold-roles'
import { openSession } from './open-session'

/** The present document, and what the editor's components derive from it. */
export interface Editor extends EditorDocument {
  wallData: WallData
  wallGradeOffset: number
  reachLimitM: number
  draftId: string
  savedValues: ProblemValues | null
  saveStatus: SaveStatus
  measurements: ProblemMeasurements
  movesBeyondReach: Move[]
  /** The problem's holds that were removed from the wall. */
  missingHolds: Hold[]
  canUndo: boolean
  canRedo: boolean
  dispatch: (action: EditorAction) => void
}

export interface EditorProps {
  editor: Editor
}

export function useEditor(
  wallData: WallData,
  params: ProblemEditorParams
): Editor {
  const { layout } = wallData
  const store = useDataStore()
  const [armSpanM] = useSetting(armSpanSetting)
  const [{ draftId, wallGradeOffset, initialHistory }] = useState(() =>
    openSession(store, params)
  )
  const [{ history }, dispatch] = useReducer(
    (state: EditorState, action: EditorAction) =>
      reduceEditor({ layout, wallGradeOffset }, state, action),
    { history: initialHistory, lastActionType: null }
  )
  const { present } = history
  const savedValues = useDatabaseQuery(findProblem, present.problemId)

  // A tag can be deleted while a draft or an undo step still names it.
  const tags = useDatabaseQuery(listTags)
  const tagIds = present.values.tagIds.filter(id =>
    tags.some(tag => tag.id === id)
  )
  const values = { ...present.values, tagIds }
  const measurements = measureProblem(
    layout,
    present.values.holds,
    wallGradeOffset
  )
  const reachLimitM = getReachLimitM(layout.heightM, armSpanM)

  return {
    ...present,
    values,
    wallData,
    wallGradeOffset,
    reachLimitM,
    draftId,
    savedValues,
    saveStatus: getSaveStatus(values, savedValues),
    measurements,
    movesBeyondReach: measurements.moves.filter(
      move => move.distanceM > reachLimitM
    ),
    missingHolds: wallData.deletedHolds.filter(hold =>
      findHoldRole(values.holds, hold.id)
    ),
    canUndo: history.past.length > 0,
    canRedo: history.future.length > 0,
    dispatch
  }
}
