import type { ReactElement } from 'react'

import { ActionButton } from '@/components/action-button'
import { useStackNavigation } from '@/components/navigation/routes'
import { StatusView } from '@/components/status-view'
import { useAsyncAction } from '@/components/use-async-action'
import { useDataStore } from '@/data/client/data-store-context'
import { t } from '@/lib/i18n'
import { useServices } from '@/services/services-context'

import { addExampleWall } from '../lib/add-example-wall'

export function NoWallsView(): ReactElement {
  const navigation = useStackNavigation()
  const store = useDataStore()
  const { imageStorage } = useServices()
  const { isPending, runAction } = useAsyncAction(t('walls.exampleFailed'))

  async function openExampleWall(): Promise<void> {
    const wallId = await addExampleWall(store, imageStorage)
    navigation.navigate('WallHome', { wallId })
  }

  return (
    <StatusView
      illustration="wall"
      title={t('walls.emptyTitle')}
      hint={t('walls.emptyHint')}
    >
      <ActionButton
        icon="add"
        label={t('walls.addWall')}
        onPress={() => navigation.navigate('WallWizard', {})}
      />
      <ActionButton
        variant="secondary"
        icon="import"
        label={t('walls.importWall')}
        onPress={() => navigation.navigate('ImportWall')}
      />
      <ActionButton
        variant="ghost"
        label={t('walls.tryExample')}
        isPending={isPending}
        onPress={() => runAction(openExampleWall)}
      />
    </StatusView>
  )
}
