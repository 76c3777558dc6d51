import type { Point } from '@/data/shared/wall'
import { getDistance } from '@/lib/geometry/distance'
import type { SurfaceHold } from '@/lib/geometry/wall-layout'
import {
  type HoldsByRole,
  listSequenceHolds
} from '@/lib/grading/holds-by-role'
import type { Random } from '@/lib/random/seeded-random'

import { isEndAboveStart } from './graded-problem'
import type { Step } from '../planning/plan-steps'
import type { SearchSpace } from '../search-space'

/** The inputs of one pass over a draft. */
export interface PassContext {
  space: SearchSpace
  random: Random
  targetGrade: number
  /** Scales the cost of deviating from the plan, 0–1. */
  planWeight: number
  /** Scales the cost of quality defects, 0–1. */
  defectWeight: number
  /** Scales the random cost that each hold gets. */
  noiseWeight: number
  /** 1 if the draft is too easy, -1 if it is too hard, 0 before it has a grade. */
  gradeDirection: number
}

/**
 * A sequence under construction, with one entry per step in each array. Until
 * a step has a hold, its planned position and difficulty stand in.
 */
export interface Draft {
  steps: Step[]
  holds: (SurfaceHold | null)[]
  positionsM: Point[]
  /** The length of the move to each step, or 0 if `isMove` is false. */
  moveDistancesM: number[]
}

export function createDraft(steps: Step[]): Draft {
  const draft: Draft = {
    steps,
    holds: steps.map(step => step.forcedHold),
    positionsM: steps.map(step => (step.forcedHold ?? step).positionM),
    moveDistancesM: steps.map(() => 0)
  }
  steps.forEach((_, index) => updateMoveDistance(draft, index))
  return draft
}

export function setHold(draft: Draft, index: number, hold: SurfaceHold): void {
  draft.holds[index] = hold
  draft.positionsM[index] = hold.positionM
  updateMoveDistance(draft, index)
  updateMoveDistance(draft, index + 1)
}

function updateMoveDistance(
  { steps, positionsM, moveDistancesM }: Draft,
  index: number
): void {
  if (!steps[index]?.isMove) return
  moveDistancesM[index] = getDistance(positionsM[index - 1], positionsM[index])
}

/** Returns null unless `draft` meets every constraint other than grade and feet. */
export function getValidHolds(
  { allowedHolds, reachM, rules }: SearchSpace,
  draft: Draft
): HoldsByRole | null {
  const { steps, positionsM } = draft
  const holds: HoldsByRole = { start: [], hand: [], foot: [], end: [] }
  for (let index = 0; index < steps.length; index++) {
    const hold = draft.holds[index]
    const { role } = steps[index]
    const isValid =
      hold !== null &&
      draft.holds.indexOf(hold) === index &&
      allowedHolds[role].includes(hold) &&
      (index === 0 ||
        getDistance(positionsM[index - 1], positionsM[index]) <= reachM)
    if (!isValid) return null
    holds[role].push(hold)
  }
  const hasForcedHolds = listSequenceHolds(rules.forcedHolds).every(hold =>
    draft.holds.includes(hold)
  )
  return hasForcedHolds && isEndAboveStart(holds) ? holds : null
}
