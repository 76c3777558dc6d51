/** Both limits are inclusive. */
export interface Range {
  min: number
  max: number
}

export function getRange(values: number[]): Range {
  return { min: Math.min(...values), max: Math.max(...values) }
}
