import { screen } from '@testing-library/react-native'
import { eq } from 'drizzle-orm'

import type { DataStore } from '@/data/client/data-store'
import { holds } from '@/data/client/schema'
import type { Services } from '@/services/services'
import { createProblemHolds } from '@/test/factories'
import { createMemorySettingsStorage } from '@/test/memory-storage'
import { renderApp } from '@/test/render-app'
import { pressText } from '@/test/screen-actions'
import {
  insertTestAscent,
  insertTestProblem,
  insertTestWall
} from '@/test/store'

interface LaunchOptions {
  /** Runs after insertProblems. */
  seedDatabase?: (store: DataStore) => unknown
  /** Stored JSON by settings key. */
  settings?: Record<string, string>
  services?: Partial<Services>
}

/** Newest first, the problems are Slab, Arête and Roof. Only Roof has an ascent, a flash. */
export function insertProblems(store: DataStore) {
  insertTestWall(store)
  insertTestAscent(store, insertTestProblem(store, { name: 'Roof', grade: 4 }))
  insertTestProblem(store, { name: 'Arête', grade: 2, source: 'generated' })
  insertTestProblem(store, {
    name: 'Slab',
    grade: 10,
    rules: [{ kind: 'footRule', payload: { footRule: 'none' } }]
  })
}

export function launchApp({
  seedDatabase,
  settings,
  services
}: LaunchOptions = {}) {
  const settingsStorage = createMemorySettingsStorage({
    disclaimerAcknowledged: 'true',
    ...settings
  })
  return renderApp({
    seedDatabase: store => {
      insertProblems(store)
      seedDatabase?.(store)
    },
    services: { settingsStorage, ...services }
  })
}

export async function openProblemList(options?: LaunchOptions) {
  const services = await launchApp(options)
  await pressText('Garage')
  await pressText(/^Problems/)
  return services
}

/** FlashList recycles rows, so their order in the tree is valid until the list first changes. */
export function listProblemNames() {
  return screen
    .queryAllByTestId('problem-name')
    .map(name => name.props.children)
}

export function insertProblemWithDeletedHold(store: DataStore) {
  insertTestProblem(store, {
    name: 'Broken',
    holds: createProblemHolds({ start: ['a1'], end: ['a9'] })
  })
  store.runMutation(({ database }) =>
    database.update(holds).set({ deletedAt: 1 }).where(eq(holds.id, 'a1')).run()
  )
}
