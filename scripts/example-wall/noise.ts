import { createRandom } from '@/lib/random/seeded-random'

import { interpolateValue } from './math'

const LATTICE_SEED = 1
const LATTICE_SIZE = 256
const INDEX_MASK = LATTICE_SIZE - 1
const OCTAVE_WEIGHTS = [0.5, 0.32, 0.2, 0.13]

const random = createRandom(LATTICE_SEED)
const lattice = Float32Array.from(
  { length: LATTICE_SIZE ** 2 },
  () => 2 * random() - 1
)

function readLattice(column: number, row: number): number {
  return lattice[(row & INDEX_MASK) * LATTICE_SIZE + (column & INDEX_MASK)]
}

function easeFraction(fraction: number): number {
  return fraction * fraction * (3 - 2 * fraction)
}

/** Returns value noise from −1 to 1, with features about one unit wide. */
export function sampleNoise(x: number, y: number): number {
  const column = Math.floor(x)
  const row = Math.floor(y)
  const ratioX = easeFraction(x - column)
  return interpolateValue(
    interpolateValue(
      readLattice(column, row),
      readLattice(column + 1, row),
      ratioX
    ),
    interpolateValue(
      readLattice(column, row + 1),
      readLattice(column + 1, row + 1),
      ratioX
    ),
    easeFraction(y - row)
  )
}

/** Sums octaves of noise, each rotated so that the lattice does not show. */
export function sampleFractalNoise(x: number, y: number): number {
  let sum = 0
  for (const weight of OCTAVE_WEIGHTS) {
    sum += weight * sampleNoise(x, y)
    const nextX = 1.8 * x - 1.2 * y
    y = 1.2 * x + 1.8 * y
    x = nextX
  }
  return sum
}
