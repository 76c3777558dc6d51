import { Image } from 'expo-image'
import type { ReactElement } from 'react'
import { StyleSheet, View } from 'react-native'
import Svg, { G, Path } from 'react-native-svg'

import wallImage from '@/assets/example-wall/wall.jpg'
import wallJson from '@/assets/example-wall/wall.json'
import { HOLD_ROLES, type HoldRole } from '@/data/shared/problem'

import { convertToLayerCircle } from '../wall-canvas/canvas-context'
import { MARKER_STYLES, WALL_COLORS } from '../wall-canvas/wall-style'

const IMAGE_SIZE = { width: wallJson.imageW, height: wallJson.imageH }
/** Converts a marker's stroke width in points to pixels of the image. */
const PIXELS_PER_POINT = 6
const OUTLINE_WIDTH_RATIO = 1.75

const HOLD_IDS_BY_ROLE: Record<HoldRole, string[]> = {
  start: ['98', '104'],
  hand: ['78', '66', '49', '34'],
  foot: ['134', '135'],
  end: ['14']
}

const MARKERS = HOLD_ROLES.flatMap(role =>
  wallJson.holds
    .filter(hold => HOLD_IDS_BY_ROLE[role].includes(hold.id))
    .map(hold => ({
      id: hold.id,
      role,
      ...convertToLayerCircle(hold, IMAGE_SIZE)
    }))
)

/** The whole image, with a circular hole for each marker. */
const DIMMING_PATH = [
  `M 0 0 H ${IMAGE_SIZE.width} V ${IMAGE_SIZE.height} H 0 Z`,
  ...MARKERS.map(({ x, y, radius }) => {
    const halfCircle = `A ${radius} ${radius} 0 0 1`
    return `M ${x + radius} ${y} ${halfCircle} ${x - radius} ${y} ${halfCircle} ${x + radius} ${y} Z`
  })
].join(' ')

function Marker({
  role,
  x,
  y,
  radius
}: (typeof MARKERS)[number]): ReactElement {
  const { color, path, strokeWidth } = MARKER_STYLES[role]
  const width = (strokeWidth * PIXELS_PER_POINT) / radius
  return (
    <G fill="none" transform={`translate(${x} ${y}) scale(${radius})`}>
      <Path
        d={path}
        stroke={WALL_COLORS.outline}
        strokeWidth={width * OUTLINE_WIDTH_RATIO}
      />
      <Path d={path} stroke={color} strokeWidth={width} />
    </G>
  )
}

/** A problem on the example wall. It grows into the free height of its parent column. */
export function ExampleProblem(): ReactElement {
  return (
    <View
      aria-hidden
      className="aspect-3/4 max-h-96 min-h-24 flex-1 overflow-hidden rounded-2xl"
    >
      <Image source={wallImage} alt="" style={StyleSheet.absoluteFill} />
      <Svg
        width="100%"
        height="100%"
        viewBox={`0 0 ${IMAGE_SIZE.width} ${IMAGE_SIZE.height}`}
        style={StyleSheet.absoluteFill}
      >
        <Path d={DIMMING_PATH} fill={WALL_COLORS.dimming} fillRule="evenodd" />
        {MARKERS.map(marker => (
          <Marker key={marker.id} {...marker} />
        ))}
      </Svg>
    </View>
  )
}
