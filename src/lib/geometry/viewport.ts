import {
  type Circle,
  FULL_IMAGE_RECT,
  type Point,
  type Rect,
  type Size
} from '@/data/shared/wall'

import { clampToRange } from './clamp'

export const MAX_ZOOM_SCALE = 8

/** The unzoomed layout of an image in a view, in view points. */
export interface Viewport {
  viewSize: Size
  imageRect: Rect
  /** The pannable area: the image, any markers beyond it, and the padding. */
  contentRect: Rect
}

/** Maps an unzoomed view point p to (x, y) + scale × p. */
export interface Zoom extends Point {
  scale: number
}

export const FITTED_ZOOM: Zoom = { scale: 1, x: 0, y: 0 }

/** Returns the smallest rect, in image fractions, around the image and `circles`. */
export function getContentBounds(imageSize: Size, circles: Circle[]): Rect {
  const aspectRatio = imageSize.width / imageSize.height
  let [left, top, right, bottom] = [0, 0, 1, 1]
  for (const { x, y, radius } of circles) {
    left = Math.min(left, x - radius)
    right = Math.max(right, x + radius)
    top = Math.min(top, y - radius * aspectRatio)
    bottom = Math.max(bottom, y + radius * aspectRatio)
  }
  return { x: left, y: top, width: right - left, height: bottom - top }
}

/** Centres `bounds` (image fractions) in the view, as large as `padding` allows. */
export function createViewport(
  viewSize: Size,
  imageSize: Size,
  bounds: Rect = FULL_IMAGE_RECT,
  padding = 0
): Viewport {
  const pointsPerPixel = Math.min(
    (viewSize.width - 2 * padding) / (bounds.width * imageSize.width),
    (viewSize.height - 2 * padding) / (bounds.height * imageSize.height)
  )
  const width = imageSize.width * pointsPerPixel
  const height = imageSize.height * pointsPerPixel
  const contentWidth = bounds.width * width + 2 * padding
  const contentHeight = bounds.height * height + 2 * padding
  const contentRect = {
    x: (viewSize.width - contentWidth) / 2,
    y: (viewSize.height - contentHeight) / 2,
    width: contentWidth,
    height: contentHeight
  }
  const imageRect = {
    x: contentRect.x + padding - bounds.x * width,
    y: contentRect.y + padding - bounds.y * height,
    width,
    height
  }
  return { viewSize, imageRect, contentRect }
}

/** Centres content that is shorter than the view, and leaves no gap beside longer content. */
function clampOffset(
  offset: number,
  contentStart: number,
  contentLength: number,
  viewLength: number
): number {
  'worklet'
  const freeLength = viewLength - contentLength
  const start =
    freeLength >= 0
      ? freeLength / 2
      : clampToRange(offset + contentStart, freeLength, 0)
  return start - contentStart
}

export function clampZoom(viewport: Viewport, zoom: Zoom): Zoom {
  'worklet'
  const { x, y, width, height } = viewport.contentRect
  const { viewSize } = viewport
  const { scale } = zoom
  return {
    scale,
    x: clampOffset(zoom.x, x * scale, width * scale, viewSize.width),
    y: clampOffset(zoom.y, y * scale, height * scale, viewSize.height)
  }
}

export function applyPan(viewport: Viewport, zoom: Zoom, delta: Point): Zoom {
  'worklet'
  return clampZoom(viewport, {
    scale: zoom.scale,
    x: zoom.x + delta.x,
    y: zoom.y + delta.y
  })
}

/** Multiplies the scale by `scaleChange`, keeping the content under `focalPoint` still. */
export function applyPinch(
  viewport: Viewport,
  zoom: Zoom,
  focalPoint: Point,
  scaleChange: number
): Zoom {
  'worklet'
  const scale = clampToRange(zoom.scale * scaleChange, 1, MAX_ZOOM_SCALE)
  const ratio = scale / zoom.scale
  return clampZoom(viewport, {
    scale,
    x: focalPoint.x - (focalPoint.x - zoom.x) * ratio,
    y: focalPoint.y - (focalPoint.y - zoom.y) * ratio
  })
}

/** Returns the image's position on screen, in view points. */
export function getZoomedImageRect({ imageRect }: Viewport, zoom: Zoom): Rect {
  'worklet'
  return {
    x: zoom.x + imageRect.x * zoom.scale,
    y: zoom.y + imageRect.y * zoom.scale,
    width: imageRect.width * zoom.scale,
    height: imageRect.height * zoom.scale
  }
}

export function convertToImagePoint(imageRect: Rect, viewPoint: Point): Point {
  'worklet'
  return {
    x: (viewPoint.x - imageRect.x) / imageRect.width,
    y: (viewPoint.y - imageRect.y) / imageRect.height
  }
}
