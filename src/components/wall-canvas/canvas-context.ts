import { createContext, use } from 'react'
import { type DerivedValue, useDerivedValue } from 'react-native-reanimated'

import type { Circle, Point, Size } from '@/data/shared/wall'

/** Layers draw in layer points: the unzoomed image spans (0, 0) to `imageSize`. */
interface CanvasContextValue {
  imageSize: Size
  zoomScale: DerivedValue<number>
}

export const CanvasContext = createContext<CanvasContextValue | null>(null)

export function useCanvas(): CanvasContextValue {
  const canvas = use(CanvasContext)
  if (!canvas) throw new Error('useCanvas requires a parent WallCanvas')
  return canvas
}

/** Shrinks a layer length as the zoom grows, so that a stroke never covers its neighbours. */
export function adjustLengthForZoom(length: number, zoomScale: number): number {
  'worklet'
  return length / zoomScale ** 0.7
}

export function useZoomAdjustedLength(length: number): DerivedValue<number> {
  const { zoomScale } = useCanvas()
  return useDerivedValue(() => adjustLengthForZoom(length, zoomScale.get()))
}

export function convertToLayerPoint(point: Point, imageSize: Size): Point {
  'worklet'
  return { x: point.x * imageSize.width, y: point.y * imageSize.height }
}

export function convertToLayerCircle(circle: Circle, imageSize: Size): Circle {
  'worklet'
  const { x, y } = convertToLayerPoint(circle, imageSize)
  return { x, y, radius: circle.radius * imageSize.width }
}
