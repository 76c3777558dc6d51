import type { FootRule, GenRule } from '@/data/shared/gen-rule'
import {
  MAX_DIFFICULTY,
  MAX_FOOT_HOLD_COUNT,
  MIN_DIFFICULTY
} from '@/data/shared/limits'
import type { Point } from '@/data/shared/wall'
import type { WallLayout } from '@/lib/geometry/wall-layout'
import { createSurfaceProjection } from '@/lib/geometry/wall-surface'
import { groupHoldsByRole, type HoldsByRole } from '@/lib/grading/holds-by-role'

import { resamplePolyline } from '../polyline'
import type { Range } from '../range'

const PATH_SEGMENT_COUNT = 40

/** A list of GenRule values, resolved against a layout and given defaults. */
export interface RuleSet {
  /** A hold forced without a role is under `hand`, but may also start or end. */
  forcedHolds: HoldsByRole
  excludedHoldIds: Set<string>
  /** Evenly spaced points, from the start to the end of the problem. */
  pathM: Point[] | null
  maxMoveDistanceM: number
  handDifficulty: Range
  footRule: FootRule
  footCount: Range
  isFootTypeOnly: boolean
}

export function createRuleSet(layout: WallLayout, rules: GenRule[]): RuleSet {
  const ruleSet: RuleSet = {
    forcedHolds: getForcedHolds(layout, rules),
    excludedHoldIds: new Set(),
    pathM: null,
    maxMoveDistanceM: Infinity,
    handDifficulty: { min: MIN_DIFFICULTY, max: MAX_DIFFICULTY },
    footRule: 'marked',
    footCount: { min: 0, max: MAX_FOOT_HOLD_COUNT },
    isFootTypeOnly: false
  }
  for (const { kind, payload } of rules) {
    switch (kind) {
      case 'forceHold':
        break
      case 'excludeHold':
        ruleSet.excludedHoldIds.add(payload.holdId)
        break
      case 'path':
        ruleSet.pathM = projectPath(layout, payload.points)
        break
      case 'maxMoveDist':
        ruleSet.maxMoveDistanceM = payload.distanceM
        break
      case 'handDifficulty':
        ruleSet.handDifficulty = payload
        break
      case 'footRule':
        ruleSet.footRule = payload.footRule
        break
      case 'footCount':
        ruleSet.footCount = { min: payload.count, max: payload.count }
        break
      case 'footTypeOnly':
        ruleSet.isFootTypeOnly = true
        break
      default:
        kind satisfies never
    }
  }
  return ruleSet
}

/** Only the foot rule `marked` has foot-only holds. */
export function getMaxFootCount(rules: RuleSet): number {
  return rules.footRule === 'marked' ? rules.footCount.max : 0
}

function getForcedHolds(layout: WallLayout, rules: GenRule[]): HoldsByRole {
  const problemHolds = rules
    .filter(rule => rule.kind === 'forceHold')
    .map(({ payload: { holdId, role } }) => {
      const isFootType = layout.holdsById.get(holdId)?.defaultType === 'foot'
      return { holdId, role: role ?? (isFootType ? 'foot' : 'hand') } as const
    })
  return groupHoldsByRole(layout, problemHolds)
}

/** A path may be drawn in either direction: its lower end is the start. */
function projectPath(layout: WallLayout, imagePoints: Point[]): Point[] {
  const pathM = resamplePolyline(
    imagePoints.map(createSurfaceProjection(layout)),
    PATH_SEGMENT_COUNT
  )
  return pathM[0].y > pathM[PATH_SEGMENT_COUNT].y ? pathM.reverse() : pathM
}
