import type { GenRule } from '@/data/shared/gen-rule'
import type { GenParams, ProblemLength } from '@/data/shared/problem'

import type { Range } from './range'

export const MOVE_COUNT_RANGES: Record<ProblemLength, Range> = {
  short: { min: 4, max: 6 },
  medium: { min: 7, max: 10 },
  long: { min: 11, max: 15 }
}

/** The maximum difference between a result's estimate and the requested grade. */
export const GRADE_TOLERANCE = 1

/** The inputs that decide which holds and moves are allowed, and their grades. */
export interface GenerationOptions extends Pick<
  GenParams,
  'armSpanM' | 'wallGradeOffset'
> {
  /** A rule that names a hold absent from the layout is ignored. */
  rules: GenRule[]
}

export type GenerationSettings = Pick<GenParams, 'grade' | 'length' | 'seed'>

export interface GenerationRequest
  extends GenerationOptions, GenerationSettings {
  /** Keys from getProblemKey. Such a problem is returned only as a last resort. */
  avoidedKeys: ReadonlySet<string>
}
