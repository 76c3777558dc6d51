import type { ReactElement } from 'react'
import { View } from 'react-native'

import { ActionBar } from '@/components/action-bar'
import { ActionButton } from '@/components/action-button'
import { DeletedItemView } from '@/components/deleted-item-view'
import type { ScreenProps } from '@/components/navigation/routes'
import { ScreenHeader } from '@/components/navigation/screen-header'
import { HoldOutlines } from '@/components/wall-canvas/hold-outlines'
import { WallCanvas } from '@/components/wall-canvas/wall-canvas'
import { useWall } from '@/data/client/use-wall'
import { t } from '@/lib/i18n'

export function WallHomeScreen({
  navigation,
  route
}: ScreenProps<'WallHome'>): ReactElement {
  const { wallId } = route.params
  const wallData = useWall(wallId)
  if (!wallData) return <DeletedItemView />

  const { wall, holds } = wallData
  return (
    <>
      <ScreenHeader
        title={wall.name}
        helpTopic="problemRules"
        menuActions={[
          {
            label: t('walls.home.share'),
            icon: 'share',
            onSelect: () => navigation.navigate('ShareWall', { wallId })
          },
          {
            label: t('walls.home.stats'),
            icon: 'statistics',
            requiresPro: true,
            onSelect: () => navigation.navigate('Statistics', { wallId })
          },
          {
            label: t('walls.home.editWall'),
            icon: 'holds',
            requiresPro: true,
            onSelect: () => navigation.navigate('WallEditor', { wallId })
          }
        ]}
      />
      <WallCanvas photo={wall} holds={holds} accessibilityLabel={wall.name}>
        <HoldOutlines holds={holds} />
      </WallCanvas>
      <ActionBar>
        <ActionButton
          icon="generate"
          label={t('walls.home.generate')}
          onPress={() => navigation.navigate('Generate', { wallId })}
        />
        <View className="flex-row gap-2.5">
          <ActionButton
            variant="secondary"
            className="flex-1"
            label={t('walls.home.newProblem')}
            onPress={() => navigation.navigate('ProblemEditor', { wallId })}
          />
          <ActionButton
            variant="secondary"
            className="flex-1"
            label={t('walls.home.problems')}
            onPress={() => navigation.navigate('ProblemList', { wallId })}
          />
        </View>
      </ActionBar>
    </>
  )
}
