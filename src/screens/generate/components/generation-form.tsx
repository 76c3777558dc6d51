import { type ReactElement, useState } from 'react'
import { View } from 'react-native'

import { ActionBar } from '@/components/action-bar'
import { ActionButton } from '@/components/action-button'
import { ChipRow } from '@/components/chip-row'
import { ChoiceChip } from '@/components/choice-chip'
import { GradeSlider } from '@/components/form/grade-slider'
import { SegmentedControl } from '@/components/form/segmented-control'
import { RuleChips } from '@/components/generation/rule-chips'
import { RulesLayer } from '@/components/generation/rules-layer'
import { useGenerationInputs } from '@/components/generation/use-generation-inputs'
import { useGenerator } from '@/components/generation/use-generator'
import { useStackNavigation } from '@/components/navigation/routes'
import { ProChip } from '@/components/pro/pro-chip'
import { useProGate } from '@/components/pro/pro-gate'
import { TaskProgress } from '@/components/task-progress'
import { WallCanvas } from '@/components/wall-canvas/wall-canvas'
import type { GenerationInputs } from '@/data/client/settings/generation-settings'
import type { WallData } from '@/data/client/use-wall'
import { PROBLEM_LENGTHS } from '@/data/shared/problem'
import type { GenerationFailure } from '@/lib/generation/generate-problem'
import {
  type GenerationSettings,
  MOVE_COUNT_RANGES
} from '@/lib/generation/generation-request'
import { t } from '@/lib/i18n'
import { filterRules, removeRules } from '@/lib/problem/rules'

import { FailureCard } from './failure-card'
import { useGradeRangeText } from '../lib/use-grade-range-text'

const LENGTH_OPTIONS = PROBLEM_LENGTHS.map(length => ({
  value: length,
  label: t(`generate.lengths.${length}`),
  caption: t('generate.moveRange', { ...MOVE_COUNT_RANGES[length] })
}))

export function GenerationForm({
  wallData
}: {
  wallData: WallData
}): ReactElement {
  const { wall, holds, layout } = wallData
  const navigation = useStackNavigation()
  const { requirePro } = useProGate()
  const [inputs, saveInputs] = useGenerationInputs(wallData)
  const { progress, runGeneration, cancelGeneration } = useGenerator(wallData)
  const gradeRangeText = useGradeRangeText(wallData, inputs)
  const [failure, setFailure] = useState<GenerationFailure | null>(null)
  const { rules } = inputs
  const drawnRules = filterRules(rules, 'forceHold', 'excludeHold', 'path')

  function changeInputs(changes: Partial<GenerationInputs>): void {
    cancelGeneration()
    setFailure(null)
    saveInputs(changes)
  }

  async function openGeneratedProblem(
    settings?: GenerationSettings
  ): Promise<void> {
    setFailure(null)
    if (settings) saveInputs({ grade: settings.grade, length: settings.length })
    const result = await runGeneration(
      { ...inputs, ...settings },
      settings?.seed
    )
    if (result?.status === 'failed') setFailure(result)
    if (result?.status === 'generated') {
      navigation.navigate('ProblemEditor', {
        wallId: wall.id,
        generatedValues: result.values
      })
    }
  }

  function openRules(): void {
    setFailure(null)
    navigation.navigate('GenerationRules', { wallId: wall.id })
  }

  return (
    <>
      <View className="flex-1">
        <WallCanvas photo={wall} holds={holds} accessibilityLabel={wall.name}>
          {drawnRules.length > 0 && (
            <RulesLayer rules={drawnRules} holdsById={layout.holdsById} />
          )}
        </WallCanvas>
        {failure && (
          <FailureCard
            failure={failure}
            rules={rules}
            onTrySettings={openGeneratedProblem}
          />
        )}
      </View>
      <ActionBar className="gap-1 pt-0">
        <ChipRow>
          <ChoiceChip
            role="button"
            isSelected={false}
            label={t('rules.title')}
            trailingIcon="chevronRight"
            onPress={() => requirePro(openRules)}
          >
            <ProChip />
          </ChoiceChip>
          <RuleChips
            rules={rules}
            onRemove={kind => changeInputs({ rules: removeRules(rules, kind) })}
          />
        </ChipRow>
        <GradeSlider
          grade={inputs.grade}
          caption={gradeRangeText}
          onChange={grade => changeInputs({ grade })}
        />
        <View className="gap-3">
          <SegmentedControl
            accessibilityLabel={t('generate.length')}
            options={LENGTH_OPTIONS}
            value={inputs.length}
            onChange={length => changeInputs({ length })}
          />
          {progress === null ? (
            <ActionButton
              icon="generate"
              label={t('generate.title')}
              onPress={openGeneratedProblem}
            />
          ) : (
            <TaskProgress
              label={t('generate.running')}
              progress={progress}
              onCancel={cancelGeneration}
            />
          )}
        </View>
      </ActionBar>
    </>
  )
}
