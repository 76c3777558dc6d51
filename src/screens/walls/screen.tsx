import type { ReactElement } from 'react'

import { useStackNavigation } from '@/components/navigation/routes'
import { ScreenHeader } from '@/components/navigation/screen-header'
import { useDatabaseQuery } from '@/data/client/data-store-context'
import { listWallSummaries } from '@/data/client/queries/walls'
import { t } from '@/lib/i18n'

import { NoWallsView } from './components/no-walls-view'
import { WallList } from './components/wall-list'
import { useExampleWall } from './lib/use-example-wall'

export function WallsScreen(): ReactElement {
  const navigation = useStackNavigation()
  const walls = useDatabaseQuery(listWallSummaries)
  const exampleWall = useExampleWall()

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
          },
          {
            label: t('walls.tryExample'),
            icon: 'wall',
            onSelect: exampleWall.openExampleWall
          }
        ]}
      />
      {walls.length === 0 ? (
        <NoWallsView exampleWall={exampleWall} />
      ) : (
        <WallList walls={walls} />
      )}
    </>
  )
}
