/** The largest change of the radius index between adjacent rays. */
const MAX_INDEX_STEP = 2
const INDEX_STEP_COST = 0.02

interface PathNode {
  radiusIndex: number
  totalScore: number
  previous: PathNode | null
}

function extendBestPath(
  paths: PathNode[],
  radiusIndex: number,
  score: number
): PathNode {
  const best: PathNode = { radiusIndex, totalScore: -Infinity, previous: null }
  const firstIndex = Math.max(radiusIndex - MAX_INDEX_STEP, 0)
  const lastIndex = Math.min(radiusIndex + MAX_INDEX_STEP, paths.length - 1)
  for (let index = firstIndex; index <= lastIndex; index++) {
    const stepCost = INDEX_STEP_COST * Math.abs(index - radiusIndex)
    const totalScore = paths[index].totalScore + score - stepCost
    if (totalScore > best.totalScore) {
      best.totalScore = totalScore
      best.previous = paths[index]
    }
  }
  return best
}

/**
 * Returns each ray's radius index on the smooth contour with the highest sum of
 * `scoresByRay`, by the Viterbi algorithm. It runs two revolutions and keeps
 * the second, whose start continues the last ray.
 */
export function traceContour(scoresByRay: number[][]): number[] {
  let paths = scoresByRay[0].map((_, radiusIndex): PathNode => ({
    radiusIndex,
    totalScore: 0,
    previous: null
  }))
  for (const scores of [...scoresByRay, ...scoresByRay]) {
    paths = scores.map((score, index) => extendBestPath(paths, index, score))
  }

  const radiusIndices = []
  let node: PathNode | null = paths.reduce((best, path) =>
    path.totalScore > best.totalScore ? path : best
  )
  for (; node; node = node.previous) radiusIndices.unshift(node.radiusIndex)
  return radiusIndices.slice(-scoresByRay.length)
}
