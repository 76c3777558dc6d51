import {
  HOLD_ROLES,
  type HoldRole,
  type ProblemHold
} from '@/data/shared/problem'
import type { SurfaceHold, WallLayout } from '@/lib/geometry/wall-layout'

export type HoldsByRole = Record<HoldRole, SurfaceHold[]>

/**
 * Omits holds that are absent from `layout`. Each list is sorted by position,
 * so that no measurement depends on the order of `problemHolds`.
 */
export function groupHoldsByRole(
  layout: WallLayout,
  problemHolds: ProblemHold[]
): HoldsByRole {
  const holds: HoldsByRole = { start: [], hand: [], foot: [], end: [] }
  for (const { holdId, role } of problemHolds) {
    const hold = layout.holdsById.get(holdId)
    if (hold) holds[role].push(hold)
  }
  for (const role of HOLD_ROLES) holds[role].sort(comparePositions)
  return holds
}

function comparePositions(first: SurfaceHold, second: SurfaceHold): number {
  return (
    first.positionM.y - second.positionM.y ||
    first.positionM.x - second.positionM.x
  )
}

export function listProblemHolds(holds: HoldsByRole): ProblemHold[] {
  return HOLD_ROLES.flatMap(role =>
    holds[role].map(hold => ({ holdId: hold.id, role }))
  )
}

/** Returns the holds that the hands use: start, hand and end, in that order. */
export function listSequenceHolds(holds: HoldsByRole): SurfaceHold[] {
  return holds.start.concat(holds.hand, holds.end)
}
