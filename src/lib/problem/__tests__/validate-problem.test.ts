import { createProblemHolds, createTestLayout } from '@/test/factories'

import { validateProblem } from '../validate-problem'

function validateRoles(holdIdsByRole: Record<string, string[]>) {
  return validateProblem(createTestLayout(), createProblemHolds(holdIdsByRole))
}

it('accepts one start hold below one end hold', () => {
  expect(validateRoles({ start: ['a1'], end: ['a9'] })).toEqual([])
})

it('rejects a problem without a start hold', () => {
  expect(validateRoles({ end: ['a9'] })).toEqual(['NO_START_HOLD'])
})

it('rejects a problem without an end hold', () => {
  expect(validateRoles({ start: ['a1'] })).toEqual(['NO_END_HOLD'])
})

it('rejects three start holds', () => {
  expect(validateRoles({ start: ['a1', 'b1', 'c1'], end: ['a9'] })).toEqual([
    'TOO_MANY_START_HOLDS'
  ])
})

it('rejects three end holds', () => {
  expect(validateRoles({ start: ['a1'], end: ['a9', 'b9', 'c9'] })).toEqual([
    'TOO_MANY_END_HOLDS'
  ])
})

it('rejects a second end hold level with the lowest start hold', () => {
  expect(validateRoles({ start: ['a2'], end: ['a9', 'c2'] })).toEqual([
    'END_NOT_ABOVE_START'
  ])
})

it('accepts an end hold between the heights of two start holds', () => {
  expect(validateRoles({ start: ['a1', 'a3'], end: ['e2'] })).toEqual([])
})

it('does not count a start hold that is absent from the layout', () => {
  expect(validateRoles({ start: ['removed'], end: ['a9'] })).toEqual([
    'NO_START_HOLD'
  ])
})
