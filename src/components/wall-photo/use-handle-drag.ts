import { useEffect } from 'react'
import { useWindowDimensions } from 'react-native'
import { type SharedValue, useSharedValue } from 'react-native-reanimated'
import { scheduleOnRN } from 'react-native-worklets'

import type { Point } from '@/data/shared/wall'
import { applyDrag, getMagnifierCenter } from '@/lib/geometry/drag'
import { clampToRect, type Framing } from '@/lib/geometry/framing'
import {
  type FramingHandle,
  listHandles,
  moveHandle
} from '@/lib/geometry/framing-handles'
import { findHoldAtPoint } from '@/lib/geometry/hit-test'

import type { Magnifier } from '../wall-canvas/magnifier-layer'
import type {
  CanvasTouch,
  GestureOverride
} from '../wall-canvas/use-canvas-gesture'

interface HandleDrag {
  /** Follows the finger. `onChange` receives it when the finger lifts. */
  previewFraming: SharedValue<Framing>
  magnifier: SharedValue<Magnifier | null>
  dragOverride: GestureOverride<CanvasTouch>
}

interface DragStart {
  handle: FramingHandle
  imagePoint: Point
}

function getMagnifierImagePoint(
  { imagePoint, viewPoint, imageSize }: CanvasTouch,
  viewWidth: number
): Point {
  'worklet'
  const center = getMagnifierCenter(viewPoint, viewWidth)
  return {
    x: imagePoint.x + (center.x - viewPoint.x) / imageSize.width,
    y: imagePoint.y + (center.y - viewPoint.y) / imageSize.height
  }
}

export function useHandleDrag(
  framing: Framing,
  onChange: (framing: Framing) => void
): HandleDrag {
  const { width: viewWidth } = useWindowDimensions()
  const previewFraming = useSharedValue(framing)
  const magnifier = useSharedValue<Magnifier | null>(null)
  const dragStart = useSharedValue<DragStart | null>(null)

  useEffect(() => previewFraming.set(framing), [previewFraming, framing])

  const dragOverride: GestureOverride<CanvasTouch> = {
    onStart: ({ imagePoint, imageSize }) => {
      'worklet'
      const handle = findHoldAtPoint(
        listHandles(framing),
        imagePoint,
        imageSize
      )
      dragStart.set(handle && { handle, imagePoint })
      return handle !== null
    },
    onUpdate: touch => {
      'worklet'
      const start = dragStart.get()
      if (!start) return
      const point = applyDrag(start.handle, start.imagePoint, touch.imagePoint)
      const nextFraming = moveHandle(framing, start.handle, point)
      previewFraming.set(nextFraming)
      magnifier.set({
        center: getMagnifierImagePoint(touch, viewWidth),
        target: clampToRect(point, nextFraming.crop)
      })
    },
    onEnd: isCompleted => {
      'worklet'
      magnifier.set(null)
      if (isCompleted) scheduleOnRN(onChange, previewFraming.get())
      else previewFraming.set(framing)
    }
  }

  return { previewFraming, magnifier, dragOverride }
}
