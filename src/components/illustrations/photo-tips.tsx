import { useThemeColor } from 'heroui-native'
import type { ReactElement } from 'react'
import Svg, { Path } from 'react-native-svg'

import { t } from '@/lib/i18n'

import { type PanelVertices, WallPanel } from './wall-panel'
import { ListRow } from '../list-row'
import { ListSection } from '../list-section'

const ILLUSTRATION_SIZE_PT = 76

interface PhotoTip {
  name: 'straight' | 'whole' | 'light'
  wall: PanelVertices
  /** SVG path data, drawn over the wall. */
  tintPath: string
  linePath: string
}

const PHOTO_TIPS: PhotoTip[] = [
  {
    // A phone, centred below the wall, and its field of view.
    name: 'straight',
    wall: [
      [14, 4],
      [66, 4],
      [66, 48],
      [14, 48]
    ],
    tintPath: 'M14 48 H66 L52 61 H28 Z',
    linePath:
      'M30 61 h20 q3 0 3 3 v9 q0 3 -3 3 h-20 q-3 0 -3 -3 v-9 q0 -3 3 -3 ' +
      'M37 68.5 a3 3 0 1 0 6 0 a3 3 0 1 0 -6 0 M36.5 56 l3.5 -3.5 l3.5 3.5'
  },
  {
    // A viewfinder around the wall.
    name: 'whole',
    wall: [
      [16, 14],
      [64, 14],
      [64, 66],
      [16, 66]
    ],
    tintPath: 'M8 6 H72 V74 H8 Z M16 14 V66 H64 V14 Z',
    linePath: 'M8 18 V6 H20 M60 6 H72 V18 M72 62 V74 H60 M20 74 H8 V62'
  },
  {
    // Two lamps and their overlapping beams.
    name: 'light',
    wall: [
      [14, 28],
      [66, 28],
      [66, 76],
      [14, 76]
    ],
    tintPath: 'M17 17 H31 L46 76 H2 Z M49 17 H63 L78 76 H34 Z',
    linePath:
      'M24 3 V10 M17 17 a7 7 0 0 1 14 0 Z M56 3 V10 M49 17 a7 7 0 0 1 14 0 Z'
  }
]

function TipIllustration({ tip }: { tip: PhotoTip }): ReactElement {
  const accent = useThemeColor('accent')
  return (
    <Svg
      aria-hidden
      width={ILLUSTRATION_SIZE_PT}
      height={ILLUSTRATION_SIZE_PT}
      viewBox="0 0 80 80"
    >
      <WallPanel vertices={tip.wall} />
      <Path d={tip.tintPath} fill={accent} fillOpacity={0.14} />
      <Path
        d={tip.linePath}
        fill="none"
        stroke={accent}
        strokeWidth={2}
        strokeLinecap="round"
        strokeLinejoin="round"
      />
    </Svg>
  )
}

/** How to photograph a wall, as the wizard and Help show it. */
export function PhotoTips(): ReactElement {
  return (
    <ListSection title={t('wizard.tips.title')}>
      {PHOTO_TIPS.map(tip => (
        <ListRow
          key={tip.name}
          prefix={<TipIllustration tip={tip} />}
          title={t(`wizard.tips.${tip.name}.title`)}
          description={t(`wizard.tips.${tip.name}.text`)}
        />
      ))}
    </ListSection>
  )
}
