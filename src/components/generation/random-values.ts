import { getRandomValues } from 'expo-crypto'

import type { DataStore } from '@/data/client/data-store'
import { listProblemNames } from '@/data/client/queries/problems'
import { createRandomName } from '@/lib/problem/random-name'

export function createSeed(): number {
  return getRandomValues(new Uint32Array(1))[0]
}

/** Returns a random name that no saved problem on the wall has. */
export function createUnusedName(store: DataStore, wallId: string): string {
  return createRandomName(
    store.runQuery(listProblemNames, wallId),
    createSeed()
  )
}
