import {
  BlurMask,
  DashPathEffect,
  Group,
  Path,
  rect,
  rrect
} from '@shopify/react-native-skia'
import type { ReactElement } from 'react'

import type { Hold } from '@/data/shared/wall'
import type { HeatLevel, HeatMap } from '@/lib/statistics/heat-map'

import { useCanvas, useZoomAdjustedLength } from './canvas-context'
import { createCirclesPath } from './circles-path'
import { DimmingLayer } from './dimming-layer'
import { HeatBadges } from './heat-badges'
import { HoldOutlines } from './hold-outlines'
import { PHOTO_CORNER_RADIUS_PT, WALL_COLORS } from './wall-style'

/** A fraction of the image width. */
const MAX_BADGE_RADIUS = 0.026
/** Shrinks the badges of a crowded wall. A fraction of the mean hold spacing. */
const BADGE_SPACING_RATIO = 0.23
const GLOW_OPACITY = 0.58
/** A fraction of the badge radius. */
const RING_WIDTH_RATIO = 0.2

interface HeatGlowProps {
  levels: HeatLevel[]
  blurPt: number
}

function HeatGlow({ levels, blurPt }: HeatGlowProps): ReactElement {
  const { imageSize } = useCanvas()
  const photoBounds = rrect(
    rect(0, 0, imageSize.width, imageSize.height),
    PHOTO_CORNER_RADIUS_PT,
    PHOTO_CORNER_RADIUS_PT
  )
  return (
    <Group clip={photoBounds} opacity={GLOW_OPACITY}>
      <BlurMask blur={blurPt} />
      {levels.map(({ color, holds }) => (
        <Path
          key={color}
          path={createCirclesPath(holds, imageSize, blurPt / 2)}
          color={color}
        />
      ))}
    </Group>
  )
}

interface UnusedHoldRingsProps {
  holds: Hold[]
  widthPt: number
}

function UnusedHoldRings({
  holds,
  widthPt
}: UnusedHoldRingsProps): ReactElement {
  const { imageSize } = useCanvas()
  const ringWidth = useZoomAdjustedLength(widthPt)
  const outlineWidth = useZoomAdjustedLength(2 * widthPt)
  const path = createCirclesPath(holds, imageSize, widthPt / 2)
  return (
    <Group style="stroke">
      <Path
        path={path}
        strokeWidth={outlineWidth}
        color={WALL_COLORS.dimming}
      />
      <Path path={path} strokeWidth={ringWidth} color={WALL_COLORS.neutral}>
        <DashPathEffect intervals={[3 * widthPt, 2 * widthPt]} />
      </Path>
    </Group>
  )
}

interface HeatMapLayerProps {
  heatMap: HeatMap
  /** Hides the colours, and leaves the unused holds bright. */
  isUnusedOnly: boolean
}

export function HeatMapLayer({
  heatMap: { levels, unusedHolds, holdCount },
  isUnusedOnly
}: HeatMapLayerProps): ReactElement {
  const { width, height } = useCanvas().imageSize
  if (levels.length === 0) {
    return (
      <>
        <DimmingLayer brightHolds={[]} />
        <HoldOutlines holds={unusedHolds} />
      </>
    )
  }

  const spacing = Math.sqrt(height / width / holdCount)
  const badgeRadius = Math.min(MAX_BADGE_RADIUS, BADGE_SPACING_RATIO * spacing)
  const badgeRadiusPt = badgeRadius * width
  const visibleLevels = isUnusedOnly ? [] : levels
  return (
    <>
      <DimmingLayer brightHolds={isUnusedOnly ? unusedHolds : []} />
      <HeatGlow levels={visibleLevels} blurPt={badgeRadiusPt} />
      <UnusedHoldRings
        holds={unusedHolds}
        widthPt={RING_WIDTH_RATIO * badgeRadiusPt}
      />
      <HeatBadges levels={visibleLevels} radius={badgeRadius} />
    </>
  )
}
