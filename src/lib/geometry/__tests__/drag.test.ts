import fc from 'fast-check'

import { getDistance } from '../distance'
import { getMagnifierCenter, MAGNIFIER_RADIUS_PT } from '../drag'

const VIEW_WIDTH = 320
const TOUCH_RADIUS_PT = 22
const touchPointArbitrary = fc.record({ x: fc.nat(VIEW_WIDTH), y: fc.nat(400) })

it('never puts the magnifier under the finger', () => {
  const property = fc.property(touchPointArbitrary, touchPoint => {
    const center = getMagnifierCenter(touchPoint, VIEW_WIDTH)

    expect(getDistance(center, touchPoint)).toBeGreaterThan(
      MAGNIFIER_RADIUS_PT + TOUCH_RADIUS_PT
    )
  })

  fc.assert(property, { seed: 1 })
})

it('keeps the magnifier inside the view', () => {
  const property = fc.property(touchPointArbitrary, touchPoint => {
    const { x, y } = getMagnifierCenter(touchPoint, VIEW_WIDTH)

    expect(Math.min(x, y, VIEW_WIDTH - x)).toBeGreaterThan(MAGNIFIER_RADIUS_PT)
  })

  fc.assert(property, { seed: 1 })
})
