import type { ReactElement } from 'react'
import { StyleSheet, View } from 'react-native'
import Svg, { Path, Rect } from 'react-native-svg'

import {
  MARKER_STYLES,
  type MarkerStyle
} from '@/components/wall-canvas/wall-style'
import { WallImage } from '@/components/wall-image'
import type { ProblemMarker } from '@/data/client/queries/problem-summaries'
import type { WallPhoto } from '@/data/shared/wall'
import { getThumbnailImageRect } from '@/lib/problem-list/thumbnail-crop'

const VIEW_SIZE = { width: 64, height: 76 }
const PADDING_PT = 7
/** Darker than the canvas: at this size, coloured holds would pass for markers. */
const DIMMING_COLOR = 'rgba(0, 0, 0, 0.66)'
const MARKER_RADIUS_PT = 2.8
/** A fraction of the marker radius. */
const MARKER_STROKE_WIDTH = 0.55
/** Every row lays the photo out at this size and scales it, so all share one decoded bitmap. */
const IMAGE_LAYOUT_SIDE_PT = 240

function getMarkerStyle({ role, deletedAt }: ProblemMarker): MarkerStyle {
  return MARKER_STYLES[deletedAt === null ? role : 'crossedOut']
}

interface ProblemThumbnailProps {
  photo: WallPhoto
  markers: ProblemMarker[]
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
  const imageTransform = [
    { translateX: rect.x },
    { translateY: rect.y },
    { scale: rect.width / imageSize.width }
  ]

  function getMarkerTransform(marker: ProblemMarker): string {
    const x = rect.x + marker.x * rect.width
    const y = rect.y + marker.y * rect.height
    return `translate(${x} ${y}) scale(${MARKER_RADIUS_PT})`
  }

  return (
    <View
      aria-hidden
      className="overflow-hidden rounded-xl bg-neutral-600"
      style={VIEW_SIZE}
    >
      <View style={[styles.image, imageSize, { transform: imageTransform }]}>
        <WallImage photo={photo} resolution="thumbnail" />
      </View>
      <Svg {...VIEW_SIZE} fill="none" style={StyleSheet.absoluteFill}>
        <Rect {...VIEW_SIZE} fill={DIMMING_COLOR} />
        {markers.map((marker, index) => (
          <Path
            // An index key lets a recycled row reuse its native views.
            key={index}
            d={getMarkerStyle(marker).path}
            stroke={getMarkerStyle(marker).color}
            strokeWidth={MARKER_STROKE_WIDTH}
            transform={getMarkerTransform(marker)}
          />
        ))}
      </Svg>
    </View>
  )
}

const styles = StyleSheet.create({
  image: { position: 'absolute', transformOrigin: 'left top' }
})
