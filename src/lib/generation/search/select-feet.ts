import type { Point } from '@/data/shared/wall'
import { getDistance } from '@/lib/geometry/distance'
import type { SurfaceHold } from '@/lib/geometry/wall-layout'
import {
  type HoldsByRole,
  listSequenceHolds
} from '@/lib/grading/holds-by-role'

import { findHoldsInRadius, getClearanceM } from './reach-graph'
import { getMaxFootCount } from './rule-set'
import {
  countUnusableFeet,
  IDEAL_FOOT_DROP_M,
  isSupporting,
  listLoadedHolds,
  listUnsupportedHolds
} from '../scoring/foot-support'
import { isHandHold, type SearchSpace } from '../search-space'

/** One for each foot at the start. */
const PREFERRED_FOOT_COUNT = 2

/** Around the ideal position, this covers every position that supports a hand. */
const SEARCH_RADIUS_M = 1.05
/** A foot nearer than this to another hold of the problem adds little. */
const PREFERRED_CLEARANCE_M = 0.45

const COST_WEIGHTS = {
  unsupportedHold: 1,
  handType: 2.5,
  radiusM: 10,
  heightM: 0.3,
  crowdingM: 3
}

/** Returns the foot-only holds for a sequence, or null if the rules cannot be met. */
export function selectFeet(
  space: SearchSpace,
  sequence: HoldsByRole
): SurfaceHold[] | null {
  const { rules } = space
  const holds = { ...sequence, foot: [...rules.forcedHolds.foot] }
  if (countUnusableFeet(holds) > 0) return null

  let unsupportedHolds = listUnsupportedHolds(holds)
  const addFoot = (hand: SurfaceHold): void => {
    if (holds.foot.length >= getMaxFootCount(rules)) return
    const foot = findFoot(space, holds, hand, unsupportedHolds)
    if (!foot) return
    holds.foot.push(foot)
    unsupportedHolds = unsupportedHolds.filter(
      hold => !isSupporting(foot, hold)
    )
  }

  const loadedHolds = listLoadedHolds(holds)
  for (const hand of loadedHolds) {
    if (unsupportedHolds.includes(hand)) addFoot(hand)
  }
  const startFeet = holds.foot.filter(foot =>
    isSupporting(foot, loadedHolds[0])
  )
  if (startFeet.length < PREFERRED_FOOT_COUNT) addFoot(loadedHolds[0])
  for (const hand of [...holds.hand, ...loadedHolds]) {
    if (holds.foot.length < rules.footCount.min) addFoot(hand)
  }
  return holds.foot.length < rules.footCount.min ? null : holds.foot
}

/** Prefers foot-type, small and low holds that also support other hand holds. */
function findFoot(
  { allowedHolds, bodyScale, layout }: SearchSpace,
  holds: HoldsByRole,
  hand: SurfaceHold,
  unsupportedHolds: SurfaceHold[]
): SurfaceHold | null {
  const usedHolds = holds.foot.concat(listSequenceHolds(holds))
  const idealM: Point = {
    x: hand.positionM.x,
    y: hand.positionM.y - IDEAL_FOOT_DROP_M * bodyScale
  }
  const feet = findHoldsInRadius(allowedHolds.foot, idealM, SEARCH_RADIUS_M)
  let bestFoot: SurfaceHold | null = null
  let bestCost = Infinity
  for (const foot of feet) {
    if (!isSupporting(foot, hand)) continue
    const baseCost =
      getDistance(foot.positionM, idealM) +
      COST_WEIGHTS.handType * Number(isHandHold(foot)) +
      COST_WEIGHTS.radiusM * foot.radius * layout.widthM +
      COST_WEIGHTS.heightM * foot.positionM.y
    if (baseCost >= bestCost || usedHolds.includes(foot)) continue

    const remainingHolds = unsupportedHolds.filter(
      hold => !isSupporting(foot, hold)
    )
    const crowdingM = PREFERRED_CLEARANCE_M - getClearanceM(foot, usedHolds)
    const cost =
      baseCost +
      COST_WEIGHTS.unsupportedHold * remainingHolds.length +
      COST_WEIGHTS.crowdingM * Math.max(crowdingM, 0)
    if (cost < bestCost) {
      bestFoot = foot
      bestCost = cost
    }
  }
  return bestFoot
}
