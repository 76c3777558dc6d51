import { createContext, use, useSyncExternalStore } from 'react'

import type { DataStore, Query, QueryArguments } from './data-store'

export const DataStoreContext = createContext<DataStore | null>(null)

export function useDataStore(): DataStore {
  const store = use(DataStoreContext)
  if (!store) throw new Error('useDataStore requires a DataStoreContext value')
  return store
}

/**
 * Returns the result of `query` synchronously, and renders again when a
 * mutation changes it. `query` must be a module-level function.
 */
export function useDatabaseQuery<Args extends QueryArguments, Result>(
  query: Query<Args, Result>,
  ...args: Args
): Result {
  const store = useDataStore()
  return useSyncExternalStore(store.subscribe, () =>
    store.runQuery(query, ...args)
  )
}
