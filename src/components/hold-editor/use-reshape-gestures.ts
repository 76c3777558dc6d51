import { type SharedValue, useSharedValue } from 'react-native-reanimated'
import { scheduleOnRN } from 'react-native-worklets'

import type { Hold, Point, Rect } from '@/data/shared/wall'
import { applyDrag } from '@/lib/geometry/drag'
import { clampToRect } from '@/lib/geometry/framing'
import { findHoldAtPoint } from '@/lib/geometry/hit-test'
import { findTouchedHold, scaleHold } from '@/lib/hold-editor/hold-geometry'

import type { HoldEditorModel } from './use-hold-editor'
import type { CanvasGestureHandlers } from '../wall-canvas/use-canvas-gesture'

interface GestureStart {
  hold: Hold
  imagePoint: Point
}

/**
 * A drag from a marker moves it, and a pinch over the selected marker resizes
 * it. Both preview in `highlightedHolds`, and commit when the fingers lift.
 */
export function useReshapeGestures(
  { holds, selectedHold, dispatch }: HoldEditorModel,
  highlightedHolds: SharedValue<Hold[]>,
  bounds: Rect
): CanvasGestureHandlers {
  const gestureStart = useSharedValue<GestureStart | null>(null)
  const selectedHolds = selectedHold ? [selectedHold] : []

  const startGesture = (hold: Hold | null, imagePoint: Point): boolean => {
    'worklet'
    if (!hold) return false
    gestureStart.set({ hold, imagePoint })
    highlightedHolds.set([hold])
    return true
  }

  const endGesture = (isCompleted: boolean): void => {
    'worklet'
    const hold = highlightedHolds.get().at(0)
    if (isCompleted && hold)
      scheduleOnRN(dispatch, { type: 'reshapeHold', hold })
    else highlightedHolds.set(selectedHolds)
  }

  return {
    dragOverride: {
      onStart: ({ imagePoint, imageSize }) => {
        'worklet'
        const hold =
          findTouchedHold(holds, imagePoint, imageSize) ??
          findHoldAtPoint(selectedHolds, imagePoint, imageSize)
        return startGesture(hold, imagePoint)
      },
      onUpdate: ({ imagePoint }) => {
        'worklet'
        const start = gestureStart.get()
        if (!start) return
        const point = applyDrag(start.hold, start.imagePoint, imagePoint)
        highlightedHolds.set([{ ...start.hold, ...clampToRect(point, bounds) }])
      },
      onEnd: endGesture
    },
    pinchOverride: {
      onStart: ({ imagePoint, imageSize }) => {
        'worklet'
        const hold = findHoldAtPoint(selectedHolds, imagePoint, imageSize)
        return startGesture(hold, imagePoint)
      },
      onUpdate: scale => {
        'worklet'
        const start = gestureStart.get()
        if (start) highlightedHolds.set([scaleHold(start.hold, scale)])
      },
      onEnd: endGesture
    }
  }
}
