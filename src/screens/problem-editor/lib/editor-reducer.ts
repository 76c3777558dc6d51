import type { GenRule } from '@/data/shared/gen-rule'
import type { ProblemHold, ProblemValues } from '@/data/shared/problem'
import type { GradeAdjustment } from '@/lib/generation/adjust-grade'
import type { WallLayout } from '@/lib/geometry/wall-layout'
import { measureProblem } from '@/lib/grading/measure-problem'
import {
  pushState,
  redoState,
  type UndoHistory,
  undoState
} from '@/lib/history/undo-history'

import {
  createDocument,
  type EditorDocument,
  omitRemovedHolds
} from './editor-document'
import { applyHoldTap, type TapMode } from './hold-roles'

export interface GradingContext {
  layout: WallLayout
  wallGradeOffset: number
}

type EditAction =
  | { type: 'tapHold'; holdId: string; tapMode: TapMode }
  | { type: 'clearHolds' }
  | { type: 'adjustGrade'; adjustment: GradeAdjustment }
  | { type: 'typeName'; name: string }
  | { type: 'setRandomName'; name: string }
  | { type: 'setGrade'; grade: number }
  | { type: 'resetGrade' }
  | { type: 'setTags'; tagIds: string[] }
  | { type: 'setRules'; rules: GenRule[] }
  | { type: 'regenerate'; problemId: string; values: ProblemValues }

export type EditorAction =
  | EditAction
  | { type: 'undo' }
  | { type: 'redo' }
  | { type: 'markSaved'; problemId: string; values: ProblemValues }

export interface EditorState {
  history: UndoHistory<EditorDocument>
  lastActionType: EditorAction['type'] | null
}

/** A run of keystrokes, or of slider steps, is one undo step. */
const MERGED_ACTION_TYPES: EditAction['type'][] = ['typeName', 'setGrade']

function applyEstimate(
  context: GradingContext,
  values: ProblemValues
): ProblemValues {
  if (values.isGradeManual) return values
  const { estimatedGrade } = measureProblem(
    context.layout,
    values.holds,
    context.wallGradeOffset
  )
  return { ...values, grade: Math.round(estimatedGrade ?? values.grade) }
}

function editDocument(
  context: GradingContext,
  current: EditorDocument,
  action: EditAction
): EditorDocument {
  const { values } = current
  const changeValues = (changes: Partial<ProblemValues>): EditorDocument => ({
    ...current,
    values: { ...values, ...changes },
    hasManualEdits: true,
    replacements: []
  })
  const changeHolds = (nextHolds: ProblemHold[]): EditorDocument => {
    const holds = omitRemovedHolds(context.layout, nextHolds)
    return changeValues(applyEstimate(context, { ...values, holds }))
  }

  switch (action.type) {
    case 'tapHold':
      return changeHolds(
        applyHoldTap(values.holds, action.holdId, action.tapMode)
      )
    case 'clearHolds':
      return values.holds.length === 0 ? current : changeHolds([])
    case 'adjustGrade': {
      const { holds, replacements } = action.adjustment
      return { ...changeHolds(holds), replacements }
    }
    case 'typeName':
      return {
        ...changeValues({ name: action.name }),
        isNameTyped: action.name.trim() !== ''
      }
    case 'setRandomName':
      return { ...changeValues({ name: action.name }), isNameTyped: false }
    case 'setGrade':
      return changeValues({ grade: action.grade, isGradeManual: true })
    case 'resetGrade':
      return changeValues(
        applyEstimate(context, { ...values, isGradeManual: false })
      )
    case 'setTags':
      return changeValues({ tagIds: action.tagIds })
    case 'setRules':
      return changeValues({ rules: action.rules })
    case 'regenerate': {
      // The new problemId keeps a later save from overwriting the previous problem.
      const { isNameTyped } = current
      const { name } = isNameTyped ? values : action.values
      const generated = createDocument(action.problemId, {
        ...action.values,
        name
      })
      return { ...generated, isNameTyped, hasManualEdits: isNameTyped }
    }
  }
}

function reduceHistory(
  context: GradingContext,
  { history, lastActionType }: EditorState,
  action: EditorAction
): UndoHistory<EditorDocument> {
  switch (action.type) {
    case 'undo':
      return undoState(history)
    case 'redo':
      return redoState(history)
    case 'markSaved':
      return {
        ...history,
        present: createDocument(action.problemId, action.values)
      }
    default: {
      const present = editDocument(context, history.present, action)
      const isMerged =
        action.type === lastActionType &&
        MERGED_ACTION_TYPES.includes(action.type)
      return isMerged ? { ...history, present } : pushState(history, present)
    }
  }
}

export function reduceEditor(
  context: GradingContext,
  state: EditorState,
  action: EditorAction
): EditorState {
  return {
    history: reduceHistory(context, state, action),
    lastActionType: action.type
  }
}
