import { createHistory, pushState, redoState, undoState } from '../undo-history'

const history = pushState(createHistory('first'), 'second')

it('restores the previous state on undo', () => {
  expect(undoState(history).present).toBe('first')
})

it('restores the undone state on redo', () => {
  expect(redoState(undoState(history))).toEqual(history)
})

it('ignores an undo without a past', () => {
  expect(undoState(createHistory('first')).present).toBe('first')
})

it('drops the redo steps when a new state is pushed', () => {
  expect(redoState(pushState(undoState(history), 'third')).present).toBe(
    'third'
  )
})

it('adds no step for an unchanged state', () => {
  expect(pushState(history, 'second')).toBe(history)
})
