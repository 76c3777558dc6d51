import type { ReactElement } from 'react'
import { View } from 'react-native'

import { ActionBar } from '@/components/action-bar'
import { ActionButton } from '@/components/action-button'
import { DeletedItemView } from '@/components/deleted-item-view'
import type { ScreenProps } from '@/components/navigation/routes'
import { ResumeDraftNotice } from '@/components/resume-draft-notice'
import { HoldOutlines } from '@/components/wall-canvas/hold-outlines'
import { WallCanvas } from '@/components/wall-canvas/wall-canvas'
import { useWall } from '@/data/client/use-wall'
import { t } from '@/lib/i18n'

import { MissingPhotoNotice } from './components/missing-photo-notice'
import { WallMenu } from './components/wall-menu'
import { WallOverview } from './components/wall-overview'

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
      <WallMenu wall={wall} />
      <WallCanvas photo={wall} holds={holds} accessibilityLabel={wall.name}>
        <HoldOutlines holds={holds} />
      </WallCanvas>
      <ActionBar>
        <WallOverview wall={wall} holdCount={holds.length} />
        <MissingPhotoNotice wall={wall} />
        <ResumeDraftNotice wallId={wallId} />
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
