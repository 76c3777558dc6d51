import {
  EMPTY_FILTERS,
  type ProblemFilters,
  type StatusFilter
} from '@/data/shared/problem-list'
import { getFootRule } from '@/lib/problem/rules'
import { foldText } from '@/lib/text/collation'

import type { ListedProblem } from './listed-problem'

const DEFAULT_FOOT_RULE = getFootRule([])

const STATUS_PREDICATES: Record<
  StatusFilter,
  (problem: ListedProblem) => boolean
> = {
  logged: problem => problem.ascentCount > 0,
  notLogged: problem => problem.ascentCount === 0,
  sent: problem => problem.sendCount > 0,
  project: problem => problem.ascentCount > 0 && problem.sendCount === 0
}

function containsAll(values: string[], requiredValues: string[]): boolean {
  return requiredValues.every(value => values.includes(value))
}

/** `holdMatchIds` are the ids of the problems that use all of `filters.holdIds`. */
export function filterProblems(
  problems: ListedProblem[],
  filters: ProblemFilters,
  holdMatchIds: string[]
): ListedProblem[] {
  const { status, source, footRule } = filters
  const holdMatches = filters.holdIds.length > 0 ? new Set(holdMatchIds) : null
  const [minGrade, maxGrade] = filters.gradeRange
  return problems.filter(
    problem =>
      problem.grade >= minGrade &&
      problem.grade <= maxGrade &&
      (!status || STATUS_PREDICATES[status](problem)) &&
      (!source || problem.source === source) &&
      (!footRule || (problem.footRule ?? DEFAULT_FOOT_RULE) === footRule) &&
      containsAll(problem.tagIds, filters.tagIds) &&
      containsAll(problem.ruleKinds, filters.ruleKinds) &&
      (!holdMatches || holdMatches.has(problem.id))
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
