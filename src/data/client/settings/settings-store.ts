import type { z } from 'zod'

import type { SettingsStorage } from '@/services/settings-storage'

export interface Setting<Value> {
  key: string
  schema: z.ZodType<Value>
  defaultValue: Value
}

export interface SettingsStore {
  /** Returns the default when the stored value is absent or invalid. */
  getValue<Value>(setting: Setting<Value>): Value
  setValue<Value>(setting: Setting<Value>, value: Value): void
  /** Removes every setting whose key came from getWallSettingKey for `wallId`. */
  removeWallSettings(wallId: string): void
  subscribe(listener: () => void): () => void
}

export function getWallSettingKey(wallId: string, name: string): string {
  return `wall.${wallId}.${name}`
}

function parseValue<Value>(setting: Setting<Value>, json?: string): Value {
  if (json === undefined) return setting.defaultValue
  try {
    return setting.schema.parse(JSON.parse(json))
  } catch {
    return setting.defaultValue
  }
}

/** Stores each setting as JSON under its own key, so one corrupt value affects no other. */
export function createSettingsStore(storage: SettingsStorage): SettingsStore {
  const listeners = new Set<() => void>()
  const valuesByKey = new Map<string, unknown>()

  function notifyListeners(): void {
    listeners.forEach(listener => listener())
  }

  return {
    getValue<Value>(setting: Setting<Value>) {
      if (!valuesByKey.has(setting.key)) {
        const json = storage.getString(setting.key)
        valuesByKey.set(setting.key, parseValue(setting, json))
      }
      return valuesByKey.get(setting.key) as Value
    },
    setValue(setting, value) {
      storage.set(setting.key, JSON.stringify(value))
      valuesByKey.set(setting.key, value)
      notifyListeners()
    },
    removeWallSettings(wallId) {
      const keyPrefix = getWallSettingKey(wallId, '')
      for (const key of storage.getAllKeys()) {
        if (!key.startsWith(keyPrefix)) continue
        storage.remove(key)
        valuesByKey.delete(key)
      }
      notifyListeners()
    },
    subscribe(listener) {
      listeners.add(listener)
      return () => listeners.delete(listener)
    }
  }
}
