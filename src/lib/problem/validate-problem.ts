import type { HoldRole, ProblemHold } from '@/data/shared/problem'
import type { WallLayout } from '@/lib/geometry/wall-layout'

const MAX_HOLDS_PER_TERMINAL_ROLE = 2

export type ProblemError =
  | 'NO_START_HOLD'
  | 'TOO_MANY_START_HOLDS'
  | 'NO_END_HOLD'
  | 'TOO_MANY_END_HOLDS'
  | 'END_NOT_ABOVE_START'

/**
 * Returns every reason why `problemHolds` cannot be saved. A start and an end
 * imply the minimum of two holds. Holds absent from `layout` do not count.
 */
export function validateProblem(
  layout: WallLayout,
  problemHolds: ProblemHold[]
): ProblemError[] {
  const getHeightsM = (role: HoldRole): number[] =>
    problemHolds
      .filter(problemHold => problemHold.role === role)
      .flatMap(({ holdId }) => layout.holdsById.get(holdId)?.positionM.y ?? [])
  const startHeightsM = getHeightsM('start')
  const endHeightsM = getHeightsM('end')

  const errors: ProblemError[] = []
  if (startHeightsM.length === 0) errors.push('NO_START_HOLD')
  if (startHeightsM.length > MAX_HOLDS_PER_TERMINAL_ROLE) {
    errors.push('TOO_MANY_START_HOLDS')
  }
  if (endHeightsM.length === 0) errors.push('NO_END_HOLD')
  if (endHeightsM.length > MAX_HOLDS_PER_TERMINAL_ROLE) {
    errors.push('TOO_MANY_END_HOLDS')
  }
  if (
    startHeightsM.length > 0 &&
    Math.min(...endHeightsM) <= Math.min(...startHeightsM)
  ) {
    errors.push('END_NOT_ABOVE_START')
  }
  return errors
}
