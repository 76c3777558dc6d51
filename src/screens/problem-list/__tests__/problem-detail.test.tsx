import { screen } from '@testing-library/react-native'

import { EMPTY_FILTERS } from '@/data/shared/problem-list'
import {
  enterText,
  pressButton,
  pressText,
  selectMenuItem
} from '@/test/screen-actions'
import { insertTestAscent, insertTestProblem } from '@/test/store'

import {
  insertProblemWithDeletedHold,
  launchApp,
  openProblemList
} from './problem-screens-fixture'

// With real timers, a toast's animation would update React outside act().
jest.useFakeTimers()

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
