import type { ProblemHold } from '@/data/shared/problem'
import { type HoldsByRole, listProblemHolds } from '@/lib/grading/holds-by-role'
import type { SlicedTask } from '@/lib/scheduling/sliced-task'

import { type GenerationSettings, GRADE_TOLERANCE } from '../generation-request'
import { getGradeError } from './graded-problem'
import { getProblemKey } from '../problem-key'
import { createSearchState, runTry } from './run-try'
import { scaleProgress } from '../scale-progress'
import { getSearchBudget, isGradeOutOfRange } from './search-budget'
import {
  DEFECT_PENALTY,
  getFootPenalty,
  getPenalty
} from '../scoring/score-problem'
import type { SearchSpace } from '../search-space'
import { selectFeet } from '../selection/select-feet'

/** The tries that follow the first candidate: more while the best has a defect. */
const MIN_EXTRA_TRY_COUNT = 3
const MAX_EXTRA_TRY_COUNT = 60
/** Ranks an avoided problem below every other. */
const AVOIDED_PENALTY = 1000 * DEFECT_PENALTY

/** A problem that meets every constraint. */
interface Candidate {
  holds: HoldsByRole
  penalty: number
}

interface SearchResult {
  holds: ProblemHold[] | null
  /** The estimate of every complete sequence, accepted or not. */
  grades: number[]
}

interface SearchOptions {
  /** The part of the try limit to use, 1 by default. */
  budgetFraction?: number
  avoidedKeys?: ReadonlySet<string>
}

/**
 * Returns the best candidate found. The tries depend only on `space` and
 * `settings`, so a success also occurs with any larger budget.
 */
export function* searchProblem(
  space: SearchSpace,
  settings: GenerationSettings,
  { budgetFraction = 1, avoidedKeys }: SearchOptions
): SlicedTask<SearchResult> {
  const { tryLimit, planLimit } = getSearchBudget(space, budgetFraction)
  const state = createSearchState(space, settings)
  const grades: number[] = []
  let best: Candidate | null = null
  let firstCandidateIndex = Infinity
  let minGradeError = Infinity
  for (let index = 0; index < tryLimit; index++) {
    if (state.planCount >= planLimit) break
    if (best && index > firstCandidateIndex + getExtraTryCount(best)) break

    const progress = Math.max(index / tryLimit, state.planCount / planLimit)
    yield progress
    const problem = yield* scaleProgress(runTry(state), progress, progress)
    if (!problem) continue

    grades.push(problem.grade)
    const gradeError = getGradeError(problem, settings.grade)
    minGradeError = Math.min(minGradeError, gradeError)
    if (isGradeOutOfRange(minGradeError, index, tryLimit)) break
    if (gradeError > GRADE_TOLERANCE) continue

    const isAvoided = avoidedKeys?.has(
      getProblemKey(listProblemHolds(problem.holds))
    )
    const penalty =
      getPenalty(problem, settings.grade, space.rules) +
      (isAvoided ? AVOIDED_PENALTY : 0)
    best = pickBetterCandidate(space, best, problem.holds, penalty)
    if (best && !isAvoided) {
      firstCandidateIndex = Math.min(firstCandidateIndex, index)
    }
  }
  return { holds: best && listProblemHolds(best.holds), grades }
}

function getExtraTryCount(best: Candidate): number {
  return best.penalty < DEFECT_PENALTY
    ? MIN_EXTRA_TRY_COUNT
    : MAX_EXTRA_TRY_COUNT
}

/** Feet are selected only for a sequence that can still become the best. */
function pickBetterCandidate(
  space: SearchSpace,
  best: Candidate | null,
  sequence: HoldsByRole,
  sequencePenalty: number
): Candidate | null {
  const bestPenalty = best?.penalty ?? Infinity
  const foot = sequencePenalty < bestPenalty && selectFeet(space, sequence)
  if (!foot) return best

  const holds = { ...sequence, foot }
  const penalty = sequencePenalty + getFootPenalty(holds, space.rules)
  return penalty < bestPenalty ? { holds, penalty } : best
}
