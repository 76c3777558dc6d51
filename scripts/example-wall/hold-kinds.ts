type Range = readonly [min: number, max: number]

/** An elliptical recess, in units where the hold's outline is the unit circle. */
interface Cavity {
  centerY: number
  radiusX: number
  radiusY: number
}

/** A family of similar holds. Before rotation, the gripped side faces up. */
export interface HoldKind {
  count: number
  difficulty: number
  radiusM: Range
  /** Height divided by width. */
  aspectRatio: Range
  /** Depth divided by radius. */
  depthRatio: number
  /** The rotation to either side; π / 2 is a vertical hold. */
  tiltRad: Range
  /** The position of the deepest point: near 1, the top face is steep. */
  apexY: number
  /** 1 is a cone, 2 a dome, and more a block. */
  profileExponent: Range
  /** The upward curvature of the two ends. */
  bend: Range
  cavity?: Cavity
  isWooden?: boolean
  isFoot?: boolean
}

const JUG: HoldKind = {
  count: 27,
  difficulty: 1,
  radiusM: [0.1, 0.14],
  aspectRatio: [0.58, 0.82],
  depthRatio: 0.72,
  tiltRad: [0, 0.5],
  apexY: 0.15,
  profileExponent: [2, 2.8],
  bend: [-0.15, 0.35],
  cavity: { centerY: 0.62, radiusX: 0.76, radiusY: 0.56 }
}

const MINI_JUG: HoldKind = {
  ...JUG,
  count: 15,
  difficulty: 2,
  radiusM: [0.07, 0.09],
  tiltRad: [0, 0.7]
}

const GOOD_EDGE: HoldKind = {
  count: 14,
  difficulty: 2,
  radiusM: [0.09, 0.13],
  aspectRatio: [0.38, 0.52],
  depthRatio: 0.48,
  tiltRad: [0, 0.6],
  apexY: 0.5,
  profileExponent: [1.5, 2.4],
  bend: [-0.2, 0.45],
  cavity: { centerY: 0.85, radiusX: 0.85, radiusY: 0.45 }
}

const PINCH: HoldKind = {
  count: 17,
  difficulty: 3,
  radiusM: [0.09, 0.155],
  aspectRatio: [0.36, 0.52],
  depthRatio: 0.52,
  tiltRad: [0.9, 1.6],
  apexY: 0.05,
  profileExponent: [1.4, 2.6],
  bend: [-0.35, 0.35]
}

const FLAT_EDGE: HoldKind = {
  count: 5,
  difficulty: 3,
  radiusM: [0.08, 0.11],
  aspectRatio: [0.45, 0.6],
  depthRatio: 0.42,
  tiltRad: [0, 0.6],
  apexY: 0.55,
  profileExponent: [1.2, 1.8],
  bend: [0, 0.25]
}

const WOODEN_EDGE: HoldKind = {
  ...FLAT_EDGE,
  count: 7,
  aspectRatio: [0.34, 0.48],
  profileExponent: [3, 4],
  bend: [0, 0.08],
  isWooden: true
}

const SLOPER: HoldKind = {
  count: 9,
  difficulty: 4,
  radiusM: [0.11, 0.18],
  aspectRatio: [0.75, 0.98],
  depthRatio: 0.62,
  tiltRad: [0, 1],
  apexY: -0.2,
  profileExponent: [1.4, 2.1],
  bend: [-0.2, 0.1]
}

const POCKET: HoldKind = {
  ...SLOPER,
  count: 7,
  radiusM: [0.065, 0.088],
  apexY: 0,
  profileExponent: [2, 2.8],
  tiltRad: [0, 0.5],
  cavity: { centerY: 0.25, radiusX: 0.42, radiusY: 0.32 }
}

const CRIMP: HoldKind = {
  count: 10,
  difficulty: 4,
  radiusM: [0.06, 0.08],
  aspectRatio: [0.38, 0.52],
  depthRatio: 0.4,
  tiltRad: [0, 0.8],
  apexY: 0.55,
  profileExponent: [1.4, 2.4],
  bend: [-0.25, 0.4]
}

const TINY_CRIMP: HoldKind = {
  ...CRIMP,
  count: 13,
  difficulty: 5,
  radiusM: [0.045, 0.06],
  aspectRatio: [0.3, 0.42],
  depthRatio: 0.32
}

const POOR_SLOPER: HoldKind = {
  ...SLOPER,
  count: 9,
  difficulty: 5,
  radiusM: [0.06, 0.095],
  depthRatio: 0.45
}

const SCREW_ON_FOOT: HoldKind = {
  count: 18,
  difficulty: 5,
  radiusM: [0.026, 0.035],
  aspectRatio: [0.6, 0.85],
  depthRatio: 0.65,
  tiltRad: [0, 1],
  apexY: 0.3,
  profileExponent: [1.5, 2.5],
  bend: [-0.2, 0.2],
  isFoot: true
}

export const KICKBOARD_HOLD_KINDS: HoldKind[] = [
  { ...SCREW_ON_FOOT, count: 12, difficulty: 4, radiusM: [0.038, 0.052] }
]

export const OVERHANG_HOLD_KINDS: HoldKind[] = [
  JUG,
  MINI_JUG,
  GOOD_EDGE,
  PINCH,
  FLAT_EDGE,
  WOODEN_EDGE,
  SLOPER,
  POCKET,
  CRIMP,
  TINY_CRIMP,
  POOR_SLOPER,
  SCREW_ON_FOOT
]
