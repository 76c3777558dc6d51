import type { FootRule } from '@/data/shared/gen-rule'
import {
  EMPTY_FILTERS,
  type ProblemFilters,
  type StatusFilter
} from '@/data/shared/problem-list'
import { foldText } from '@/lib/text/collation'

import type { ListedProblem } from './listed-problem'

/** The standard rules, which apply to a problem without a foot rule. */
const IMPLICIT_FOOT_RULE: FootRule = 'marked'

const STATUS_PREDICATES: Record<
  StatusFilter,
  (problem: ListedProblem) => boolean
> = {
  logged: problem => problem.ascentCount > 0,
  notLogged: problem => problem.ascentCount === 0,
  sent: problem => problem.sendCount > 0,
  project: problem => problem.ascentCount > 0 && problem.sendCount === 0
}

/** Returns whether each of `identifiers` is a whole string in `json`. */
function containsAll(json: string, identifiers: string[]): boolean {
  return identifiers.every(identifier => json.includes(`"${identifier}"`))
}

export function filterProblems(
  problems: ListedProblem[],
  filters: ProblemFilters
): ListedProblem[] {
  const { status, source, footRule } = filters
  const [minGrade, maxGrade] = filters.gradeRange
  return problems.filter(
    problem =>
      problem.grade >= minGrade &&
      problem.grade <= maxGrade &&
      (!status || STATUS_PREDICATES[status](problem)) &&
      (!source || problem.source === source) &&
      (!footRule || (problem.footRule ?? IMPLICIT_FOOT_RULE) === footRule) &&
      containsAll(problem.tagIdsJson, filters.tagIds) &&
      containsAll(problem.ruleKindsJson, filters.ruleKinds) &&
      containsAll(problem.holdRolesJson, filters.holdIds)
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
