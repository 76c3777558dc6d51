import { fireEvent, screen } from '@testing-library/react-native'
import { eq } from 'drizzle-orm'
import { drizzle } from 'drizzle-orm/sql-js'

import type { DataStore } from '@/data/client/data-store'
import { holds } from '@/data/client/schema'
import { EMPTY_FILTERS } from '@/data/shared/problem-list'
import { createProblemHolds } from '@/test/factories'
import { insertLargeDataset } from '@/test/large-dataset'
import { createMemoryImageStorage } from '@/test/memory-storage'
import {
  createSqlJsClient,
  createTestStore,
  insertTestProblem
} from '@/test/store'

import {
  insertProblems,
  launchApp,
  listProblemNames,
  openProblemList,
  pressLabel,
  pressText
} from './problem-screens'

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

    await pressLabel('Reverse order')

    expect(settingsStorage.getString('sortMode')).toBe('"newest"')
    expect(settingsStorage.getString('sortDirection')).toBe('"ascending"')
  })
})

describe('list', () => {
  it('searches as the user types', async () => {
    await openProblemList()

    fireEvent.changeText(screen.getByLabelText('Search problems'), ' ARETE')

    expect(listProblemNames()).toEqual(['Arête'])
    expect(screen.getByText('1 of 3')).toBeOnTheScreen()
  })

  it('offers to show all problems when nothing matches', async () => {
    await openProblemList()
    fireEvent.changeText(screen.getByLabelText('Search problems'), 'dyno')

    await pressText('Show all problems')

    expect(listProblemNames()).toHaveLength(3)
  })

  it('removes one stored filter through its chip', async () => {
    const filters = { ...EMPTY_FILTERS, source: 'manual', gradeRange: [2, 5] }
    await openProblemList({
      settings: { 'wall.wall-1.filters': JSON.stringify(filters) }
    })

    await pressLabel('Remove filter: V2–V5')

    expect(listProblemNames().sort()).toEqual(['Roof', 'Slab'])
  })

  it('ignores a stored Pro filter without Pro', async () => {
    const filters = { ...EMPTY_FILTERS, footRule: 'none' }

    await openProblemList({
      settings: { 'wall.wall-1.filters': JSON.stringify(filters) }
    })

    expect(listProblemNames()).toHaveLength(3)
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
  it("moves to the next problem in the list's order and filters", async () => {
    const filters = { ...EMPTY_FILTERS, status: 'notLogged' }
    await openProblemList({
      settings: {
        sortMode: '"grade"',
        'wall.wall-1.filters': JSON.stringify(filters)
      }
    })
    await pressText('Arête')

    await pressLabel('Next problem')

    expect(screen.getByText('V10')).toBeOnTheScreen()
  })

  it('has no previous problem at the top of the list', async () => {
    await openProblemList()

    await pressText('Slab')

    expect(screen.getByLabelText('Previous problem')).toBeDisabled()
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

    await pressLabel('Increase Attempts')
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

    fireEvent.changeText(screen.getByLabelText('Attempts'), '0')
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

  it('opens the problem of a row', async () => {
    await launchApp()
    await pressText('Logbook')

    await pressText('Roof')

    expect(screen.getByText('3 moves · Manual')).toBeOnTheScreen()
  })
})
