import {
  HOLD_ROLES,
  type HoldRole,
  type ProblemHold
} from '@/data/shared/problem'

/** What a tap does: step through the roles, or toggle one role. */
export type TapMode = 'cycle' | HoldRole

function getNextRole(
  role: HoldRole | undefined,
  tapMode: TapMode
): HoldRole | undefined {
  if (tapMode !== 'cycle') return role === tapMode ? undefined : tapMode
  return HOLD_ROLES.at(role ? HOLD_ROLES.indexOf(role) + 1 : 0)
}

export function findHoldRole(
  holds: ProblemHold[],
  holdId: string
): HoldRole | undefined {
  return holds.find(hold => hold.holdId === holdId)?.role
}

export function applyHoldTap(
  holds: ProblemHold[],
  holdId: string,
  tapMode: TapMode
): ProblemHold[] {
  const role = getNextRole(findHoldRole(holds, holdId), tapMode)
  const otherHolds = holds.filter(hold => hold.holdId !== holdId)
  return role ? [...otherHolds, { holdId, role }] : otherHolds
}
