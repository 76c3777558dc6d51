import type { ProblemValues } from '@/data/shared/problem'
import { createTestLayout, createTestProblemValues } from '@/test/factories'

import { getSaveStatus, validateValues } from '../editor-document'

const savedValues = createTestProblemValues({ tagIds: ['tag-1', 'tag-2'] })

describe('getSaveStatus', () => {
  it('is new without saved values', () => {
    expect(getSaveStatus(savedValues, null)).toBe('new')
  })

  it.each<Partial<ProblemValues>>([
    { name: 'Renamed' },
    { grade: 9 },
    { isGradeManual: true },
    { holds: [] },
    { tagIds: ['tag-1'] },
    { rules: [{ kind: 'footRule', payload: { footRule: 'any' } }] }
  ])('is edited after the change %j', changes => {
    expect(getSaveStatus({ ...savedValues, ...changes }, savedValues)).toBe(
      'edited'
    )
  })

  it.each([
    ['the order of holds', { holds: [...savedValues.holds].reverse() }],
    ['the order of tags', { tagIds: ['tag-2', 'tag-1'] }],
    ['spaces around the name', { name: ` ${savedValues.name} ` }]
  ])('ignores %s', (_description, changes) => {
    expect(getSaveStatus({ ...savedValues, ...changes }, savedValues)).toBe(
      'saved'
    )
  })
})

it.each([
  ['  ', ['NO_NAME']],
  ['a'.repeat(60), []],
  ['a'.repeat(61), ['NAME_TOO_LONG']]
])('validates the name %j as %j', (name, expectedErrors) => {
  expect(validateValues(createTestLayout(), { ...savedValues, name })).toEqual(
    expectedErrors
  )
})
