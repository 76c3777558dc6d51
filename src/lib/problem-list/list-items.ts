import type { SortMode } from '@/data/shared/problem-list'

import type { ListedProblem } from './listed-problem'

const SECTION_KEY_GETTERS: Record<
  SortMode,
  (problem: ListedProblem) => string | number | boolean
> = {
  newest: problem => problem.createdDate,
  grade: problem => problem.grade,
  name: problem => problem.initial,
  mostSent: problem => problem.sendCount > 0
}

interface HeaderItem {
  type: 'header'
  key: string
  /** Supplies the date, grade, initial or status that the section shares. */
  firstProblem: ListedProblem
  problemCount: number
}

export interface RowItem {
  type: 'row'
  key: string
  problem: ListedProblem
  /** The position among the problems, not counting headers. */
  index: number
  isFirst: boolean
  isLast: boolean
}

export type ListItem = HeaderItem | RowItem

/** Returns the rows of `sortedProblems`, with a header before each section of `mode`. */
export function createListItems(
  sortedProblems: ListedProblem[],
  mode: SortMode
): ListItem[] {
  const sectionKeys = sortedProblems.map(SECTION_KEY_GETTERS[mode])
  const items: ListItem[] = []
  let sectionEndIndex = 0

  sortedProblems.forEach((problem, index) => {
    const isFirst = index === sectionEndIndex
    if (isFirst) {
      while (sectionKeys[sectionEndIndex] === sectionKeys[index])
        sectionEndIndex += 1
      items.push({
        type: 'header',
        key: `header-${problem.id}`,
        firstProblem: problem,
        problemCount: sectionEndIndex - index
      })
    }
    const isLast = index === sectionEndIndex - 1
    items.push({
      type: 'row',
      key: problem.id,
      problem,
      index,
      isFirst,
      isLast
    })
  })
  return items
}
