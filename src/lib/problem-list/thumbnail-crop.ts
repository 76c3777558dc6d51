import type { Point, Rect, Size } from '@/data/shared/wall'
import { clampToRange } from '@/lib/geometry/clamp'

/** Limits the zoom on a short problem, relative to an image that just covers the view. */
const MAX_ZOOM_SCALE = 1.5

/** Fractions of the image along one axis. */
interface Extent {
  min: number
  max: number
}

function getExtent(coordinates: number[]): Extent {
  if (coordinates.length === 0) return { min: 0, max: 1 }
  return { min: Math.min(...coordinates), max: Math.max(...coordinates) }
}

/** Centres `extent`, then closes any gap beside the image as far as the padding allows. */
function getImageOffset(
  { min, max }: Extent,
  imageLength: number,
  viewLength: number,
  padding: number
): number {
  const freeLength = viewLength - imageLength
  const centredOffset = (viewLength - (min + max) * imageLength) / 2
  const coveringOffset =
    freeLength > 0 ? freeLength / 2 : clampToRange(centredOffset, freeLength, 0)
  return clampToRange(
    coveringOffset,
    padding - min * imageLength,
    viewLength - padding - max * imageLength
  )
}

/**
 * Returns the image's rect in a thumbnail, in view points, such that all of
 * `points` are `padding` inside the view, even beyond the image.
 */
export function getThumbnailImageRect(
  viewSize: Size,
  imageSize: Size,
  points: Point[],
  padding: number
): Rect {
  const extentX = getExtent(points.map(point => point.x))
  const extentY = getExtent(points.map(point => point.y))
  const coveringScale = Math.max(
    viewSize.width / imageSize.width,
    viewSize.height / imageSize.height
  )
  const scale = Math.min(
    MAX_ZOOM_SCALE * coveringScale,
    (viewSize.width - 2 * padding) /
      ((extentX.max - extentX.min) * imageSize.width),
    (viewSize.height - 2 * padding) /
      ((extentY.max - extentY.min) * imageSize.height)
  )
  const width = imageSize.width * scale
  const height = imageSize.height * scale
  return {
    x: getImageOffset(extentX, width, viewSize.width, padding),
    y: getImageOffset(extentY, height, viewSize.height, padding),
    width,
    height
  }
}
