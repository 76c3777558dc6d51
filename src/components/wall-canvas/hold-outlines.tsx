import { Path } from '@shopify/react-native-skia'
import type { ReactElement } from 'react'

import type { Circle } from '@/data/shared/wall'

import { useCanvas, useZoomAdjustedLength } from './canvas-context'
import { createCirclesPath } from './circles-path'
import { WALL_COLORS } from './wall-style'

/** Faint rings that show which holds can be tapped. */
export function HoldOutlines({ holds }: { holds: Circle[] }): ReactElement {
  const { imageSize } = useCanvas()
  const strokeWidth = useZoomAdjustedLength(1)
  return (
    <Path
      path={createCirclesPath(holds, imageSize)}
      style="stroke"
      strokeWidth={strokeWidth}
      color={WALL_COLORS.unusedHold}
    />
  )
}
