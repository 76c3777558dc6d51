import { useDataStore } from '@/data/client/data-store-context'
import {
  type GenerationInputs,
  getRecentResultsSetting
} from '@/data/client/settings/generation-settings'
import { useSettingsStore } from '@/data/client/settings/settings-context'
import type { WallData } from '@/data/client/use-wall'
import type { ProblemValues } from '@/data/shared/problem'
import { getProblemKey } from '@/lib/generation/problem-key'
import { useServices } from '@/services/services-context'

import { generateValues, type GeneratorResult } from './generate-values'
import { createSeed } from './random-values'
import { useGuardedWrite } from '../use-guarded-write'
import { useSlicedTask } from '../use-sliced-task'

const RECENT_RESULT_COUNT = 30

interface ProblemGenerator {
  /** Null unless a run has lasted long enough to show. */
  progress: number | null
  /** Resolves to null when the run is cancelled, or another one is in progress. */
  runGeneration(
    inputs: GenerationInputs,
    seed?: number
  ): Promise<GeneratorResult | null>
  cancelGeneration(): void
}

/** Generates in the background, avoiding the wall's saved problems and recent results. */
export function useGenerator({ wall, layout }: WallData): ProblemGenerator {
  const store = useDataStore()
  const settings = useSettingsStore()
  const { crashReporter } = useServices()
  const { progress, runTask, cancelTask } = useSlicedTask()
  const runWrite = useGuardedWrite()

  function addRecentResult({ holds }: ProblemValues): void {
    const setting = getRecentResultsSetting(wall.id)
    const keys = [...settings.getValue(setting), getProblemKey(holds)]
    runWrite(() => settings.setValue(setting, keys.slice(-RECENT_RESULT_COUNT)))
  }

  async function runGeneration(
    inputs: GenerationInputs,
    seed?: number
  ): Promise<GeneratorResult | null> {
    const outcome = await runTask(
      generateValues(
        { store, settings, crashReporter, wallId: wall.id, layout },
        inputs,
        seed ?? createSeed()
      )
    )
    if (outcome?.status === 'cancelled')
      crashReporter.addBreadcrumb('generation cancelled')
    if (outcome?.status !== 'completed') return null

    const { result } = outcome
    if (result.status === 'generated') addRecentResult(result.values)
    return result
  }

  return { progress, runGeneration, cancelGeneration: cancelTask }
}
