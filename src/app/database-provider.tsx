import { randomUUID } from 'expo-crypto'
import { hide as hideSplashScreen } from 'expo-splash-screen'
import { type ReactElement, type ReactNode, useEffect, useState } from 'react'

import { createDataStore, type DataStore } from '@/data/client/data-store'
import { DataStoreContext } from '@/data/client/data-store-context'
import { deleteUnreferencedImages } from '@/data/client/delete-unreferenced-images'
import { migrateDatabase } from '@/data/client/migrate-database'
import type { Services } from '@/services/services'
import { useServices } from '@/services/services-context'

import { ErrorScreen } from './error-screen'

type DatabaseState = DataStore | 'opening' | 'failed'

async function openDataStore(services: Services): Promise<DataStore> {
  const database = services.openDatabase()
  await migrateDatabase(database)
  const store = createDataStore({
    database,
    clock: services.clock,
    createId: randomUUID
  })
  try {
    deleteUnreferencedImages(store, services.imageStorage)
  } catch (error) {
    // A file that cannot be deleted must not prevent the launch.
    services.crashReporter.reportError(error)
  }
  return store
}

/** Renders `children` once the database is open and migrated. A failure leaves its file as it is. */
export function DatabaseProvider({
  children
}: {
  children: ReactNode
}): ReactElement | null {
  const services = useServices()
  const [state, setState] = useState<DatabaseState>('opening')

  useEffect(() => {
    if (state !== 'opening') {
      hideSplashScreen()
      return
    }
    openDataStore(services)
      .then(setState)
      .catch((error: unknown) => {
        services.crashReporter.reportError(error)
        setState('failed')
      })
  }, [services, state])

  if (state === 'opening') return null
  if (state === 'failed') {
    return <ErrorScreen cause="database" onRetry={() => setState('opening')} />
  }
  return <DataStoreContext value={state}>{children}</DataStoreContext>
}
