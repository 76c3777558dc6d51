import * as fc from 'fast-check'

import {
  SORT_DIRECTIONS,
  SORT_MODES,
  type SortDirection,
  type SortMode
} from '@/data/shared/problem-list'

import {
  createNamedProblems,
  createProblems,
  listNames
} from './problem-factory'
import type { ListedProblem } from '../listed-problem'
import { resolveSortOrder, sortProblems } from '../sort-problems'

function sortNames(
  problems: ListedProblem[],
  mode: SortMode,
  direction?: SortDirection
) {
  return listNames(sortProblems(problems, resolveSortOrder(mode, direction)))
}

describe('default directions', () => {
  it('puts the newest problem first', () => {
    expect(sortNames(createNamedProblems('Old', 'New'), 'newest')).toEqual([
      'New',
      'Old'
    ])
  })

  it('puts V2 before V10', () => {
    const problems = createProblems(
      { name: 'V2', grade: 2 },
      { name: 'V10', grade: 10 }
    )

    expect(sortNames(problems, 'grade')).toEqual(['V2', 'V10'])
  })

  it('puts one send before many project attempts', () => {
    const problems = createProblems(
      { name: 'Sent', ascentCount: 1, sendCount: 1 },
      { name: 'Project', ascentCount: 9 }
    )

    expect(sortNames(problems, 'mostSent')).toEqual(['Sent', 'Project'])
  })
})

describe('names', () => {
  it.each([
    ['ignores letter case', ['apple', 'Banana', 'cherry']],
    ['ignores accents', ['Eagle', 'Éclair', 'Edge']],
    ['orders numbers by value', ['Crimp', 'Crimp 2', 'Crimp 10']],
    [
      'puts digits, symbols and emoji before letters',
      ['9 Lives', '~Wave', '🧗 Roof', 'Arete']
    ],
    ['puts other scripts after Latin', ['Zebra', 'Скала', '岩']]
  ])('%s', (_description, expectedNames) => {
    expect(sortNames(createNamedProblems(...expectedNames), 'name')).toEqual(
      expectedNames
    )
  })

  it('reverses', () => {
    expect(
      sortNames(createNamedProblems('B', 'C', 'A'), 'name', 'descending')
    ).toEqual(['C', 'B', 'A'])
  })
})

describe('ties', () => {
  it.each(SORT_DIRECTIONS)(
    'puts the newest of a grade first when %s',
    direction => {
      expect(
        sortNames(createNamedProblems('Old', 'Recent'), 'grade', direction)
      ).toEqual(['Recent', 'Old'])
    }
  )

  it('orders problems of the same creation time by name', () => {
    const problems = createProblems(
      { name: 'B', createdAt: 0 },
      { name: 'A', createdAt: 0 }
    )

    expect(sortNames(problems, 'newest')).toEqual(['A', 'B'])
  })

  it('never depends on the order of the input', () => {
    const summaries = fc.array(
      fc.record({
        name: fc.constantFrom('a', 'Á', 'b'),
        grade: fc.nat(1),
        sendCount: fc.nat(1),
        createdAt: fc.nat(1)
      })
    )
    const sortOrders = fc.record({
      mode: fc.constantFrom(...SORT_MODES),
      direction: fc.constantFrom(...SORT_DIRECTIONS)
    })

    fc.assert(
      fc.property(summaries, sortOrders, (overridesList, sortOrder) => {
        const problems = createProblems(...overridesList)
        expect(sortProblems([...problems].reverse(), sortOrder)).toEqual(
          sortProblems(problems, sortOrder)
        )
      }),
      { seed: 1 }
    )
  })
})
