import {
  DEFAULT_DIFFICULTY,
  MAX_DIFFICULTY,
  MIN_DIFFICULTY
} from '@/data/shared/limits'
import type { Hold, WallGeometry } from '@/data/shared/wall'
import type { WallLayout } from '@/lib/geometry/wall-layout'
import {
  createRandom,
  pickInteger,
  pickNumber
} from '@/lib/random/seeded-random'

import { createTestLayout } from './factories'

const FOOT_HOLD_PROBABILITY = 0.15

interface SyntheticWallOptions extends Partial<WallGeometry> {
  holdCount: number
  seed?: number
  /** With false, holds have the default difficulty and no type. */
  isRated?: boolean
}

/** Returns holds spread uniformly over the image, with ids hold-0, hold-1, … */
export function createSyntheticHolds(holdCount: number, seed = 1): Hold[] {
  const random = createRandom(seed)
  return Array.from({ length: holdCount }, (_, index) => ({
    id: `hold-${index}`,
    x: random(),
    y: random(),
    radius: pickNumber(random, 0.008, 0.02),
    difficulty: pickInteger(random, MIN_DIFFICULTY, MAX_DIFFICULTY),
    defaultType: random() < FOOT_HOLD_PROBABILITY ? 'foot' : 'any'
  }))
}

/** Returns `holds` as a free user who rates nothing would have marked them. */
export function removeRatings(holds: Hold[]): Hold[] {
  return holds.map(hold => ({
    ...hold,
    difficulty: DEFAULT_DIFFICULTY,
    defaultType: null
  }))
}

/** The wall is 3.6 × 3.6 m at 40° unless the options say otherwise. */
export function createSyntheticLayout({
  holdCount,
  seed,
  isRated = true,
  ...geometry
}: SyntheticWallOptions): WallLayout {
  const holds = createSyntheticHolds(holdCount, seed)
  return createTestLayout(
    { heightM: 3.6, widthM: 3.6, angleDeg: 40, ...geometry },
    isRated ? holds : removeRatings(holds)
  )
}
