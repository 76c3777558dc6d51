import { useThemeColor } from 'heroui-native'
import type { ReactElement } from 'react'
import { Circle, Polygon } from 'react-native-svg'

import { applyHomography, createHomography } from '@/lib/geometry/homography'

type Vertex = readonly [x: number, y: number]

/** Clockwise from the top left, in the units of the parent Svg. */
export type PanelVertices = readonly [Vertex, Vertex, Vertex, Vertex]

/** Fractions of the panel. Every prefix of the list is evenly spread. */
const HOLDS = [
  { x: 0.26, y: 0.42, radius: 2.2 },
  { x: 0.74, y: 0.58, radius: 1.9 },
  { x: 0.56, y: 0.2, radius: 2.6 },
  { x: 0.42, y: 0.8, radius: 2.3 },
  { x: 0.2, y: 0.14, radius: 1.8 },
  { x: 0.82, y: 0.86, radius: 1.6 },
  { x: 0.83, y: 0.3, radius: 2.1 },
  { x: 0.52, y: 0.52, radius: 1.5 },
  { x: 0.16, y: 0.7, radius: 1.7 }
]
const ACCENT_HOLD_INTERVAL = 3

export interface WallPanelProps {
  vertices: PanelVertices
  holdCount?: number
  isShaded?: boolean
}

/** One flat face of a climbing wall, for use inside an Svg. */
export function WallPanel({
  vertices,
  holdCount = HOLDS.length,
  isShaded = false
}: WallPanelProps): ReactElement {
  const [accent, muted, face] = useThemeColor([
    'accent',
    'muted',
    isShaded ? 'separator' : 'surface-secondary'
  ])
  const [topLeft, topRight, bottomRight, bottomLeft] = vertices.map(
    ([x, y]) => ({ x, y })
  )
  const homography = createHomography({
    topLeft,
    topRight,
    bottomRight,
    bottomLeft
  })

  return (
    <>
      <Polygon
        points={vertices.join(' ')}
        fill={face}
        stroke={muted}
        strokeWidth={1.25}
        strokeLinejoin="round"
      />
      {HOLDS.slice(0, holdCount).map((hold, index) => {
        const { x, y } = applyHomography(homography, hold)
        const fill = index % ACCENT_HOLD_INTERVAL === 0 ? accent : muted
        return <Circle key={index} cx={x} cy={y} r={hold.radius} fill={fill} />
      })}
    </>
  )
}
