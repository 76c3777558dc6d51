import { getDistance } from '@/lib/geometry/distance'
import type { SlicedTask } from '@/lib/scheduling/sliced-task'

import { type Ellipse, getRadiusToward } from './ellipse'
import type { Region } from './region'
import type { Candidate } from './score-segments'

/** The part of the smaller ellipse's radius that may lie inside the larger. */
const MAX_OVERLAP_RATIO = 0.4
/** A faint region right beside a hold is usually its shadow or its tape. */
const MIN_ADJACENT_SCORE = 2.9
/** The gap that makes a region non-adjacent, as a part of its radius. */
const MIN_GAP_RATIO = 0.4

function isSuppressedBy(
  { ellipse, score }: Candidate,
  accepted: Ellipse
): boolean {
  const distance = getDistance(ellipse, accepted)
  if (distance > 2 * (ellipse.majorRadius + accepted.majorRadius)) return false

  const radius = getRadiusToward(ellipse, accepted)
  const acceptedRadius = getRadiusToward(accepted, ellipse)
  const gap = distance - radius - acceptedRadius
  return score < MIN_ADJACENT_SCORE
    ? gap < MIN_GAP_RATIO * radius
    : gap < -MAX_OVERLAP_RATIO * Math.min(radius, acceptedRadius)
}

/** Non-maximum suppression: returns one region for each hold, best first. */
export function* suppressOverlaps(
  sortedCandidates: Candidate[]
): SlicedTask<Region[]> {
  const accepted: Candidate[] = []
  for (const [index, candidate] of sortedCandidates.entries()) {
    yield index / sortedCandidates.length
    const isSuppressed = accepted.some(other =>
      isSuppressedBy(candidate, other.ellipse)
    )
    if (!isSuppressed) accepted.push(candidate)
  }
  return accepted.map(candidate => candidate.region)
}
