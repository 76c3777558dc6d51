import type { GenRule } from '@/data/shared/gen-rule'
import type { ProblemHold } from '@/data/shared/problem'
import { measureProblem } from '@/lib/grading/measure-problem'
import {
  createHoldGrid,
  createProblemHolds,
  createTestLayout
} from '@/test/factories'
import {
  createExcludeRule,
  createForceRule,
  createGridLayout,
  createTestRequest,
  generateHolds
} from '@/test/generation'
import { findViolations, getHoldDistanceM } from '@/test/problem-checker'
import { createSyntheticLayout } from '@/test/synthetic-wall'

import { adjustGrade, type GradeDirection } from '../adjust-grade'

describe.each([
  ['easier', -1],
  ['harder', 1]
] as const)('making a generated problem %s', (direction, gradeStep) => {
  const layout = createSyntheticLayout({ holdCount: 400 })
  const samples = Array.from({ length: 30 }, (_, seed) => {
    const request = createTestRequest({ seed, grade: 3 + (seed % 7) })
    const holds = generateHolds(layout, request)!
    return {
      request,
      holds,
      adjustment: adjustGrade(layout, { ...request, holds, direction })!
    }
  })

  function getGrade(holds: ProblemHold[]) {
    return measureProblem(layout, holds, 0).estimatedGrade!
  }

  it('moves the estimate by about one grade', () => {
    for (const { holds, adjustment } of samples) {
      expect(getGrade(adjustment.holds) - getGrade(holds)).toBeCloseTo(
        gradeStep,
        0
      )
    }
  })

  it('changes the displayed grade by one', () => {
    for (const { holds, adjustment } of samples) {
      expect(Math.round(getGrade(adjustment.holds))).toBe(
        Math.round(getGrade(holds)) + gradeStep
      )
    }
  })

  it('keeps the zones, the reach limit and the feet valid', () => {
    for (const { request, adjustment } of samples) {
      expect(
        findViolations(
          layout,
          { ...request, grade: request.grade + gradeStep },
          adjustment.holds
        )
      ).toEqual([])
    }
  })

  it('keeps the line', () => {
    const shiftsM = samples
      .flatMap(({ adjustment }) => adjustment.replacements)
      .map(({ oldHoldId, newHoldId }) =>
        getHoldDistanceM(
          layout.holdsById.get(oldHoldId)!,
          layout.holdsById.get(newHoldId)!
        )
      )
    const longShiftsM = shiftsM.filter(shiftM => shiftM > 0.45)

    expect(longShiftsM.length / shiftsM.length).toBeLessThan(0.1)
    expect(Math.max(...shiftsM)).toBeLessThanOrEqual(0.75)
  })
})

describe('a manual problem', () => {
  const holds = createProblemHolds({
    start: ['e4'],
    hand: ['e6'],
    foot: ['e1'],
    end: ['e8']
  })
  /** The problem's holds, and a poorer hold beside its hand hold. */
  const layout = createTestLayout(
    {},
    createHoldGrid()
      .filter(hold => /e[1468]|d6/.test(hold.id))
      .map(hold => (hold.id === 'd6' ? { ...hold, difficulty: 3 } : hold))
  )

  function adjustHolds(
    direction: GradeDirection,
    overrides: {
      holds?: ProblemHold[]
      rules?: GenRule[]
      wallGradeOffset?: number
    } = {}
  ) {
    return adjustGrade(layout, {
      ...createTestRequest(),
      holds,
      direction,
      ...overrides
    })
  }

  it('gets one replacement where one is enough', () => {
    expect(adjustHolds('harder')).toEqual({
      holds: createProblemHolds({
        start: ['e4'],
        hand: ['d6'],
        foot: ['e1'],
        end: ['e8']
      }),
      replacements: [{ oldHoldId: 'e6', newHoldId: 'd6' }]
    })
  })

  it('gets no change when no hold makes it easier', () => {
    expect(adjustHolds('easier')).toBeNull()
  })

  it.each<GenRule>([
    createForceRule('e6'),
    createExcludeRule('d6'),
    { kind: 'handDifficulty', payload: { min: 1, max: 2 } },
    { kind: 'maxMoveDist', payload: { distanceM: 0.62 } }
  ])('gets no change that breaks a $kind rule', rule => {
    expect(adjustHolds('harder', { rules: [rule] })).toBeNull()
  })

  it('gets no change beyond V12', () => {
    expect(adjustHolds('harder', { wallGradeOffset: 9 })).toBeNull()
  })

  it('gets no change without holds', () => {
    expect(adjustHolds('harder', { holds: [] })).toBeNull()
  })

  it('gets longer moves when all holds are rated the same', () => {
    const unratedLayout = createGridLayout(/./)

    const adjustment = adjustGrade(unratedLayout, {
      ...createTestRequest(),
      holds,
      direction: 'harder'
    })

    expect(
      measureProblem(unratedLayout, adjustment!.holds, 0).meanMoveDistanceM
    ).toBeGreaterThan(0.7)
  })
})
