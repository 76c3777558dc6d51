import {
  createPicture,
  PaintStyle,
  type SkCanvas,
  Skia,
  type SkPaint,
  type SkPicture
} from '@shopify/react-native-skia'

import type { Circle, Size } from '@/data/shared/wall'

import { convertToLayerCircle } from './canvas-context'

/** Returns a stroke paint, or a fill paint without `strokeWidth`. */
export function createPaint(color: string, strokeWidth?: number): SkPaint {
  'worklet'
  const paint = Skia.Paint()
  paint.setColor(Skia.Color(color))
  if (strokeWidth !== undefined) {
    paint.setStyle(PaintStyle.Stroke)
    paint.setStrokeWidth(strokeWidth)
  }
  return paint
}

/** `circles` are in layer points. */
export function drawCircles(
  canvas: SkCanvas,
  circles: Circle[],
  paint: SkPaint
): void {
  'worklet'
  for (const { x, y, radius } of circles) canvas.drawCircle(x, y, radius, paint)
}

/** Skia batches separate circles on the GPU, but rasterizes one path of many circles on the CPU. */
export function createCirclesPicture(
  holds: Circle[],
  imageSize: Size,
  paint: SkPaint
): SkPicture {
  const circles = holds.map(hold => convertToLayerCircle(hold, imageSize))
  return createPicture(canvas => drawCircles(canvas, circles, paint))
}
