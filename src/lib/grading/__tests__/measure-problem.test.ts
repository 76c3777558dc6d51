import {
  createHoldGrid,
  createProblemHolds,
  createTestLayout
} from '@/test/factories'

import { measureProblem } from '../measure-problem'

const LADDER = { start: ['e3'], hand: ['e5', 'e6'], end: ['e9'] }
const LADDER_GRADE = 2 * 2 + 30 / 15 + 1.62 * 0.9 + 3.64 * 0.6 - 6.35

function measureRoles(
  holdIdsByRole: Record<string, string[]>,
  { layout = createTestLayout(), wallGradeOffset = 0 } = {}
) {
  const holds = createProblemHolds(holdIdsByRole)
  return measureProblem(layout, holds, wallGradeOffset)
}

function listMoveNames(holdIdsByRole: Record<string, string[]>) {
  const { moves } = measureRoles(holdIdsByRole)
  return moves.map(({ from, to }) => `${from.id}-${to.id}`)
}

describe('move order', () => {
  it('adds the hold nearest to any reached hold', () => {
    const problem = { start: ['e3'], hand: ['e6', 'c3'], end: ['e9'] }

    expect(listMoveNames(problem)).toEqual(['e3-c3', 'e3-e6', 'e6-e9'])
  })

  it('leaves from the nearer of two start holds', () => {
    expect(listMoveNames({ start: ['a1', 'd1'], end: ['d4'] })).toEqual([
      'd1-d4'
    ])
  })

  it('begins on the lowest hand hold without a start hold', () => {
    expect(listMoveNames({ hand: ['e7', 'e2'] })).toEqual(['e2-e7'])
  })

  it('resolves equal distances independently of the order of the holds', () => {
    expect(listMoveNames({ start: ['e5'], hand: ['c5', 'g5'] })).toEqual(
      listMoveNames({ start: ['e5'], hand: ['g5', 'c5'] })
    )
  })

  it('leaves a second end hold out of the mean distance', () => {
    const { meanMoveDistanceM } = measureRoles({ ...LADDER, end: ['e9', 'a9'] })

    expect(meanMoveDistanceM).toBeCloseTo(0.6)
  })

  it('leaves moves after the first end hold out of the maximum distance', () => {
    const problem = { start: ['e7'], hand: ['e1'], end: ['e9'] }

    expect(measureRoles(problem).maxMoveDistanceM).toBeCloseTo(0.6)
  })
})

describe('move count', () => {
  it('counts two end holds as one move', () => {
    expect(measureRoles({ ...LADDER, end: ['e9', 'f9'] }).moveCount).toBe(3)
  })

  it('counts no finish without an end hold', () => {
    expect(measureRoles({ ...LADDER, end: [] }).moveCount).toBe(2)
  })
})

describe('estimated grade', () => {
  it('adds the difficulty, angle and move distance terms', () => {
    expect(measureRoles(LADDER).estimatedGrade).toBeCloseTo(LADDER_GRADE)
  })

  it.each([
    [1.5, LADDER_GRADE + 1.5],
    [-20, 0],
    [20, 12]
  ])('adds an offset of %d within V0–V12', (wallGradeOffset, expectedGrade) => {
    const { estimatedGrade } = measureRoles(LADDER, { wallGradeOffset })

    expect(estimatedGrade).toBeCloseTo(expectedGrade)
  })

  it('counts a foot-type hold in a hand as difficulty 5', () => {
    const holds = createHoldGrid().map(hold =>
      hold.id === 'e5' ? { ...hold, defaultType: 'foot' as const } : hold
    )
    const layout = createTestLayout({}, holds)

    const { estimatedGrade } = measureRoles(LADDER, { layout })

    expect(estimatedGrade).toBeCloseTo(LADDER_GRADE + (2 * (5 - 2)) / 4)
  })

  it('ignores foot-only holds', () => {
    expect(measureRoles({ ...LADDER, foot: ['a1'] })).toEqual(
      measureRoles(LADDER)
    )
  })

  it('ignores holds that are absent from the layout', () => {
    const problem = { ...LADDER, hand: [...LADDER.hand, 'removed'] }

    expect(measureRoles(problem)).toEqual(measureRoles(LADDER))
  })

  it.each([[[]], [['a1']], [['a1', 'b1']]])(
    'is null with only the start holds %j',
    start => {
      expect(measureRoles({ start }).estimatedGrade).toBeNull()
    }
  )
})
