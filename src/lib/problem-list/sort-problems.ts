import type {
  SortDirection,
  SortMode,
  SortOrder
} from '@/data/shared/problem-list'
import { compareStrings } from '@/lib/text/collation'

import type { ListedProblem } from './listed-problem'

type Comparator = (first: ListedProblem, second: ListedProblem) => number

const ASCENDING_COMPARATORS: Record<SortMode, Comparator> = {
  newest: (first, second) => first.createdAt - second.createdAt,
  grade: (first, second) => first.grade - second.grade,
  name: (first, second) =>
    compareStrings(first.nameSortKey, second.nameSortKey),
  mostSent: (first, second) => first.sendCount - second.sendCount
}

const DEFAULT_DIRECTIONS: Record<SortMode, SortDirection> = {
  newest: 'descending',
  grade: 'ascending',
  name: 'ascending',
  mostSent: 'descending'
}

/** Without `mode`, returns newest first. Without `direction`, uses the mode's default. */
export function resolveSortOrder(
  mode: SortMode | null,
  direction: SortDirection | null = null
): SortOrder {
  if (!mode) return resolveSortOrder('newest')
  return { mode, direction: direction ?? DEFAULT_DIRECTIONS[mode] }
}

export function reverseSortOrder({ mode, direction }: SortOrder): SortOrder {
  return {
    mode,
    direction: direction === 'ascending' ? 'descending' : 'ascending'
  }
}

/** Makes the order total, the same way in both directions: newest first, then name, then id. */
function breakTie(first: ListedProblem, second: ListedProblem): number {
  return (
    second.createdAt - first.createdAt ||
    compareStrings(first.nameSortKey, second.nameSortKey) ||
    compareStrings(first.id, second.id)
  )
}

export function sortProblems(
  problems: ListedProblem[],
  { mode, direction }: SortOrder
): ListedProblem[] {
  const compareProblems = ASCENDING_COMPARATORS[mode]
  const sign = direction === 'ascending' ? 1 : -1
  return [...problems].sort(
    (first, second) =>
      sign * compareProblems(first, second) || breakTie(first, second)
  )
}
