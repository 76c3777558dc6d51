import fc from 'fast-check'

import { PROBLEM_LENGTHS } from '@/data/shared/problem'
import type { Hold } from '@/data/shared/wall'

import { createTestLayout } from './factories'
import { createTestRequest } from './generation'
import { createSyntheticHolds, removeRatings } from './synthetic-wall'

function createNumberArbitrary(min: number, max: number): fc.Arbitrary<number> {
  return fc
    .integer({ min: 0, max: 100 })
    .map(percent => min + ((max - min) * percent) / 100)
}

function createCornerArbitrary(x: number, y: number) {
  return fc.record({
    x: createNumberArbitrary(x, x + 0.2),
    y: createNumberArbitrary(y, y + 0.2)
  })
}

function duplicatePositions(holds: Hold[]): Hold[] {
  return holds.map((hold, index) => ({ ...holds[index >> 1], id: hold.id }))
}

function spreadBeyondImage(holds: Hold[]): Hold[] {
  return holds.map(hold => ({
    ...hold,
    x: 2 * hold.x - 0.5,
    y: 2 * hold.y - 0.5
  }))
}

/** Walls of every allowed size and angle, with skewed corners and unusual holds. */
export const layoutArbitrary = fc
  .record({
    holdCount: fc.oneof(
      ...[20, 300, 2000].map(max => fc.integer({ min: 8, max }))
    ),
    seed: fc.nat(),
    transforms: fc.subarray([
      duplicatePositions,
      spreadBeyondImage,
      removeRatings
    ]),
    heightM: fc.oneof(
      createNumberArbitrary(1, 10),
      createNumberArbitrary(2.4, 4)
    ),
    widthM: fc.oneof(
      createNumberArbitrary(0.5, 30),
      createNumberArbitrary(2, 5)
    ),
    angleDeg: fc.integer({ min: 0, max: 70 }),
    corners: fc.record({
      topLeft: createCornerArbitrary(0, 0),
      topRight: createCornerArbitrary(0.8, 0),
      bottomRight: createCornerArbitrary(0.8, 0.8),
      bottomLeft: createCornerArbitrary(0, 0.8)
    })
  })
  .map(({ holdCount, seed, transforms, ...geometry }) =>
    createTestLayout(
      geometry,
      transforms.reduce(
        (holds, transform) => transform(holds),
        createSyntheticHolds(holdCount, seed)
      )
    )
  )

export const requestArbitrary = fc
  .record({
    grade: fc.integer({ min: 0, max: 12 }),
    length: fc.constantFrom(...PROBLEM_LENGTHS),
    seed: fc.integer(),
    armSpanM: createNumberArbitrary(1, 2.3),
    wallGradeOffset: createNumberArbitrary(-2, 2)
  })
  .map(createTestRequest)
