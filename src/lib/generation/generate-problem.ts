import type { GenRule } from '@/data/shared/gen-rule'
import type { ProblemHold } from '@/data/shared/problem'
import type { WallLayout } from '@/lib/geometry/wall-layout'
import { scaleProgress } from '@/lib/scheduling/scale-progress'
import type { SlicedTask } from '@/lib/scheduling/sliced-task'

import { findConflictingRuleKinds } from './conflicting-rules'
import {
  type FailureCause,
  findProvenCause,
  getSearchCause
} from './failure-cause'
import type {
  GenerationRequest,
  GenerationSettings
} from './generation-request'
import { findNearestSettings } from './nearest-settings'
import { searchProblem } from './search/search-problem'
import { createSearchSpace, type SearchSpace } from './search-space'

/** The progress at which the search ends and the explanation of a failure begins. */
const SEARCH_PROGRESS = 0.7

export interface GenerationFailure {
  status: 'failed'
  cause: FailureCause
  /** The request succeeds without the rules of any one of these kinds. Often empty. */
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
  if (provenCause) return yield* explainFailure(space, request, provenCause)

  const search = searchProblem(space, request, {
    avoidedKeys: request.avoidedKeys
  })
  const { holds, grades } = yield* scaleProgress(search, 0, SEARCH_PROGRESS)
  if (holds) return { status: 'generated', holds }

  const explanation = explainFailure(
    space,
    request,
    getSearchCause(request.grade, grades)
  )
  return yield* scaleProgress(explanation, SEARCH_PROGRESS, 1)
}

function* explainFailure(
  space: SearchSpace,
  request: GenerationRequest,
  cause: FailureCause
): SlicedTask<GenerationFailure> {
  const conflictingRuleKinds = yield* scaleProgress(
    findConflictingRuleKinds(space.layout, request),
    0,
    0.5
  )
  const nearestSettings = yield* scaleProgress(
    findNearestSettings(space, request),
    0.5,
    1
  )
  return { status: 'failed', cause, conflictingRuleKinds, nearestSettings }
}
