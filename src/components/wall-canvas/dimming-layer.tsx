import { BlendMode, Picture, RoundedRect } from '@shopify/react-native-skia'
import type { ReactElement } from 'react'

import type { Circle } from '@/data/shared/wall'

import { useCanvas } from './canvas-context'
import { createCirclesPicture, createPaint } from './circles-picture'
import { PHOTO_CORNER_RADIUS_PT, WALL_COLORS } from './wall-style'

interface DimmingLayerProps {
  brightHolds: Circle[]
}

/** Dims the photo, and then clears the canvas inside `brightHolds`, so it must be the first layer. */
export function DimmingLayer({ brightHolds }: DimmingLayerProps): ReactElement {
  const { imageSize } = useCanvas()
  const paint = createPaint(WALL_COLORS.neutral)
  paint.setBlendMode(BlendMode.Clear)
  return (
    <>
      <RoundedRect
        x={0}
        y={0}
        {...imageSize}
        r={PHOTO_CORNER_RADIUS_PT}
        color={WALL_COLORS.dimming}
      />
      <Picture picture={createCirclesPicture(brightHolds, imageSize, paint)} />
    </>
  )
}
