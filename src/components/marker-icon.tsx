import type { ReactElement } from 'react'
import Svg, { Path } from 'react-native-svg'

import {
  MARKER_STYLES,
  type MarkerKind,
  WALL_COLORS
} from './wall-canvas/wall-style'

/** Converts a marker's stroke width in points to the units of its path. */
const STROKE_SCALE = 0.115

interface MarkerIconProps {
  kind: MarkerKind
  size?: number
}

/** The marker that the wall canvas draws, for legends and controls. */
export function MarkerIcon({ kind, size = 24 }: MarkerIconProps): ReactElement {
  const { color, path, strokeWidth } = MARKER_STYLES[kind]
  const width = strokeWidth * STROKE_SCALE
  return (
    <Svg
      aria-hidden
      width={size}
      height={size}
      viewBox="-1.75 -1.75 3.5 3.5"
      fill="none"
    >
      <Path d={path} stroke={WALL_COLORS.outline} strokeWidth={width * 1.6} />
      <Path d={path} stroke={color} strokeWidth={width} />
    </Svg>
  )
}
