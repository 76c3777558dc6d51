import fc from 'fast-check'

import { FOOT_RULES, type GenRule } from '@/data/shared/gen-rule'
import { createTestLayout } from '@/test/factories'
import {
  createExcludeRule,
  createForceRule,
  createTestRequest,
  generateHolds,
  getPathDistancesM
} from '@/test/generation'
import {
  layoutArbitrary,
  requestArbitrary
} from '@/test/generation-arbitraries'
import { findViolations, resolveProblem } from '@/test/problem-checker'
import { createSyntheticLayout } from '@/test/synthetic-wall'

const layout = createSyntheticLayout({ holdCount: 400, heightM: 3, widthM: 3 })
const holdIds = layout.holds.map(hold => hold.id)

/** A foot-type hold near the top has no hand hold to support. */
const usableHoldIds = layout.holds
  .filter(hold => hold.defaultType !== 'foot' || hold.positionM.y < 2)
  .map(hold => hold.id)

function createPathRule(points: { x: number; y: number }[]): GenRule {
  return { kind: 'path', payload: { points } }
}

const pathArbitrary = fc
  .array(fc.integer({ min: 2, max: 8 }), { minLength: 3, maxLength: 3 })
  .map(columns =>
    columns.map((column, index) => ({ x: column / 10, y: 0.8 - 0.35 * index }))
  )

const RULE_ARBITRARIES: Record<GenRule['kind'], fc.Arbitrary<GenRule[]>> = {
  forceHold: fc
    .subarray(usableHoldIds, { minLength: 1, maxLength: 2 })
    .map(ids => ids.map(id => createForceRule(id))),
  excludeHold: fc
    .subarray(holdIds, { minLength: 100, maxLength: 200 })
    .map(ids => ids.map(createExcludeRule)),
  path: pathArbitrary.map(points => [createPathRule(points)]),
  maxMoveDist: fc
    .constantFrom(0.4, 0.5, 0.7, 2)
    .map(distanceM => [{ kind: 'maxMoveDist', payload: { distanceM } }]),
  footRule: fc
    .constantFrom(...FOOT_RULES)
    .map(footRule => [{ kind: 'footRule', payload: { footRule } }]),
  handDifficulty: fc
    .record({ min: fc.constantFrom(1, 2), max: fc.constantFrom(2, 3, 4) })
    .map(payload => [{ kind: 'handDifficulty', payload }]),
  footCount: fc
    .nat(4)
    .map(count => [{ kind: 'footCount', payload: { count } }]),
  footTypeOnly: fc.constant([{ kind: 'footTypeOnly', payload: {} }])
}

it.each(Object.entries(RULE_ARBITRARIES))(
  'generates a problem that obeys %s',
  (_, rulesArbitrary) => {
    fc.assert(
      fc.property(rulesArbitrary, fc.nat(), (rules, seed) => {
        const request = createTestRequest({ rules, seed })

        expect(
          findViolations(layout, request, generateHolds(layout, request) ?? [])
        ).toEqual([])
      }),
      { seed: 1, numRuns: 25 }
    )
  }
)

it('obeys any combination of rules, or fails', () => {
  const rulesArbitrary = fc
    .subarray(Object.values(RULE_ARBITRARIES), { minLength: 2 })
    .chain(arbitraries => fc.tuple(...arbitraries))
  fc.assert(
    fc.property(rulesArbitrary, requestArbitrary, (rules, settings) => {
      const request = { ...settings, rules: rules.flat() }
      const holds = generateHolds(layout, request)
      fc.pre(holds !== null)

      expect(findViolations(layout, request, holds)).toEqual([])
    }),
    { seed: 1, numRuns: 30 }
  )
})

describe('a forced hold', () => {
  it.each([
    [['b5'], ['h6']],
    [
      ['d1', 'f1'],
      ['c7', 'e7']
    ]
  ])('overrides the zones with start %j and end %j', (startIds, endIds) => {
    const gridLayout = createTestLayout()
    const rules = [
      ...startIds.map(id => createForceRule(id, 'start')),
      ...endIds.map(id => createForceRule(id, 'end'))
    ]

    const { start, end } = resolveProblem(
      gridLayout,
      generateHolds(gridLayout, { grade: 2, rules }) ?? []
    )

    expect(start.map(hold => hold.id).sort()).toEqual(startIds)
    expect(end.map(hold => hold.id).sort()).toEqual(endIds)
  })

  it('may be every hold of the longest sequence', () => {
    const forcedIds = ['e2', 'd3', 'e4', 'd5', 'e6', 'd7', 'e9']
    const rules = forcedIds.map(id => createForceRule(id))

    const holds = generateHolds(createTestLayout(), {
      grade: 2,
      length: 'short',
      rules
    })

    expect(holds?.map(hold => hold.holdId)).toEqual(
      expect.arrayContaining(forcedIds)
    )
  })

  it('is ignored once it is removed from the wall', () => {
    const rules = [createForceRule('removed', 'start')]

    expect(generateHolds(layout, { rules })).toEqual(generateHolds(layout))
  })
})

describe('a path', () => {
  it('keeps the hands within 0.3 m on average', () => {
    fc.assert(
      fc.property(pathArbitrary, fc.nat(), (points, seed) => {
        const holds = generateHolds(layout, {
          seed,
          rules: [createPathRule(points)]
        })
        const distancesM = getPathDistancesM(layout, holds ?? [], points)

        expect(
          distancesM.reduce((sum, value) => sum + value) / distancesM.length
        ).toBeLessThan(0.3)
      }),
      { seed: 1, numRuns: 25 }
    )
  })

  it('gives a valid problem or none on any wall', () => {
    fc.assert(
      fc.property(layoutArbitrary, pathArbitrary, (anyLayout, points) => {
        const request = createTestRequest({ rules: [createPathRule(points)] })
        const holds = generateHolds(anyLayout, request)
        fc.pre(holds !== null)

        expect(findViolations(anyLayout, request, holds)).toEqual([])
      }),
      { seed: 1, numRuns: 15 }
    )
  })

  it('gives the same problem when drawn from the top', () => {
    const [bottom, top] = [
      { x: 0.2, y: 0.8 },
      { x: 0.8, y: 0.1 }
    ]

    const holds = generateHolds(layout, {
      rules: [createPathRule([top, bottom])]
    })

    expect(holds).not.toBeNull()
    expect(holds).toEqual(
      generateHolds(layout, { rules: [createPathRule([bottom, top])] })
    )
  })

  it.each([
    ['level', 0.9],
    ['a single point', 0.2]
  ])('gives a problem that is valid to save when it is %s', (_, x) => {
    const rules = [
      createPathRule([
        { x: 0.2, y: 0.5 },
        { x, y: 0.5 }
      ])
    ]
    const request = createTestRequest({ length: 'short', rules })

    expect(
      findViolations(layout, request, generateHolds(layout, request) ?? [])
    ).toEqual([])
  })
})
