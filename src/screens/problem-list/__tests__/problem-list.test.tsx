import { screen, waitFor } from '@testing-library/react-native'
import { drizzle } from 'drizzle-orm/sql-js'

import { countProblems } from '@/data/client/queries/problems'
import { EMPTY_FILTERS } from '@/data/shared/problem-list'
import { createApiClient, type Session } from '@/services/api/api-client'
import { insertLargeDataset } from '@/test/large-dataset'
import {
  createMemoryImageStorage,
  createMemorySecureStorage
} from '@/test/memory-storage'
import {
  enterText,
  pressButton,
  pressText,
  selectMenuItem
} from '@/test/screen-actions'
import { createSqlJsClient, createTestStore } from '@/test/store'

import {
  insertProblems,
  insertProblemWithDeletedHold,
  launchApp,
  listProblemNames,
  openProblemList
} from './problem-screens-fixture'

// With real timers, a toast's animation would update React outside act().
jest.useFakeTimers()

function createSignedInApi() {
  let session: Session | null = { userId: 'user-1', email: 'ada@example.com' }
  const offlineApi = createApiClient({
    baseUrl: 'http://127.0.0.1',
    secureStorage: createMemorySecureStorage(),
    networkStatus: { isOnline: async () => false }
  })
  return {
    ...offlineApi,
    getSession: async () => session,
    listShares: async () => [],
    signOut: async () => {
      session = null
    }
  }
}

describe('sort', () => {
  it('opens in the stored order', async () => {
    await openProblemList({
      settings: { sortMode: '"grade"', sortDirection: '"descending"' }
    })

    expect(listProblemNames()).toEqual(['Slab', 'Roof', 'Arête'])
  })

  it.each(['"popularity"', '{corrupt'])(
    'falls back to newest first for the stored mode %s',
    async sortMode => {
      await openProblemList({
        settings: { sortMode, sortDirection: '"ascending"' }
      })

      expect(listProblemNames()).toEqual(['Slab', 'Arête', 'Roof'])
    }
  )

  it('keeps the stored mode when the direction is corrupt', async () => {
    await openProblemList({
      settings: { sortMode: '"grade"', sortDirection: '{corrupt' }
    })

    expect(screen.getByText('Easiest first')).toBeOnTheScreen()
  })

  it('stores a reversed order at once', async () => {
    const { settingsStorage } = await openProblemList()

    await pressButton('Reverse order')

    expect(settingsStorage.getString('sortMode')).toBe('"newest"')
    expect(settingsStorage.getString('sortDirection')).toBe('"ascending"')
  })

  const hardestFirst = { sortMode: '"grade"', sortDirection: '"descending"' }

  it('survives a wall reset', async () => {
    const { openDatabase, settingsStorage } = await launchApp({
      settings: hardestFirst
    })
    await pressText('Garage')

    await selectMenuItem('Reset wall')
    await enterText('Type RESET to confirm', 'RESET')
    await pressButton('Reset wall')

    await waitFor(() => expect(countProblems(openDatabase(), 'wall-1')).toBe(0))
    screen.unmount()
    await openProblemList({ services: { settingsStorage } })
    expect(listProblemNames()).toEqual(['Slab', 'Roof', 'Arête'])
  })

  it('survives sign-out', async () => {
    const api = createSignedInApi()
    const { settingsStorage } = await launchApp({
      settings: hardestFirst,
      services: { api }
    })
    await pressText('Settings')
    await pressButton(/ada@example.com/)

    await pressButton('Sign out')

    await screen.findByText('Signed out')
    screen.unmount()
    await openProblemList({ services: { settingsStorage } })
    expect(listProblemNames()).toEqual(['Slab', 'Roof', 'Arête'])
  })
})

describe('list', () => {
  it('searches as the user types', async () => {
    await openProblemList()

    await enterText('Search problems', ' ARETE')

    expect(listProblemNames()).toEqual(['Arête'])
    expect(screen.getByText('1 of 3')).toBeOnTheScreen()
  })

  it('offers to show all problems when nothing matches', async () => {
    await openProblemList()
    await enterText('Search problems', 'dyno')

    await pressText('Show all problems')

    expect(listProblemNames()).toHaveLength(3)
  })

  it('removes one stored filter through its chip', async () => {
    const filters = { ...EMPTY_FILTERS, source: 'manual', gradeRange: [2, 5] }
    await openProblemList({
      settings: { 'wall.wall-1.filters': JSON.stringify(filters) }
    })

    await pressButton('Remove filter: V2–V5')

    expect(listProblemNames().sort()).toEqual(['Roof', 'Slab'])
  })

  it('ignores a stored Pro filter without Pro', async () => {
    const filters = { ...EMPTY_FILTERS, footRule: 'none' }

    await openProblemList({
      settings: { 'wall.wall-1.filters': JSON.stringify(filters) }
    })

    expect(listProblemNames()).toHaveLength(3)
  })

  it('keeps a stored Pro filter when a free user changes another', async () => {
    const filters = { ...EMPTY_FILTERS, source: 'manual', footRule: 'none' }
    const { settingsStorage } = await openProblemList({
      settings: { 'wall.wall-1.filters': JSON.stringify(filters) }
    })

    await pressButton('Remove filter: Manual')

    expect(settingsStorage.getString('wall.wall-1.filters')).toContain(
      '"footRule":"none"'
    )
  })

  it('marks only the row that uses a deleted hold', async () => {
    await openProblemList({ seedDatabase: insertProblemWithDeletedHold })

    expect(screen.getAllByText('Missing hold')).toHaveLength(1)
  })

  it('loads the thumbnail and never the full photo', async () => {
    const resolveUri = jest.fn((imageUri: string) => imageUri)
    await launchApp({
      services: { imageStorage: { ...createMemoryImageStorage(), resolveUri } }
    })
    await pressText('Garage')
    resolveUri.mockClear()

    await pressText(/^Problems/)

    expect(new Set(resolveUri.mock.calls.flat())).toEqual(
      new Set(['photos/wall-1-thumbnail.jpg'])
    )
  })

  async function countOpeningQueries(problemCount: number) {
    const client = await createSqlJsClient()
    const store = await createTestStore(client)
    insertProblems(store)
    insertLargeDataset(store, { problemCount })
    const logQuery = jest.fn()
    await launchApp({
      services: {
        openDatabase: () => drizzle(client, { logger: { logQuery } })
      }
    })
    await pressText('Garage')
    logQuery.mockClear()
    await pressText(/^Problems/)
    screen.unmount()
    return logQuery.mock.calls.length
  }

  it('opens with the same number of queries at any size', async () => {
    expect(await countOpeningQueries(500)).toBe(await countOpeningQueries(1))
  })
})
