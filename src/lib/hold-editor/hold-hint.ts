import { MIN_HOLD_COUNT } from '@/data/shared/limits'
import type { Hold, WallGeometry } from '@/data/shared/wall'
import {
  END_ZONE_FRACTION,
  isHandHold,
  START_ZONE_FRACTION
} from '@/lib/generation/search-space'
import { createWallLayout } from '@/lib/geometry/wall-layout'

type HoldHint = 'EMPTY_START_ZONE' | 'EMPTY_END_ZONE' | 'UNIFORM_DIFFICULTY'

/** Returns the most important weakness of a wall that has enough holds, or null. */
export function getHoldHint(
  wall: WallGeometry,
  holds: Hold[]
): HoldHint | null {
  if (holds.length < MIN_HOLD_COUNT) return null

  const heightFractions = createWallLayout(wall, holds)
    .holds.filter(isHandHold)
    .map(hold => hold.positionM.y / wall.heightM)
  if (Math.min(...heightFractions) > START_ZONE_FRACTION) {
    return 'EMPTY_START_ZONE'
  }
  if (Math.max(...heightFractions) < 1 - END_ZONE_FRACTION) {
    return 'EMPTY_END_ZONE'
  }

  const isUniform = holds.every(hold => hold.difficulty === holds[0].difficulty)
  return isUniform ? 'UNIFORM_DIFFICULTY' : null
}
