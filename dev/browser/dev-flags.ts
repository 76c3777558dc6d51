import type { DevFlag } from './storage-keys'

export function isDevFlagSet(flag: DevFlag): boolean {
  return localStorage.getItem(flag) !== null
}
