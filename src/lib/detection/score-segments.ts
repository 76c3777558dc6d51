import type { SlicedTask } from '@/lib/scheduling/sliced-task'

import { type Ellipse, fitEllipse } from './ellipse'
import type { Segment } from './merge-regions'
import type { Region } from './region'
import { type BasinImage, measureSurroundContrast } from './surround-contrast'

const MIN_AREA_PX = 20
const MAX_MAJOR_RADIUS_PX = 70
const MAX_ASPECT_RATIO = 5.5
const MIN_FILL_RATIO = 0.7
/** Below this, a segment is a fragment of something larger, such as a beam. */
const MIN_OUTLINE_TO_TEXTURE_RATIO = 0.3

/** A segment of this area scores half of what a large one does. */
const HALF_SCORE_AREA_PX = 60
/** Keeps a featureless segment, such as a shadow, from scoring without limit. */
const TEXTURE_OFFSET = 20
const TEXTURE_EXPONENT = 0.75
const OUTLINE_EXPONENT = 0.25

const SEGMENTS_PER_STEP = 10

export interface Candidate {
  region: Region
  ellipse: Ellipse
  score: number
}

interface Shape {
  area: number
  ellipse: Ellipse
  /** 1 for an elliptical segment, and less for a concave or ragged one. */
  fillRatio: number
  /** High when the whole outline is sharp and borders a single neighbour. */
  outlineGradient: number
  textureGradient: number
}

function measureShape({ region, outlineGradientSum }: Segment): Shape {
  const ellipse = fitEllipse(region)
  const { majorRadius, minorRadius } = ellipse
  const perimeter = Math.PI * (majorRadius + minorRadius)
  return {
    area: region.area,
    ellipse,
    fillRatio: region.area / (Math.PI * majorRadius * minorRadius),
    outlineGradient: outlineGradientSum / perimeter,
    textureGradient: region.gradientSum / region.area
  }
}

function isHoldShape(shape: Shape): boolean {
  const { majorRadius, minorRadius } = shape.ellipse
  return (
    shape.area >= MIN_AREA_PX &&
    majorRadius <= MAX_MAJOR_RADIUS_PX &&
    majorRadius <= MAX_ASPECT_RATIO * minorRadius &&
    shape.fillRatio >= MIN_FILL_RATIO &&
    shape.outlineGradient >=
      MIN_OUTLINE_TO_TEXTURE_RATIO * shape.textureGradient
  )
}

/** Favours a compact, smooth segment with a sharp outline all around it. */
function scoreShape(shape: Shape): number {
  const outline = shape.outlineGradient ** OUTLINE_EXPONENT
  const texture = (TEXTURE_OFFSET + shape.textureGradient) ** TEXTURE_EXPONENT
  const size = shape.area / (shape.area + HALF_SCORE_AREA_PX)
  return (outline / texture) * size * shape.fillRatio
}

/** Scores the segments that have a hold's shape. Several may cover the same hold. */
export function* scoreSegments(
  segments: Segment[],
  image: BasinImage
): SlicedTask<Candidate[]> {
  const candidates: Candidate[] = []
  for (let index = 0; index < segments.length; index++) {
    if (index % SEGMENTS_PER_STEP === 0) yield index / segments.length
    const shape = measureShape(segments[index])
    if (!isHoldShape(shape)) continue

    const { region } = segments[index]
    const { ellipse } = shape
    const contrast = measureSurroundContrast(image, ellipse, region.meanColor)
    const score = contrast * scoreShape(shape)
    candidates.push({ region, ellipse, score })
  }
  return candidates
}
