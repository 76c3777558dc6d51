import { z } from 'zod'

import { genRuleSchema } from '@/data/shared/gen-rule'
import { gradeSchema, PROBLEM_LENGTHS } from '@/data/shared/problem'

import { getWallSettingKey, type Setting } from './settings-store'

const generationInputsSchema = z.object({
  grade: gradeSchema,
  length: z.enum(PROBLEM_LENGTHS),
  rules: z.array(genRuleSchema)
})
export type GenerationInputs = z.infer<typeof generationInputsSchema>

export function getGenerationInputsSetting(
  wallId: string
): Setting<GenerationInputs> {
  return {
    key: getWallSettingKey(wallId, 'generationInputs'),
    schema: generationInputsSchema,
    defaultValue: { grade: 4, length: 'medium', rules: [] }
  }
}

/** The problem keys of the wall's latest generated results, oldest first. */
export function getRecentResultsSetting(wallId: string): Setting<string[]> {
  return {
    key: getWallSettingKey(wallId, 'recentResults'),
    schema: z.array(z.string()),
    defaultValue: []
  }
}

export const moveNumbersSetting: Setting<boolean> = {
  key: 'moveNumbers',
  schema: z.boolean(),
  defaultValue: false
}
