import {
  createProblemHolds,
  createTestLayout,
  createTestProblemValues
} from '@/test/factories'

import { getWallGradeOffset } from '../wall-grade-offset'

const layout = createTestLayout()
const ESTIMATED_GRADE = 2.806
const gradedProblem = createTestProblemValues({
  grade: 6,
  isGradeManual: true,
  holds: createProblemHolds({ start: ['e5'], hand: ['e7'], end: ['e9'] })
})

it('is 0 on a new wall', () => {
  expect(getWallGradeOffset(layout, [])).toBe(0)
})

it.each([
  [1, 0.25],
  [27, 0.9]
])('with %d equal corrections applies %d of the error', (count, fraction) => {
  const offset = getWallGradeOffset(layout, Array(count).fill(gradedProblem))

  expect(offset).toBeCloseTo(fraction * (6 - ESTIMATED_GRADE))
})

it('ignores a grade that follows the estimate', () => {
  const problem = { ...gradedProblem, isGradeManual: false }

  expect(getWallGradeOffset(layout, [problem])).toBe(0)
})

it('ignores a problem whose holds were removed', () => {
  const holds = createProblemHolds({ start: ['removed'], end: ['e9'] })

  expect(getWallGradeOffset(layout, [{ ...gradedProblem, holds }])).toBe(0)
})
