import { Canvas, Group } from '@shopify/react-native-skia'
import {
  type ReactElement,
  type ReactNode,
  useEffect,
  useEffectEvent
} from 'react'
import { StyleSheet, View } from 'react-native'
import { GestureDetector } from 'react-native-gesture-handler'
import Animated, {
  useAnimatedStyle,
  useDerivedValue,
  useSharedValue
} from 'react-native-reanimated'

import type { Circle, WallPhoto } from '@/data/shared/wall'
import { getFocusedZoom } from '@/lib/geometry/focused-zoom'
import {
  clampZoom,
  getZoomedImageRect,
  type Viewport
} from '@/lib/geometry/viewport'

import { CanvasContext } from './canvas-context'
import { FitButton } from './fit-button'
import {
  type CanvasGestureHandlers,
  useCanvasGesture
} from './use-canvas-gesture'
import { PHOTO_CORNER_RADIUS_PT } from './wall-style'
import { WallImage } from '../wall-image'

export interface ZoomableWallProps extends CanvasGestureHandlers {
  photo: WallPhoto
  viewport: Viewport
  accessibilityLabel: string
  /** Brings `holds` into view at first, and whenever `key` changes. */
  focus?: { key: string; holds: Circle[] }
  /** Skia layers. They can call useCanvas, but no other React context reaches them. */
  children?: ReactNode
}

export function ZoomableWall({
  photo,
  viewport,
  accessibilityLabel,
  focus,
  children,
  onTap,
  dragOverride,
  pinchOverride
}: ZoomableWallProps): ReactElement {
  const focusedZoom = getFocusedZoom(viewport, focus?.holds ?? [])
  const zoom = useSharedValue(focusedZoom)
  const handlers = { onTap, dragOverride, pinchOverride }
  const gesture = useCanvasGesture(viewport, zoom, handlers)
  const { width, height } = viewport.imageRect
  const imageSize = { width, height }

  useEffect(() => zoom.set(clampZoom(viewport, zoom.get())), [viewport, zoom])
  const applyFocus = useEffectEvent(() => zoom.set(focusedZoom))
  useEffect(() => applyFocus(), [focus?.key])

  const zoomScale = useDerivedValue(() => zoom.get().scale)
  const transform = useDerivedValue(() => {
    const { x, y } = getZoomedImageRect(viewport, zoom.get())
    return [{ translateX: x }, { translateY: y }, { scale: zoom.get().scale }]
  })
  const photoStyle = useAnimatedStyle(() => ({ transform: transform.get() }))

  return (
    <>
      <GestureDetector gesture={gesture}>
        <View
          accessible
          role="img"
          aria-label={accessibilityLabel}
          collapsable={false}
          style={[styles.gestureArea, viewport.viewSize]}
        >
          <Animated.View
            testID="wall-photo"
            style={[styles.photo, imageSize, photoStyle]}
          >
            <WallImage photo={photo} resolution="full" />
          </Animated.View>
          <Canvas colorSpace="srgb" style={viewport.viewSize}>
            <CanvasContext value={{ imageSize, zoomScale }}>
              <Group transform={transform}>{children}</Group>
            </CanvasContext>
          </Canvas>
        </View>
      </GestureDetector>
      <FitButton zoom={zoom} />
    </>
  )
}

const styles = StyleSheet.create({
  gestureArea: { position: 'absolute', pointerEvents: 'box-only' },
  photo: {
    position: 'absolute',
    overflow: 'hidden',
    borderRadius: PHOTO_CORNER_RADIUS_PT,
    transformOrigin: 'left top'
  }
})
