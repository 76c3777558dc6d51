import { Group, Path } from '@shopify/react-native-skia'
import type { ReactElement } from 'react'
import { useDerivedValue } from 'react-native-reanimated'

import type { Circle } from '@/data/shared/wall'

import {
  adjustLengthForZoom,
  convertToLayerCircle,
  useCanvas
} from './canvas-context'
import { MARKER_STYLES, type MarkerKind, WALL_COLORS } from './wall-style'

const RING_GAP_PT = 2.5
const MIN_RING_RADIUS_PT = 7
const OUTLINE_WIDTH_RATIO = 1.75
/** Keeps the ring of a tiny hold open. A fraction of the ring radius. */
const MAX_STROKE_WIDTH = 0.36

interface HoldMarkerProps {
  hold: Circle
  kind: MarkerKind
}

/** A thick ring with a dark outline, legible over a hold of any colour. */
export function HoldMarker({ hold, kind }: HoldMarkerProps): ReactElement {
  const { imageSize, zoomScale } = useCanvas()
  const { x, y, radius } = convertToLayerCircle(hold, imageSize)
  const { color, path, strokeWidth } = MARKER_STYLES[kind]

  const ringRadius = useDerivedValue(() =>
    Math.max(
      radius + adjustLengthForZoom(RING_GAP_PT, zoomScale.get()),
      adjustLengthForZoom(MIN_RING_RADIUS_PT, zoomScale.get())
    )
  )
  const transform = useDerivedValue(() => [
    { translateX: x },
    { translateY: y },
    { scale: ringRadius.get() }
  ])
  const ringWidth = useDerivedValue(() =>
    Math.min(
      adjustLengthForZoom(strokeWidth, zoomScale.get()) / ringRadius.get(),
      MAX_STROKE_WIDTH
    )
  )
  const outlineWidth = useDerivedValue(
    () => ringWidth.get() * OUTLINE_WIDTH_RATIO
  )

  return (
    <Group transform={transform}>
      <Path
        path={path}
        style="stroke"
        strokeWidth={outlineWidth}
        color={WALL_COLORS.outline}
      />
      <Path path={path} style="stroke" strokeWidth={ringWidth} color={color} />
    </Group>
  )
}
