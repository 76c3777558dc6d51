import { Group, Path, type SkPath } from '@shopify/react-native-skia'
import type { ReactElement } from 'react'
import {
  type DerivedValue,
  type SharedValue,
  useDerivedValue
} from 'react-native-reanimated'

import type { Framing } from '@/lib/geometry/framing'

import { useCanvas } from './canvas-context'
import { DimmingLayer } from './dimming-layer'
import {
  createCornerRingsPath,
  createCropRect,
  createEdgeBarsPath,
  createWallOutlinePath
} from './framing-paths'
import { MARKER_STYLES, WALL_COLORS } from './wall-style'

const OUTLINE_WIDTH_PT = 1

interface OutlinedPathProps {
  path: DerivedValue<SkPath>
  widthPt: number
  color?: string
}

/** Keeps its width on screen at any zoom. */
function OutlinedPath({
  path,
  widthPt,
  color
}: OutlinedPathProps): ReactElement {
  const { zoomScale } = useCanvas()
  const width = useDerivedValue(() => widthPt / zoomScale.get())
  const outlineWidth = useDerivedValue(
    () => (widthPt + 2 * OUTLINE_WIDTH_PT) / zoomScale.get()
  )
  return (
    <Group style="stroke" strokeCap="round" strokeJoin="round">
      <Path
        path={path}
        strokeWidth={outlineWidth}
        color={WALL_COLORS.outline}
      />
      <Path
        path={path}
        strokeWidth={width}
        color={color ?? WALL_COLORS.neutral}
      />
    </Group>
  )
}

interface FramingLayerProps {
  framing: SharedValue<Framing>
  isValid: boolean
}

/** Dims the photo outside the crop, and draws the crop and corner handles. */
export function FramingLayer({
  framing,
  isValid
}: FramingLayerProps): ReactElement {
  const { imageSize, zoomScale } = useCanvas()
  const cropRect = useDerivedValue(() =>
    createCropRect(framing.get(), imageSize)
  )
  const wallOutline = useDerivedValue(() =>
    createWallOutlinePath(framing.get(), imageSize)
  )
  const edgeBars = useDerivedValue(() =>
    createEdgeBarsPath(framing.get(), imageSize, zoomScale.get())
  )
  const cornerRings = useDerivedValue(() =>
    createCornerRingsPath(framing.get(), imageSize, zoomScale.get())
  )
  const wallColor = isValid ? undefined : MARKER_STYLES.end.color

  return (
    <>
      <Group clip={cropRect} invertClip>
        <DimmingLayer brightHolds={[]} />
      </Group>
      <OutlinedPath path={wallOutline} widthPt={1.5} color={wallColor} />
      <OutlinedPath path={edgeBars} widthPt={6} />
      <OutlinedPath path={cornerRings} widthPt={3.5} color={wallColor} />
    </>
  )
}
