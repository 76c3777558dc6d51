import { getDistance } from '@/lib/geometry/distance'

import { type Color, encodeChannel } from './color'
import { createUnitVector, type Vector } from './math'
import { createAmbientMap, createShadowMap } from './occlusion'
import {
  COLUMN_COUNT,
  getPixelPositionM,
  PIXELS_PER_M,
  type Surface
} from './surface'

interface Light {
  direction: Vector
  color: Color
}

/** Two ceiling lamps on the left, and daylight from the right. */
const LIGHTS: Light[] = [
  { direction: createUnitVector(-0.5, 0.95, 0.5), color: [0.72, 0.7, 0.67] },
  { direction: createUnitVector(-0.28, 0.85, 0.66), color: [0.78, 0.76, 0.73] },
  { direction: createUnitVector(0.75, 0.5, 0.7), color: [0.15, 0.175, 0.22] }
]
const AMBIENT_COLOR: Color = [0.27, 0.245, 0.22]
/** Light that the plywood reflects onto the steep sides of holds. */
const BOUNCE_COLOR: Color = [0.3, 0.24, 0.16]
const SPECULAR_REFLECTANCE = 0.06
const SPECULAR_EXPONENT = 26

const BRIGHTEST_POSITION_M = { x: 0.95, y: 2.25 }
const HALF_BRIGHTNESS_DISTANCE_M = 2.3
const EXPOSURE = 1.22

function getClampedCosine(first: Vector, second: Vector): number {
  return Math.max(
    first.x * second.x + first.y * second.y + first.z * second.z,
    0
  )
}

function getNormal(depthsM: Float32Array, index: number): Vector {
  const leftDepthM = depthsM[Math.max(index - 1, 0)]
  const upperDepthM = depthsM[Math.max(index - COLUMN_COUNT, 0)]
  return createUnitVector(
    leftDepthM - depthsM[index],
    depthsM[index] - upperDepthM,
    1 / PIXELS_PER_M
  )
}

/** Adds the Blinn–Phong reflection of `light` to `radiances`. */
function addLight(
  radiances: Float32Array,
  { colors, depthsM }: Surface,
  light: Light
): void {
  const { direction } = light
  const halfway = createUnitVector(direction.x, direction.y, direction.z + 1)
  createShadowMap(depthsM, direction).forEach((visibility, index) => {
    const normal = getNormal(depthsM, index)
    const diffuse = getClampedCosine(normal, direction)
    const specular =
      SPECULAR_REFLECTANCE *
      getClampedCosine(normal, halfway) ** SPECULAR_EXPONENT
    for (let channel = 0; channel < 3; channel++) {
      const reflectance = colors[3 * index + channel] * diffuse + specular
      radiances[3 * index + channel] +=
        light.color[channel] * visibility * reflectance
    }
  })
}

function getExposure(index: number): number {
  const distanceM = getDistance(getPixelPositionM(index), BRIGHTEST_POSITION_M)
  return EXPOSURE / (1 + (distanceM / HALF_BRIGHTNESS_DISTANCE_M) ** 2)
}

/** Returns the lit scene as 8-bit RGB pixels. */
export function shadeSurface(surface: Surface): Uint8ClampedArray {
  const radiances = new Float32Array(surface.colors.length)
  for (const light of LIGHTS) addLight(radiances, surface, light)

  const pixels = new Uint8ClampedArray(radiances.length)
  createAmbientMap(surface.depthsM).forEach((visibility, index) => {
    // Crevices also block part of each lamp, since real lamps are not points.
    const exposure = getExposure(index) * Math.sqrt(visibility)
    const steepness = (1 - getNormal(surface.depthsM, index).z) ** 2
    for (let channel = 0; channel < 3; channel++) {
      const offset = 3 * index + channel
      const indirect =
        AMBIENT_COLOR[channel] * visibility + BOUNCE_COLOR[channel] * steepness
      const radiance = radiances[offset] + indirect * surface.colors[offset]
      // tanh compresses highlights, as a camera's tone curve does.
      pixels[offset] = encodeChannel(Math.tanh(exposure * radiance))
    }
  })
  return pixels
}
