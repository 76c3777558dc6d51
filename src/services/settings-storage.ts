import { createMMKV } from 'react-native-mmkv'

export interface SettingsStorage {
  getString(key: string): string | undefined
  getAllKeys(): string[]
  set(key: string, value: string): void
  remove(key: string): void
}

export function createSettingsStorage(): SettingsStorage {
  return createMMKV({ id: 'settings' })
}
