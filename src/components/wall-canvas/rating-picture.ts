import {
  createPicture,
  type SkCanvas,
  type SkFont,
  Skia,
  type SkPaint,
  type SkPicture
} from '@shopify/react-native-skia'

import type { Hold, Size } from '@/data/shared/wall'

import { convertToLayerCircle } from './canvas-context'
import { createPaint, drawCircles } from './circles-picture'
import { RATING_COLORS } from './rating-style'
import { WALL_COLORS } from './wall-style'

/** Lengths as multiples of the badge radius. */
const RING_WIDTH = 0.3
const OUTLINE_WIDTH = 0.12
const HIGHLIGHT_GAP = 0.85
const HIGHLIGHT_WIDTH = 0.55
const DASH_LENGTH = 0.55
const BADGE_OFFSET = 0.35
const DIGIT_BASELINE = 0.56

const HIGHLIGHT_FILL = 'rgba(255, 255, 255, 0.3)'

export interface RatingPictureStyle {
  imageSize: Size
  /** In layer points. */
  badgeRadius: number
  font: SkFont | null
}

function createOutlinePaint(ringWidth: number, badgeRadius: number): SkPaint {
  'worklet'
  const strokeWidth = (ringWidth + 2 * OUTLINE_WIDTH) * badgeRadius
  return createPaint(WALL_COLORS.outline, strokeWidth)
}

function drawHighlights(
  canvas: SkCanvas,
  markers: Hold[],
  badgeRadius: number
): void {
  'worklet'
  const circles = markers.map(marker => ({
    ...marker,
    radius: marker.radius + HIGHLIGHT_GAP * badgeRadius
  }))
  drawCircles(canvas, circles, createPaint(HIGHLIGHT_FILL))
  drawCircles(canvas, circles, createOutlinePaint(HIGHLIGHT_WIDTH, badgeRadius))
  drawCircles(
    canvas,
    circles,
    createPaint(WALL_COLORS.neutral, HIGHLIGHT_WIDTH * badgeRadius)
  )
}

/** The ring of a foot hold is dashed. */
function drawRings(
  canvas: SkCanvas,
  markers: Hold[],
  badgeRadius: number
): void {
  'worklet'
  const dashLength = DASH_LENGTH * badgeRadius
  drawCircles(canvas, markers, createOutlinePaint(RING_WIDTH, badgeRadius))
  RATING_COLORS.forEach((color, index) => {
    const rings = markers.filter(marker => marker.difficulty === index + 1)
    const paint = createPaint(color, RING_WIDTH * badgeRadius)
    drawCircles(
      canvas,
      rings.filter(ring => ring.defaultType !== 'foot'),
      paint
    )
    paint.setPathEffect(Skia.PathEffect.MakeDash([dashLength, dashLength]))
    drawCircles(
      canvas,
      rings.filter(ring => ring.defaultType === 'foot'),
      paint
    )
  })
}

/** A badge sits on its ring's upper right, so that the hold stays visible. */
function drawBadges(
  canvas: SkCanvas,
  markers: Hold[],
  { badgeRadius, font }: RatingPictureStyle
): void {
  'worklet'
  const outlinePaint = createPaint(WALL_COLORS.outline)
  const paints = RATING_COLORS.map(color => createPaint(color))
  const digitWidths = font?.getGlyphWidths(font.getGlyphIDs('12345')) ?? []
  for (const { difficulty, ...ring } of markers) {
    const offset = (ring.radius + BADGE_OFFSET * badgeRadius) * Math.SQRT1_2
    const x = ring.x + offset
    const y = ring.y - offset
    canvas.drawCircle(x, y, (1 + OUTLINE_WIDTH) * badgeRadius, outlinePaint)
    canvas.drawCircle(x, y, badgeRadius, paints[difficulty - 1])
    if (!font) continue
    const left = x - digitWidths[difficulty - 1] / 2
    const baseline = y + DIGIT_BASELINE * badgeRadius
    canvas.drawText(String(difficulty), left, baseline, outlinePaint, font)
  }
}

/** Records the markers of `holds` once, so that a frame replays them without JavaScript. */
export function createRatingPicture(
  holds: Hold[],
  style: RatingPictureStyle,
  isHighlighted: boolean
): SkPicture {
  'worklet'
  const markers = holds.map(hold => ({
    ...hold,
    ...convertToLayerCircle(hold, style.imageSize)
  }))
  return createPicture(canvas => {
    if (isHighlighted) drawHighlights(canvas, markers, style.badgeRadius)
    drawRings(canvas, markers, style.badgeRadius)
    drawBadges(canvas, markers, style)
  })
}
