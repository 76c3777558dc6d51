import { type SharedValue, useSharedValue } from 'react-native-reanimated'
import { scheduleOnRN } from 'react-native-worklets'

import type { Hold, Point } from '@/data/shared/wall'
import { getToolChanges } from '@/lib/hold-editor/hold-editor-reducer'
import { findSweptHolds } from '@/lib/hold-editor/hold-geometry'

import type { HoldEditorModel } from './use-hold-editor'
import { playSelectionHaptic } from '../haptics'
import type { CanvasGestureHandlers } from '../wall-canvas/use-canvas-gesture'

/** Collects the holds under a drag in `highlightedHolds`, and applies the tool as one undo step. */
export function useSweepGesture(
  { state, holds, dispatch }: HoldEditorModel,
  highlightedHolds: SharedValue<Hold[]>
): CanvasGestureHandlers {
  const previousPoint = useSharedValue<Point>({ x: 0, y: 0 })
  const changes = getToolChanges(state)

  function applyTool(targetHolds: Hold[]): void {
    dispatch({ type: 'applyTool', holdIds: targetHolds.map(hold => hold.id) })
  }

  return {
    dragOverride: {
      onStart: ({ imagePoint }) => {
        'worklet'
        previousPoint.set(imagePoint)
        return true
      },
      onUpdate: ({ imagePoint, imageSize }) => {
        'worklet'
        const sweptHolds = highlightedHolds.get()
        const addedHolds = findSweptHolds(
          holds,
          previousPoint.get(),
          imagePoint,
          imageSize
        )
          .filter(({ id }) => !sweptHolds.some(hold => hold.id === id))
          .map(hold => ({ ...hold, ...changes }))
        previousPoint.set(imagePoint)
        if (addedHolds.length === 0) return
        highlightedHolds.set([...sweptHolds, ...addedHolds])
        scheduleOnRN(playSelectionHaptic)
      },
      onEnd: isCompleted => {
        'worklet'
        if (isCompleted) scheduleOnRN(applyTool, highlightedHolds.get())
        highlightedHolds.set([])
      }
    }
  }
}
