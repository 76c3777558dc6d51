import type { Point } from '@/data/shared/wall'
import { type Random, pickNumber } from '@/lib/random/seeded-random'

import { CHALK_COLOR, type Color, mixColors, RUBBER_COLOR } from './color'
import type { PlacedHold } from './layout'
import {
  applySmoothstep,
  getLength,
  interpolateValue,
  rotatePoint
} from './math'
import { sampleFractalNoise } from './noise'
import { paintCircle, type Surface } from './surface'
import { WALL } from './wall'

const CHALK_SPREAD_M = 0.06
const CHALK_OPACITY = [0.3, 0.9] as const
const MAX_SCUFF_COUNT = 20
const SCUFF_OPACITY = [0.1, 0.6] as const
const SCUFF_OFFSET_X_M = [-0.1, 0.1] as const
const SCUFF_OFFSET_Y_M = [-0.06, 0.15] as const
const SCUFF_HALF_WIDTH_M = [0.002, 0.047] as const
const SCUFF_ELONGATION_M = [0.008, 0.05] as const
const SMEAR_ROTATION_RAD = [-0.7, 0.7] as const
const SMEAR_CURVATURE = [-5, 5] as const

/** An elliptical stain that is streaked along its length. */
interface Smear {
  color: Color
  opacity: number
  centerM: Point
  halfLengthM: number
  halfWidthM: number
}

function paintSmear(surface: Surface, smear: Smear, random: Random): void {
  const rotationRad = pickNumber(random, ...SMEAR_ROTATION_RAD)
  const curvature = pickNumber(random, ...SMEAR_CURVATURE)
  const noiseOffset = pickNumber(random, 0, 100)
  paintCircle(
    surface,
    smear.centerM,
    smear.halfLengthM,
    (offsetM, previous) => {
      const isPlywood = previous.depthM === 0
      if (!isPlywood) return previous
      const { x, y } = rotatePoint(offsetM, rotationRad)
      const curvedX = x + curvature * y * y
      const distance = getLength(
        curvedX / smear.halfWidthM,
        y / smear.halfLengthM
      )
      if (distance >= 1) return previous
      const streak = sampleFractalNoise(
        (2.5 * curvedX) / smear.halfWidthM + noiseOffset,
        25 * y
      )
      const coverage =
        applySmoothstep(1, 0.2, distance) * applySmoothstep(-0.6, 0.7, streak)
      return {
        color: mixColors(previous.color, smear.color, smear.opacity * coverage),
        depthM: previous.depthM
      }
    }
  )
}

/** Paints the chalk that fingers leave on the plywood above `hold`. */
export function paintChalk(
  surface: Surface,
  hold: PlacedHold,
  random: Random
): void {
  if (hold.kind.isFoot) return
  const { centerM, radiusM } = hold
  const smear = {
    color: CHALK_COLOR,
    opacity: pickNumber(random, ...CHALK_OPACITY),
    centerM: { x: centerM.x, y: centerM.y + radiusM / 2 },
    halfLengthM: radiusM + CHALK_SPREAD_M,
    halfWidthM: radiusM + CHALK_SPREAD_M / 2
  }
  paintSmear(surface, smear, random)
}

/** Paints the rubber that shoes leave around `hold`: more on the lower wall. */
export function paintScuffs(
  surface: Surface,
  hold: PlacedHold,
  random: Random
): void {
  const { x, y } = hold.centerM
  const scuffCount = MAX_SCUFF_COUNT * applySmoothstep(WALL.heightM, 0, y)
  for (let index = 1; index < scuffCount; index++) {
    // Cubing makes most scuffs thin lines, and few of them wide.
    const halfWidthM = interpolateValue(...SCUFF_HALF_WIDTH_M, random() ** 3)
    const smear = {
      color: RUBBER_COLOR,
      opacity: pickNumber(random, ...SCUFF_OPACITY),
      centerM: {
        x: x + pickNumber(random, ...SCUFF_OFFSET_X_M),
        y: y + pickNumber(random, ...SCUFF_OFFSET_Y_M)
      },
      halfLengthM: halfWidthM + pickNumber(random, ...SCUFF_ELONGATION_M),
      halfWidthM
    }
    paintSmear(surface, smear, random)
  }
}
