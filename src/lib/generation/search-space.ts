import { DEFAULT_ARM_SPAN_M } from '@/data/shared/limits'
import type { SurfaceHold, WallLayout } from '@/lib/geometry/wall-layout'
import { getBaseGrade } from '@/lib/grading/grade-formula'
import type { HoldsByRole } from '@/lib/grading/holds-by-role'
import { getReachLimitM } from '@/lib/grading/reach-limit'

import type { GenerationOptions } from './generation-request'
import { getRange, type Range } from './range'
import {
  createReachGraph,
  findHoldsInRadius,
  type ReachGraph
} from './search/reach-graph'
import { createRuleSet, type RuleSet } from './search/rule-set'

export const START_ZONE_FRACTION = 0.3
export const END_ZONE_FRACTION = 0.15
export const MAX_PATH_DISTANCE_M = 0.5

/** Everything that a search needs and that is the same for all grades and lengths. */
export interface SearchSpace {
  layout: WallLayout
  rules: RuleSet
  /** The holds that may take each role, lowest first. */
  allowedHolds: HoldsByRole
  reachM: number
  graph: ReachGraph
  baseGrade: number
  /** The climber's size relative to the default arm span. */
  bodyScale: number
  /** Of the allowed hand holds. */
  difficultyRange: Range
  horizontalRangeM: Range
}

export function createSearchSpace(
  layout: WallLayout,
  options: GenerationOptions
): SearchSpace {
  const rules = createRuleSet(layout, options.rules)
  const allowedHolds = getAllowedHolds(layout, rules)
  const reachM = Math.min(
    getReachLimitM(layout.heightM, options.armSpanM),
    rules.maxMoveDistanceM
  )
  return {
    layout,
    rules,
    allowedHolds,
    reachM,
    graph: createReachGraph(allowedHolds.hand, reachM),
    baseGrade: getBaseGrade(layout.angleDeg, options.wallGradeOffset),
    bodyScale: options.armSpanM / DEFAULT_ARM_SPAN_M,
    difficultyRange: getRange(allowedHolds.hand.map(hold => hold.difficulty)),
    horizontalRangeM: getRange(allowedHolds.hand.map(hold => hold.positionM.x))
  }
}

function getAllowedHolds(layout: WallLayout, rules: RuleSet): HoldsByRole {
  const { excludedHoldIds, forcedHolds, isFootTypeOnly } = rules
  const holds = layout.holds.filter(hold => !excludedHoldIds.has(hold.id))
  const hand = getHandHolds(holds, rules)
  const zones = getZones(layout, rules, hand)
  return {
    start: forcedHolds.start.length > 0 ? forcedHolds.start : zones.start,
    hand,
    foot: isFootTypeOnly ? holds.filter(hold => !isHandHold(hold)) : holds,
    end: forcedHolds.end.length > 0 ? forcedHolds.end : zones.end
  }
}

function getHandHolds(
  holds: SurfaceHold[],
  { handDifficulty, pathM }: RuleSet
): SurfaceHold[] {
  const handHolds = holds.filter(
    hold =>
      isHandHold(hold) &&
      hold.difficulty >= handDifficulty.min &&
      hold.difficulty <= handDifficulty.max
  )
  if (!pathM) return handHolds

  const holdsNearPath = new Set(
    pathM.flatMap(point =>
      findHoldsInRadius(handHolds, point, MAX_PATH_DISTANCE_M)
    )
  )
  return handHolds.filter(hold => holdsNearPath.has(hold))
}

function getZones(
  layout: WallLayout,
  { pathM }: RuleSet,
  handHolds: SurfaceHold[]
): Pick<HoldsByRole, 'start' | 'end'> {
  if (pathM) {
    return {
      start: findHoldsInRadius(handHolds, pathM[0], MAX_PATH_DISTANCE_M),
      end: findHoldsInRadius(
        handHolds,
        pathM[pathM.length - 1],
        MAX_PATH_DISTANCE_M
      )
    }
  }
  const { startMaxM, endMinM } = getZoneLimits(layout)
  return {
    start: handHolds.filter(hold => hold.positionM.y <= startMaxM),
    end: handHolds.filter(hold => hold.positionM.y >= endMinM)
  }
}

/**
 * A zone without a hand hold (a kickboard, an empty top) is measured between
 * the lowest and the highest hand hold instead. Rules never move a zone.
 */
function getZoneLimits({ holds, heightM }: WallLayout): {
  startMaxM: number
  endMinM: number
} {
  const lowestM = holds.find(isHandHold)?.positionM.y ?? 0
  const highestM = holds.findLast(isHandHold)?.positionM.y ?? heightM
  const spanM = highestM - lowestM
  const startMaxM = START_ZONE_FRACTION * heightM
  const endMinM = (1 - END_ZONE_FRACTION) * heightM
  return {
    startMaxM:
      lowestM <= startMaxM ? startMaxM : lowestM + START_ZONE_FRACTION * spanM,
    endMinM:
      highestM >= endMinM ? endMinM : highestM - END_ZONE_FRACTION * spanM
  }
}

export function isHandHold(hold: SurfaceHold): boolean {
  return hold.defaultType !== 'foot'
}

/** `sortedHolds` must not be empty. */
export function getHeightRangeM(sortedHolds: SurfaceHold[]): Range {
  return {
    min: sortedHolds[0].positionM.y,
    max: sortedHolds[sortedHolds.length - 1].positionM.y
  }
}
