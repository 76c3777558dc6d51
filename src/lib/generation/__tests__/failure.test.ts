import type { GenRule } from '@/data/shared/gen-rule'
import { runToCompletion } from '@/lib/scheduling/sliced-task'
import { createHoldGrid, createTestLayout } from '@/test/factories'
import {
  createExcludeRule,
  createForceRule,
  createGridLayout,
  createTestRequest
} from '@/test/generation'

import { generateProblem } from '../generate-problem'
import type { GenerationRequest } from '../generation-request'

/** The hold grid, with a1 as its only foot-type hold. */
const gridLayout = createTestLayout(
  {},
  createHoldGrid().map(hold =>
    hold.id === 'a1' ? { ...hold, defaultType: 'foot' } : hold
  )
)

function getFailure(
  overrides: Partial<GenerationRequest>,
  layout = gridLayout
) {
  const result = runToCompletion(
    generateProblem(layout, createTestRequest({ grade: 3, ...overrides }))
  )
  return result.status === 'failed' ? result : null
}

function excludeHolds(holdIdPattern: RegExp) {
  return createGridLayout(holdIdPattern).holds.map(hold =>
    createExcludeRule(hold.id)
  )
}

describe('the cause', () => {
  it('is a gap beyond reach', () => {
    expect(getFailure({}, createGridLayout(/[1289]/))?.cause).toEqual({
      code: 'GAP_BEYOND_REACH',
      reachM: 1.3125
    })
  })

  it('is too few holds for the length', () => {
    expect(
      getFailure({ length: 'long' }, createGridLayout(/e/))?.cause
    ).toEqual({ code: 'TOO_FEW_HOLDS', holdCount: 9, minHoldCount: 12 })
  })

  it('is too few moves for the height', () => {
    const rules: GenRule[] = [
      { kind: 'maxMoveDist', payload: { distanceM: 0.31 } },
      createForceRule('e1', 'start')
    ]

    expect(getFailure({ length: 'short', rules })?.cause).toEqual({
      code: 'TOO_FEW_MOVES',
      minMoveCount: 8,
      reachM: 0.31
    })
  })

  it('is a grade below every estimate', () => {
    expect(
      getFailure({ grade: 0 }, createTestLayout({ angleDeg: 70 }))?.cause
    ).toEqual({ code: 'GRADE_TOO_LOW' })
  })

  it.each([
    ['the proven maximum', 12],
    ['every estimate found', 7]
  ])('is a grade above %s', (_, grade) => {
    expect(getFailure({ grade, length: 'long' })?.cause).toEqual({
      code: 'GRADE_TOO_HIGH'
    })
  })

  it('is no match when no sequence has the required feet', () => {
    const rules: GenRule[] = [{ kind: 'footCount', payload: { count: 4 } }]

    expect(
      getFailure({ grade: 2, rules }, createGridLayout(/e/))?.cause
    ).toEqual({ code: 'NO_MATCH' })
  })
})

it.each<[object, GenRule[]]>([
  [{ code: 'NO_START_HOLDS' }, excludeHolds(/[1-3]/)],
  [{ code: 'NO_END_HOLDS' }, excludeHolds(/9/)],
  [
    { code: 'FORCED_FOOT_UNUSABLE', holdId: 'a1' },
    [createForceRule('a1'), ...excludeHolds(/[a-e][2-9]/)]
  ],
  [
    { code: 'FORCED_HOLD_EXCLUDED', holdId: 'e5' },
    [createForceRule('e5'), createExcludeRule('e5')]
  ],
  [
    { code: 'FORCED_HOLD_IS_FOOT_TYPE', holdId: 'a1' },
    [createForceRule('a1', 'start')]
  ],
  [
    {
      code: 'FORCED_HOLD_OUTSIDE_DIFFICULTY',
      holdId: 'e5',
      difficulty: 2,
      min: 3,
      max: 5
    },
    [
      createForceRule('e5'),
      { kind: 'handDifficulty', payload: { min: 3, max: 5 } }
    ]
  ],
  [
    { code: 'FORCED_HOLD_OFF_PATH', holdId: 'i5' },
    [
      createForceRule('i5'),
      {
        kind: 'path',
        payload: {
          points: [
            { x: 0.2, y: 0.9 },
            { x: 0.2, y: 0.1 }
          ]
        }
      }
    ]
  ],
  [
    { code: 'FORCED_END_NOT_ABOVE_START' },
    [createForceRule('e5', 'start'), createForceRule('e4', 'end')]
  ],
  [
    {
      code: 'TOO_MANY_FORCED_HOLDS',
      role: 'start',
      holdCount: 3,
      maxHoldCount: 2
    },
    ['d2', 'e2', 'f2'].map(id => createForceRule(id, 'start'))
  ],
  [
    { code: 'GAP_BEYOND_REACH', reachM: 1.3125 },
    ['a9', 'i9'].map(id => createForceRule(id, 'end'))
  ],
  [
    { code: 'FOOT_RULE_MARKS_NO_FEET', footRule: 'none' },
    [
      { kind: 'footRule', payload: { footRule: 'none' } },
      { kind: 'footCount', payload: { count: 2 } }
    ]
  ],
  [
    { code: 'TOO_FEW_FOOT_HOLDS', holdCount: 1, minHoldCount: 2 },
    [
      { kind: 'footTypeOnly', payload: {} },
      { kind: 'footCount', payload: { count: 2 } }
    ]
  ]
])('names the rule conflict %j', (expectedCause, rules) => {
  expect(getFailure({ rules })?.cause).toEqual(expectedCause)
})

it('names only the kind of rule that prevents success', () => {
  const rules: GenRule[] = [
    createExcludeRule('e5'),
    { kind: 'maxMoveDist', payload: { distanceM: 0.2 } }
  ]

  expect(getFailure({ rules })?.conflictingRuleKinds).toEqual(['maxMoveDist'])
})

describe('the nearest settings', () => {
  it('keep the length when only the grade is out of range', () => {
    expect(
      getFailure({ grade: 12, length: 'short' })?.nearestSettings
    ).toMatchObject({ grade: 7, length: 'short' })
  })

  it('keep the grade when only the length is too long', () => {
    expect(
      getFailure({ grade: 2, length: 'long' }, createGridLayout(/e/))
        ?.nearestSettings
    ).toMatchObject({ grade: 2, length: 'medium' })
  })

  it('are null when no grade or length works', () => {
    expect(
      getFailure({}, createGridLayout(/[1289]/))?.nearestSettings
    ).toBeNull()
  })
})
