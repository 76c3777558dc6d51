import { z } from 'zod'

import { genRuleSchema } from './gen-rule'
import { MAX_ARM_SPAN_M, MAX_GRADE, MIN_ARM_SPAN_M, MIN_GRADE } from './limits'

export const HOLD_ROLES = ['start', 'hand', 'foot', 'end'] as const
export type HoldRole = (typeof HOLD_ROLES)[number]

export const PROBLEM_SOURCES = ['generated', 'manual'] as const

export const PROBLEM_LENGTHS = ['short', 'medium', 'long'] as const
export type ProblemLength = (typeof PROBLEM_LENGTHS)[number]

export const gradeSchema = z.int().min(MIN_GRADE).max(MAX_GRADE)
export const armSpanSchema = z.number().min(MIN_ARM_SPAN_M).max(MAX_ARM_SPAN_M)

const problemHoldSchema = z.object({
  holdId: z.string(),
  role: z.enum(HOLD_ROLES)
})
export type ProblemHold = z.infer<typeof problemHoldSchema>

const genParamsSchema = z.object({
  grade: gradeSchema,
  length: z.enum(PROBLEM_LENGTHS),
  armSpanM: armSpanSchema,
  wallGradeOffset: z.number(),
  seed: z.int()
})
export type GenParams = z.infer<typeof genParamsSchema>

export const problemValuesSchema = z.object({
  name: z.string(),
  grade: gradeSchema,
  isGradeManual: z.boolean(),
  source: z.enum(PROBLEM_SOURCES),
  genParams: genParamsSchema.nullable(),
  holds: z.array(problemHoldSchema),
  rules: z.array(genRuleSchema),
  tagIds: z.array(z.string())
})
/** The editable part of a problem. The values need not be valid to save. */
export type ProblemValues = z.infer<typeof problemValuesSchema>

export interface Problem extends ProblemValues {
  id: string
  wallId: string
  /** Milliseconds since the Unix epoch. */
  createdAt: number
  updatedAt: number
}
