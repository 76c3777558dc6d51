import { type ComposedGesture, Gesture } from 'react-native-gesture-handler'
import { type SharedValue, useSharedValue } from 'react-native-reanimated'
import { scheduleOnRN } from 'react-native-worklets'

import type { Point, Size } from '@/data/shared/wall'
import {
  applyPan,
  applyPinch,
  convertToImagePoint,
  getZoomedImageRect,
  type Viewport,
  type Zoom
} from '@/lib/geometry/viewport'

/** A touch that moves further than this is a drag, never a tap. */
const DRAG_THRESHOLD_PT = 8
const MAX_TAP_DURATION_MS = 1500

export interface CanvasTouch {
  /** Fractions of the image. */
  imagePoint: Point
  viewPoint: Point
  /** The zoomed size of the image, in points. */
  imageSize: Size
}

/** Replaces panning or zooming for one gesture. Every callback must be a worklet. */
export interface GestureOverride<Update> {
  /** Receives the touch-down or focal point, and returns true to take the gesture. */
  onStart: (touch: CanvasTouch) => boolean
  onUpdate: (update: Update) => void
  /** `isCompleted` is false when the system or a second finger cancelled the gesture. */
  onEnd: (isCompleted: boolean) => void
}

export interface CanvasGestureHandlers {
  /** Runs on the JavaScript thread. */
  onTap?: (touch: CanvasTouch) => void
  dragOverride?: GestureOverride<CanvasTouch>
  /** Updates are the scale since the pinch began. */
  pinchOverride?: GestureOverride<number>
}

function getMidpoint([first, second]: Point[]): Point {
  'worklet'
  return { x: (first.x + second.x) / 2, y: (first.y + second.y) / 2 }
}

/** Pans and zooms on the UI thread, without a React render. */
export function useCanvasGesture(
  viewport: Viewport,
  zoom: SharedValue<Zoom>,
  { onTap, dragOverride, pinchOverride }: CanvasGestureHandlers
): ComposedGesture {
  const touchDownPoint = useSharedValue<Point>({ x: 0, y: 0 })
  const focalPoint = useSharedValue<Point>({ x: 0, y: 0 })
  const isDragOverridden = useSharedValue(false)
  const isPinchOverridden = useSharedValue(false)

  const createTouch = ({ x, y }: Point): CanvasTouch => {
    'worklet'
    const imageRect = getZoomedImageRect(viewport, zoom.get())
    return {
      imagePoint: convertToImagePoint(imageRect, { x, y }),
      viewPoint: { x, y },
      imageSize: { width: imageRect.width, height: imageRect.height }
    }
  }

  const endDragOverride = (isCompleted: boolean): void => {
    'worklet'
    if (isDragOverridden.get()) dragOverride?.onEnd(isCompleted)
    isDragOverridden.set(false)
  }

  const tap = Gesture.Tap()
    .maxDistance(DRAG_THRESHOLD_PT)
    .maxDuration(MAX_TAP_DURATION_MS)
    .onTouchesDown((event, stateManager) => {
      'worklet'
      if (event.numberOfTouches > 1) stateManager.fail()
    })
    .onEnd((event, isCompleted) => {
      'worklet'
      if (isCompleted && onTap) scheduleOnRN(onTap, createTouch(event))
    })

  const pan = Gesture.Pan()
    .minDistance(DRAG_THRESHOLD_PT)
    .averageTouches(true)
    .onBegin(({ x, y }) => {
      'worklet'
      touchDownPoint.set({ x, y })
    })
    .onStart(({ numberOfPointers }) => {
      'worklet'
      if (!dragOverride || numberOfPointers > 1) return
      const touch = createTouch(touchDownPoint.get())
      isDragOverridden.set(dragOverride.onStart(touch))
    })
    .onChange(event => {
      'worklet'
      if (event.numberOfPointers > 1) endDragOverride(false)
      if (isDragOverridden.get()) {
        dragOverride?.onUpdate(createTouch(event))
      } else if (!isPinchOverridden.get()) {
        const delta = { x: event.changeX, y: event.changeY }
        zoom.set(applyPan(viewport, zoom.get(), delta))
      }
    })
    .onEnd((_event, isCompleted) => {
      'worklet'
      endDragOverride(isCompleted)
    })

  const pinch = Gesture.Pinch()
    // Decided at touch-down, before the same two fingers can start a pan.
    .onTouchesDown(({ allTouches }) => {
      'worklet'
      // iOS sends no onFinalize when two fingers lift without pinching.
      if (allTouches.length === 1) isPinchOverridden.set(false)
      if (allTouches.length !== 2) return
      focalPoint.set(getMidpoint(allTouches))
      const touch = createTouch(focalPoint.get())
      isPinchOverridden.set(pinchOverride?.onStart(touch) ?? false)
    })
    .onTouchesMove(({ allTouches }) => {
      'worklet'
      if (allTouches.length > 1) focalPoint.set(getMidpoint(allTouches))
    })
    .onChange(({ scale, scaleChange }) => {
      'worklet'
      if (isPinchOverridden.get()) {
        pinchOverride?.onUpdate(scale)
      } else {
        const center = focalPoint.get()
        zoom.set(applyPinch(viewport, zoom.get(), center, scaleChange))
      }
    })
    .onFinalize((_event, isCompleted) => {
      'worklet'
      if (isPinchOverridden.get()) pinchOverride?.onEnd(isCompleted)
      isPinchOverridden.set(false)
    })

  return Gesture.Race(Gesture.Simultaneous(pan, pinch), tap)
}
