import { Skia, type SkPath, type SkRect } from '@shopify/react-native-skia'

import type { Size } from '@/data/shared/wall'
import { listCorners } from '@/lib/geometry/corners'
import type { Framing } from '@/lib/geometry/framing'
import { isVerticalEdge, listHandles } from '@/lib/geometry/framing-handles'

import { convertToLayerPoint } from './canvas-context'

const RING_RADIUS_PT = 13
const HALF_BAR_LENGTH_PT = 17

export function createCropRect(
  { crop }: Framing,
  { width, height }: Size
): SkRect {
  'worklet'
  return Skia.XYWHRect(
    crop.x * width,
    crop.y * height,
    crop.width * width,
    crop.height * height
  )
}

export function createWallOutlinePath(
  { corners }: Framing,
  imageSize: Size
): SkPath {
  'worklet'
  const points = listCorners(corners).map(corner =>
    convertToLayerPoint(corner, imageSize)
  )
  return Skia.PathBuilder.Make().addPoly(points, true).detach()
}

export function createCornerRingsPath(
  { corners }: Framing,
  imageSize: Size,
  zoomScale: number
): SkPath {
  'worklet'
  const builder = Skia.PathBuilder.Make()
  for (const corner of listCorners(corners)) {
    const { x, y } = convertToLayerPoint(corner, imageSize)
    builder.addCircle(x, y, RING_RADIUS_PT / zoomScale)
  }
  return builder.detach()
}

export function createEdgeBarsPath(
  framing: Framing,
  imageSize: Size,
  zoomScale: number
): SkPath {
  'worklet'
  const builder = Skia.PathBuilder.Make()
  const halfLength = HALF_BAR_LENGTH_PT / zoomScale
  for (const handle of listHandles(framing)) {
    if (handle.kind !== 'edge') continue
    const { x, y } = convertToLayerPoint(handle, imageSize)
    if (isVerticalEdge(handle.name)) {
      builder.moveTo(x, y - halfLength).lineTo(x, y + halfLength)
    } else {
      builder.moveTo(x - halfLength, y).lineTo(x + halfLength, y)
    }
  }
  return builder.detach()
}
