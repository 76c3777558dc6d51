import type { ReactElement } from 'react'
import { StyleSheet, View } from 'react-native'
import Svg, { Path, Rect } from 'react-native-svg'

import {
  MARKER_STYLES,
  type MarkerKind,
  WALL_COLORS
} from '@/components/wall-canvas/wall-style'
import { WallImage } from '@/components/wall-image'
import type { Point, WallPhoto } from '@/data/shared/wall'
import { getThumbnailImageRect } from '@/lib/problem-list/thumbnail-crop'

const VIEW_SIZE = { width: 64, height: 76 }
const PADDING_PT = 6
const MARKER_RADIUS_PT = 2.8
/** A fraction of the marker radius. */
const MARKER_STROKE_WIDTH = 0.55
/** Every row lays the photo out at this size and scales it, so all share one decoded bitmap. */
const IMAGE_LAYOUT_SIDE_PT = 240

export interface ThumbnailMarker extends Point {
  kind: MarkerKind
}

interface ProblemThumbnailProps {
  photo: WallPhoto
  markers: ThumbnailMarker[]
}

/** The wall's thumbnail, cropped to a problem's markers. */
export function ProblemThumbnail({
  photo,
  markers
}: ProblemThumbnailProps): ReactElement {
  const pointsPerPixel =
    IMAGE_LAYOUT_SIDE_PT / Math.max(photo.imageW, photo.imageH)
  const imageSize = {
    width: photo.imageW * pointsPerPixel,
    height: photo.imageH * pointsPerPixel
  }
  const rect = getThumbnailImageRect(VIEW_SIZE, imageSize, markers, PADDING_PT)
  const transform = [
    { translateX: rect.x },
    { translateY: rect.y },
    { scale: rect.width / imageSize.width }
  ]

  return (
    <View
      aria-hidden
      className="overflow-hidden rounded-xl bg-neutral-600"
      style={VIEW_SIZE}
    >
      <View style={[styles.image, imageSize, { transform }]}>
        <WallImage photo={photo} resolution="thumbnail" />
      </View>
      <Svg {...VIEW_SIZE} fill="none" style={StyleSheet.absoluteFill}>
        <Rect {...VIEW_SIZE} fill={WALL_COLORS.dimming} />
        {markers.map(({ x, y, kind }, index) => (
          <Path
            // An index key lets a recycled row reuse its native views.
            key={index}
            d={MARKER_STYLES[kind].path}
            stroke={MARKER_STYLES[kind].color}
            strokeWidth={MARKER_STROKE_WIDTH}
            transform={`translate(${rect.x + x * rect.width} ${rect.y + y * rect.height}) scale(${MARKER_RADIUS_PT})`}
          />
        ))}
      </Svg>
    </View>
  )
}

const styles = StyleSheet.create({
  image: { position: 'absolute', transformOrigin: 'left top' }
})
