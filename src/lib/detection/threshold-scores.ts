import { clampToRange } from '@/lib/geometry/clamp'

/** The candidate of this rank stands for the clearest holds of the photo. */
const REFERENCE_RANK = 15
const REFERENCE_SCORE_RATIO = 0.22
/** A wall of wooden holds gets the lower threshold, a colourful one the upper. */
const MIN_THRESHOLD = 0.6
const MAX_THRESHOLD = 1.2

/** Returns the candidates above a threshold adapted to the photo, best first. */
export function thresholdScores<Candidate extends { score: number }>(
  candidates: Candidate[]
): Candidate[] {
  const sortedCandidates = candidates
    .filter(({ score }) => score >= MIN_THRESHOLD)
    .sort((first, second) => second.score - first.score)
  const referenceScore = sortedCandidates[REFERENCE_RANK - 1]?.score ?? Infinity
  const threshold = clampToRange(
    REFERENCE_SCORE_RATIO * referenceScore,
    MIN_THRESHOLD,
    MAX_THRESHOLD
  )
  return sortedCandidates.filter(({ score }) => score >= threshold)
}
