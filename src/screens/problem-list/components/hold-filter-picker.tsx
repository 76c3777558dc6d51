import { usePreventRemove } from '@react-navigation/native'
import type { ReactElement } from 'react'
import { Text, View } from 'react-native'

import { ActionBar } from '@/components/action-bar'
import { ActionButton } from '@/components/action-button'
import { playSelectionHaptic } from '@/components/haptics'
import { MAX_CONTROL_FONT_SCALE } from '@/components/text-scale'
import { DimmingLayer } from '@/components/wall-canvas/dimming-layer'
import { HoldMarker } from '@/components/wall-canvas/hold-marker'
import { HoldOutlines } from '@/components/wall-canvas/hold-outlines'
import type { CanvasTouch } from '@/components/wall-canvas/use-canvas-gesture'
import { WallCanvas } from '@/components/wall-canvas/wall-canvas'
import type { WallData } from '@/data/client/use-wall'
import { toggleItem } from '@/lib/collections/toggle-item'
import { findHoldAtPoint } from '@/lib/geometry/hit-test'
import { t } from '@/lib/i18n'

interface HoldFilterPickerProps {
  wallData: WallData
  holdIds: string[]
  matchCount: number
  onChange: (holdIds: string[]) => void
  onClose: () => void
}

/** Replaces the list while the user picks holds. Going back returns to the list. */
export function HoldFilterPicker({
  wallData: { wall, holds },
  holdIds,
  matchCount,
  onChange,
  onClose
}: HoldFilterPickerProps): ReactElement {
  usePreventRemove(true, onClose)
  const selectedHolds = holds.filter(hold => holdIds.includes(hold.id))

  function toggleHold({ imagePoint, imageSize }: CanvasTouch): void {
    const hold = findHoldAtPoint(holds, imagePoint, imageSize)
    if (!hold) return
    playSelectionHaptic()
    onChange(toggleItem(holdIds, hold.id))
  }

  return (
    <>
      <WallCanvas
        photo={wall}
        holds={holds}
        accessibilityLabel={wall.name}
        onTap={toggleHold}
      >
        <DimmingLayer
          brightHolds={selectedHolds.length > 0 ? selectedHolds : holds}
        />
        <HoldOutlines holds={holds} />
        {selectedHolds.map(hold => (
          <HoldMarker key={hold.id} hold={hold} kind="selected" />
        ))}
      </WallCanvas>
      <ActionBar>
        <Text
          maxFontSizeMultiplier={MAX_CONTROL_FONT_SCALE}
          className="text-center text-sm text-muted"
        >
          {t('problemList.filters.holdsInstruction')}
        </Text>
        <View className="flex-row gap-2.5">
          <ActionButton
            variant="tertiary"
            label={t('common.clear')}
            isDisabled={holdIds.length === 0}
            onPress={() => onChange([])}
          />
          <ActionButton
            className="flex-1"
            label={t('problemList.filters.apply', { count: matchCount })}
            onPress={onClose}
          />
        </View>
      </ActionBar>
    </>
  )
}
