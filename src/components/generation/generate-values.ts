import type { DataStore } from '@/data/client/data-store'
import {
  computeWallGradeOffset,
  listProblemKeys
} from '@/data/client/queries/generation'
import { armSpanSetting } from '@/data/client/settings/app-settings'
import {
  type GenerationInputs,
  getRecentResultsSetting
} from '@/data/client/settings/generation-settings'
import type { SettingsStore } from '@/data/client/settings/settings-store'
import type { GenParams, ProblemValues } from '@/data/shared/problem'
import {
  generateProblem,
  type GenerationFailure
} from '@/lib/generation/generate-problem'
import type { WallLayout } from '@/lib/geometry/wall-layout'
import { measureProblem } from '@/lib/grading/measure-problem'
import type { SlicedTask } from '@/lib/scheduling/sliced-task'
import type { CrashReporter } from '@/services/crash-reporter'

import { createUnusedName } from './random-values'

export type GeneratorResult =
  { status: 'generated'; values: ProblemValues } | GenerationFailure

interface GeneratorContext {
  store: DataStore
  settings: SettingsStore
  crashReporter: CrashReporter
  wallId: string
  layout: WallLayout
}

/** Completes `inputs` from the user's stored data, and turns the result into editor values. */
export function* generateValues(
  { store, settings, crashReporter, wallId, layout }: GeneratorContext,
  { grade, length, rules }: GenerationInputs,
  seed: number
): SlicedTask<GeneratorResult> {
  crashReporter.addBreadcrumb('generation started')
  const genParams: GenParams = {
    grade,
    length,
    seed,
    armSpanM: settings.getValue(armSpanSetting),
    wallGradeOffset: store.runQuery(computeWallGradeOffset, wallId)
  }
  const recentKeys = settings.getValue(getRecentResultsSetting(wallId))
  const savedKeys = store.runQuery(listProblemKeys, wallId)
  const avoidedKeys = new Set([...recentKeys, ...savedKeys])

  const result = yield* generateProblem(layout, {
    ...genParams,
    rules,
    avoidedKeys
  })
  if (result.status === 'failed') {
    crashReporter.addBreadcrumb('generation failed')
    return result
  }

  const { holds } = result
  const { estimatedGrade } = measureProblem(
    layout,
    holds,
    genParams.wallGradeOffset
  )
  const values: ProblemValues = {
    name: createUnusedName(store, wallId),
    grade: Math.round(estimatedGrade ?? grade),
    isGradeManual: false,
    source: 'generated',
    genParams,
    holds,
    rules,
    tagIds: []
  }
  return { status: 'generated', values }
}
