import { useEffect } from 'react'

import { useDataStore } from '@/data/client/data-store-context'
import { deleteUnreferencedImages } from '@/data/client/delete-unreferenced-images'
import { useServices } from '@/services/services-context'

/** When the screen closes, deletes the photos that it replaced or did not save. */
export function useImageCleanup(): void {
  const store = useDataStore()
  const { imageStorage, crashReporter } = useServices()

  useEffect(
    () => () => {
      try {
        deleteUnreferencedImages(store, imageStorage)
      } catch (error) {
        // The next launch deletes them.
        crashReporter.reportError(error)
      }
    },
    [store, imageStorage, crashReporter]
  )
}
