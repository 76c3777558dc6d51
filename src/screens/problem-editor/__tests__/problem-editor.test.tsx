import { act, fireEvent, screen } from '@testing-library/react-native'

import type { DataStore } from '@/data/client/data-store'
import { listProblemDrafts } from '@/data/client/queries/problem-drafts'
import { listProblems } from '@/data/client/queries/problems'
import type { Services } from '@/services/services'
import { createHoldGrid, createTestProblemValues } from '@/test/factories'
import { renderApp } from '@/test/render-app'
import { pressButton, pressText, selectMenuItem } from '@/test/screen-actions'
import {
  insertTestAscent,
  insertTestProblem,
  insertTestWall
} from '@/test/store'
import { createSyntheticHolds } from '@/test/synthetic-wall'

async function openGenerateScreen(services: Partial<Services> = {}) {
  const appServices = await renderApp({
    seedDatabase: store => insertTestWall(store, {}, createSyntheticHolds(200)),
    services: {
      scheduler: { sliceDurationMs: Infinity, waitForNextSlice: jest.fn() },
      ...services
    }
  })
  await pressButton(/Garage/)
  await pressButton('Generate')
  return appServices
}

async function openGeneratedProblem() {
  const services = await openGenerateScreen()
  await pressButton('Generate')
  return services.openDatabase()
}

async function openSavedProblem(seedDatabase: (store: DataStore) => void) {
  const services = await renderApp({ seedDatabase })
  for (const name of [/Garage/, 'Problems', /Crimp Line/, 'Edit'])
    await pressButton(name)
  return services.openDatabase()
}

function openLoggedProblem() {
  return openSavedProblem(store => {
    insertTestWall(store)
    insertTestAscent(store, insertTestProblem(store))
  })
}

it('starts one generation for a double tap', async () => {
  const { crashReporter } = await openGenerateScreen()
  const button = screen.getByRole('button', { name: 'Generate' })

  await act(async () => fireEvent.press(button))
  await act(async () => fireEvent.press(button))

  expect(jest.mocked(crashReporter.addBreadcrumb).mock.calls).toEqual([
    ['generation started']
  ])
})

it('cancels a generation when the user leaves the screen', async () => {
  const resumeCallbacks: (() => void)[] = []
  const waitForNextSlice = () =>
    new Promise<void>(resolve => resumeCallbacks.push(resolve))
  const { crashReporter } = await openGenerateScreen({
    scheduler: { sliceDurationMs: 0, waitForNextSlice }
  })
  await pressButton('Generate')

  await pressButton('Help')
  await act(async () => resumeCallbacks.forEach(resume => resume()))

  expect(crashReporter.addBreadcrumb).toHaveBeenLastCalledWith(
    'generation cancelled'
  )
})

it('saves once for a double tap', async () => {
  const database = await openGeneratedProblem()
  const button = screen.getByRole('button', { name: 'Save, new problem' })

  await act(async () => {
    fireEvent.press(button)
    fireEvent.press(button)
  })

  expect(listProblems(database, 'wall-1')).toHaveLength(1)
})

it('records the inputs and the seed of a generated problem', async () => {
  const database = await openGeneratedProblem()

  await pressButton('Save, new problem')

  expect(listProblems(database, 'wall-1')[0].genParams).toEqual({
    grade: 4,
    length: 'medium',
    armSpanM: 1.75,
    wallGradeOffset: 0,
    seed: expect.any(Number)
  })
})

it('deletes the draft when the problem is saved', async () => {
  const database = await openGeneratedProblem()

  await pressButton('Save, new problem')

  expect(listProblemDrafts(database, 'wall-1')).toEqual([])
})

it('keeps a saved problem when its regenerated successor is saved', async () => {
  const database = await openGeneratedProblem()
  await pressButton('Save, new problem')

  await pressButton('Regenerate')
  await pressButton('Save, new problem')

  expect(listProblems(database, 'wall-1')).toHaveLength(2)
})

it('saves a new problem before logging an ascent', async () => {
  const database = await openGeneratedProblem()

  await pressButton('Log ascent')

  expect(listProblems(database, 'wall-1')).toHaveLength(1)
})

it('sets a role from the list of holds', async () => {
  await renderApp({ seedDatabase: insertTestWall })
  await pressButton(/Garage/)
  await pressButton('New problem')
  await selectMenuItem('Holds as a list')

  await pressText('0.3 m up, 0.3 m from the left')

  expect(screen.getByText('Start 1')).toBeOnTheScreen()
})

it('disables Easier for a problem without holds', async () => {
  await renderApp({ seedDatabase: insertTestWall })
  await pressButton(/Garage/)

  await pressButton('New problem')

  expect(screen.getByRole('button', { name: 'Easier' })).toBeDisabled()
})

it('says so when no replacement makes the problem easier', async () => {
  await openSavedProblem(store => {
    const problemHoldIds = createTestProblemValues().holds.map(
      hold => hold.holdId
    )
    insertTestWall(
      store,
      {},
      createHoldGrid().filter(hold => problemHoldIds.includes(hold.id))
    )
    insertTestProblem(store)
  })

  await pressButton('Easier')

  expect(screen.getByText('No nearby holds make it easier')).toBeOnTheScreen()
})

it('does not write an unchanged problem', async () => {
  const database = await openLoggedProblem()
  const savedProblems = listProblems(database, 'wall-1')

  await pressButton('Saved')

  expect(listProblems(database, 'wall-1')).toEqual(savedProblems)
})

it('opens a generated problem when the settings storage is full', async () => {
  const { settingsStorage } = await openGenerateScreen()
  jest.spyOn(settingsStorage, 'set').mockImplementation(() => {
    throw new Error('settingsStorage is full')
  })

  await pressButton('Generate')

  expect(
    screen.getByRole('button', { name: 'Save, new problem' })
  ).toBeOnTheScreen()
})

it('saves changed holds of a logged problem as a copy', async () => {
  const database = await openLoggedProblem()
  const [original] = listProblems(database, 'wall-1')
  await pressButton('Harder')

  await pressButton('Save as copy')

  expect(listProblems(database, 'wall-1')).toEqual([
    original,
    expect.objectContaining({ name: 'Crimp Line (2)' })
  ])
})
