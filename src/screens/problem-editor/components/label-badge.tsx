import { Circle, Group, type SkFont, Text } from '@shopify/react-native-skia'
import type { ReactElement } from 'react'
import { useDerivedValue } from 'react-native-reanimated'

import {
  convertToLayerCircle,
  useCanvas,
  useZoomAdjustedLength
} from '@/components/wall-canvas/canvas-context'
import { WALL_COLORS } from '@/components/wall-canvas/wall-style'
import type { Circle as ImageCircle } from '@/data/shared/wall'

export const BADGE_FONT_SIZE_PT = 11
const BADGE_RADIUS_PT = 8.5
const BASELINE_OFFSET_PT = 4
const ANCHOR_GAP_PT = 7

interface LabelBadgeProps {
  /** The badge sits at the upper right of this circle. */
  anchor: ImageCircle
  text: string
  font: SkFont
}

export function LabelBadge({
  anchor,
  text,
  font
}: LabelBadgeProps): ReactElement {
  const { imageSize } = useCanvas()
  const { x, y, radius } = convertToLayerCircle(anchor, imageSize)
  const scale = useZoomAdjustedLength(1)
  const transform = useDerivedValue(() => {
    const offset = (radius + ANCHOR_GAP_PT * scale.get()) * Math.SQRT1_2
    return [
      { translateX: x + offset },
      { translateY: y - offset },
      { scale: scale.get() }
    ]
  })
  const textWidth = font
    .getGlyphWidths(font.getGlyphIDs(text))
    .reduce((sum, width) => sum + width, 0)

  return (
    <Group transform={transform}>
      <Circle
        cx={0}
        cy={0}
        r={BADGE_RADIUS_PT + 1}
        color={WALL_COLORS.outline}
      />
      <Circle cx={0} cy={0} r={BADGE_RADIUS_PT} color={WALL_COLORS.neutral} />
      <Text
        x={-textWidth / 2}
        y={BASELINE_OFFSET_PT}
        text={text}
        font={font}
        color={WALL_COLORS.outline}
      />
    </Group>
  )
}
