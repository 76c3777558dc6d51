import fc from 'fast-check'

import { createTestHold } from '@/test/factories'

import { createHeatMap, HEAT_SCALE } from '../heat-map'

/** Each hold's id is its index in `problemCounts`. */
function createHeatMapFromCounts(problemCounts: number[]) {
  const usage = problemCounts.map((problemCount, index) => ({
    holdId: String(index),
    problemCount
  }))
  return createHeatMap(
    usage.map(row => createTestHold({ id: row.holdId })),
    usage.filter(row => row.problemCount > 0)
  )
}

/** Returns the relative luminance that WCAG defines. */
function getLuminance(hexColor: string) {
  const [red, green, blue] = [...Buffer.from(hexColor.slice(1), 'hex')].map(
    channel => ((channel / 255 + 0.055) / 1.055) ** 2.4
  )
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue
}

function getLuminanceRatio(color: string, baseColor: string) {
  return (getLuminance(color) + 0.05) / (getLuminance(baseColor) + 0.05)
}

it('divides the counts into five equally wide levels', () => {
  const { levels } = createHeatMapFromCounts([1, 20])

  expect(levels.map(level => `${level.minCount}-${level.maxCount}`)).toEqual([
    '1-4',
    '5-8',
    '9-12',
    '13-16',
    '17-20'
  ])
})

it('uses both ends of the scale for two levels', () => {
  const { levels } = createHeatMapFromCounts([1, 2])

  expect(levels).toMatchObject([HEAT_SCALE[0], HEAT_SCALE[4]])
})

it('lists a hold without problems as unused', () => {
  expect(createHeatMapFromCounts([3, 0]).unusedHolds).toMatchObject([
    { id: '1' }
  ])
})

it('ignores the usage of a removed hold', () => {
  const usage = [{ holdId: 'removed', problemCount: 9 }]

  expect(createHeatMap([createTestHold()], usage).levels).toEqual([])
})

it('places every hold exactly once', () => {
  fc.assert(
    fc.property(fc.array(fc.nat(300)), problemCounts => {
      const { levels, unusedHolds } = createHeatMapFromCounts(problemCounts)

      const holds = [...unusedHolds, ...levels.flatMap(level => level.holds)]
      expect(holds.map(hold => hold.id).sort()).toEqual(
        Object.keys(problemCounts).sort()
      )
    }),
    { seed: 1 }
  )
})

it('makes each colour at least 1.4 times as luminous as the previous one', () => {
  const ratios = HEAT_SCALE.slice(1).map(({ color }, index) =>
    getLuminanceRatio(color, HEAT_SCALE[index].color)
  )

  expect(Math.min(...ratios)).toBeGreaterThan(1.4)
})

it.each(HEAT_SCALE)('has a text contrast of 4.5 on $color', style => {
  const ratio = getLuminanceRatio(style.textColor, style.color)

  expect(Math.max(ratio, 1 / ratio)).toBeGreaterThan(4.5)
})
