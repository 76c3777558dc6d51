import { Picture } from '@shopify/react-native-skia'
import type { ReactElement } from 'react'
import { PixelRatio } from 'react-native'

import type { Circle } from '@/data/shared/wall'

import { useCanvas } from './canvas-context'
import { createCirclesPicture, createPaint } from './circles-picture'
import { WALL_COLORS } from './wall-style'

/** Skia draws this width as one pixel at every zoom. */
const HAIRLINE_WIDTH = 0
/** Multiplied by the pixel ratio, so that the thinner line of a denser screen looks the same. */
const BASE_OPACITY = 0.24

/** Faint rings that show which holds can be tapped. */
export function HoldOutlines({ holds }: { holds: Circle[] }): ReactElement {
  const { imageSize } = useCanvas()
  const paint = createPaint(WALL_COLORS.neutral, HAIRLINE_WIDTH)
  paint.setAlphaf(BASE_OPACITY * PixelRatio.get())
  return <Picture picture={createCirclesPicture(holds, imageSize, paint)} />
}
