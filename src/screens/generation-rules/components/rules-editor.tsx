import { type ReactElement, useState } from 'react'
import { Text, View } from 'react-native'

import { ActionBar } from '@/components/action-bar'
import { ActionButton } from '@/components/action-button'
import { ChipRow } from '@/components/chip-row'
import { SegmentedControl } from '@/components/form/segmented-control'
import { FormSheet } from '@/components/form-sheet'
import { RuleChips } from '@/components/generation/rule-chips'
import { PATH_WIDTH_PT, RulesLayer } from '@/components/generation/rules-layer'
import { useGenerationInputs } from '@/components/generation/use-generation-inputs'
import { playSelectionHaptic } from '@/components/haptics'
import { Icon } from '@/components/icon'
import { MarkerIcon } from '@/components/marker-icon'
import { MAX_CONTROL_FONT_SCALE } from '@/components/text-scale'
import { PolylineLayer } from '@/components/wall-canvas/polyline-layer'
import type { CanvasTouch } from '@/components/wall-canvas/use-canvas-gesture'
import { WallCanvas } from '@/components/wall-canvas/wall-canvas'
import { armSpanSetting } from '@/data/client/settings/app-settings'
import { useSetting } from '@/data/client/settings/settings-context'
import type { WallData } from '@/data/client/use-wall'
import type { GenRule } from '@/data/shared/gen-rule'
import { findHoldAtPoint } from '@/lib/geometry/hit-test'
import { getReachLimitM } from '@/lib/grading/reach-limit'
import { t } from '@/lib/i18n'
import { removeRules, setRule } from '@/lib/problem/rules'

import { LimitsForm } from './limits-form'
import { type HoldTool, toggleHoldRule } from '../lib/hold-rules'
import { trimPath } from '../lib/trim-path'
import { usePathDrawing } from '../lib/use-path-drawing'

const TOOL_OPTIONS = (
  [
    { value: 'use', icon: <MarkerIcon kind="hand" /> },
    { value: 'start', icon: <MarkerIcon kind="start" /> },
    { value: 'end', icon: <MarkerIcon kind="end" /> },
    { value: 'avoid', icon: <MarkerIcon kind="crossedOut" /> },
    { value: 'path', icon: <Icon name="path" size={24} /> }
  ] as const
).map(option => ({ ...option, label: t(`rules.tools.${option.value}`) }))

/** Every change is stored at once in the wall's generation inputs. */
export function RulesEditor({
  wallData,
  onDone
}: {
  wallData: WallData
  onDone: () => void
}): ReactElement {
  const { wall, holds, layout } = wallData
  const [{ rules }, saveInputs] = useGenerationInputs(wallData)
  const [armSpanM] = useSetting(armSpanSetting)
  const [tool, setTool] = useState<HoldTool | 'path'>('use')
  const [isSheetOpen, setIsSheetOpen] = useState(false)

  const saveRules = (nextRules: GenRule[]): void =>
    saveInputs({ rules: nextRules })
  const { strokePoints, dragOverride } = usePathDrawing(stroke => {
    const points = trimPath(layout, stroke)
    saveRules(setRule(rules, { kind: 'path', payload: { points } }))
  })

  function toggleTappedHold({ imagePoint, imageSize }: CanvasTouch): void {
    const hold = findHoldAtPoint(holds, imagePoint, imageSize)
    if (!hold || tool === 'path') return
    playSelectionHaptic()
    saveRules(toggleHoldRule(rules, hold.id, tool))
  }

  return (
    <>
      <Text
        maxFontSizeMultiplier={MAX_CONTROL_FONT_SCALE}
        className="px-4 text-center text-sm text-muted"
      >
        {t(`rules.toolHints.${tool}`)}
      </Text>
      <WallCanvas
        photo={wall}
        holds={holds}
        accessibilityLabel={wall.name}
        dragOverride={tool === 'path' ? dragOverride : undefined}
        onTap={toggleTappedHold}
      >
        <RulesLayer
          rules={rules}
          holdsById={layout.holdsById}
          outlinedHolds={holds}
        />
        <PolylineLayer points={strokePoints} width={PATH_WIDTH_PT} />
      </WallCanvas>
      <ActionBar className="gap-2 pt-0">
        <ChipRow>
          <RuleChips
            rules={rules}
            onRemove={kind => saveRules(removeRules(rules, kind))}
          />
          {rules.length === 0 && (
            <Text className="px-1 text-sm text-muted">{t('rules.none')}</Text>
          )}
        </ChipRow>
        <SegmentedControl
          accessibilityLabel={t('rules.toolsLabel')}
          options={TOOL_OPTIONS}
          value={tool}
          onChange={setTool}
        />
        <View className="flex-row gap-2.5">
          <ActionButton
            variant="secondary"
            className="grow"
            icon="rules"
            label={t('rules.limits.title')}
            onPress={() => setIsSheetOpen(true)}
          />
          <ActionButton
            className="grow"
            label={t('common.done')}
            onPress={onDone}
          />
        </View>
      </ActionBar>
      <FormSheet
        isOpen={isSheetOpen}
        title={t('rules.limits.title')}
        onClose={() => setIsSheetOpen(false)}
      >
        <LimitsForm
          rules={rules}
          reachLimitM={getReachLimitM(wall.heightM, armSpanM)}
          onChange={saveRules}
        />
      </FormSheet>
    </>
  )
}
