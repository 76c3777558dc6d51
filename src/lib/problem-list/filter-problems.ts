import {
  EMPTY_FILTERS,
  type ProblemFilters,
  type StatusFilter
} from '@/data/shared/problem-list'
import { foldText } from '@/lib/text/collation'

import type { ListedProblem } from './listed-problem'

const STATUS_PREDICATES: Record<
  StatusFilter,
  (problem: ListedProblem) => boolean
> = {
  logged: problem => problem.ascentCount > 0,
  notLogged: problem => problem.ascentCount === 0,
  sent: problem => problem.sendCount > 0,
  project: problem => problem.ascentCount > 0 && problem.sendCount === 0
}

/** `proMatchIds` are the problems that match the Pro filters, or null when none is set. */
export function filterProblems(
  problems: ListedProblem[],
  { gradeRange: [minGrade, maxGrade], status, source }: ProblemFilters,
  proMatchIds: string[] | null
): ListedProblem[] {
  const proMatches = proMatchIds && new Set(proMatchIds)
  return problems.filter(
    problem =>
      problem.grade >= minGrade &&
      problem.grade <= maxGrade &&
      (!status || STATUS_PREDICATES[status](problem)) &&
      (!source || problem.source === source) &&
      (!proMatches || proMatches.has(problem.id))
  )
}

/** Matches `searchText` anywhere in a name, as plain text. */
export function searchProblems(
  problems: ListedProblem[],
  searchText: string
): ListedProblem[] {
  const foldedText = foldText(searchText)
  return problems.filter(problem => problem.foldedName.includes(foldedText))
}

interface FilterAvailability {
  isPro: boolean
  tagIds: string[]
  holdIds: string[]
}

/** Removes the stored filters that the user could neither see nor change. */
export function removeUnavailableFilters(
  filters: ProblemFilters,
  { isPro, tagIds, holdIds }: FilterAvailability
): ProblemFilters {
  const { gradeRange, status, source } = filters
  if (!isPro) return { ...EMPTY_FILTERS, gradeRange, status, source }
  return {
    ...filters,
    tagIds: filters.tagIds.filter(tagId => tagIds.includes(tagId)),
    holdIds: filters.holdIds.filter(holdId => holdIds.includes(holdId))
  }
}
