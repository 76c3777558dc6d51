import fc from 'fast-check'

import { findHoldAtPoint, TAP_TOLERANCE_PT } from '../hit-test'

fc.configureGlobal({ seed: 1 })

const imageSize = { width: 1000, height: 500 }
const volume = { x: 0.5, y: 0.5, radius: 0.1 }

it('prefers a small hold mounted on a larger one', () => {
  const crimp = { x: 0.51, y: 0.5, radius: 0.02 }

  expect(findHoldAtPoint([volume, crimp], volume, imageSize)).toBe(crimp)
})

it('prefers the containing hold to one with a nearer centre', () => {
  const neighbor = { x: 0.62, y: 0.5, radius: 0.01 }
  const point = { x: 0.595, y: 0.5 }

  expect(findHoldAtPoint([neighbor, volume], point, imageSize)).toBe(volume)
})

it('selects the nearer edge for a point between two holds', () => {
  const neighbor = { x: 0.63, y: 0.5, radius: 0.01 }
  const point = { x: 0.605, y: 0.5 }

  expect(findHoldAtPoint([volume, neighbor], point, imageSize)).toBe(volume)
})

it('applies the same tolerance in every direction at every zoom', () => {
  fc.assert(
    fc.property(
      fc.double({ min: 1, max: 8, noNaN: true }),
      fc.double({ min: 0, max: 2 * Math.PI, noNaN: true }),
      fc.nat(44).map(value => value + 0.5),
      (scale, angle, gapPt) => {
        const size = { width: 390 * scale, height: 520 * scale }
        const distancePt = volume.radius * size.width + gapPt
        const point = {
          x: volume.x + (distancePt * Math.cos(angle)) / size.width,
          y: volume.y + (distancePt * Math.sin(angle)) / size.height
        }

        expect(findHoldAtPoint([volume], point, size)).toBe(
          gapPt < TAP_TOLERANCE_PT ? volume : null
        )
      }
    )
  )
})

it('selects the smallest of any concentric holds', () => {
  const radii = fc.uniqueArray(fc.integer({ min: 1, max: 200 }), {
    minLength: 1
  })
  fc.assert(
    fc.property(radii, radiiPt => {
      const holds = radiiPt.map(radius => ({
        ...volume,
        radius: radius / 1000
      }))

      expect(findHoldAtPoint(holds, volume, imageSize)?.radius).toBe(
        Math.min(...radiiPt) / 1000
      )
    })
  )
})
