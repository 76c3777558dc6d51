/** Ordered by difficulty, from 1. None of them is the colour of a hold role. */
export const RATING_COLORS = [
  '#2dd4bf',
  '#bfe9ff',
  '#a996ff',
  '#f5b0ff',
  '#ff5ca8'
] as const
