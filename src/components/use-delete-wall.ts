import { useDataStore } from '@/data/client/data-store-context'
import { deleteUnreferencedImages } from '@/data/client/delete-unreferenced-images'
import { deleteWall } from '@/data/client/mutations/walls'
import { useSettingsStore } from '@/data/client/settings/settings-context'
import { useServices } from '@/services/services-context'

import { useGuardedWrite } from './use-guarded-write'

/** Returns a function that deletes a wall or draft with its settings and photos, and returns whether it did. */
export function useDeleteWall(): (wallId: string) => boolean {
  const store = useDataStore()
  const settings = useSettingsStore()
  const { imageStorage } = useServices()
  const runGuardedWrite = useGuardedWrite()

  return wallId =>
    runGuardedWrite(() => {
      store.runMutation(deleteWall, wallId)
      settings.removeWallSettings(wallId)
      deleteUnreferencedImages(store, imageStorage)
    })
}
