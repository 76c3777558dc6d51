import { z } from 'zod'

import { FOOT_RULES, GEN_RULE_KINDS } from './gen-rule'
import { MAX_GRADE, MIN_GRADE } from './limits'
import { gradeSchema, type Problem, PROBLEM_SOURCES } from './problem'

export const SORT_MODES = ['newest', 'grade', 'name', 'mostSent'] as const
export type SortMode = (typeof SORT_MODES)[number]

export const SORT_DIRECTIONS = ['ascending', 'descending'] as const
export type SortDirection = (typeof SORT_DIRECTIONS)[number]

export interface SortOrder {
  mode: SortMode
  direction: SortDirection
}

export const STATUS_FILTERS = [
  'logged',
  'notLogged',
  'sent',
  'project'
] as const
export type StatusFilter = (typeof STATUS_FILTERS)[number]

/** A foot rule is filtered by its value instead of its kind. */
export const ruleFilterSchema = z.enum(GEN_RULE_KINDS).exclude(['footRule'])

export const problemFiltersSchema = z.object({
  gradeRange: z
    .tuple([gradeSchema, gradeSchema])
    .refine(([min, max]) => min <= max),
  status: z.enum(STATUS_FILTERS).nullable(),
  source: z.enum(PROBLEM_SOURCES).nullable(),
  tagIds: z.array(z.string()),
  footRule: z.enum(FOOT_RULES).nullable(),
  ruleKinds: z.array(ruleFilterSchema),
  holdIds: z.array(z.string())
})
/** A problem must match every value. */
export type ProblemFilters = z.infer<typeof problemFiltersSchema>

export type ProFilterValues = Pick<
  ProblemFilters,
  'tagIds' | 'footRule' | 'ruleKinds' | 'holdIds'
>

export const EMPTY_FILTERS: ProblemFilters = {
  gradeRange: [MIN_GRADE, MAX_GRADE],
  status: null,
  source: null,
  tagIds: [],
  footRule: null,
  ruleKinds: [],
  holdIds: []
}

/** One row of the list's query. */
export interface ProblemSummary extends Pick<
  Problem,
  'id' | 'name' | 'grade' | 'source' | 'createdAt'
> {
  ascentCount: number
  sendCount: number
}
