import { useStackNavigation } from '@/components/navigation/routes'
import { useAsyncAction } from '@/components/use-async-action'
import { useDataStore } from '@/data/client/data-store-context'
import { t } from '@/lib/i18n'
import { useServices } from '@/services/services-context'

import { addExampleWall } from './add-example-wall'

export interface ExampleWallAction {
  isPending: boolean
  /** Adds the example wall, then opens it. */
  openExampleWall: () => void
}

export function useExampleWall(): ExampleWallAction {
  const navigation = useStackNavigation()
  const store = useDataStore()
  const { imageStorage } = useServices()
  const { isPending, runAction } = useAsyncAction(t('walls.exampleFailed'))

  function openExampleWall(): void {
    runAction(async () => {
      const wallId = await addExampleWall(store, imageStorage)
      if (navigation.isFocused()) navigation.navigate('WallHome', { wallId })
    })
  }

  return { isPending, openExampleWall }
}
