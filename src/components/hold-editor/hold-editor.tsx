import { type ReactElement, useState } from 'react'
import { View } from 'react-native'

import { MIN_HOLD_COUNT } from '@/data/shared/limits'
import type { Rect, WallGeometry, WallPhoto } from '@/data/shared/wall'
import type { HoldTool } from '@/lib/hold-editor/hold-editor-reducer'
import { t } from '@/lib/i18n'

import { getEditorCaption } from './editor-caption'
import { HoldCanvas } from './hold-canvas'
import { SelectionButtons } from './selection-buttons'
import { ToolControls } from './tool-controls'
import type { HoldEditorModel } from './use-hold-editor'
import { useHoldSuggestion } from './use-hold-suggestion'
import { usePhotoPixels } from './use-photo-pixels'
import { ActionBar } from '../action-bar'
import { ActionButton } from '../action-button'
import { useDisabledSwipeBack } from '../navigation/use-disabled-swipe-back'
import { StepButtons } from '../step-buttons'
import { TaskProgress } from '../task-progress'
import {
  CanvasCaption,
  type Caption,
  CaptionRow
} from '../wall-canvas/canvas-caption'

interface HoldEditorProps {
  editor: HoldEditorModel
  wall: WallGeometry & WallPhoto
  /** Where a marker's centre can go, in fractions of the photo. */
  bounds: Rect
  tools: readonly HoldTool[]
  /** Replaces the selected tool's instructions. */
  warning?: string
  submitLabel: string
  /** Called only with at least MIN_HOLD_COUNT holds. */
  onSubmit: () => void
  onBack?: () => void
}

function getTooFewHoldsCaption(holdCount: number): Caption {
  return {
    severity: 'error',
    title: t('holdEditor.tooFewHolds', { min: MIN_HOLD_COUNT }),
    hint: t('holdEditor.remainingHolds', { count: MIN_HOLD_COUNT - holdCount })
  }
}

/** The wall and the controls with which the wizard and the Pro editor edit holds. */
export function HoldEditor({
  editor,
  wall,
  bounds,
  tools,
  warning,
  submitLabel,
  onSubmit,
  onBack
}: HoldEditorProps): ReactElement {
  const pixels = usePhotoPixels(wall)
  const { progress, suggestHolds, cancelSuggestion } = useHoldSuggestion(
    editor,
    wall.corners
  )
  const [hasAttemptedSubmit, setHasAttemptedSubmit] = useState(false)
  useDisabledSwipeBack()

  const isSuggesting = progress !== null
  const holdCount = editor.holds.length
  const hasTooFewHolds = holdCount < MIN_HOLD_COUNT
  const caption: Caption =
    hasAttemptedSubmit && hasTooFewHolds
      ? getTooFewHoldsCaption(holdCount)
      : {
          ...getEditorCaption(editor, wall),
          ...(warning && { hint: warning, severity: 'warning' })
        }

  return (
    <>
      <HoldCanvas
        editor={editor}
        photo={wall}
        pixels={pixels}
        bounds={bounds}
        isReadOnly={isSuggesting}
      />
      <ActionBar className="gap-2 pt-0">
        {isSuggesting ? (
          <CaptionRow>
            <View className="flex-1">
              <TaskProgress
                label={t('holdEditor.suggesting')}
                progress={progress}
                onCancel={cancelSuggestion}
              />
            </View>
          </CaptionRow>
        ) : (
          <CanvasCaption {...caption}>
            <SelectionButtons editor={editor} />
          </CanvasCaption>
        )}
        <ToolControls editor={editor} tools={tools} />
        <StepButtons onBack={onBack}>
          <ActionButton
            variant="secondary"
            className="shrink grow px-3"
            label={t('holdEditor.suggest')}
            isDisabled={!pixels || isSuggesting}
            onPress={() => pixels && suggestHolds(pixels)}
          />
          <ActionButton
            className="grow px-3"
            label={submitLabel}
            isDisabled={isSuggesting}
            onPress={
              hasTooFewHolds ? () => setHasAttemptedSubmit(true) : onSubmit
            }
          />
        </StepButtons>
      </ActionBar>
    </>
  )
}
