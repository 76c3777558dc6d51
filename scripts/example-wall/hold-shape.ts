import type { Circle, Point } from '@/data/shared/wall'
import { getDistance } from '@/lib/geometry/distance'
import { pickItem, type Random, pickNumber } from '@/lib/random/seeded-random'

import type { HoldKind } from './hold-kinds'
import { applySmoothstep, getLength, rotatePoint } from './math'
import { sampleNoise } from './noise'

const MAX_APEX_X = 0.25
/** Below 1, the sides steepen towards the wall. */
const SIDE_EXPONENT = 0.78
const OUTLINE_SEARCH_RADIUS = 2.5
const OUTLINE_SEARCH_STEP = 0.04

interface Style {
  faceCount: number
  /** The exponent of the norm that joins the faces: 2 is round, 20 is angular. */
  sharpness: number
  /** The largest taper, and the largest rotation of a face in radians. */
  asymmetry: number
  /** The amplitude of the noise that distorts the shape. */
  distortion: number
}

const RESIN_STYLES: Style[] = [
  { faceCount: 4, sharpness: 2.6, asymmetry: 0.3, distortion: 0.12 },
  { faceCount: 5, sharpness: 3.5, asymmetry: 0.25, distortion: 0.19 },
  { faceCount: 7, sharpness: 3, asymmetry: 0.2, distortion: 0.07 },
  { faceCount: 5, sharpness: 8, asymmetry: 0.3, distortion: 0.12 },
  { faceCount: 6, sharpness: 36, asymmetry: 0.36, distortion: 0.05 }
]
const WOODEN_STYLE: Style = {
  faceCount: 4,
  sharpness: 7,
  asymmetry: 0.05,
  distortion: 0
}

/** A polygonal mound of about unit radius, distorted, bent and rotated. */
export interface HoldShape extends Style {
  kind: HoldKind
  apex: Point
  /** Each face's outward normal, divided by its distance from the apex. */
  faces: Point[]
  aspectRatio: number
  profileExponent: number
  bend: number
  taper: number
  rotationRad: number
  noiseOffset: number
}

export interface ShapeSample {
  /** The position before distortion, with the gripped side at y = 1. */
  local: Point
  /** From 0 at the outline to about 1 at the apex. */
  depth: number
  /** From 0 to 1: how much light the overhanging lip of the cavity blocks. */
  occlusion: number
}

export function createHoldShape(kind: HoldKind, random: Random): HoldShape {
  const style = kind.isWooden ? WOODEN_STYLE : pickItem(random, RESIN_STYLES)
  const apex = { x: pickNumber(random, -MAX_APEX_X, MAX_APEX_X), y: kind.apexY }
  const faces = Array.from({ length: style.faceCount }, (_, index) => {
    const jitterRad = pickNumber(random, -style.asymmetry, style.asymmetry)
    const angleRad = (2 * Math.PI * index) / style.faceCount + jitterRad
    const normal = rotatePoint({ x: 0, y: 1 }, angleRad)
    const distance = 1 - normal.x * apex.x - normal.y * apex.y
    return { x: normal.x / distance, y: normal.y / distance }
  })
  return {
    ...style,
    kind,
    apex,
    faces,
    aspectRatio: pickNumber(random, ...kind.aspectRatio),
    profileExponent: pickNumber(random, ...kind.profileExponent),
    bend: pickNumber(random, ...kind.bend),
    taper: pickNumber(random, -style.asymmetry, style.asymmetry),
    rotationRad:
      pickItem(random, [-1, 1]) * pickNumber(random, ...kind.tiltRad),
    noiseOffset: pickNumber(random, 0, 100)
  }
}

function getLocalPoint(shape: HoldShape, point: Point): Point {
  const { distortion, noiseOffset } = shape
  const { x, y } = rotatePoint(point, -shape.rotationRad)
  const halfHeight = shape.aspectRatio * Math.exp(shape.taper * x)
  return {
    x: x + distortion * sampleNoise(1.5 * x + noiseOffset, 1.5 * y),
    y:
      (y - shape.bend * x * x) / halfHeight +
      distortion * sampleNoise(1.8 * x, 1.8 * y + noiseOffset)
  }
}

/** Returns 0 at the apex and 1 on the outline. */
function getApexDistance(
  { apex, faces, sharpness }: HoldShape,
  local: Point
): number {
  let sum = 0
  for (const face of faces) {
    const distance = face.x * (local.x - apex.x) + face.y * (local.y - apex.y)
    if (distance > 0) sum += distance ** sharpness
  }
  return sum ** (1 / sharpness)
}

/** Returns null when `point` is outside the outline. */
export function sampleShape(
  shape: HoldShape,
  point: Point
): ShapeSample | null {
  const local = getLocalPoint(shape, point)
  const apexDistance = getApexDistance(shape, local)
  if (apexDistance >= 1) return null

  const moundDepth =
    (1 - apexDistance ** shape.profileExponent) ** SIDE_EXPONENT
  const bump = sampleNoise(2.6 * point.x + shape.noiseOffset, 2.6 * point.y)
  const depth = moundDepth * (1 + 0.5 * shape.distortion * bump)
  const { cavity } = shape.kind
  if (!cavity) return { local, depth, occlusion: 0 }

  const cavityY = (local.y - cavity.centerY) / cavity.radiusY
  const cavityDistance = getLength(local.x / cavity.radiusX, cavityY)
  const recess = applySmoothstep(1.15, -0.3, cavityDistance ** 2)
  return {
    local,
    depth: depth * (1 - recess),
    occlusion:
      applySmoothstep(0.95, 0.8, cavityDistance) *
      applySmoothstep(0.8, -1, cavityY)
  }
}

export function findBoundingCircle(shape: HoldShape): Circle {
  const points: Point[] = []
  for (
    let y = -OUTLINE_SEARCH_RADIUS;
    y < OUTLINE_SEARCH_RADIUS;
    y += OUTLINE_SEARCH_STEP
  ) {
    for (
      let x = -OUTLINE_SEARCH_RADIUS;
      x < OUTLINE_SEARCH_RADIUS;
      x += OUTLINE_SEARCH_STEP
    ) {
      if (sampleShape(shape, { x, y })) points.push({ x, y })
    }
  }
  const getMidpoint = (axis: 'x' | 'y'): number => {
    const values = points.map(point => point[axis])
    return (Math.min(...values) + Math.max(...values)) / 2
  }
  const center = { x: getMidpoint('x'), y: getMidpoint('y') }
  const radius = Math.max(...points.map(point => getDistance(center, point)))
  return { ...center, radius: radius + OUTLINE_SEARCH_STEP }
}
