import type { ProblemHold } from '@/data/shared/problem'
import { type HoldsByRole, listProblemHolds } from '@/lib/grading/holds-by-role'
import { createRandom, type Random } from '@/lib/random/seeded-random'
import { scaleProgress } from '@/lib/scheduling/scale-progress'
import type { SlicedTask } from '@/lib/scheduling/sliced-task'

import { type GenerationSettings, GRADE_TOLERANCE } from '../generation-request'
import {
  getGradeError,
  type GradedProblem,
  MAX_ROUNDING_ERROR
} from './graded-problem'
import { planProblem } from '../planning/plan-problem'
import { getProblemKey } from '../problem-key'
import { runTry } from './run-try'
import { getTryLimit, isGradeOutOfRange } from './search-budget'
import { getFootPenalty, getSequencePenalty } from '../scoring/score-problem'
import type { SearchSpace } from '../search-space'
import { selectFeet } from './select-feet'

/** A request that needs more tries than this is near the wall's limits. */
const ORDINARY_TRY_COUNT = 3
/** Applies near the limits until a candidate exists: a defective one is better than none. */
const RELAXED_DEFECT_WEIGHT = 0.15
/** Later tries follow their plans more loosely, which sparse walls need. */
const PLAN_LOOSENING_PER_TRY = 0.3
const NOISE_GROWTH_PER_TRY = 0.02
/** The part of the try limit spent on improving a candidate, per point of its penalty. */
const TRY_FRACTION_PER_PENALTY = 0.016
/** Ranks an avoided problem below every other. */
const AVOIDED_PENALTY = 1000

interface SearchOptions {
  /** The part of the try limit to use, 1 by default. */
  budgetFraction?: number
  avoidedKeys?: ReadonlySet<string>
}

interface SearchResult {
  /** The best candidate: a problem that meets every constraint. */
  holds: ProblemHold[] | null
  /** The estimate of every valid sequence, accepted or not. */
  grades: number[]
}

interface SearchState extends SearchResult, SearchOptions {
  space: SearchSpace
  settings: GenerationSettings
  random: Random
  /** The penalty of `holds`. */
  penalty: number
  /** The sequence whose grade is nearest to the request, and its error. */
  nearestHolds: HoldsByRole | null
  minGradeError: number
}

/**
 * Returns the first candidate without a defect, or else the best. The tries up
 * to the first candidate depend only on `space` and `settings`, so a success
 * also occurs with any larger budget.
 */
export function* searchProblem(
  space: SearchSpace,
  settings: GenerationSettings,
  { budgetFraction = 1, avoidedKeys }: SearchOptions
): SlicedTask<SearchResult> {
  const state: SearchState = {
    space,
    settings,
    avoidedKeys,
    random: createRandom(settings.seed),
    holds: null,
    penalty: Infinity,
    grades: [],
    nearestHolds: null,
    minGradeError: Infinity
  }
  const tryLimit = budgetFraction * getTryLimit(space, settings.length)
  let endIndex = tryLimit
  for (let index = 0; index < endIndex && state.penalty > 0; index++) {
    const progress = index / tryLimit
    const task = startTry(state, index)
    const problems = yield* scaleProgress(task, progress, progress)
    for (const problem of problems) {
      yield progress
      recordProblem(state, problem)
    }

    const extraTryCount = state.penalty * TRY_FRACTION_PER_PENALTY * tryLimit
    endIndex = Math.min(endIndex, index + 1 + Math.round(extraTryCount))
    if (isGradeOutOfRange(state.minGradeError, index + 1, tryLimit)) break
  }
  return { holds: state.holds, grades: state.grades }
}

function startTry(
  state: SearchState,
  tryIndex: number
): SlicedTask<GradedProblem[]> {
  const { space, settings, random } = state
  const isNearLimit = tryIndex >= ORDINARY_TRY_COUNT
  const isGradeMissed = isNearLimit && state.minGradeError > MAX_ROUNDING_ERROR
  const nearestMiss = isGradeMissed ? state.nearestHolds : null
  return runTry(
    {
      space,
      random,
      targetGrade: settings.grade,
      planWeight: 1 / (1 + PLAN_LOOSENING_PER_TRY * tryIndex),
      noiseWeight: 1 + NOISE_GROWTH_PER_TRY * tryIndex,
      defectWeight: isNearLimit && !state.holds ? RELAXED_DEFECT_WEIGHT : 1
    },
    planProblem(space, settings, random, nearestMiss),
    state.minGradeError
  )
}

function recordProblem(state: SearchState, problem: GradedProblem): void {
  const { space, settings, avoidedKeys } = state
  const gradeError = getGradeError(problem, settings.grade)
  state.grades.push(problem.grade)
  if (gradeError < state.minGradeError) {
    state.nearestHolds = problem.holds
    state.minGradeError = gradeError
  }
  if (gradeError > GRADE_TOLERANCE) return

  const isAvoided = avoidedKeys?.has(
    getProblemKey(listProblemHolds(problem.holds))
  )
  const sequencePenalty =
    getSequencePenalty(problem, settings.grade) +
    (isAvoided ? AVOIDED_PENALTY : 0)
  // Feet are selected only for a sequence that can still become the best.
  const foot =
    sequencePenalty < state.penalty && selectFeet(space, problem.holds)
  if (!foot) return

  const holds = { ...problem.holds, foot }
  const penalty = sequencePenalty + getFootPenalty(holds, space.rules)
  if (penalty < state.penalty) {
    state.holds = listProblemHolds(holds)
    state.penalty = penalty
  }
}
