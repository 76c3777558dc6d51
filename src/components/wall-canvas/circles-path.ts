import { Skia, type SkPath } from '@shopify/react-native-skia'

import type { Circle, Size } from '@/data/shared/wall'

import { convertToLayerCircle } from './canvas-context'

/** Returns one path for all `circles`, so that 2,000 holds need one draw call. */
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
