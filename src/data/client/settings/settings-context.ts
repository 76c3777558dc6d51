import { createContext, use, useSyncExternalStore } from 'react'

import type { Setting, SettingsStore } from './settings-store'

export const SettingsContext = createContext<SettingsStore | null>(null)

export function useSettingsStore(): SettingsStore {
  const store = use(SettingsContext)
  if (!store)
    throw new Error('useSettingsStore requires a SettingsContext value')
  return store
}

/** Reads `setting` synchronously, so the first render already has the stored value. */
export function useSetting<Value>(
  setting: Setting<Value>
): [Value, (value: Value) => void] {
  const store = useSettingsStore()
  const value = useSyncExternalStore(store.subscribe, () =>
    store.getValue(setting)
  )
  return [value, nextValue => store.setValue(setting, nextValue)]
}
