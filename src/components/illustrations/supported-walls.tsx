import type { ReactElement } from 'react'
import { Text, View } from 'react-native'
import Svg from 'react-native-svg'

import { t } from '@/lib/i18n'

import { WallPanel } from './wall-panel'
import { WALL_SHAPES, type WallShape } from './wall-shapes'
import { Icon } from '../icon'
import { ListSection } from '../list-section'

interface ShapeGroupProps {
  icon: ReactElement
  title: string
  shapes: WallShape[]
}

function ShapeGroup({ icon, title, shapes }: ShapeGroupProps): ReactElement {
  return (
    <View className="gap-2 px-4 py-3">
      <View className="flex-row items-center gap-2">
        {icon}
        <Text className="flex-1 text-base font-medium text-foreground">
          {title}
        </Text>
      </View>
      <View className="flex-row gap-2">
        {shapes.map(shape => (
          <View key={shape} className="flex-1 items-center gap-1">
            <Svg aria-hidden width={56} height={56} viewBox="0 0 64 64">
              {WALL_SHAPES[shape].map((panel, index) => (
                <WallPanel key={index} {...panel} />
              ))}
            </Svg>
            <Text className="text-center text-[13px] text-muted">
              {t(`wizard.shapes.${shape}`)}
            </Text>
          </View>
        ))}
      </View>
    </View>
  )
}

/** The wall shapes that generation does and does not support. */
export function SupportedWalls(): ReactElement {
  return (
    <ListSection title={t('wizard.shapes.title')}>
      <ShapeGroup
        icon={<Icon name="check" size={20} color="success" />}
        title={t('wizard.shapes.supported')}
        shapes={['vertical', 'overhang', 'kickboard']}
      />
      <ShapeGroup
        icon={<Icon name="close" size={20} color="danger" />}
        title={t('wizard.shapes.unsupported')}
        shapes={['corner', 'roof', 'manyAngles']}
      />
    </ListSection>
  )
}
