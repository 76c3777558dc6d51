import type { GenRule } from '@/data/shared/gen-rule'
import type { WallLayout } from '@/lib/geometry/wall-layout'
import { scaleProgress } from '@/lib/scheduling/scale-progress'
import type { SlicedTask } from '@/lib/scheduling/sliced-task'

import { findProvenCause } from './failure-cause'
import type { GenerationRequest } from './generation-request'
import { searchProblem } from './search/search-problem'
import { createSearchSpace } from './search-space'

const BUDGET_FRACTION = 1 / 8

/** Returns each kind of rule without which the failed `request` succeeds. */
export function* findConflictingRuleKinds(
  layout: WallLayout,
  request: GenerationRequest
): SlicedTask<GenRule['kind'][]> {
  const kinds = [...new Set(request.rules.map(rule => rule.kind))]
  const conflictingKinds: GenRule['kind'][] = []
  for (const [index, kind] of kinds.entries()) {
    const rules = request.rules.filter(rule => rule.kind !== kind)
    const isSuccessful = yield* scaleProgress(
      canGenerate(layout, { ...request, rules }),
      index / kinds.length,
      (index + 1) / kinds.length
    )
    if (isSuccessful) conflictingKinds.push(kind)
  }
  return conflictingKinds
}

function* canGenerate(
  layout: WallLayout,
  request: GenerationRequest
): SlicedTask<boolean> {
  const space = createSearchSpace(layout, request)
  yield 0
  if (yield* findProvenCause(space, request)) return false
  const { holds } = yield* searchProblem(space, request, {
    budgetFraction: BUDGET_FRACTION
  })
  return holds !== null
}
