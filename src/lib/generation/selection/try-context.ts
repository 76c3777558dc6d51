import { clampToRange } from '@/lib/geometry/clamp'
import type { SurfaceHold } from '@/lib/geometry/wall-layout'
import { getMeanDifficulty } from '@/lib/grading/grade-formula'
import type { Random } from '@/lib/random/seeded-random'

import type { Plan } from '../planning/plan-problem'
import type { SearchSpace } from '../search-space'

const MAX_DIFFICULTY_CORRECTION = 0.7
/** Both hands share a single start or end hold, so it should be a better one. */
export const MATCHED_DIFFICULTY_OFFSET = -0.6

/** The inputs of one try. */
export interface TryContext {
  space: SearchSpace
  plan: Plan
  random: Random
  /** The upper limit of the random cost that each hold gets. */
  noise: number
}

/** Steers the mean difficulty back to the plan, without one very different hold. */
export function getNextDifficulty(
  { plan }: TryContext,
  sequence: SurfaceHold[]
): number {
  const deficit =
    (plan.difficulty - getMeanDifficulty(sequence)) * sequence.length
  return (
    plan.difficulty +
    clampToRange(deficit, -MAX_DIFFICULTY_CORRECTION, MAX_DIFFICULTY_CORRECTION)
  )
}
