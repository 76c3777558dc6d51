import { randomUUID } from 'expo-crypto'

import { describeFailure } from '@/components/generation/describe-failure'
import { useGenerator } from '@/components/generation/use-generator'
import { playSelectionHaptic } from '@/components/haptics'
import { useProGate } from '@/components/pro/pro-gate'
import { showErrorToast, showInfoToast } from '@/components/toast'
import { useFormatters } from '@/components/use-formatters'
import { armSpanSetting } from '@/data/client/settings/app-settings'
import { useSetting } from '@/data/client/settings/settings-context'
import type { GenParams } from '@/data/shared/problem'
import { adjustGrade, type GradeDirection } from '@/lib/generation/adjust-grade'
import { t } from '@/lib/i18n'

import type { Editor } from './use-editor'

export interface GeneratorActions {
  /** Null unless a regeneration has lasted long enough to show. */
  progress: number | null
  /** Null for a problem without genParams. */
  regenerateProblem: (() => void) | null
  cancelGeneration(): void
  /** False until the problem has a move to estimate. */
  canShiftGrade: boolean
  shiftGrade(direction: GradeDirection): void
}

export function useGeneratorActions({
  wallData,
  wallGradeOffset,
  values,
  measurements,
  dispatch
}: Editor): GeneratorActions {
  const { isPro } = useProGate()
  const formatters = useFormatters()
  const [armSpanM] = useSetting(armSpanSetting)
  const { progress, runGeneration, cancelGeneration } = useGenerator(wallData)
  const { genParams, holds } = values
  const rules = isPro ? values.rules : []

  async function regenerateProblem({
    grade,
    length
  }: GenParams): Promise<void> {
    const result = await runGeneration({ grade, length, rules })
    if (result?.status === 'generated') {
      dispatch({
        type: 'regenerate',
        problemId: randomUUID(),
        values: result.values
      })
    }
    if (result?.status === 'failed') {
      showErrorToast(
        t('generate.failed'),
        describeFailure(result, rules, formatters)
      )
    }
  }

  function shiftGrade(direction: GradeDirection): void {
    const adjustment = adjustGrade(wallData.layout, {
      holds,
      direction,
      rules,
      armSpanM,
      wallGradeOffset
    })
    if (!adjustment) return showInfoToast(t(`editor.noAdjustment.${direction}`))
    playSelectionHaptic()
    dispatch({ type: 'adjustGrade', adjustment })
  }

  return {
    progress,
    regenerateProblem: genParams && (() => regenerateProblem(genParams)),
    cancelGeneration,
    canShiftGrade: measurements.estimatedGrade !== null,
    shiftGrade
  }
}
