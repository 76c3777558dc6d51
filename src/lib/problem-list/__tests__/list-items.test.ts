import type { SortMode } from '@/data/shared/problem-list'

import { createNamedProblems, createProblems } from './problem-factory'
import { createListItems } from '../list-items'
import type { ListedProblem } from '../listed-problem'

function listSectionSizes(sortedProblems: ListedProblem[], mode: SortMode) {
  return createListItems(sortedProblems, mode)
    .filter(item => item.type === 'header')
    .map(header => header.problemCount)
}

it('starts a section for each local day', () => {
  const problems = createProblems(
    { createdAt: Date.parse('2026-06-16T00:30') },
    { createdAt: Date.parse('2026-06-15T23:30') },
    { createdAt: Date.parse('2026-06-15T00:30') }
  )

  expect(listSectionSizes(problems, 'newest')).toEqual([1, 2])
})

it('starts a section for each grade', () => {
  const problems = createProblems({ grade: 0 }, { grade: 0 }, { grade: 1 })

  expect(listSectionSizes(problems, 'grade')).toEqual([2, 1])
})

it('groups initials regardless of letter case and accents', () => {
  expect(
    listSectionSizes(createNamedProblems('Dyno', 'eagle', 'Éclair'), 'name')
  ).toEqual([1, 2])
})

it('groups the names that start without a letter', () => {
  expect(
    listSectionSizes(createNamedProblems('9 Lives', '🧗 Roof', 'Arete'), 'name')
  ).toEqual([2, 1])
})

it('separates sent problems from the others', () => {
  const problems = createProblems(
    { sendCount: 3 },
    { sendCount: 1 },
    { sendCount: 0 }
  )

  expect(listSectionSizes(problems, 'mostSent')).toEqual([2, 1])
})

it('marks the first and last row of each section', () => {
  expect(
    createListItems(createNamedProblems('Ant', 'Ape', 'Bat'), 'name')
  ).toMatchObject([
    { type: 'header' },
    { isFirst: true, isLast: false },
    { isFirst: false, isLast: true },
    { type: 'header' },
    { isFirst: true, isLast: true }
  ])
})
