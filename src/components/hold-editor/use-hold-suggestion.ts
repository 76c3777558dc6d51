import { randomUUID } from 'expo-crypto'

import { MAX_HOLD_COUNT } from '@/data/shared/limits'
import type { Corners } from '@/data/shared/wall'
import { detectHolds } from '@/lib/detection/detect-holds'
import type { PixelImage } from '@/lib/detection/pixel-image'
import { t } from '@/lib/i18n'

import type { HoldEditorModel } from './use-hold-editor'
import { showErrorToast, showInfoToast, showSuccessToast } from '../toast'
import { useAsyncAction } from '../use-async-action'
import { useSlicedTask } from '../use-sliced-task'

interface HoldSuggestion {
  /** Null unless the detection has run for a noticeable time. */
  progress: number | null
  suggestHolds(pixels: PixelImage): void
  cancelSuggestion(): void
}

export function showHoldLimitToast(): void {
  showErrorToast(t('holdEditor.tooManyHolds', { max: MAX_HOLD_COUNT }))
}

export function useHoldSuggestion(
  { holds, dispatch }: HoldEditorModel,
  corners: Corners
): HoldSuggestion {
  const { progress, runTask, cancelTask } = useSlicedTask()
  const { runAction } = useAsyncAction(t('holdEditor.suggestionFailed'))

  async function addSuggestions(pixels: PixelImage): Promise<void> {
    if (holds.length >= MAX_HOLD_COUNT) return showHoldLimitToast()

    // Delete hold must not appear where Cancel was, under a late tap.
    dispatch({ type: 'selectHold', holdId: null })
    const outcome = await runTask(
      detectHolds(pixels, { corners, existingCircles: holds })
    )
    if (outcome?.status !== 'completed') return

    const circles = outcome.result
    if (circles.length === 0) {
      return showInfoToast(
        t('holdEditor.nothingSuggested'),
        t('holdEditor.nothingSuggestedHint')
      )
    }
    dispatch({
      type: 'addSuggestions',
      holds: circles.map(({ x, y, radius }) => ({
        id: randomUUID(),
        x,
        y,
        radius
      }))
    })
    showSuccessToast(t('holdEditor.suggested', { count: circles.length }))
  }

  return {
    progress,
    suggestHolds: pixels => runAction(() => addSuggestions(pixels)),
    cancelSuggestion: cancelTask
  }
}
