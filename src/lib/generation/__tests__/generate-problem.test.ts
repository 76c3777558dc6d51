import fc from 'fast-check'

import { measureProblem } from '@/lib/grading/measure-problem'
import { runToCompletion } from '@/lib/scheduling/sliced-task'
import { createProblemHolds } from '@/test/factories'
import {
  createFirstWallLayout,
  createGridLayout,
  generateHolds
} from '@/test/generation'
import {
  layoutArbitrary,
  requestArbitrary
} from '@/test/generation-arbitraries'
import {
  findQualityDefects,
  findViolations,
  resolveProblem
} from '@/test/problem-checker'
import { createSyntheticLayout } from '@/test/synthetic-wall'

import { generateProblem } from '../generate-problem'
import { getProblemKey } from '../problem-key'

const sprayWall = createSyntheticLayout({ holdCount: 400 })

describe('on any wall', () => {
  const samples = fc
    .sample(fc.tuple(layoutArbitrary, requestArbitrary), {
      seed: 1,
      numRuns: 150
    })
    .map(([layout, request]) => ({
      layout,
      request,
      result: runToCompletion(generateProblem(layout, request))
    }))

  it('returns only problems that meet every constraint', () => {
    const violations = samples.flatMap(({ layout, request, result }) =>
      result.status === 'generated'
        ? [findViolations(layout, request, result.holds)]
        : []
    )

    expect(violations.length).toBeGreaterThan(20)
    expect(violations.flat()).toEqual([])
  })

  it('suggests only settings that then give a valid problem', () => {
    const violations = samples.flatMap(({ layout, request, result }) => {
      if (result.status === 'generated' || !result.nearestSettings) return []
      const nextRequest = { ...request, ...result.nearestSettings }
      const holds = generateHolds(layout, nextRequest)
      return [holds ? findViolations(layout, nextRequest, holds) : ['failed']]
    })

    expect(violations.length).toBeGreaterThan(20)
    expect(violations.flat()).toEqual([])
  })

  it('repeats the result of a request', () => {
    for (const { layout, request, result } of samples.slice(0, 20)) {
      expect(runToCompletion(generateProblem(layout, request))).toEqual(result)
    }
  })

  it('yields progress that rises within 0–1', () => {
    for (const { layout, request } of samples.slice(0, 20)) {
      const values = [0, ...generateProblem(layout, request), 1]

      expect(values.length).toBeGreaterThan(2)
      expect(
        values.filter((value, index) => value < values[index - 1] - 1e-9)
      ).toEqual([])
    }
  })
})

describe('on a spray wall', () => {
  const results = Array.from(
    { length: 50 },
    (_, seed) => generateHolds(sprayWall, { seed }) ?? []
  )
  const problems = results.map(holds => resolveProblem(sprayWall, holds))

  it('passes the spacing, shortcut and foot support checks', () => {
    expect(
      results.flatMap(holds => findQualityDefects(sprayWall, holds))
    ).toEqual([])
  })

  it('gives estimates that round to the requested grade', () => {
    const grades = results.map(holds =>
      Math.round(measureProblem(sprayWall, holds, 0).estimatedGrade ?? NaN)
    )

    expect(new Set(grades)).toEqual(new Set([4]))
  })

  it('lists the hand holds in move order, all before the end', () => {
    for (const [index, { hand }] of problems.entries()) {
      const { moves } = measureProblem(sprayWall, results[index], 0)

      expect(moves.slice(0, hand.length).map(move => move.to)).toEqual(hand)
    }
  })

  it.each(['start', 'end'] as const)(
    'varies between one and two %s holds',
    role => {
      expect(new Set(problems.map(problem => problem[role].length))).toEqual(
        new Set([1, 2])
      )
    }
  )

  it('varies between leftward and rightward lines', () => {
    const shiftsM = problems.map(
      ({ start, end }) => end[0].positionM.x - start[0].positionM.x
    )

    expect(Math.min(...shiftsM)).toBeLessThan(-1)
    expect(Math.max(...shiftsM)).toBeGreaterThan(1)
  })

  it('mostly uses foot-type holds as feet', () => {
    const feet = problems.flatMap(problem => problem.foot)
    const footTypeFeet = feet.filter(hold => hold.defaultType === 'foot')

    expect(footTypeFeet.length / feet.length).toBeGreaterThan(0.8)
  })
})

it('prefers small holds as feet on a wall without types', () => {
  const layout = createSyntheticLayout({ holdCount: 400, isRated: false })
  const medianRadius = layout.holds.map(hold => hold.radius).sort()[200]

  const feet = [1, 2, 3, 4, 5, 6, 7, 8].flatMap(
    seed => resolveProblem(layout, generateHolds(layout, { seed }) ?? []).foot
  )

  expect(
    feet.filter(hold => hold.radius < medianRadius).length / feet.length
  ).toBeGreaterThan(0.75)
})

it.each([
  ['start', /[4-9]/, /[45]/],
  ['end', /[1-6]/, /6/]
] as const)(
  'measures an empty %s zone between the hand holds',
  (role, holdIdPattern, expectedPattern) => {
    const holds = generateHolds(createGridLayout(holdIdPattern), { grade: 3 })

    expect(holds?.find(hold => hold.role === role)?.holdId).toMatch(
      expectedPattern
    )
  }
)

it('finds V4/medium on at least 90 % of walls with 12 unrated holds', () => {
  const results = Array.from({ length: 30 }, (_, seed) =>
    generateHolds(createFirstWallLayout(12, seed))
  )

  expect(results.filter(Boolean).length).toBeGreaterThanOrEqual(27)
})

describe('avoided problems', () => {
  const request = { grade: 3, length: 'short' } as const

  it('are not repeated while the wall has others', () => {
    const layout = createGridLayout(/[de][13579]/)
    const avoidedKeys = new Set<string>()

    for (let count = 0; count < 15; count++) {
      avoidedKeys.add(
        getProblemKey(generateHolds(layout, { ...request, avoidedKeys }) ?? [])
      )
    }

    expect(avoidedKeys.size).toBe(15)
  })

  it('are returned when the wall has no other', () => {
    const avoidedKeys = new Set(['e1,e3,e5,e7,e9'])

    const holds = generateHolds(createGridLayout(/e[13579]/), {
      ...request,
      avoidedKeys
    })

    expect(holds).toHaveLength(5)
  })

  it('are identified by their sorted non-foot hold ids', () => {
    const holds = createProblemHolds({
      start: ['e1'],
      foot: ['a1'],
      end: ['b9']
    })

    expect(getProblemKey(holds)).toBe('b9,e1')
  })
})
