import { createHoldGrid, createTestLayout } from '@/test/factories'

import { trimPath } from '../trim-path'

/** The grid's rows lie at y = 0.1 to 0.9, and 0.1 is 0.3 m. */
function createStroke(...yValues: number[]) {
  return yValues.map(y => ({ x: 0.5, y }))
}

it('keeps a stroke whose ends are near hand holds', () => {
  const stroke = createStroke(1, 0.9, 0.1, 0)

  expect(trimPath(createTestLayout(), stroke)).toEqual(stroke)
})

it('trims both overshooting ends to the outermost holds', () => {
  const stroke = createStroke(1.5, 1, 0.9, 0.55, 0.1, 0, -0.5)

  expect(trimPath(createTestLayout(), stroke)).toEqual(
    createStroke(0.9, 0.55, 0.1)
  )
})

it('trims an end that has only foot holds in range', () => {
  const holds = createHoldGrid().map(hold =>
    hold.y > 0.75 ? { ...hold, defaultType: 'foot' as const } : hold
  )

  expect(
    trimPath(createTestLayout({}, holds), createStroke(0.9, 0.8, 0.7, 0.15))
  ).toEqual(createStroke(0.7, 0.15))
})

it('keeps a stroke that passes no hold', () => {
  const stroke = createStroke(2, 1.8, 1.6)

  expect(trimPath(createTestLayout(), stroke)).toEqual(stroke)
})
