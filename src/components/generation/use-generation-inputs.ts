import {
  type GenerationInputs,
  getGenerationInputsSetting
} from '@/data/client/settings/generation-settings'
import {
  useSetting,
  useSettingsStore
} from '@/data/client/settings/settings-context'
import type { WallData } from '@/data/client/use-wall'
import type { GenRule } from '@/data/shared/gen-rule'
import type { WallLayout } from '@/lib/geometry/wall-layout'
import { getRuleHoldId } from '@/lib/problem/rules'

import { useProGate } from '../pro/pro-gate'
import { useGuardedWrite } from '../use-guarded-write'

function omitRulesOfRemovedHolds(
  rules: GenRule[],
  layout: WallLayout
): GenRule[] {
  return rules.filter(rule => {
    const holdId = getRuleHoldId(rule)
    return holdId === null || layout.holdsById.has(holdId)
  })
}

/** Returns the wall's remembered inputs. Without Pro, its rules stay stored but do not apply. */
export function useGenerationInputs({
  wall,
  layout
}: WallData): [GenerationInputs, (changes: Partial<GenerationInputs>) => void] {
  const { isPro } = useProGate()
  const settings = useSettingsStore()
  const runWrite = useGuardedWrite()
  const setting = getGenerationInputsSetting(wall.id)
  const [{ grade, length, rules: storedRules }] = useSetting(setting)
  const rules = isPro ? omitRulesOfRemovedHolds(storedRules, layout) : []

  function saveInputs(changes: Partial<GenerationInputs>): void {
    runWrite(() =>
      settings.setValue(setting, { ...settings.getValue(setting), ...changes })
    )
  }

  return [{ grade, length, rules }, saveInputs]
}
