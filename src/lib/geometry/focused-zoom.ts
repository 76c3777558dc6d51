import type { Circle } from '@/data/shared/wall'

import { clampToRange } from './clamp'
import {
  clampZoom,
  FITTED_ZOOM,
  MAX_ZOOM_SCALE,
  type Viewport,
  type Zoom
} from './viewport'

/** An image that covers the view at a lower scale than this stays fitted. */
const MIN_COVERING_SCALE = 2
/** Leaves room for the markers around the circles. */
const MARGIN_PT = 28

/**
 * Returns the fitted zoom, except for a panorama: that is enlarged around
 * `circles` until it covers the view, or until they fill the view.
 */
export function getFocusedZoom(viewport: Viewport, circles: Circle[]): Zoom {
  const { viewSize, imageRect, contentRect } = viewport
  const coveringScale = viewSize.height / contentRect.height
  if (circles.length === 0 || coveringScale < MIN_COVERING_SCALE)
    return FITTED_ZOOM

  const left = Math.min(...circles.map(({ x, radius }) => x - radius))
  const right = Math.max(...circles.map(({ x, radius }) => x + radius))
  const containingScale =
    (viewSize.width - 2 * MARGIN_PT) / ((right - left) * imageRect.width)
  const scale = clampToRange(
    Math.min(coveringScale, containingScale),
    1,
    MAX_ZOOM_SCALE
  )
  const centerX = imageRect.x + ((left + right) / 2) * imageRect.width
  return clampZoom(viewport, {
    scale,
    x: viewSize.width / 2 - centerX * scale,
    y: 0
  })
}
