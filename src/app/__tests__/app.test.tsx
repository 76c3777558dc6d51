import { fireEvent, screen } from '@testing-library/react-native'

import { createMemorySettingsStorage } from '@/test/memory-storage'
import { renderApp } from '@/test/render-app'
import { insertTestWall } from '@/test/store'

it('shows the empty wall list after the disclaimer is acknowledged', async () => {
  await renderApp({
    services: { settingsStorage: createMemorySettingsStorage() }
  })

  fireEvent.press(await screen.findByText('I understand'))

  expect(await screen.findByText('No wall yet')).toBeOnTheScreen()
})

it('opens the wall home from a wall card', async () => {
  await renderApp({ seedDatabase: insertTestWall })

  fireEvent.press(await screen.findByText('Garage'))

  expect(await screen.findByText('New problem')).toBeOnTheScreen()
})
