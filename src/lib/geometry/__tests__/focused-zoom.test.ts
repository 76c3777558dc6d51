import * as fc from 'fast-check'

import { getFocusedZoom } from '../focused-zoom'
import { createViewport, FITTED_ZOOM, getZoomedImageRect } from '../viewport'

const VIEW_SIZE = { width: 400, height: 400 }
const panoramaViewport = createViewport(VIEW_SIZE, { width: 2000, height: 500 })
const circle = { x: 0.3, y: 0.5, radius: 0.01 }

it('keeps a 4:3 image fitted', () => {
  const viewport = createViewport(VIEW_SIZE, { width: 2000, height: 1500 })

  expect(getFocusedZoom(viewport, [circle])).toEqual(FITTED_ZOOM)
})

it('keeps a panorama fitted without circles', () => {
  expect(getFocusedZoom(panoramaViewport, [])).toEqual(FITTED_ZOOM)
})

it('enlarges a panorama until it covers the view', () => {
  expect(getFocusedZoom(panoramaViewport, [circle]).scale).toBe(4)
})

it('keeps every circle in view', () => {
  const positions = fc.array(fc.integer({ min: 1, max: 99 }), { minLength: 1 })
  fc.assert(
    fc.property(positions, percentages => {
      const circles = percentages.map(value => ({ ...circle, x: value / 100 }))
      const zoom = getFocusedZoom(panoramaViewport, circles)
      const rect = getZoomedImageRect(panoramaViewport, zoom)
      const viewXs = circles.map(({ x }) => rect.x + x * rect.width)
      expect(Math.min(...viewXs)).toBeGreaterThan(0)
      expect(Math.max(...viewXs)).toBeLessThan(VIEW_SIZE.width)
    }),
    { seed: 1 }
  )
})
