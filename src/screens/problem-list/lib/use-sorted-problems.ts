import { useDatabaseQuery } from '@/data/client/data-store-context'
import { listProblemSummaries } from '@/data/client/queries/problem-summaries'
import type { SortOrder } from '@/data/shared/problem-list'
import {
  createListedProblem,
  type ListedProblem
} from '@/lib/problem-list/listed-problem'
import { sortProblems } from '@/lib/problem-list/sort-problems'

/** A separate hook, so that React Compiler keeps the keys when only the order changes. */
function useListedProblems(wallId: string): ListedProblem[] {
  return useDatabaseQuery(listProblemSummaries, wallId).map(createListedProblem)
}

export function useSortedProblems(
  wallId: string,
  sortOrder: SortOrder
): ListedProblem[] {
  return sortProblems(useListedProblems(wallId), sortOrder)
}
