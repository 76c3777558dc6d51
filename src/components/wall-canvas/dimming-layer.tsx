import { Group, RoundedRect } from '@shopify/react-native-skia'
import type { ComponentProps, ReactElement } from 'react'

import type { Circle } from '@/data/shared/wall'

import { useCanvas } from './canvas-context'
import { createCirclesPath } from './circles-path'
import { PHOTO_CORNER_RADIUS_PT, WALL_COLORS } from './wall-style'

const BRIGHT_MARGIN_PT = 1

/** Dims the photo, except inside `clip`. */
export function ClippedDimming({
  clip
}: Pick<ComponentProps<typeof Group>, 'clip'>): ReactElement {
  const { imageSize } = useCanvas()
  return (
    <Group clip={clip} invertClip>
      <RoundedRect
        x={0}
        y={0}
        {...imageSize}
        r={PHOTO_CORNER_RADIUS_PT}
        color={WALL_COLORS.dimming}
      />
    </Group>
  )
}

interface DimmingLayerProps {
  brightHolds: Circle[]
}

/** Dims the photo, except inside `brightHolds`. */
export function DimmingLayer({ brightHolds }: DimmingLayerProps): ReactElement {
  const { imageSize } = useCanvas()
  const clip = createCirclesPath(brightHolds, imageSize, BRIGHT_MARGIN_PT)
  return <ClippedDimming clip={clip} />
}
