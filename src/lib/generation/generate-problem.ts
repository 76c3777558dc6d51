import type { GenRule } from '@/data/shared/gen-rule'
import type { ProblemHold } from '@/data/shared/problem'
import type { WallLayout } from '@/lib/geometry/wall-layout'
import type { SlicedTask } from '@/lib/scheduling/sliced-task'

import { type FailureCause, findProvenCause } from './failure-cause'
import {
  type GenerationRequest,
  type GenerationSettings,
  GRADE_TOLERANCE
} from './generation-request'
import { findNearestSettings } from './nearest-settings'
import { scaleProgress } from './scale-progress'
import { getTryLimit, searchProblem } from './search-problem'
import { createSearchSpace } from './search-space'

/** The progress at which the search ends and the search for other settings begins. */
const SEARCH_PROGRESS = 0.7

export interface GenerationFailure {
  status: 'failed'
  cause: FailureCause
  /** Removing the rules of any one of these kinds removes `cause`. Often empty. */
  conflictingRuleKinds: GenRule['kind'][]
  /** The request succeeds with these values and the same rules. */
  nearestSettings: GenerationSettings | null
}

export type GenerationResult =
  { status: 'generated'; holds: ProblemHold[] } | GenerationFailure

/** The same layout and request always give the same result. */
export function* generateProblem(
  layout: WallLayout,
  request: GenerationRequest
): SlicedTask<GenerationResult> {
  const space = createSearchSpace(layout, request)
  yield 0

  const provenCause = yield* findProvenCause(space, request)
  if (provenCause) {
    return {
      status: 'failed',
      cause: provenCause,
      conflictingRuleKinds: yield* findConflictingRuleKinds(
        layout,
        request,
        provenCause
      ),
      nearestSettings: yield* findNearestSettings(space, request)
    }
  }

  const search = searchProblem(
    space,
    request,
    getTryLimit(space),
    request.avoidedKeys
  )
  const { holds, nearestGradeError } = yield* scaleProgress(
    search,
    0,
    SEARCH_PROGRESS
  )
  if (holds) return { status: 'generated', holds }
  return {
    status: 'failed',
    cause: getSearchCause(nearestGradeError),
    conflictingRuleKinds: [],
    nearestSettings: yield* scaleProgress(
      findNearestSettings(space, request),
      SEARCH_PROGRESS,
      1
    )
  }
}

function getSearchCause(nearestGradeError: number): FailureCause {
  if (
    !Number.isFinite(nearestGradeError) ||
    Math.abs(nearestGradeError) <= GRADE_TOLERANCE
  ) {
    return { code: 'NO_MATCH' }
  }
  return { code: nearestGradeError > 0 ? 'GRADE_TOO_LOW' : 'GRADE_TOO_HIGH' }
}

function* findConflictingRuleKinds(
  layout: WallLayout,
  request: GenerationRequest,
  cause: FailureCause
): SlicedTask<GenRule['kind'][]> {
  const kinds: GenRule['kind'][] = []
  for (const kind of new Set(request.rules.map(rule => rule.kind))) {
    const rules = request.rules.filter(rule => rule.kind !== kind)
    const space = createSearchSpace(layout, { ...request, rules })
    yield 0
    const remainingCause = yield* findProvenCause(space, request)
    if (remainingCause?.code !== cause.code) kinds.push(kind)
  }
  return kinds
}
