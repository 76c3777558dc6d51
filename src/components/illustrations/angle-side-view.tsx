import { useThemeColor } from 'heroui-native'
import type { ReactElement } from 'react'
import { View } from 'react-native'
import Svg, { Circle, G, Path, Rect } from 'react-native-svg'

import { t } from '@/lib/i18n'

/** In view box units, with the origin at the foot of the wall. */
const WALL_LENGTH = 78
const SECTOR_RADIUS = 56
const HOLD_DISTANCES = [14, 28, 43, 57, 71]

export function AngleSideView({
  angleDeg
}: {
  angleDeg: number
}): ReactElement {
  const [accent, foreground, muted] = useThemeColor([
    'accent',
    'foreground',
    'muted'
  ])
  const angleRad = (angleDeg * Math.PI) / 180
  const arcEnd = `${SECTOR_RADIUS * Math.sin(angleRad)} ${-SECTOR_RADIUS * Math.cos(angleRad)}`
  const sectorPath = `M 0 0 V ${-SECTOR_RADIUS} A ${SECTOR_RADIUS} ${SECTOR_RADIUS} 0 0 1 ${arcEnd} Z`

  return (
    <View
      accessible
      role="img"
      aria-label={t('wizard.attributes.sideView', { angleDeg })}
      className="items-center rounded-2xl bg-surface p-2"
    >
      <Svg width={116} height={104} viewBox="-16 -86 104 92">
        <Path d={sectorPath} fill={accent} fillOpacity={0.18} />
        <Path
          d={`M 0 0 V ${-WALL_LENGTH}`}
          stroke={muted}
          strokeDasharray="3 3"
        />
        <G transform={`rotate(${angleDeg})`}>
          {HOLD_DISTANCES.map(distance => (
            <Circle key={distance} cx={3} cy={-distance} r={3} fill={accent} />
          ))}
          <Rect
            x={-2}
            y={-WALL_LENGTH}
            width={4}
            height={WALL_LENGTH}
            rx={2}
            fill={foreground}
          />
        </G>
        <Path
          d="M -12 1 H 84"
          stroke={muted}
          strokeWidth={2}
          strokeLinecap="round"
        />
      </Svg>
    </View>
  )
}
