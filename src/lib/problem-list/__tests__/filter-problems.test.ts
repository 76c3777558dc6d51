import { EMPTY_FILTERS, type ProblemFilters } from '@/data/shared/problem-list'

import {
  createNamedProblems,
  createProblems,
  listNames
} from './problem-factory'
import {
  filterProblems,
  removeUnavailableFilters,
  searchProblems
} from '../filter-problems'

describe('searchProblems', () => {
  const problems = createNamedProblems(
    'Café Crème',
    '100% Sloper',
    'left_hand',
    `Bob's "Roof"`
  )

  it.each([
    ['  CAFE cre ', ['Café Crème']],
    ['slöp', ['100% Sloper']],
    ['%', ['100% Sloper']],
    ['_', ['left_hand']],
    ['"', [`Bob's "Roof"`]],
    ['bob’s', [`Bob's "Roof"`]],
    ['.*', []]
  ])('matches %j to %j', (searchText, expectedNames) => {
    expect(listNames(searchProblems(problems, searchText))).toEqual(
      expectedNames
    )
  })

  it('matches every problem to blank text', () => {
    expect(searchProblems(problems, '  ')).toEqual(problems)
  })
})

describe('filterProblems', () => {
  const problems = createProblems(
    { name: 'Untried', grade: 2, source: 'generated' },
    { name: 'Project', grade: 5, ascentCount: 2 },
    { name: 'Sent', grade: 10, ascentCount: 2, sendCount: 1 }
  )

  it.each<[Partial<ProblemFilters>, string[]]>([
    [{}, ['Untried', 'Project', 'Sent']],
    [{ gradeRange: [2, 5] }, ['Untried', 'Project']],
    [{ gradeRange: [5, 5] }, ['Project']],
    [{ status: 'logged' }, ['Project', 'Sent']],
    [{ status: 'notLogged' }, ['Untried']],
    [{ status: 'sent' }, ['Sent']],
    [{ status: 'project' }, ['Project']],
    [{ source: 'generated' }, ['Untried']],
    [{ status: 'logged', gradeRange: [0, 5] }, ['Project']]
  ])('matches %j to %j', (overrides, expectedNames) => {
    const filters = { ...EMPTY_FILTERS, ...overrides }

    expect(listNames(filterProblems(problems, filters, null))).toEqual(
      expectedNames
    )
  })

  it('keeps only proMatchIds', () => {
    const matches = filterProblems(problems, EMPTY_FILTERS, [problems[0].id])

    expect(listNames(matches)).toEqual(['Untried'])
  })
})

describe('removeUnavailableFilters', () => {
  const filters: ProblemFilters = {
    ...EMPTY_FILTERS,
    status: 'sent',
    footRule: 'none',
    ruleKinds: ['path'],
    tagIds: ['crimpy', 'deleted-tag'],
    holdIds: ['a1', 'deleted-hold']
  }
  const existingIds = { tagIds: ['crimpy'], holdIds: ['a1'] }

  it('keeps only the free filters without Pro', () => {
    expect(
      removeUnavailableFilters(filters, { isPro: false, ...existingIds })
    ).toEqual({ ...EMPTY_FILTERS, status: 'sent' })
  })

  it('removes deleted tags and holds', () => {
    expect(
      removeUnavailableFilters(filters, { isPro: true, ...existingIds })
    ).toEqual({ ...filters, ...existingIds })
  })
})
