import { fireEvent, render, screen } from '@testing-library/react-native'
import { drizzle } from 'drizzle-orm/sql-js'
import { openDatabaseSync } from 'expo-sqlite'

import { createProductionServices } from '@/services/production-services'
import { createExpoSqliteClient } from '@/test/expo-sqlite-client'
import { createMemoryImageStorage } from '@/test/memory-storage'
import { renderApp } from '@/test/render-app'
import {
  createSqlJsClient,
  createTestStore,
  insertTestWall
} from '@/test/store'

import { App } from '../app'

const DATABASE_ERROR_TITLE = "Couldn't open your walls"

function throwError(): never {
  throw new Error('injected failure')
}

async function createClientWithWall() {
  const client = await createSqlJsClient()
  insertTestWall(await createTestStore(client))
  return client
}

it('launches on the production services', async () => {
  process.env.EXPO_PUBLIC_API_URL = 'https://localhost'
  process.env.EXPO_PUBLIC_BUGSNAG_API_KEY = '0123456789abcdef0123456789abcdef'
  global.fetch = jest.fn()
  jest
    .mocked(openDatabaseSync)
    .mockReturnValue(createExpoSqliteClient(await createClientWithWall()))
  const services = createProductionServices()
  jest.spyOn(services.crashReporter, 'reportError')

  render(<App services={services} />)
  fireEvent.press(await screen.findByText('I understand'))
  fireEvent.press(await screen.findByText('Garage'))

  expect(await screen.findByText('New problem')).toBeOnTheScreen()
  expect(services.crashReporter.reportError).not.toHaveBeenCalled()
  expect(global.fetch).not.toHaveBeenCalled()
})

it('launches when an unused photo cannot be deleted', async () => {
  const imageStorage = createMemoryImageStorage()
  await imageStorage.storeJpeg(new Uint8Array())

  await renderApp({
    services: { imageStorage: { ...imageStorage, deleteImage: throwError } }
  })

  expect(await screen.findByText('No wall yet')).toBeOnTheScreen()
})

describe('a database failure', () => {
  it('can be retried from the error screen', async () => {
    const database = drizzle(await createClientWithWall())
    const openDatabase = jest
      .fn(() => database)
      .mockImplementationOnce(throwError)
    await renderApp({ services: { openDatabase } })
    await screen.findByText(DATABASE_ERROR_TITLE)

    fireEvent.press(screen.getByText('Try again'))

    expect(await screen.findByText('Garage')).toBeOnTheScreen()
  })

  it('leaves the data as it was when a migration fails', async () => {
    const client = await createSqlJsClient()
    client.run("create table walls as select 'Garage' as name")

    await renderApp({ services: { openDatabase: () => drizzle(client) } })

    await screen.findByText(DATABASE_ERROR_TITLE)
    expect(client.exec('select * from walls')[0].values).toEqual([['Garage']])
  })
})

describe('a rendering error', () => {
  async function renderFailingApp() {
    // React logs every error that a boundary catches.
    const consoleSpy = jest.spyOn(console, 'error').mockImplementation()
    const resolveUri = jest.fn<string | null, []>(throwError)
    const { crashReporter } = await renderApp({
      seedDatabase: insertTestWall,
      services: { imageStorage: { ...createMemoryImageStorage(), resolveUri } }
    })
    await screen.findByText('Something went wrong')
    consoleSpy.mockRestore()
    return { crashReporter, resolveUri }
  }

  it('is reported', async () => {
    const { crashReporter } = await renderFailingApp()

    expect(crashReporter.reportError).toHaveBeenCalledWith(
      new Error('injected failure')
    )
  })

  it('offers a way back to the walls', async () => {
    const { resolveUri } = await renderFailingApp()
    resolveUri.mockReturnValue(null)

    fireEvent.press(screen.getByText('Back to your walls'))

    expect(await screen.findByText('Garage')).toBeOnTheScreen()
  })
})
