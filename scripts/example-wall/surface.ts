import type { Point } from '@/data/shared/wall'
import { applyHomography, createHomography } from '@/lib/geometry/homography'
import { createSurfaceProjection } from '@/lib/geometry/wall-surface'

import type { Color } from './color'
import { getLength } from './math'
import { WALL } from './wall'

const SUPERSAMPLING_RATIO = 1.25
export const COLUMN_COUNT = WALL.imageW * SUPERSAMPLING_RATIO
export const ROW_COUNT = WALL.imageH * SUPERSAMPLING_RATIO
/** The scale at the top of the wall, where it is largest. */
export const PIXELS_PER_M = COLUMN_COUNT / WALL.widthM

export interface Texel {
  color: Color
  /** The distance in front of the plywood. */
  depthM: number
}

/** The unlit scene: one texel per supersampled pixel, in row-major order. */
export interface Surface {
  colors: Float32Array
  depthsM: Float32Array
}

const unitSquareToImage = createHomography(WALL.corners)
const projectToSurface = createSurfaceProjection(WALL)

export function projectToImage(positionM: Point): Point {
  return applyHomography(unitSquareToImage, {
    x: positionM.x / WALL.widthM,
    y: 1 - positionM.y / WALL.heightM
  })
}

export function getPixelPositionM(index: number): Point {
  return projectToSurface({
    x: (index % COLUMN_COUNT) / COLUMN_COUNT,
    y: Math.floor(index / COLUMN_COUNT) / ROW_COUNT
  })
}

function readTexel({ colors, depthsM }: Surface, index: number): Texel {
  return {
    color: [colors[3 * index], colors[3 * index + 1], colors[3 * index + 2]],
    depthM: depthsM[index]
  }
}

function writeTexel(surface: Surface, index: number, texel: Texel): void {
  surface.colors.set(texel.color, 3 * index)
  surface.depthsM[index] = texel.depthM
}

export function createSurface(getTexel: (positionM: Point) => Texel): Surface {
  const pixelCount = COLUMN_COUNT * ROW_COUNT
  const surface = {
    colors: new Float32Array(3 * pixelCount),
    depthsM: new Float32Array(pixelCount)
  }
  for (let index = 0; index < pixelCount; index++) {
    writeTexel(surface, index, getTexel(getPixelPositionM(index)))
  }
  return surface
}

/** Replaces each texel within `radiusM` of `centerM` with the result of `getTexel`. */
export function paintCircle(
  surface: Surface,
  centerM: Point,
  radiusM: number,
  getTexel: (offsetM: Point, previous: Texel) => Texel
): void {
  const center = projectToImage(centerM)
  const radiusPx = radiusM * PIXELS_PER_M
  const left = Math.max(Math.floor(center.x * COLUMN_COUNT - radiusPx), 0)
  const right = Math.min(center.x * COLUMN_COUNT + radiusPx, COLUMN_COUNT)
  const top = Math.max(Math.floor(center.y * ROW_COUNT - radiusPx), 0)
  const bottom = Math.min(center.y * ROW_COUNT + radiusPx, ROW_COUNT)

  for (let row = top; row < bottom; row++) {
    for (let column = left; column < right; column++) {
      const index = row * COLUMN_COUNT + column
      const { x, y } = getPixelPositionM(index)
      const offsetM = { x: x - centerM.x, y: y - centerM.y }
      if (getLength(offsetM.x, offsetM.y) > radiusM) continue
      writeTexel(surface, index, getTexel(offsetM, readTexel(surface, index)))
    }
  }
}
