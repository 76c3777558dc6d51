import { screen, waitFor } from '@testing-library/react-native'
import { eq } from 'drizzle-orm'
import { drizzle } from 'drizzle-orm/sql-js'

import type { DataStore } from '@/data/client/data-store'
import { countProblems } from '@/data/client/queries/problems'
import { holds } from '@/data/client/schema'
import { EMPTY_FILTERS } from '@/data/shared/problem-list'
import { createApiClient, type Session } from '@/services/api/api-client'
import { createProblemHolds } from '@/test/factories'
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
import {
  createSqlJsClient,
  createTestStore,
  insertTestAscent,
  insertTestProblem
} from '@/test/store'

import {
  insertProblems,
  launchApp,
  listProblemNames,
  openProblemList
} from './problem-screens-fixture'

// With real timers, a toast's animation would update React outside act().
jest.useFakeTimers()

function insertProblemWithDeletedHold(store: DataStore) {
  insertTestProblem(store, {
    name: 'Broken',
    holds: createProblemHolds({ start: ['a1'], end: ['a9'] })
  })
  store.runMutation(({ database }) =>
    database.update(holds).set({ deletedAt: 1 }).where(eq(holds.id, 'a1')).run()
  )
}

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

describe('detail', () => {
  const DISCARD_TAG_TITLE = 'Discard this tag name?'

  async function openTagSheet() {
    await openProblemList({ settings: { proUnlocked: 'true' } })
    await pressText('Slab')
    await selectMenuItem('Tags')
  }

  it("moves to the next problem in the list's order and filters", async () => {
    const filters = { ...EMPTY_FILTERS, status: 'notLogged' }
    await openProblemList({
      settings: {
        sortMode: '"grade"',
        'wall.wall-1.filters': JSON.stringify(filters)
      }
    })
    await pressText('Arête')

    await pressButton('Next problem')

    expect(screen.getByText('V10')).toBeOnTheScreen()
  })

  it('has no previous problem at the top of the list', async () => {
    await openProblemList()

    await pressText('Slab')

    expect(screen.getByLabelText('Previous problem')).toBeDisabled()
  })

  it('asks before it discards a typed tag name', async () => {
    await openTagSheet()
    await enterText('New tag', 'Crimpy')

    await pressButton('Close')

    expect(screen.getByText(DISCARD_TAG_TITLE)).toBeOnTheScreen()
  })

  it('does not ask about a tag name that was added', async () => {
    await openTagSheet()
    await enterText('New tag', 'Crimpy')
    await pressButton('Add tag')

    await pressButton('Close')

    expect(screen.queryByText(DISCARD_TAG_TITLE)).toBeNull()
  })

  it('keeps a typed tag name while tags are being renamed', async () => {
    await openTagSheet()
    await enterText('New tag', 'Crimpy')
    await pressButton('Add tag')
    await enterText('New tag', 'Dyno')

    await pressButton('Rename or delete tags')
    await pressButton('Back to choosing tags')

    expect(screen.getByLabelText('New tag')).toHaveDisplayValue('Dyno')
  })

  it('explains the foot rule in the legend', async () => {
    await openProblemList()

    await pressText('Slab')

    expect(screen.getByText('Campus it: hands only.')).toBeOnTheScreen()
  })

  it('warns about a deleted hold', async () => {
    await openProblemList({ seedDatabase: insertProblemWithDeletedHold })

    await pressText('Broken')

    expect(screen.getByText(/^A hold was taken off the wall/)).toBeOnTheScreen()
  })

  it('edits an ascent', async () => {
    await openProblemList()
    await pressText('Roof')
    await pressText('Flash')

    await pressButton('Increase Attempts')
    await pressText('Save ascent')

    expect(screen.getByText('Sent · 2 attempts')).toBeOnTheScreen()
  })

  it('deletes an ascent after a confirmation', async () => {
    await openProblemList()
    await pressText('Roof')
    await pressText('Flash')

    await pressText('Delete ascent')
    await pressText('Delete')

    expect(screen.getByText('No ascents yet')).toBeOnTheScreen()
  })

  it('logs one ascent for a double tap', async () => {
    await openProblemList()
    await pressText('Slab')
    await pressText('Log ascent')

    await pressText('Save ascent')
    await pressText('Save ascent')

    expect(screen.getAllByText(/^Flash$|^Sent · /)).toHaveLength(1)
  })

  it('shows an error beside invalid attempts', async () => {
    await openProblemList()
    await pressText('Slab')
    await pressText('Log ascent')

    await enterText('Attempts', '0')
    await pressText('Save ascent')

    expect(
      screen.getByText('Enter a whole number from 1 to 999')
    ).toBeOnTheScreen()
  })
})

describe('logbook', () => {
  it('summarises each day', async () => {
    await launchApp()

    await pressText('Logbook')

    expect(screen.getByText('1 send · Hardest V4')).toBeOnTheScreen()
  })

  it('truncates a note to two lines', async () => {
    const note = 'Left heel. '.repeat(40).trim()
    await launchApp({
      seedDatabase: store =>
        insertTestAscent(store, insertTestProblem(store), { note })
    })

    await pressText('Logbook')

    expect(screen.getByText(note)).toHaveProp('numberOfLines', 2)
  })

  it('opens the problem of a row', async () => {
    await launchApp()
    await pressText('Logbook')

    await pressText('Roof')

    expect(screen.getByText('3 moves · Manual')).toBeOnTheScreen()
  })
})
