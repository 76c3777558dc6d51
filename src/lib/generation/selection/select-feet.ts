import type { Point } from '@/data/shared/wall'
import { getDistance } from '@/lib/geometry/distance'
import type { SurfaceHold } from '@/lib/geometry/wall-layout'
import {
  type HoldsByRole,
  listSequenceHolds
} from '@/lib/grading/holds-by-role'

import { findCheapestHold, getClearanceM } from './select-hold'
import {
  countUnusableFeet,
  IDEAL_FOOT_DROP_M,
  isSupporting,
  listLoadedHolds,
  listUnsupportedHolds,
  MAX_FOOT_SIDE_OFFSET_M
} from '../scoring/foot-support'
import { findHoldsInRadius } from '../search/reach-graph'
import { getMaxFootCount } from '../search/rule-set'
import { isHandHold, type SearchSpace } from '../search-space'

/** One for each foot at the start. */
const PREFERRED_FOOT_COUNT = 2

/** A foot nearer than this to another hold of the problem adds little. */
const PREFERRED_CLEARANCE_M = 0.45

const COST_WEIGHTS = {
  unsupportedHold: 1,
  handType: 1.8,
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
  return findCheapestHold(
    findHoldsInRadius(allowedHolds.foot, idealM, MAX_FOOT_SIDE_OFFSET_M).filter(
      foot => isSupporting(foot, hand)
    ),
    foot =>
      getDistance(foot.positionM, idealM) +
      COST_WEIGHTS.handType * Number(isHandHold(foot)) +
      COST_WEIGHTS.radiusM * foot.radius * layout.widthM +
      COST_WEIGHTS.heightM * foot.positionM.y,
    foot => {
      if (usedHolds.includes(foot)) return Infinity
      const remainingHolds = unsupportedHolds.filter(
        hold => !isSupporting(foot, hold)
      )
      const crowdingM = Math.max(
        PREFERRED_CLEARANCE_M - getClearanceM(foot, usedHolds),
        0
      )
      return (
        COST_WEIGHTS.unsupportedHold * remainingHolds.length +
        COST_WEIGHTS.crowdingM * crowdingM
      )
    }
  )
}
