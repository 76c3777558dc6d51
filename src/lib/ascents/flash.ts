import type { Ascent } from '@/data/shared/ascent'

type FlashCandidate = Omit<Ascent, 'note'>

function isEarlier(first: FlashCandidate, second: FlashCandidate): boolean {
  return first.date === second.date
    ? first.createdAt < second.createdAt
    : first.date < second.date
}

/**
 * Returns the ids of the flashes: first-attempt sends with no earlier entry on
 * their problem. `ascents` may span several problems, in any order.
 */
export function findFlashIds(ascents: FlashCandidate[]): Set<string> {
  const firstAscentsByProblemId = new Map<string, FlashCandidate>()
  for (const ascent of ascents) {
    const firstAscent = firstAscentsByProblemId.get(ascent.problemId)
    if (!firstAscent || isEarlier(ascent, firstAscent)) {
      firstAscentsByProblemId.set(ascent.problemId, ascent)
    }
  }
  return new Set(
    [...firstAscentsByProblemId.values()]
      .filter(ascent => ascent.result === 'sent' && ascent.attempts === 1)
      .map(ascent => ascent.id)
  )
}
