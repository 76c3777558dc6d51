import { MAX_ARM_SPAN_M, MIN_ARM_SPAN_M } from '@/data/shared/limits'

import {
  convertFromStepCount,
  convertToStepCount,
  formatStepCount
} from '../arm-span-scale'

it.each([
  ['metric', '1.75 m'],
  ['imperial', '5 ft 9 in']
] as const)('formats 1.75 m in %s units as %s', (units, expectedText) => {
  expect(formatStepCount(convertToStepCount(1.75, units), units)).toBe(
    expectedText
  )
})

it('stores 70 inches as 1.778 m', () => {
  expect(convertFromStepCount(70, 'imperial')).toBe(1.778)
})

it.each([MIN_ARM_SPAN_M, MAX_ARM_SPAN_M])(
  'keeps the inch nearest to %p m within the limits',
  limitM => {
    const stepCount = convertToStepCount(limitM, 'imperial')

    expect(convertFromStepCount(stepCount, 'imperial')).toBe(limitM)
  }
)
