import type { SurfaceHold } from '@/lib/geometry/wall-layout'

import { listBaseCosts } from './base-cost'
import type { Draft, PassContext } from './draft'
import { findHoldsInRadius } from './reach-graph'
import { getShapeCost } from './shape-cost'

/** At `planWeight` 1, a hold that is farther from its plan than these rarely wins. */
const MAX_POSITION_ERROR_M = 0.6
const MAX_DIFFICULTY_ERROR = 1.9
/** A replacement lies within this many planned moves of the current hold. */
const REPLACEMENT_RADIUS_RATIO = 1.8

/** Returns the cheapest hold for step `index`, given the rest of `draft`. */
export function selectHold(
  context: PassContext,
  draft: Draft,
  index: number
): SurfaceHold | null {
  const currentHold = draft.holds[index]
  const holds = currentHold
    ? listReplacements(context, draft, index, currentHold)
    : listHoldsNearPlan(context, draft, index)
  if (holds.length === 0) return null

  // The shape cost is slow, so only holds whose base cost can still win get one.
  const baseCosts = listBaseCosts(context, draft, index, holds)
  const firstIndex = baseCosts.indexOf(Math.min(...baseCosts))
  let bestHold: SurfaceHold | null = null
  let bestCost = Infinity
  for (let count = 0; count < holds.length; count++) {
    const holdIndex = (firstIndex + count) % holds.length
    const baseCost = baseCosts[holdIndex]
    if (baseCost >= bestCost) continue
    const hold = holds[holdIndex]
    if (hold !== currentHold && draft.holds.includes(hold)) continue
    const cost =
      baseCost + getShapeCost(context, draft, index, hold, bestCost - baseCost)
    if (cost < bestCost) {
      bestHold = hold
      bestCost = cost
    }
  }
  return bestHold
}

function listHoldsNearPlan(
  context: PassContext,
  draft: Draft,
  index: number
): SurfaceHold[] {
  const { difficulty } = draft.steps[index]
  const radiusM = MAX_POSITION_ERROR_M / Math.sqrt(context.planWeight)
  const maxError = MAX_DIFFICULTY_ERROR * context.noiseWeight
  const holds = listNearbyHolds(context, draft, index, radiusM)
  const similarHolds = holds.filter(
    hold => Math.abs(hold.difficulty - difficulty) <= maxError
  )
  return similarHolds.length > 1 ? similarHolds : holds
}

/** A draft that is too easy never gets a better hold, and vice versa. */
function listReplacements(
  context: PassContext,
  draft: Draft,
  index: number,
  { difficulty }: SurfaceHold
): SurfaceHold[] {
  const { gradeDirection } = context
  const radiusM = REPLACEMENT_RADIUS_RATIO * draft.steps[index].distanceM
  return listNearbyHolds(context, draft, index, radiusM).filter(
    hold => gradeDirection * (hold.difficulty - difficulty) >= 0
  )
}

/** A radius beyond reach gives way to the previous hold's cached neighbours. */
function listNearbyHolds(
  { space }: PassContext,
  { steps, holds, positionsM }: Draft,
  index: number,
  radiusM: number
): SurfaceHold[] {
  const { role } = steps[index]
  const previousHold = holds[index - 1]
  return role === 'hand' && previousHold && radiusM > space.reachM
    ? space.graph.getNeighbors(previousHold)
    : findHoldsInRadius(space.allowedHolds[role], positionsM[index], radiusM)
}
