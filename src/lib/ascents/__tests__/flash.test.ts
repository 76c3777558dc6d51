import type { Ascent } from '@/data/shared/ascent'
import { createTestAscentValues } from '@/test/factories'

import { findFlashIds } from '../flash'

function listFlashIds(...overridesList: Partial<Ascent>[]) {
  const ascents = overridesList.map((overrides, index) => ({
    ...createTestAscentValues(),
    id: `ascent-${index}`,
    problemId: 'problem-1',
    createdAt: index,
    ...overrides
  }))
  return [...findFlashIds(ascents)]
}

it('counts a first-attempt send with no earlier entry', () => {
  expect(listFlashIds({ result: 'sent', attempts: 1 })).toEqual(['ascent-0'])
})

it('does not count a send that took two attempts', () => {
  expect(listFlashIds({ attempts: 2 })).toEqual([])
})

it('does not count a send after a project entry on the same day', () => {
  expect(listFlashIds({ result: 'project' }, { result: 'sent' })).toEqual([])
})

it('does not count a repeat', () => {
  expect(listFlashIds({ id: 'first' }, { id: 'repeat' })).toEqual(['first'])
})

it('orders entries by date before the time of logging', () => {
  const backdatedProject = { result: 'project', date: '2026-06-01' } as const

  expect(listFlashIds({ date: '2026-06-15' }, backdatedProject)).toEqual([])
})

it('ignores the entries of other problems', () => {
  expect(
    listFlashIds({ result: 'project' }, { problemId: 'problem-2' })
  ).toEqual(['ascent-1'])
})
