import {
  Circle,
  Group,
  Image,
  Path,
  rect,
  rrect,
  useImage
} from '@shopify/react-native-skia'
import type { ReactElement } from 'react'
import { type SharedValue, useDerivedValue } from 'react-native-reanimated'

import type { Point } from '@/data/shared/wall'
import { MAGNIFIER_RADIUS_PT as RADIUS_PT } from '@/lib/geometry/drag'

import { convertToLayerPoint, useCanvas } from './canvas-context'
import { WALL_COLORS } from './wall-style'

const MAGNIFICATION = 2.5
const CROSSHAIR_PATH = 'M -14 0 H -4 M 4 0 H 14 M 0 -14 V -4 M 0 4 V 14'
const STROKES = [
  { color: WALL_COLORS.outline, strokeWidth: 4 },
  { color: WALL_COLORS.neutral, strokeWidth: 2 }
]

/** Both points are fractions of the image. */
export interface Magnifier {
  center: Point
  target: Point
}

interface MagnifierLayerProps {
  /** The absolute URI of the photo. */
  uri: string | null
  /** Null hides the magnifier. */
  magnifier: SharedValue<Magnifier | null>
}

/** Shows the part of the photo that the finger hides. */
export function MagnifierLayer({
  uri,
  magnifier
}: MagnifierLayerProps): ReactElement {
  const { imageSize, zoomScale } = useCanvas()
  const image = useImage(uri)
  const lensRect = rect(-RADIUS_PT, -RADIUS_PT, 2 * RADIUS_PT, 2 * RADIUS_PT)

  // Inside the lens, lengths are screen points from its centre.
  const lensTransform = useDerivedValue(() => {
    const center = magnifier.get()?.center
    if (!center) return [{ scale: 0 }]
    const { x, y } = convertToLayerPoint(center, imageSize)
    return [
      { translateX: x },
      { translateY: y },
      { scale: 1 / zoomScale.get() }
    ]
  })
  const photoTransform = useDerivedValue(() => {
    const target = magnifier.get()?.target ?? { x: 0, y: 0 }
    const { x, y } = convertToLayerPoint(target, imageSize)
    return [
      { scale: MAGNIFICATION * zoomScale.get() },
      { translateX: -x },
      { translateY: -y }
    ]
  })

  return (
    <Group transform={lensTransform}>
      <Circle cx={0} cy={0} r={RADIUS_PT} color={WALL_COLORS.outline} />
      <Group clip={rrect(lensRect, RADIUS_PT, RADIUS_PT)}>
        <Group transform={photoTransform}>
          <Image image={image} fit="fill" x={0} y={0} {...imageSize} />
        </Group>
      </Group>
      {STROKES.map(stroke => (
        <Group key={stroke.color} style="stroke" strokeCap="round" {...stroke}>
          <Circle cx={0} cy={0} r={RADIUS_PT} />
          <Path path={CROSSHAIR_PATH} />
        </Group>
      ))}
    </Group>
  )
}
