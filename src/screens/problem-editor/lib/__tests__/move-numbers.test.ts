import { measureProblem } from '@/lib/grading/measure-problem'
import { createProblemHolds, createTestLayout } from '@/test/factories'

import { getMoveNumbers } from '../move-numbers'

it('gives two end holds the same number', () => {
  const holds = createProblemHolds({
    start: ['e3'],
    hand: ['e5', 'e7'],
    end: ['e9', 'f9']
  })
  const { moves } = measureProblem(createTestLayout(), holds, 0)

  expect(getMoveNumbers(moves, holds)).toEqual([1, 2, 3, 3])
})
