import { type SharedValue, useSharedValue } from 'react-native-reanimated'
import { scheduleOnRN } from 'react-native-worklets'

import type {
  CanvasTouch,
  GestureOverride
} from '@/components/wall-canvas/use-canvas-gesture'
import type { Point } from '@/data/shared/wall'
import { getDistance } from '@/lib/geometry/distance'

/** A fraction of the image. */
const MIN_POINT_SPACING = 0.015
/** A stroke with fewer points is an imprecise tap, and does not replace the path. */
const MIN_POINT_COUNT = 4

interface PathDrawing {
  /** The stroke under the finger, in image fractions. */
  strokePoints: SharedValue<Point[]>
  dragOverride: GestureOverride<CanvasTouch>
}

export function usePathDrawing(onDraw: (points: Point[]) => void): PathDrawing {
  const strokePoints = useSharedValue<Point[]>([])

  const finishStroke = (points: Point[]): void => {
    if (points.length >= MIN_POINT_COUNT) onDraw(points)
    strokePoints.set([])
  }

  const dragOverride: GestureOverride<CanvasTouch> = {
    onStart: ({ imagePoint }) => {
      'worklet'
      strokePoints.set([imagePoint])
      return true
    },
    onUpdate: ({ imagePoint }) => {
      'worklet'
      const points = strokePoints.get()
      const spacing = getDistance(
        points[points.length - 1] ?? imagePoint,
        imagePoint
      )
      if (spacing >= MIN_POINT_SPACING)
        strokePoints.set([...points, imagePoint])
    },
    onEnd: isCompleted => {
      'worklet'
      scheduleOnRN(finishStroke, isCompleted ? strokePoints.get() : [])
    }
  }
  return { strokePoints, dragOverride }
}
