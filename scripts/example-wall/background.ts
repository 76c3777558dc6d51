import type { Point } from '@/data/shared/wall'

import {
  CHALK_COLOR,
  type Color,
  decodeColor,
  mixColors,
  scaleColor
} from './color'
import { applySmoothstep, getGridOffset, interpolateValue } from './math'
import { sampleFractalNoise, sampleNoise } from './noise'
import type { Texel } from './surface'
import { KICKBOARD_HEIGHT_M, WALL } from './wall'

const PANEL_SIZE_M = 1.2
const SEAM_HALF_WIDTH_M = 0.003
const SEAM_OPACITY = 0.9
/** Unrelated noise for each panel, as if cut from another part of the log. */
const PANEL_GRAIN_OFFSET_M = 7.3
const PANEL_BRIGHTNESS_VARIATION = 0.1
const GROWTH_RINGS_PER_M = 22
/** The kickboard is vertical, so it is shaded by the overhang. */
const KICKBOARD_BRIGHTNESS = { top: 0.5, bottom: 0.9 }
const MAT_DEPTH_M = 0.05
const MAT_EDGE_RADIUS_M = 0.02
const MAT_SHADOW_HEIGHT_M = 0.012
const ROOM_DEPTH_M = -0.04

const EARLYWOOD_COLOR = decodeColor(0xe2ccab)
const LATEWOOD_COLOR = decodeColor(0xb58d5f)
const MAT_COLOR = decodeColor(0x363b45)
const ROOM_COLOR = decodeColor(0x8d8a86)

/** Returns the colour of birch whose grain runs along x, in metres. */
export function getBirchColor({ x, y }: Point): Color {
  const ringPosition =
    GROWTH_RINGS_PER_M * y +
    7 * sampleNoise(0.9 * x, 3.4 * y) +
    1.1 * sampleNoise(3.5 * x, 13 * y) +
    0.2 * sampleNoise(14 * x, 130 * y)
  const ringPhase = ringPosition - Math.floor(ringPosition)
  const ring = ringPhase ** 3 * applySmoothstep(1, 0.85, ringPhase)
  const band = sampleNoise(0.5 * x + 40, 0.3 * ringPosition)
  const fibre = sampleNoise(22 * x, 480 * y)
  const fleck = applySmoothstep(0.93, 1.05, sampleNoise(24 * x, 170 * y))
  const latewoodRatio = 0.2 + 0.55 * ring + 0.2 * band + 0.11 * fibre + fleck
  return mixColors(EARLYWOOD_COLOR, LATEWOOD_COLOR, latewoodRatio)
}

function getPlywoodColor({ x, y }: Point): Color {
  const panelY = y - KICKBOARD_HEIGHT_M
  const panelIndex =
    2 * Math.floor(panelY / PANEL_SIZE_M) + Math.floor(x / PANEL_SIZE_M)
  const grainOffsetM = panelIndex * PANEL_GRAIN_OFFSET_M
  const color = getBirchColor({ x: x + grainOffsetM, y: y + grainOffsetM })

  const seamDistanceM = Math.min(
    Math.abs(getGridOffset(x, PANEL_SIZE_M)),
    Math.abs(getGridOffset(panelY, PANEL_SIZE_M)),
    WALL.heightM - y
  )
  const seam = applySmoothstep(SEAM_HALF_WIDTH_M, 0, seamDistanceM)
  const { top, bottom } = KICKBOARD_BRIGHTNESS
  const brightness =
    panelY < 0
      ? interpolateValue(top, bottom, Math.sqrt(-panelY / KICKBOARD_HEIGHT_M))
      : 1 + PANEL_BRIGHTNESS_VARIATION * sampleNoise(panelIndex, 0)
  return scaleColor(color, brightness * (1 - SEAM_OPACITY * seam))
}

function getMatTexel({ x, y }: Point, edgeDistanceM: number): Texel {
  const patch = sampleFractalNoise(4 * x, 14 * y)
  const speckle = sampleFractalNoise(60 * x, 160 * y)
  const chalk = applySmoothstep(-0.2, 1.1, patch + 0.4 * speckle)
  const thickness = Math.tanh(edgeDistanceM / MAT_EDGE_RADIUS_M)
  const wrinkleM = 0.002 * sampleNoise(9 * x + 20 * y, 12 * y)
  return {
    color: scaleColor(
      mixColors(MAT_COLOR, CHALK_COLOR, 0.08 * chalk),
      thickness
    ),
    depthM: MAT_DEPTH_M * thickness + wrinkleM
  }
}

function getRoomTexel({ x, y }: Point): Texel {
  const brightness = interpolateValue(
    1,
    0.1,
    applySmoothstep(-1, WALL.heightM, y)
  )
  const stain = 0.15 * sampleFractalNoise(14 * x, 14 * y)
  return {
    color: scaleColor(ROOM_COLOR, brightness * (1 + stain)),
    depthM: ROOM_DEPTH_M
  }
}

/** Returns the bare plywood, the mat below it or the room behind it. */
export function getBackgroundTexel(positionM: Point): Texel {
  const { x, y } = positionM
  const matEdgeM = 0.008 + 0.006 * sampleNoise(2.2 * x, 0)
  if (y < matEdgeM) return getMatTexel(positionM, matEdgeM - y)
  if (x < 0 || x > WALL.widthM || y > WALL.heightM)
    return getRoomTexel(positionM)
  const brightness = Math.tanh((y - matEdgeM) / MAT_SHADOW_HEIGHT_M)
  return {
    color: scaleColor(getPlywoodColor(positionM), brightness),
    depthM: 0
  }
}
