import { decodePhoto, drawWallPhoto } from '@/test/wall-photo'

import { fitHoldRadius } from '../fit-hold-radius'
import type { PixelImage } from '../pixel-image'

const MAX_RELATIVE_ERROR = 0.2
const TYPICAL_RADIUS = 0.016

const holds = [
  { name: 'small', x: 0.1, y: 0.2, radius: 0.01, color: 'green' },
  { name: 'large', x: 0.8, y: 0.25, radius: 0.055, color: 'blue' },
  { name: 'wooden', x: 0.3, y: 0.2, radius: 0.03, color: '#8a5a33' },
  { name: 'left touching', x: 0.5, y: 0.2, radius: 0.025, color: 'red' },
  { name: 'right touching', x: 0.565, y: 0.2, radius: 0.04, color: 'gold' }
]

describe('fitHoldRadius', () => {
  let image: PixelImage

  beforeAll(async () => {
    image = await decodePhoto(drawWallPhoto(holds))
  })

  it.each(holds)('fits the $name hold from its centre', hold => {
    const radius = fitHoldRadius(image, hold)

    expect(Math.abs(radius / hold.radius - 1)).toBeLessThan(MAX_RELATIVE_ERROR)
  })

  it.each(holds)('fits the $name hold from halfway to its edge', hold => {
    const radius = fitHoldRadius(image, {
      x: hold.x + hold.radius / 2,
      y: hold.y
    })

    expect(Math.abs(radius / hold.radius - 1)).toBeLessThan(MAX_RELATIVE_ERROR)
  })

  it.each([
    ['on bare wall', { x: 0.5, y: 0.8 }],
    ['beside holds', { x: 0.52, y: 0.28 }],
    ['in a corner of the image', { x: 1, y: 1 }],
    ['outside the image', { x: -0.3, y: 1.4 }]
  ])('returns a typical radius %s', (_, point) => {
    expect(fitHoldRadius(image, point)).toBeCloseTo(TYPICAL_RADIUS, 3)
  })
})
