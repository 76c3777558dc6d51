import type { ProblemSummary } from '@/data/shared/problem-list'
import { getLocalDate } from '@/lib/dates/local-date'
import { createSortKey, foldText } from '@/lib/text/collation'

/** Groups the names that start with a digit, symbol or emoji. It sorts before every letter. */
const NON_LETTER_INITIAL = '#'

/** A summary with the keys that search, sort and sections would otherwise compute repeatedly. */
export interface ListedProblem extends ProblemSummary {
  foldedName: string
  initial: string
  nameSortKey: string
  createdDate: string
}

export function createListedProblem(summary: ProblemSummary): ListedProblem {
  const foldedName = foldText(summary.name)
  const initial = /^\p{L}/u.exec(foldedName)?.[0] ?? NON_LETTER_INITIAL
  return {
    foldedName,
    initial,
    nameSortKey: createSortKey(initial + foldedName),
    createdDate: getLocalDate(summary.createdAt),
    ...summary
  }
}
