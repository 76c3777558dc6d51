import { applySmoothstep, interpolateValue, type Vector } from './math'
import { COLUMN_COUNT, PIXELS_PER_M } from './surface'

/** From the crevice at a hold's base to the wide shade between holds. */
const AMBIENT_RADII_M = [0.005, 0.016, 0.05]
const AMBIENT_OCCLUSION_STRENGTH = 0.55
/** A texel is fully shaded at this depth below the shadow's boundary. */
const PENUMBRA_DEPTH_M = 0.007
const SHADOW_BLUR_RADIUS_M = 0.0026

/** Applies an exponential filter in both directions along both axes. */
function blurMap(map: Float32Array, radiusM: number): Float32Array {
  const blurred = map.slice()
  const decay = Math.exp(-1 / (radiusM * PIXELS_PER_M))
  for (const stride of [1, 1, COLUMN_COUNT, COLUMN_COUNT]) {
    for (let index = stride; index < blurred.length; index++) {
      blurred[index] += decay * (blurred[index - stride] - blurred[index])
    }
    blurred.reverse()
  }
  return blurred
}

/** Returns each texel's share of ambient light: less where its neighbours protrude. */
export function createAmbientMap(depthsM: Float32Array): Float32Array {
  const visibilities = new Float32Array(depthsM.length).fill(1)
  for (const radiusM of AMBIENT_RADII_M) {
    blurMap(depthsM, radiusM).forEach((meanDepthM, index) => {
      const slope = Math.max(meanDepthM - depthsM[index], 0) / radiusM
      visibilities[index] /= 1 + AMBIENT_OCCLUSION_STRENGTH * slope
    })
  }
  return visibilities
}

/**
 * Returns each texel's share of the light from `direction`, whose y must be
 * positive. Each row inherits the shadow boundary of the row above it.
 */
export function createShadowMap(
  depthsM: Float32Array,
  direction: Vector
): Float32Array {
  const boundariesM = depthsM.slice()
  const dropPerRowM = direction.z / direction.y / PIXELS_PER_M
  const sourceOffset = direction.x / direction.y - COLUMN_COUNT
  const leftOffset = Math.floor(sourceOffset)
  for (let index = -leftOffset; index < depthsM.length; index++) {
    const inheritedM = interpolateValue(
      boundariesM[index + leftOffset],
      boundariesM[index + leftOffset + 1],
      sourceOffset - leftOffset
    )
    boundariesM[index] = Math.max(depthsM[index], inheritedM - dropPerRowM)
  }
  const visibilities = boundariesM.map((boundaryM, index) =>
    applySmoothstep(PENUMBRA_DEPTH_M, 0, boundaryM - depthsM[index])
  )
  return blurMap(visibilities, SHADOW_BLUR_RADIUS_M)
}
