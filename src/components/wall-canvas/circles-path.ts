import { Skia, type SkPath } from '@shopify/react-native-skia'

import type { Circle, Size } from '@/data/shared/wall'

import { convertToLayerCircle } from './canvas-context'

/** Returns one path for all `circles`, for a paint that treats them as one shape. */
export function createCirclesPath(
  circles: Circle[],
  imageSize: Size,
  extraRadiusPt = 0
): SkPath {
  const builder = Skia.PathBuilder.Make()
  for (const circle of circles) {
    const { x, y, radius } = convertToLayerCircle(circle, imageSize)
    builder.addCircle(x, y, radius + extraRadiusPt)
  }
  return builder.detach()
}
