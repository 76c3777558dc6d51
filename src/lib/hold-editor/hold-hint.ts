import { DEFAULT_ARM_SPAN_M, MIN_HOLD_COUNT } from '@/data/shared/limits'
import type { Hold, WallGeometry } from '@/data/shared/wall'
import { createSearchSpace } from '@/lib/generation/search-space'
import { createWallLayout } from '@/lib/geometry/wall-layout'

type HoldHint = 'EMPTY_START_ZONE' | 'EMPTY_END_ZONE' | 'UNIFORM_DIFFICULTY'

/** Returns the most important weakness of a wall that has enough holds, or null. */
export function getHoldHint(
  wall: WallGeometry,
  holds: Hold[]
): HoldHint | null {
  if (holds.length < MIN_HOLD_COUNT) return null

  // The generator moves an empty zone. One sentinel in each zone prevents that.
  const sentinels = (['bottomLeft', 'topLeft'] as const).map(name => ({
    ...holds[0],
    ...wall.corners[name],
    id: name,
    defaultType: null
  }))
  const { start, end } = createSearchSpace(
    createWallLayout(wall, [...holds, ...sentinels]),
    { rules: [], armSpanM: DEFAULT_ARM_SPAN_M, wallGradeOffset: 0 }
  ).allowedHolds
  if (start.length === 1) return 'EMPTY_START_ZONE'
  if (end.length === 1) return 'EMPTY_END_ZONE'

  const isUniform = holds.every(hold => hold.difficulty === holds[0].difficulty)
  return isUniform ? 'UNIFORM_DIFFICULTY' : null
}
