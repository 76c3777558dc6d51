import type { Hold } from '@/data/shared/wall'

interface LevelStyle {
  color: string
  textColor: string
}

/** Luminance rises at every step, so the order is visible with any colour vision. */
export const HEAT_SCALE: LevelStyle[] = [
  { color: '#6527d1', textColor: '#ffffff' },
  { color: '#bf2f8c', textColor: '#ffffff' },
  { color: '#f2695f', textColor: '#18181b' },
  { color: '#fdb32f', textColor: '#18181b' },
  { color: '#f0f921', textColor: '#18181b' }
]

export interface HoldUsage {
  holdId: string
  problemCount: number
}

interface CountedHold extends Hold {
  problemCount: number
}

/** The holds whose problem count is from `minCount` to `maxCount`, inclusive. */
export interface HeatLevel extends LevelStyle {
  minCount: number
  maxCount: number
  holds: CountedHold[]
}

export interface HeatMap {
  /** Least used first. Empty when no hold is used. */
  levels: HeatLevel[]
  unusedHolds: Hold[]
  holdCount: number
}

/** Fewer levels than colours still span the scale, and the last level is always the lightest. */
function getLevelStyle(levelIndex: number, levelCount: number): LevelStyle {
  const position = levelCount === 1 ? 1 : levelIndex / (levelCount - 1)
  return HEAT_SCALE[Math.round(position * (HEAT_SCALE.length - 1))]
}

/** Divides the counts from 1 to the highest among `holds` into equally wide levels. */
export function createHeatMap(holds: Hold[], usage: HoldUsage[]): HeatMap {
  const countsById = new Map(usage.map(row => [row.holdId, row.problemCount]))
  const countedHolds = holds.map(hold => ({
    ...hold,
    problemCount: countsById.get(hold.id) ?? 0
  }))
  const highestCount = Math.max(
    0,
    ...countedHolds.map(hold => hold.problemCount)
  )
  const levelCount = Math.min(highestCount, HEAT_SCALE.length)

  const levels = Array.from({ length: levelCount }, (_, index) => {
    const minCount = Math.floor((highestCount * index) / levelCount) + 1
    const maxCount = Math.floor((highestCount * (index + 1)) / levelCount)
    return {
      ...getLevelStyle(index, levelCount),
      minCount,
      maxCount,
      holds: countedHolds.filter(
        hold => hold.problemCount >= minCount && hold.problemCount <= maxCount
      )
    }
  })
  const unusedHolds = countedHolds.filter(hold => hold.problemCount === 0)
  return { levels, unusedHolds, holdCount: holds.length }
}
