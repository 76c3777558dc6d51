import { useReducer } from 'react'

import type { Hold } from '@/data/shared/wall'
import {
  createHoldEditorState,
  getSelectedHold,
  type HoldEditorAction,
  type HoldEditorState,
  reduceHoldEditor
} from '@/lib/hold-editor/hold-editor-reducer'

export interface HoldEditorModel {
  state: HoldEditorState
  holds: Hold[]
  selectedHold: Hold | null
  dispatch: (action: HoldEditorAction) => void
}

/** Reads `initialHolds` on the first render only. */
export function useHoldEditor(initialHolds: Hold[]): HoldEditorModel {
  const [state, dispatch] = useReducer(
    reduceHoldEditor,
    initialHolds,
    createHoldEditorState
  )
  return {
    state,
    holds: state.history.present,
    selectedHold: getSelectedHold(state),
    dispatch
  }
}
