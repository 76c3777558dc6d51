import { randomUUID } from 'expo-crypto'
import { type ReactElement, type ReactNode, useEffect, useState } from 'react'

import { createDataStore, type DataStore } from '@/data/client/data-store'
import { DataStoreContext } from '@/data/client/data-store-context'
import { deleteUnreferencedImages } from '@/data/client/delete-unreferenced-images'
import { migrateDatabase } from '@/data/client/migrate-database'
import type { Services } from '@/services/services'
import { useServices } from '@/services/services-context'

async function openDataStore(services: Services): Promise<DataStore> {
  const database = services.openDatabase()
  await migrateDatabase(database)
  const store = createDataStore({
    database,
    clock: services.clock,
    createId: randomUUID
  })
  deleteUnreferencedImages(store, services.imageStorage)
  return store
}

/** Renders `children` once the database is open and migrated. */
export function DatabaseProvider({
  children
}: {
  children: ReactNode
}): ReactElement | null {
  const services = useServices()
  const [store, setStore] = useState<DataStore | null>(null)

  useEffect(() => {
    openDataStore(services).then(setStore, services.crashReporter.reportError)
  }, [services])

  return store && <DataStoreContext value={store}>{children}</DataStoreContext>
}
