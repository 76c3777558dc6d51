import { DashPathEffect, Group, Path, Skia } from '@shopify/react-native-skia'
import type { ReactElement } from 'react'
import { type SharedValue, useDerivedValue } from 'react-native-reanimated'

import type { Point } from '@/data/shared/wall'

import {
  convertToLayerPoint,
  useCanvas,
  useZoomAdjustedLength
} from './canvas-context'
import { WALL_COLORS } from './wall-style'

const OUTLINE_WIDTH_PT = 2.5
const DASH_INTERVALS_PT = [5, 8]

interface PolylineLayerProps {
  /** Image fractions. A shared value redraws the line without a React render. */
  points: Point[] | SharedValue<Point[]>
  width: number
  isDashed?: boolean
}

/** A white line with a dark outline. */
export function PolylineLayer({
  points,
  width,
  isDashed = false
}: PolylineLayerProps): ReactElement {
  const { imageSize } = useCanvas()
  const lineWidth = useZoomAdjustedLength(width)
  const outlineWidth = useZoomAdjustedLength(width + OUTLINE_WIDTH_PT)
  const path = useDerivedValue(() => {
    const imagePoints = Array.isArray(points) ? points : points.get()
    const layerPoints = imagePoints.map(point =>
      convertToLayerPoint(point, imageSize)
    )
    return Skia.PathBuilder.Make().addPoly(layerPoints, false).detach()
  })

  return (
    <Group style="stroke" strokeCap="round" strokeJoin="round">
      {isDashed && <DashPathEffect intervals={DASH_INTERVALS_PT} />}
      <Path
        path={path}
        strokeWidth={outlineWidth}
        color={WALL_COLORS.outline}
      />
      <Path path={path} strokeWidth={lineWidth} color={WALL_COLORS.neutral} />
    </Group>
  )
}
