import { useDataStore } from '@/data/client/data-store-context'
import type { GenerationInputs } from '@/data/client/settings/generation-settings'
import { useSettingsStore } from '@/data/client/settings/settings-context'
import type { WallData } from '@/data/client/use-wall'
import { useServices } from '@/services/services-context'

import { generateValues, type GeneratorResult } from './generate-values'
import { createSeed } from './random-seed'
import { useSlicedTask } from '../use-sliced-task'

interface ProblemGenerator {
  /** Null unless a run has lasted long enough to show. */
  progress: number | null
  /** Resolves to null when the run is cancelled, or another one is under way. */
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
    return outcome?.status === 'completed' ? outcome.result : null
  }

  return { progress, runGeneration, cancelGeneration: cancelTask }
}
