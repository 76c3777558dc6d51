import { createHistory } from '@/lib/history/undo-history'
import {
  createProblemHolds,
  createTestLayout,
  createTestProblemValues
} from '@/test/factories'

import { createDocument } from '../editor-document'
import {
  type EditorAction,
  type EditorState,
  reduceEditor
} from '../editor-reducer'
import { findHoldRole, type TapMode } from '../hold-roles'

const context = { layout: createTestLayout(), wallGradeOffset: 0 }
// One move of 0.6 m is estimated at V3, and one of 1.2 m at V6.
const initialValues = createTestProblemValues({
  grade: 3,
  holds: createProblemHolds({ start: ['e3'], end: ['e5'] })
})
const longMoveHolds = createProblemHolds({ start: ['e3'], end: ['e7'] })

const undo: EditorAction = { type: 'undo' }
const regenerate: EditorAction = {
  type: 'regenerate',
  problemId: 'problem-2',
  values: createTestProblemValues({ name: 'Generated' })
}
const makeHarder: EditorAction = {
  type: 'adjustGrade',
  adjustment: {
    holds: longMoveHolds,
    replacements: [{ oldHoldId: 'e5', newHoldId: 'e7' }]
  }
}

function createTap(holdId: string, tapMode: TapMode = 'cycle'): EditorAction {
  return { type: 'tapHold', holdId, tapMode }
}

function applyActions(actions: EditorAction[], values = initialValues) {
  const initialState: EditorState = {
    history: createHistory(createDocument('problem-1', values)),
    lastActionType: null
  }
  return actions.reduce(
    (state, action) => reduceEditor(context, state, action),
    initialState
  ).history.present
}

describe('tapping a hold', () => {
  it.each([
    [1, 'start'],
    [2, 'hand'],
    [3, 'foot'],
    [4, 'end'],
    [5, undefined]
  ])('%d times gives the role %s', (tapCount, expectedRole) => {
    const { values } = applyActions(Array(tapCount).fill(createTap('a1')))

    expect(findHoldRole(values.holds, 'a1')).toBe(expectedRole)
  })

  it('replaces its role with the selected role', () => {
    const { values } = applyActions([createTap('e5', 'foot')])

    expect(values.holds).toEqual(
      createProblemHolds({ start: ['e3'], foot: ['e5'] })
    )
  })

  it('removes the selected role when the hold has it', () => {
    const { values } = applyActions([createTap('e5', 'end')])

    expect(values.holds).toEqual(createProblemHolds({ start: ['e3'] }))
  })

  it('drops a removed hold without changing the others', () => {
    const holds = createProblemHolds({ start: ['e3'], hand: ['removed'] })

    const { values } = applyActions([createTap('removed')], {
      ...initialValues,
      holds
    })

    expect(values.holds).toEqual(createProblemHolds({ start: ['e3'] }))
  })

  it('drops the holds that were removed from the wall', () => {
    const holds = createProblemHolds({ hand: ['removed'] })

    const { values } = applyActions([createTap('a1')], {
      ...initialValues,
      holds
    })

    expect(values.holds).toEqual(createProblemHolds({ start: ['a1'] }))
  })
})

describe('the grade', () => {
  const setGrade: EditorAction = { type: 'setGrade', grade: 9 }

  it('follows the estimate when holds change', () => {
    expect(applyActions([makeHarder]).values.grade).toBe(6)
  })

  it('keeps a manual value when holds change', () => {
    expect(applyActions([setGrade, makeHarder]).values.grade).toBe(9)
  })

  it('returns to the estimate on reset', () => {
    const { values } = applyActions([
      setGrade,
      makeHarder,
      { type: 'resetGrade' }
    ])

    expect(values).toMatchObject({ grade: 6, isGradeManual: false })
  })

  it('keeps an outdated estimate when only the name changes', () => {
    const { values } = applyActions([{ type: 'typeName', name: 'Renamed' }], {
      ...initialValues,
      grade: 1
    })

    expect(values.grade).toBe(1)
  })
})

describe('history', () => {
  const edits: EditorAction[] = [
    createTap('a1'),
    makeHarder,
    regenerate,
    { type: 'clearHolds' },
    { type: 'typeName', name: 'Typed' },
    { type: 'setRandomName', name: 'Random' },
    { type: 'setGrade', grade: 9 },
    { type: 'setTags', tagIds: ['tag-1'] },
    { type: 'setRules', rules: [{ kind: 'footTypeOnly', payload: {} }] }
  ]

  it.each(edits)('undoes $type', edit => {
    expect(applyActions([edit, undo])).toEqual(applyActions([]))
  })

  it.each(edits)('redoes $type', edit => {
    expect(applyActions([edit, undo, { type: 'redo' }])).toEqual(
      applyActions([edit])
    )
  })

  it('undoes consecutive keystrokes in one step', () => {
    const { values } = applyActions([
      { type: 'typeName', name: 'A' },
      { type: 'typeName', name: 'Ab' },
      undo
    ])

    expect(values.name).toBe(initialValues.name)
  })

  it('undoes consecutive taps one at a time', () => {
    const { values } = applyActions([createTap('a1'), createTap('a1'), undo])

    expect(findHoldRole(values.holds, 'a1')).toBe('start')
  })

  it('returns to the original problem when a saved copy is undone', () => {
    const saveCopy: EditorAction = {
      type: 'markSaved',
      problemId: 'copy',
      values: initialValues
    }

    expect(applyActions([createTap('a1'), saveCopy, undo]).problemId).toBe(
      'problem-1'
    )
  })
})

describe('regenerating', () => {
  it('starts a problem with another id', () => {
    expect(applyActions([regenerate]).problemId).toBe('problem-2')
  })

  it('replaces a random name', () => {
    expect(applyActions([regenerate]).values.name).toBe('Generated')
  })

  it('keeps a typed name', () => {
    const { values } = applyActions([
      { type: 'typeName', name: 'Typed' },
      regenerate,
      regenerate
    ])

    expect(values.name).toBe('Typed')
  })

  it('leaves no manual edits', () => {
    expect(applyActions([createTap('a1'), regenerate]).hasManualEdits).toBe(
      false
    )
  })
})

it('clears the highlighted replacements at the next edit', () => {
  expect(applyActions([makeHarder, createTap('a1')]).replacements).toEqual([])
})
