import * as fc from 'fast-check'

import { getThumbnailImageRect } from '../thumbnail-crop'

const VIEW_SIZE = { width: 60, height: 80 }
const PADDING = 5
const PANORAMA_SIZE = { width: 2500, height: 500 }

it('keeps every point inside the padding, even beyond the image', () => {
  const coordinates = fc
    .integer({ min: -50, max: 150 })
    .map(percent => percent / 100)
  const sides = fc.integer({ min: 100, max: 2560 })

  fc.assert(
    fc.property(
      fc.record({ width: sides, height: sides }),
      fc.array(fc.record({ x: coordinates, y: coordinates }), { minLength: 1 }),
      (imageSize, points) => {
        const rect = getThumbnailImageRect(
          VIEW_SIZE,
          imageSize,
          points,
          PADDING
        )
        for (const point of points) {
          const x = rect.x + point.x * rect.width
          const y = rect.y + point.y * rect.height
          const margin = Math.min(
            x,
            y,
            VIEW_SIZE.width - x,
            VIEW_SIZE.height - y
          )
          expect(margin).toBeGreaterThan(PADDING - 0.001)
        }
      }
    ),
    { seed: 1 }
  )
})

it('fills the view with the end of a panorama that has the line', () => {
  const points = [
    { x: 0.98, y: 0.9 },
    { x: 0.95, y: 0.1 }
  ]

  const rect = getThumbnailImageRect(VIEW_SIZE, PANORAMA_SIZE, points, PADDING)

  expect(rect.height).toBeGreaterThanOrEqual(VIEW_SIZE.height)
  expect(rect.x + rect.width).toBeCloseTo(VIEW_SIZE.width)
})

it('shows the whole image without points', () => {
  expect(getThumbnailImageRect(VIEW_SIZE, PANORAMA_SIZE, [], PADDING)).toEqual({
    x: 5,
    y: 35,
    width: 50,
    height: 10
  })
})
