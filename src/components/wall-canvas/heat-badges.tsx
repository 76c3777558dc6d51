import {
  type Glyph,
  Glyphs,
  Group,
  Path,
  type SkFont,
  vec
} from '@shopify/react-native-skia'
import type { ReactElement } from 'react'

import type { Point } from '@/data/shared/wall'
import type { HeatLevel } from '@/lib/statistics/heat-map'

import { convertToLayerPoint, useCanvas } from './canvas-context'
import { createCirclesPath } from './circles-path'
import { useLabelFont } from './use-label-font'
import { WALL_COLORS } from './wall-style'

/** Fractions of the badge radius, for counts of one to four digits. */
const FONT_SIZE_RATIOS = [1.3, 1.1, 0.85, 0.65]
const OUTLINE_WIDTH_RATIO = 0.1
/** Half a digit's height, as a fraction of the font size. */
const BASELINE_OFFSET_RATIO = 0.36

function createCenteredGlyphs(
  text: string,
  center: Point,
  font: SkFont
): Glyph[] {
  const glyphIds = [...font.getGlyphIDs(text)]
  const widths = font.getGlyphWidths(glyphIds)
  const y = center.y + BASELINE_OFFSET_RATIO * font.getSize()
  let x = center.x - widths.reduce((sum, width) => sum + width, 0) / 2
  return glyphIds.map((id, index) => {
    const pos = vec(x, y)
    x += widths[index]
    return { id, pos }
  })
}

interface HeatBadgesProps {
  levels: HeatLevel[]
  /** A fraction of the image width. */
  radius: number
}

/** Each used hold's problem count, on an opaque disc that matches the legend exactly. */
export function HeatBadges({ levels, radius }: HeatBadgesProps): ReactElement {
  const { imageSize } = useCanvas()
  const radiusPt = radius * imageSize.width
  const digitCount = String(levels.at(-1)?.maxCount ?? 0).length
  const ratioIndex = Math.min(digitCount, FONT_SIZE_RATIOS.length) - 1
  const font = useLabelFont(FONT_SIZE_RATIOS[ratioIndex] * radiusPt)

  function renderLevel({ color, textColor, holds }: HeatLevel): ReactElement {
    const badges = holds.map(({ x, y }) => ({ x, y, radius }))
    const path = createCirclesPath(badges, imageSize)
    return (
      <Group key={color}>
        <Path path={path} color={color} />
        <Path
          path={path}
          style="stroke"
          strokeWidth={OUTLINE_WIDTH_RATIO * radiusPt}
          color={WALL_COLORS.dimming}
        />
        {font && holds.length > 0 && (
          <Glyphs
            font={font}
            color={textColor}
            glyphs={holds.flatMap(hold =>
              createCenteredGlyphs(
                String(hold.problemCount),
                convertToLayerPoint(hold, imageSize),
                font
              )
            )}
          />
        )}
      </Group>
    )
  }

  return <>{levels.map(renderLevel)}</>
}
