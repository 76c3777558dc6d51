import fc from 'fast-check'

import {
  applyPan,
  applyPinch,
  convertToImagePoint,
  createViewport,
  FITTED_ZOOM,
  getContentBounds,
  getZoomedImageRect,
  MAX_ZOOM_SCALE
} from '../viewport'

fc.configureGlobal({ seed: 1 })

const EPSILON = 1e-6
const viewSize = { width: 390, height: 520 }
const imageSizes = fc.record({
  width: fc.integer({ min: 200, max: 2560 }),
  height: fc.integer({ min: 200, max: 2560 })
})
const viewPoints = fc.record({ x: fc.nat(390), y: fc.nat(520) })
const scales = fc.double({ min: 1, max: MAX_ZOOM_SCALE, noNaN: true })
const deltas = fc.record({
  x: fc.integer({ min: -5000, max: 5000 }),
  y: fc.integer({ min: -5000, max: 5000 })
})

it('centres a wide image at the full view width', () => {
  const { imageRect } = createViewport(viewSize, { width: 1560, height: 400 })

  expect(imageRect).toEqual({ x: 0, y: 210, width: 390, height: 100 })
})

it('keeps the image point under the fingers during a pinch', () => {
  const viewport = createViewport(viewSize, viewSize)
  fc.assert(
    fc.property(viewPoints, scales, (focalPoint, scale) => {
      const zoom = applyPinch(viewport, FITTED_ZOOM, focalPoint, scale)

      expect(
        convertToImagePoint(getZoomedImageRect(viewport, zoom), focalPoint)
      ).toEqual({
        x: expect.closeTo(focalPoint.x / viewSize.width, 6),
        y: expect.closeTo(focalPoint.y / viewSize.height, 6)
      })
    })
  )
})

it.each([
  [100, 8],
  [0.01, 1]
])('limits a pinch by %d to scale %d', (scaleChange, expectedScale) => {
  const viewport = createViewport(viewSize, viewSize)

  const zoom = applyPinch(viewport, FITTED_ZOOM, { x: 0, y: 0 }, scaleChange)

  expect(zoom.scale).toBe(expectedScale)
})

it('leaves equal gaps or no gap beside the image after any pan', () => {
  fc.assert(
    fc.property(imageSizes, scales, deltas, (imageSize, scale, delta) => {
      const viewport = createViewport(viewSize, imageSize)
      const zoom = applyPan(viewport, { scale, x: 0, y: 0 }, delta)

      const { x, y, width, height } = getZoomedImageRect(viewport, zoom)

      expect([Math.max(0, x), Math.max(0, y)]).toEqual([
        expect.closeTo(Math.max(0, viewSize.width - x - width)),
        expect.closeTo(Math.max(0, viewSize.height - y - height))
      ])
    })
  )
})

it('fits a marker beyond the image into the view', () => {
  const coordinates = fc.double({ min: -0.5, max: 1.5, noNaN: true })
  fc.assert(
    fc.property(imageSizes, coordinates, coordinates, (imageSize, x, y) => {
      const bounds = getContentBounds(imageSize, [{ x, y, radius: 0.02 }])
      const { imageRect } = createViewport(viewSize, imageSize, bounds)

      const centerX = imageRect.x + x * imageRect.width
      const centerY = imageRect.y + y * imageRect.height
      const edgeDistance = Math.min(
        centerX,
        centerY,
        viewSize.width - centerX,
        viewSize.height - centerY
      )
      expect(edgeDistance).toBeGreaterThan(0.02 * imageRect.width - EPSILON)
    })
  )
})
