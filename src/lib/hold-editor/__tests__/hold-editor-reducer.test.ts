import { MAX_HOLD_COUNT } from '@/data/shared/limits'

import {
  createHoldEditorState,
  getSelectedHold,
  type HoldEditorAction,
  reduceHoldEditor
} from '../hold-editor-reducer'

function createCircle(id: string) {
  return { id, x: 0.5, y: 0.5, radius: 0.02 }
}

function addHold(id: string): HoldEditorAction {
  return { type: 'addHold', hold: createCircle(id) }
}

function suggestHolds(...ids: string[]): HoldEditorAction {
  return { type: 'addSuggestions', holds: ids.map(createCircle) }
}

function runActions(...actions: HoldEditorAction[]) {
  const state = actions.reduce(reduceHoldEditor, createHoldEditorState([]))
  return { state, holds: state.history.present }
}

const RATE_SWEEP: HoldEditorAction[] = [
  suggestHolds('a', 'b', 'c'),
  { type: 'selectTool', tool: 'rate' },
  { type: 'selectDifficulty', difficulty: 5 },
  { type: 'applyTool', holdIds: ['a', 'c'] }
]

it('gives the first hold difficulty 2', () => {
  expect(runActions(addHold('a')).holds[0].difficulty).toBe(2)
})

it('rates the hold that was just placed', () => {
  const { holds } = runActions(addHold('a'), addHold('b'), {
    type: 'selectDifficulty',
    difficulty: 4
  })

  expect(holds.map(hold => hold.difficulty)).toEqual([2, 4])
})

it('gives a new hold the last difficulty used', () => {
  const { holds } = runActions(
    addHold('a'),
    { type: 'selectDifficulty', difficulty: 4 },
    addHold('b')
  )

  expect(holds[1].difficulty).toBe(4)
})

it('rates only the holds of a sweep', () => {
  const { holds } = runActions(...RATE_SWEEP)

  expect(holds.map(hold => hold.difficulty)).toEqual([5, 2, 5])
})

it('undoes a sweep in one step', () => {
  const { holds } = runActions(...RATE_SWEEP, { type: 'undo' })

  expect(holds.map(hold => hold.difficulty)).toEqual([2, 2, 2])
})

it('adds no undo step for a sweep that changes nothing', () => {
  const { state } = runActions(...RATE_SWEEP)

  expect(reduceHoldEditor(state, { type: 'applyTool', holdIds: ['a'] })).toBe(
    state
  )
})

it('undoes all suggestions in one step', () => {
  const { holds } = runActions(addHold('a'), suggestHolds('b', 'c'), {
    type: 'undo'
  })

  expect(holds.map(hold => hold.id)).toEqual(['a'])
})

it('redoes an undone deletion', () => {
  const { holds } = runActions(
    suggestHolds('a', 'b'),
    { type: 'deleteHold', holdId: 'a' },
    { type: 'undo' },
    { type: 'redo' }
  )

  expect(holds.map(hold => hold.id)).toEqual(['b'])
})

it('removes the holds that the erase tool touches', () => {
  const { holds } = runActions(
    suggestHolds('a', 'b'),
    { type: 'selectTool', tool: 'erase' },
    { type: 'applyTool', holdIds: ['b'] }
  )

  expect(holds.map(hold => hold.id)).toEqual(['a'])
})

it('makes foot holds with the type tool', () => {
  const { holds } = runActions(
    suggestHolds('a', 'b'),
    { type: 'selectTool', tool: 'type' },
    { type: 'applyTool', holdIds: ['b'] }
  )

  expect(holds.map(hold => hold.defaultType)).toEqual([null, 'foot'])
})

it('stops erasing when a rating is chosen', () => {
  const { state } = runActions(
    { type: 'selectTool', tool: 'erase' },
    { type: 'selectDifficulty', difficulty: 3 }
  )

  expect(state.tool).toBe('rate')
})

it('clears the selection when the tool changes', () => {
  const { state } = runActions(addHold('a'), {
    type: 'selectTool',
    tool: 'rate'
  })

  expect(getSelectedHold(state)).toBeNull()
})

it('adds no hold beyond the limit', () => {
  const ids = Array.from({ length: MAX_HOLD_COUNT }, (_, index) => `${index}`)

  expect(runActions(addHold('a'), suggestHolds(...ids)).holds).toHaveLength(
    MAX_HOLD_COUNT
  )
})
