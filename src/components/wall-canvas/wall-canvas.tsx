import { type ReactElement, useState } from 'react'
import { type LayoutChangeEvent, View } from 'react-native'

import type { Circle, Size } from '@/data/shared/wall'
import { createViewport, getContentBounds } from '@/lib/geometry/viewport'

import { ZoomableWall, type ZoomableWallProps } from './zoomable-wall'

const DEFAULT_PADDING_PT = 8

interface WallCanvasProps extends Omit<ZoomableWallProps, 'viewport'> {
  /** Circles that must stay in view, even when they lie beyond the image. */
  holds: Circle[]
  /** The space around the fitted wall, in points. */
  padding?: number
}

/** The app's one wall renderer: a zoomable photo under Skia layers. It fills its parent. */
export function WallCanvas({
  holds,
  padding = DEFAULT_PADDING_PT,
  ...props
}: WallCanvasProps): ReactElement {
  const [viewSize, setViewSize] = useState<Size | null>(null)
  const imageSize = { width: props.photo.imageW, height: props.photo.imageH }
  const bounds = getContentBounds(imageSize, holds)
  const viewport =
    viewSize && createViewport(viewSize, imageSize, bounds, padding)

  function updateViewSize(event: LayoutChangeEvent): void {
    const { width, height } = event.nativeEvent.layout
    // A covered screen reports no size. Keeping the last size keeps the zoom.
    if (Math.min(width, height) > 2 * padding) setViewSize({ width, height })
  }

  return (
    <View
      testID="wall-canvas"
      className="flex-1 overflow-hidden"
      onLayout={updateViewSize}
    >
      {viewport && <ZoomableWall {...props} viewport={viewport} />}
    </View>
  )
}
