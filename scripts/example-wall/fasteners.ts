import type { Point } from '@/data/shared/wall'
import { type Random, pickNumber } from '@/lib/random/seeded-random'

import { type Color, decodeColor, scaleColor } from './color'
import { paintCircle, type Surface } from './surface'
import { WALL } from './wall'

const T_NUT_SPACING_M = 0.15
const STUD_POSITIONS_M = [0.022, 0.6, 1.178, 1.222, 1.8, 2.378]
const SCREW_HEIGHTS_M = [
  0.05, 0.27, 0.33, 0.72, 1.1, 1.47, 1.53, 1.92, 2.3, 2.67, 2.73, 3.17
]
const SCREW_JITTER_M = 0.005

const DRILLED_BRIGHTNESS = 0.6
const STEEL_COLOR = decodeColor(0xa09f9c)
const DARK_STEEL_COLOR = decodeColor(0x6e6b68)
const HOLE_COLOR = decodeColor(0x2a2420)

/** A ring without a colour is the drilled material itself. */
interface Ring {
  radiusM: number
  recessM: number
  color?: Color
}

/** Concentric rings, outermost first. */
type Fastener = Ring[]

/** Counterbore, washer, head and socket. */
export const BOLT: Fastener = [
  { radiusM: 0.0115, recessM: 0.007 },
  { radiusM: 0.0092, recessM: 0.008, color: STEEL_COLOR },
  { radiusM: 0.0068, recessM: 0.007, color: DARK_STEEL_COLOR },
  { radiusM: 0.0038, recessM: 0.009, color: HOLE_COLOR }
]

export const SCREW: Fastener = [
  { radiusM: 0.0044, recessM: 0.0015 },
  { radiusM: 0.0032, recessM: 0.0015, color: STEEL_COLOR },
  { radiusM: 0.0016, recessM: 0.003, color: HOLE_COLOR }
]

const T_NUT: Fastener = [
  { radiusM: 0.0066, recessM: 0.0006 },
  { radiusM: 0.0053, recessM: 0.001, color: DARK_STEEL_COLOR },
  { radiusM: 0.0038, recessM: 0.001, color: HOLE_COLOR }
]

export function paintFastener(
  surface: Surface,
  centerM: Point,
  rings: Fastener
): void {
  let previousRecessM = 0
  for (const { radiusM, recessM, color } of rings) {
    paintCircle(surface, centerM, radiusM, (_, previous) => ({
      color: color ?? scaleColor(previous.color, DRILLED_BRIGHTNESS),
      depthM: previous.depthM + previousRecessM - recessM
    }))
    previousRecessM = recessM
  }
}

export function paintTNuts(surface: Surface): void {
  for (let y = T_NUT_SPACING_M / 2; y < WALL.heightM; y += T_NUT_SPACING_M) {
    for (let x = T_NUT_SPACING_M / 2; x < WALL.widthM; x += T_NUT_SPACING_M) {
      paintFastener(surface, { x, y }, T_NUT)
    }
  }
}

export function paintPanelScrews(surface: Surface, random: Random): void {
  for (const y of SCREW_HEIGHTS_M) {
    for (const x of STUD_POSITIONS_M) {
      const centerM = {
        x: x + pickNumber(random, -SCREW_JITTER_M, SCREW_JITTER_M),
        y: y + pickNumber(random, -SCREW_JITTER_M, SCREW_JITTER_M)
      }
      paintFastener(surface, centerM, SCREW)
    }
  }
}
