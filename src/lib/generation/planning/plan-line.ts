import type { Point } from '@/data/shared/wall'
import { clampToRange } from '@/lib/geometry/clamp'
import { pickItem, pickNumber, type Random } from '@/lib/random/seeded-random'

import { getPolylineLength } from '../polyline'
import { getHeightRangeM, type SearchSpace } from '../search-space'

const MAX_START_HEIGHT_M = 1.4
const START_HEIGHT_SPREAD_M = 0.2
const END_HEIGHT_SPREAD_M = 0.25
const WIDTH_STEP_M = 0.25

interface LineShape {
  /** Corners from start to end, as fractions of the line's width and rise. */
  x: number[]
  y: number[]
}

const SIMPLE_SHAPES: Record<string, LineShape> = {
  diagonal: { x: [0, 1], y: [0, 1] },
  lowTraverse: { x: [0, 0.85, 1], y: [0, 0.3, 1] },
  middleTraverse: { x: [0, 0.1, 0.9, 1], y: [0, 0.35, 0.6, 1] },
  highTraverse: { x: [0, 0.15, 1], y: [0, 0.6, 1] },
  chevron: { x: [0, 1, 1, 0.3], y: [0, 0.35, 0.65, 1] },
  arc: { x: [0, 1, 1, 0.15, 0], y: [0, 0.15, 0.6, 0.8, 1] }
}

/** For a problem too long for any simple shape on this wall. */
const TWO_TRAVERSES: LineShape = { x: [0, 1, 1, 0], y: [0, 0, 0.85, 1] }
const THREE_TRAVERSES: LineShape = {
  x: [0, 1, 1, 0, 0, 1],
  y: [0, 0.1, 0.4, 0.55, 0.85, 1]
}
const DOWNCLIMB: LineShape = {
  x: [0, 0, 0.35, 0.65, 1, 1],
  y: [0, 0.75, 0.75, 0.1, 0.1, 1]
}

/** Returns a random line from the start zone to the end zone, about `lengthM` long if it fits. */
export function planLine(
  space: SearchSpace,
  lengthM: number,
  random: Random
): Point[] {
  const { startM, endM } = pickHeights(space, lengthM, random)
  const riseM = endM - startM
  const leftM = clampToRange(space.horizontalRangeM.min, 0, space.layout.widthM)
  const rightM = clampToRange(
    space.horizontalRangeM.max,
    0,
    space.layout.widthM
  )
  const maxWidthM = rightM - leftM
  const isLongEnough = (shape: LineShape, widthM: number): boolean =>
    getPolylineLength(scaleShape(shape, widthM, riseM)) >= lengthM

  const simpleShapes = Object.values(SIMPLE_SHAPES).filter(shape =>
    isLongEnough(shape, maxWidthM)
  )
  const foldedShapes = [
    TWO_TRAVERSES,
    riseM > maxWidthM / 2 ? THREE_TRAVERSES : DOWNCLIMB
  ]
  const shape = pickItem(
    random,
    simpleShapes.length > 0 ? simpleShapes : foldedShapes
  )
  let widthM = 0
  while (widthM < maxWidthM && !isLongEnough(shape, widthM)) {
    widthM = Math.min(widthM + WIDTH_STEP_M, maxWidthM)
  }

  const offsetM = pickNumber(random, leftM, rightM - widthM)
  const isMirrored = random() < 0.5
  return scaleShape(shape, widthM, riseM).map(({ x, y }) => ({
    x: offsetM + (isMirrored ? widthM - x : x),
    y: startM + y
  }))
}

/** Prefers a start with room for feet below and an end at the top, unless the line is too short. */
function pickHeights(
  { allowedHolds, layout }: SearchSpace,
  lengthM: number,
  random: Random
): { startM: number; endM: number } {
  const startZone = getHeightRangeM(allowedHolds.start)
  const endZone = getHeightRangeM(allowedHolds.end)
  const preferredStartM =
    Math.min(MAX_START_HEIGHT_M, startZone.max) -
    random() * START_HEIGHT_SPREAD_M
  const preferredEndM =
    Math.min(layout.heightM, endZone.max) - random() * END_HEIGHT_SPREAD_M
  const startM = clampToRange(
    Math.max(preferredStartM, endZone.min - lengthM),
    startZone.min,
    startZone.max
  )
  const endM = clampToRange(
    Math.min(preferredEndM, startM + lengthM),
    endZone.min,
    endZone.max
  )
  return { startM, endM }
}

function scaleShape(shape: LineShape, widthM: number, riseM: number): Point[] {
  return shape.x.map((x, index) => ({
    x: x * widthM,
    y: shape.y[index] * riseM
  }))
}
