import { z } from 'zod'

import { MAX_FOOT_HOLD_COUNT } from './limits'
import { difficultySchema, pointSchema } from './wall'

export const FOOT_RULES = ['marked', 'followHands', 'any', 'none'] as const
export type FootRule = (typeof FOOT_RULES)[number]

export const GEN_RULE_KINDS = [
  'forceHold',
  'excludeHold',
  'path',
  'maxMoveDist',
  'footRule',
  'handDifficulty',
  'footCount',
  'footTypeOnly'
] as const satisfies readonly GenRule['kind'][]

/** forceHold and excludeHold occur once per hold; other kinds at most once. */
export const genRuleSchema = z.discriminatedUnion('kind', [
  z.object({
    kind: z.literal('forceHold'),
    payload: z.object({
      holdId: z.string(),
      /** With null, the generator chooses the role. */
      role: z.enum(['start', 'end']).nullable()
    })
  }),
  z.object({
    kind: z.literal('excludeHold'),
    payload: z.object({ holdId: z.string() })
  }),
  z.object({
    kind: z.literal('path'),
    payload: z.object({ points: z.array(pointSchema).min(2) })
  }),
  z.object({
    kind: z.literal('maxMoveDist'),
    payload: z.object({ distanceM: z.number().positive() })
  }),
  z.object({
    kind: z.literal('footRule'),
    payload: z.object({ footRule: z.enum(FOOT_RULES) })
  }),
  z.object({
    kind: z.literal('handDifficulty'),
    payload: z.object({ min: difficultySchema, max: difficultySchema })
  }),
  z.object({
    kind: z.literal('footCount'),
    payload: z.object({ count: z.int().min(0).max(MAX_FOOT_HOLD_COUNT) })
  }),
  z.object({ kind: z.literal('footTypeOnly'), payload: z.object({}) })
])
export type GenRule = z.infer<typeof genRuleSchema>
