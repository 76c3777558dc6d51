import type { Point } from '@/data/shared/wall'
import { pickItem, type Random, pickNumber } from '@/lib/random/seeded-random'

import { getBirchColor } from './background'
import {
  CHALK_COLOR,
  type Color,
  decodeColor,
  mixColors,
  RUBBER_COLOR,
  scaleColor
} from './color'
import { BOLT, paintFastener, SCREW } from './fasteners'
import {
  createHoldShape,
  findBoundingCircle,
  type HoldShape,
  sampleShape,
  type ShapeSample
} from './hold-shape'
import type { PlacedHold } from './layout'
import { applySmoothstep, getLength, rotatePoint } from './math'
import { sampleFractalNoise, sampleNoise } from './noise'
import { paintCircle, type Surface } from './surface'

const RESIN_COLORS = [
  0xb92b27, 0xa82a2c, 0x1f5aa6, 0x2a68b0, 0xe3b622, 0xdcbb35, 0x2c8447,
  0x78a03c, 0x27282b, 0x303134, 0x64398c, 0xc94f80, 0xdb6726, 0x1f8f98,
  0xd9d6cc, 0x70747a
].map(decodeColor)
const HARDWOOD_COLOR = decodeColor(0x8a5428)

const DUST_OPACITY = 0.02
const CHALK_OPACITY = [0.1, 0.5] as const
/** Wear is centred on the lip of a cavity, and otherwise at this height. */
const DEFAULT_GRIP_Y = 0.3
const CAVITY_DARKNESS = 0.76
/** Thinner parts blend with the plywood, which smooths the outline. */
const ANTIALIASING_DEPTH_M = 0.0025
const GRIT_DEPTH_M = 0.0002
const GRIT_CYCLES_PER_M = 520
/** Smaller holds have no room for a bolt, and take two screws. */
const MIN_BOLTED_HALF_HEIGHT_M = 0.023
const BOLT_Y_BELOW_CAVITY = -0.42
const SCREW_X = 0.42

interface Material {
  resinColor: Color
  chalkOpacity: number
}

function getHoldColor(
  shape: HoldShape,
  material: Material,
  sample: ShapeSample,
  offsetM: Point
): Color {
  const { kind, noiseOffset } = shape
  const { local, occlusion } = sample
  const baseColor = kind.isWooden
    ? mixColors(
        getBirchColor({ x: 0.12 * local.x, y: 0.1 * local.y + noiseOffset }),
        HARDWOOD_COLOR,
        0.5
      )
    : material.resinColor

  const x = offsetM.x + noiseOffset
  const { y } = offsetM
  const patch =
    sampleFractalNoise(30 * x, 30 * y) + 0.25 * sampleNoise(380 * x, 380 * y)
  const gripY = kind.cavity
    ? kind.cavity.centerY - kind.cavity.radiusY
    : DEFAULT_GRIP_Y
  const gripDistance = getLength(0.7 * local.x, local.y - gripY)
  const wear = applySmoothstep(0.95, -0.2, gripDistance + 0.45 * patch) ** 2
  const dustyColor = mixColors(baseColor, CHALK_COLOR, DUST_OPACITY)
  const wornColor = kind.isFoot
    ? mixColors(dustyColor, RUBBER_COLOR, wear)
    : mixColors(dustyColor, CHALK_COLOR, material.chalkOpacity * wear)
  const dirtBrightness = 0.8 - 0.2 * patch
  const cavityBrightness = (1 - CAVITY_DARKNESS * occlusion) ** 2
  return scaleColor(wornColor, dirtBrightness * cavityBrightness)
}

/** `originM` is the origin of the coordinates of `shape`. */
function paintHoldFasteners(
  surface: Surface,
  shape: HoldShape,
  originM: Point,
  metresPerUnit: number
): void {
  const { kind, aspectRatio, bend, rotationRad } = shape
  const isBolted = metresPerUnit * aspectRatio > MIN_BOLTED_HALF_HEIGHT_M
  const y = kind.cavity ? BOLT_Y_BELOW_CAVITY * aspectRatio : 0
  for (const x of isBolted ? [0] : [-SCREW_X, SCREW_X]) {
    const point = rotatePoint({ x, y: y + bend * x * x }, rotationRad)
    const positionM = {
      x: originM.x + point.x * metresPerUnit,
      y: originM.y + point.y * metresPerUnit
    }
    paintFastener(surface, positionM, isBolted ? BOLT : SCREW)
  }
}

export function paintHold(
  surface: Surface,
  hold: PlacedHold,
  random: Random
): void {
  const { kind, centerM, radiusM } = hold
  const shape = createHoldShape(kind, random)
  const bounds = findBoundingCircle(shape)
  const metresPerUnit = radiusM / bounds.radius
  const material = {
    resinColor: pickItem(random, RESIN_COLORS),
    chalkOpacity: pickNumber(random, ...CHALK_OPACITY)
  }

  paintCircle(surface, centerM, radiusM, (offsetM, previous) => {
    const sample = sampleShape(shape, {
      x: bounds.x + offsetM.x / metresPerUnit,
      y: bounds.y + offsetM.y / metresPerUnit
    })
    if (!sample) return previous
    const grit = sampleNoise(
      GRIT_CYCLES_PER_M * offsetM.x,
      GRIT_CYCLES_PER_M * offsetM.y
    )
    const color = getHoldColor(shape, material, sample, offsetM)
    const depthM = sample.depth * kind.depthRatio * radiusM
    const coverage = Math.min(depthM / ANTIALIASING_DEPTH_M, 1)
    return {
      color: mixColors(previous.color, color, coverage),
      depthM: kind.isWooden ? depthM : depthM + GRIT_DEPTH_M * grit
    }
  })

  const originM = {
    x: centerM.x - bounds.x * metresPerUnit,
    y: centerM.y - bounds.y * metresPerUnit
  }
  paintHoldFasteners(surface, shape, originM, metresPerUnit)
}
