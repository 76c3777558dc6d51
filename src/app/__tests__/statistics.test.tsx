import { act, screen } from '@testing-library/react-native'

import type { DataStore } from '@/data/client/data-store'
import { createMemorySettingsStorage } from '@/test/memory-storage'
import { offlineEntitlements, renderApp } from '@/test/render-app'
import {
  emitLayout,
  pressButton,
  pressText,
  selectMenuItem
} from '@/test/screen-actions'
import {
  insertTestAscent,
  insertTestProblem,
  insertTestWall
} from '@/test/store'

function insertSentProblem(store: DataStore) {
  insertTestWall(store)
  insertTestAscent(store, insertTestProblem(store), { date: '2026-06-03' })
}

async function openStatistics(
  seedDatabase: (store: DataStore) => unknown,
  settings: Record<string, string> = {},
  entitlements = offlineEntitlements
) {
  const settingsStorage = createMemorySettingsStorage({
    disclaimerAcknowledged: 'true',
    proUnlocked: 'true',
    ...settings
  })
  await renderApp({ seedDatabase, services: { settingsStorage, entitlements } })
  await pressButton(/Garage/)
  await selectMenuItem('Stats')
}

it('has an empty state for each chart', async () => {
  await openStatistics(insertTestWall)
  expect(screen.getByText('No problems to count')).toBeOnTheScreen()

  await pressText('Progress')

  expect(screen.getByText('No sends so far')).toBeOnTheScreen()
  expect(screen.getByText('No problems sent so far')).toBeOnTheScreen()
})

it('summarizes the heat map for screen readers', async () => {
  await openStatistics(insertSentProblem)

  await emitLayout(screen.getByTestId('wall-canvas'))

  expect(
    screen.getByLabelText(
      'Heat map. 5 of 81 holds are used, each by one problem.'
    )
  ).toBeOnTheScreen()
})

it('summarizes the weeks for screen readers', async () => {
  await openStatistics(insertSentProblem)

  await pressText('Progress')

  expect(
    screen.getByLabelText(/1 of 8 weeks\. Best: 1 in the week of 1 June 2026/)
  ).toBeOnTheScreen()
})

it("summarizes the pyramid in the user's grade scale", async () => {
  await openStatistics(insertSentProblem, { gradeScale: '"font"' })

  await pressText('Progress')

  expect(
    screen.getByLabelText('Grade pyramid, hardest first. 6B: 1 problem.')
  ).toBeOnTheScreen()
})

it('replaces the charts when Pro is revoked while they are open', async () => {
  const isPro = jest.fn().mockResolvedValue(true)
  const subscribe = jest.fn(offlineEntitlements.subscribe)
  await openStatistics(
    insertSentProblem,
    {},
    { ...offlineEntitlements, isPro, subscribe }
  )
  const [[notifyChange]] = subscribe.mock.calls

  isPro.mockResolvedValue(false)
  await act(async () => notifyChange())

  expect(screen.getByText('Stats are part of Pro')).toBeOnTheScreen()
  expect(screen.queryByText('Heat map')).toBeNull()
})
