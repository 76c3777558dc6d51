import { DEFAULT_DIFFICULTY, MAX_HOLD_COUNT } from '@/data/shared/limits'
import type { Circle, Hold } from '@/data/shared/wall'
import {
  createHistory,
  pushState,
  redoState,
  type UndoHistory,
  undoState
} from '@/lib/history/undo-history'

export type HoldTool = 'mark' | 'rate' | 'type' | 'erase'
type HoldType = NonNullable<Hold['defaultType']>
type HoldChanges = Partial<Omit<Hold, 'id'>>

export interface HoldEditorState {
  history: UndoHistory<Hold[]>
  tool: HoldTool
  /** Only the mark tool selects a hold. */
  selectedHoldId: string | null
  /** The last difficulty chosen: the rate tool applies it, and new holds take it. */
  difficulty: number
  /** The type that the type tool applies. */
  holdType: HoldType
}

interface NewHold extends Circle {
  id: string
}

export type HoldEditorAction =
  | { type: 'addHold'; hold: NewHold }
  | { type: 'addSuggestions'; holds: NewHold[] }
  | { type: 'selectHold'; holdId: string | null }
  | { type: 'reshapeHold'; hold: NewHold }
  | { type: 'deleteHold'; holdId: string }
  /** One tap or sweep with the rate, type or erase tool. */
  | { type: 'applyTool'; holdIds: string[] }
  | { type: 'selectTool'; tool: HoldTool }
  | { type: 'selectDifficulty'; difficulty: number }
  | { type: 'selectHoldType'; holdType: HoldType }
  | { type: 'undo' }
  | { type: 'redo' }
  /** Starts a new history, for holds that belong to another photo. */
  | { type: 'loadHolds'; holds: Hold[] }

export function createHoldEditorState(holds: Hold[]): HoldEditorState {
  return {
    history: createHistory(holds),
    tool: 'mark',
    selectedHoldId: null,
    difficulty: DEFAULT_DIFFICULTY,
    holdType: 'foot'
  }
}

export function getSelectedHold(state: HoldEditorState): Hold | null {
  const { history, selectedHoldId } = state
  return history.present.find(hold => hold.id === selectedHoldId) ?? null
}

export function hasHoldValues(hold: Hold, values: Partial<Hold>): boolean {
  const keys = Object.keys(values) as (keyof Hold)[]
  return keys.every(key => hold[key] === values[key])
}

/** Adds an undo step, unless `holds` has the current holds. */
function commitHolds(state: HoldEditorState, holds: Hold[]): HoldEditorState {
  const { present } = state.history
  const isUnchanged =
    holds.length === present.length &&
    holds.every((hold, index) => hold === present[index])
  return isUnchanged
    ? state
    : { ...state, history: pushState(state.history, holds) }
}

function addHolds(state: HoldEditorState, holds: NewHold[]): HoldEditorState {
  const { history, difficulty } = state
  const addedHolds = holds
    .slice(0, MAX_HOLD_COUNT - history.present.length)
    .map(hold => ({ ...hold, difficulty, defaultType: null }))
  return commitHolds(state, [...history.present, ...addedHolds])
}

function updateHolds(
  state: HoldEditorState,
  holdIds: string[],
  changes: HoldChanges
): HoldEditorState {
  const targetIds = new Set(holdIds)
  const holds = state.history.present.map(hold =>
    targetIds.has(hold.id) && !hasHoldValues(hold, changes)
      ? { ...hold, ...changes }
      : hold
  )
  return commitHolds(state, holds)
}

function deleteHolds(
  state: HoldEditorState,
  holdIds: string[]
): HoldEditorState {
  const targetIds = new Set(holdIds)
  const holds = state.history.present.filter(hold => !targetIds.has(hold.id))
  return commitHolds(state, holds)
}

/** Returns the values that the selected tool gives to the holds that it touches. */
export function getToolChanges(state: HoldEditorState): HoldChanges {
  if (state.tool === 'rate') return { difficulty: state.difficulty }
  return state.tool === 'type' ? { defaultType: state.holdType } : {}
}

/** Also applies `difficulty` to the selected hold, and switches the erase tool to rate. */
function selectDifficulty(
  state: HoldEditorState,
  difficulty: number
): HoldEditorState {
  const tool = state.tool === 'erase' ? 'rate' : state.tool
  const holdIds = state.selectedHoldId ? [state.selectedHoldId] : []
  return updateHolds({ ...state, tool, difficulty }, holdIds, { difficulty })
}

export function reduceHoldEditor(
  state: HoldEditorState,
  action: HoldEditorAction
): HoldEditorState {
  switch (action.type) {
    case 'addHold':
      return addHolds({ ...state, selectedHoldId: action.hold.id }, [
        action.hold
      ])
    case 'addSuggestions':
      return addHolds(state, action.holds)
    case 'selectHold':
      return { ...state, selectedHoldId: action.holdId }
    case 'reshapeHold': {
      const { id, x, y, radius } = action.hold
      return updateHolds({ ...state, selectedHoldId: id }, [id], {
        x,
        y,
        radius
      })
    }
    case 'deleteHold':
      return deleteHolds(state, [action.holdId])
    case 'applyTool':
      return state.tool === 'erase'
        ? deleteHolds(state, action.holdIds)
        : updateHolds(state, action.holdIds, getToolChanges(state))
    case 'selectTool':
      return { ...state, tool: action.tool, selectedHoldId: null }
    case 'selectDifficulty':
      return selectDifficulty(state, action.difficulty)
    case 'selectHoldType':
      return { ...state, holdType: action.holdType }
    case 'undo':
      return { ...state, history: undoState(state.history) }
    case 'redo':
      return { ...state, history: redoState(state.history) }
    case 'loadHolds':
      return createHoldEditorState(action.holds)
  }
}
