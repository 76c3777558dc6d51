import type { ReactElement } from 'react'

import { ActionButton } from '@/components/action-button'
import { useStackNavigation } from '@/components/navigation/routes'
import { ScreenHeader } from '@/components/navigation/screen-header'
import { ScrollScreen } from '@/components/scroll-screen'
import { useDatabaseQuery } from '@/data/client/data-store-context'
import { listWallSummaries } from '@/data/client/queries/walls'
import { t } from '@/lib/i18n'

import { NoWallsView } from './components/no-walls-view'
import { WallCard } from './components/wall-card'

export function WallsScreen(): ReactElement {
  const navigation = useStackNavigation()
  const walls = useDatabaseQuery(listWallSummaries)

  return (
    <>
      <ScreenHeader
        title={t('common.tabs.walls')}
        helpTopic="supportedWalls"
        menuActions={[
          {
            label: t('walls.importWall'),
            icon: 'import',
            onSelect: () => navigation.navigate('ImportWall')
          }
        ]}
      />
      {walls.length === 0 ? (
        <NoWallsView />
      ) : (
        <ScrollScreen>
          {walls.map(wall => (
            <WallCard
              key={wall.id}
              wall={wall}
              onPress={() =>
                navigation.navigate('WallHome', { wallId: wall.id })
              }
            />
          ))}
          <ActionButton
            variant="secondary"
            icon="add"
            label={t('walls.newWall')}
            onPress={() => navigation.navigate('WallWizard', {})}
          />
        </ScrollScreen>
      )}
    </>
  )
}
