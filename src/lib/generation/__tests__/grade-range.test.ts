import { runToCompletion } from '@/lib/scheduling/sliced-task'
import {
  createGridLayout,
  createTestRequest,
  generateHolds
} from '@/test/generation'
import { createSyntheticLayout } from '@/test/synthetic-wall'

import type { GenerationRequest } from '../generation-request'
import { estimateGradeRange } from '../grade-range'

const unratedWall = createSyntheticLayout({ holdCount: 150, isRated: false })

function getGradeRange(
  overrides: Partial<GenerationRequest> = {},
  layout = unratedWall
) {
  return runToCompletion(
    estimateGradeRange(layout, createTestRequest(overrides))
  )
}

const { min, max } = getGradeRange()!

it('includes only grades that succeed', () => {
  expect(generateHolds(unratedWall, { grade: min })).not.toBeNull()
  expect(generateHolds(unratedWall, { grade: max })).not.toBeNull()
})

it('is at most one grade too narrow', () => {
  expect(generateHolds(unratedWall, { grade: min - 2 })).toBeNull()
  expect(generateHolds(unratedWall, { grade: max + 2 })).toBeNull()
})

it("shifts with the wall's grade offset", () => {
  expect(getGradeRange({ wallGradeOffset: 3 })?.min).toBe(min + 3)
})

it('ends lower for a shorter arm span', () => {
  expect(getGradeRange({ armSpanM: 1 })?.max).toBeLessThan(max)
})

it('is null for a length that the wall has too few holds for', () => {
  expect(getGradeRange({ length: 'long' }, createGridLayout(/e/))).toBeNull()
})
