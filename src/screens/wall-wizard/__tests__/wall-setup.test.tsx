import { fireEvent, screen } from '@testing-library/react-native'

import { FULL_IMAGE_RECT, type Wall } from '@/data/shared/wall'
import type { PhotoPickResult } from '@/services/photo-picker'
import type { Services } from '@/services/services'
import { createHoldGrid } from '@/test/factories'
import {
  createMemoryImageStorage,
  createMemorySettingsStorage
} from '@/test/memory-storage'
import { renderApp } from '@/test/render-app'
import {
  enterText,
  pressButton,
  pressText,
  selectMenuItem
} from '@/test/screen-actions'
import { insertTestWall } from '@/test/store'

const PICKED: PhotoPickResult = { status: 'picked', uri: 'file:///wall.jpg' }

async function pickPhoto(
  result: PhotoPickResult,
  services: Partial<Services> = {}
) {
  const photoPicker = {
    pickPhoto: async () => result,
    openSettings: jest.fn(async () => {})
  }
  const appServices = await renderApp({
    services: { photoPicker, ...services }
  })
  await pressButton('Add wall')
  await pressButton('Next')
  await pressButton('Choose photo')
  return appServices
}

async function renderDraft(
  overrides: Partial<Wall>,
  holdCount = 0,
  services: Partial<Services> = {}
) {
  const imageStorage = createMemoryImageStorage()
  const photo = await imageStorage.storePhoto('file:///wall.jpg')
  const sourcePhoto = { ...photo, crop: FULL_IMAGE_RECT }
  const holds = createHoldGrid().slice(0, holdCount)
  return renderApp({
    services: { imageStorage, ...services },
    seedDatabase: store =>
      insertTestWall(
        store,
        { ...photo, sourcePhoto, status: 'draft', ...overrides },
        holds
      )
  })
}

describe('photo step', () => {
  it('opens the corners after a photo is chosen', async () => {
    await pickPhoto(PICKED)

    expect(
      await screen.findByText("Drag the rings to your wall's corners")
    ).toBeOnTheScreen()
  })

  it('creates no draft when the picker is cancelled', async () => {
    await pickPhoto({ status: 'cancelled' })

    expect(screen.getByLabelText('Choose photo')).toBeEnabled()
    expect(
      screen.getByText('No wall yet', { includeHiddenElements: true })
    ).toBeOnTheScreen()
  })

  it('links to the system settings when photo access is denied', async () => {
    const { photoPicker } = await pickPhoto({ status: 'denied' })

    await pressButton('Open settings')

    expect(photoPicker.openSettings).toHaveBeenCalledTimes(1)
  })

  it('explains a file that is not an image', async () => {
    const imageStorage = {
      ...createMemoryImageStorage(),
      storePhoto: () => Promise.reject(new Error('Loading bitmap failed'))
    }
    await pickPhoto(PICKED, { imageStorage })

    expect(await screen.findByText("Couldn't use that file")).toBeOnTheScreen()
  })
})

describe('attributes step', () => {
  const NEW_DRAFT = { wizardStep: 'attributes', name: '', imageW: 500 } as const

  it('fills in the width from the height and the photo', async () => {
    await renderDraft(NEW_DRAFT)
    await pressButton('Continue setup')

    await enterText('Height (m)', '3,2')

    expect(await screen.findByLabelText('Width (m)')).toHaveDisplayValue('1.6')
  })

  it('keeps a typed width when the height changes', async () => {
    await renderDraft(NEW_DRAFT)
    await pressButton('Continue setup')

    await enterText('Width (m)', '2.4')
    await enterText('Height (m)', '3')

    expect(await screen.findByLabelText('Width (m)')).toHaveDisplayValue('2.4')
  })

  it('requires an angle instead of assuming one', async () => {
    await renderDraft(NEW_DRAFT)
    await pressButton('Continue setup')
    await enterText('Name', 'Garage')
    await enterText('Height (m)', '3')

    await pressButton('Next')

    expect(
      await screen.findByText('Enter a whole number from 0 to 70')
    ).toBeOnTheScreen()
  })

  it("shows a reset wall's height, in feet for imperial units", async () => {
    const settingsStorage = createMemorySettingsStorage({
      disclaimerAcknowledged: 'true',
      units: '"imperial"'
    })
    await renderDraft({ wizardStep: 'attributes' }, 0, { settingsStorage })

    await pressButton('Continue setup')

    expect(await screen.findByLabelText('Height (ft)')).toHaveDisplayValue(
      '9.8'
    )
  })
})

it('finishes a draft with 8 holds on Wall home', async () => {
  await renderDraft({ wizardStep: 'holds' }, 8)
  await pressButton('Continue setup')

  await pressButton('Finish')

  expect(await screen.findByText('8 holds · 0 problems')).toBeOnTheScreen()
})

it('deletes the photo of a discarded draft', async () => {
  const { imageStorage } = await renderDraft({ wizardStep: 'crop' })

  await pressButton('Discard draft')
  await pressButton('Discard')

  expect(await screen.findByText('No wall yet')).toBeOnTheScreen()
  expect(imageStorage.listImages()).toEqual([])
})

describe('wall management', () => {
  beforeEach(async () => {
    await renderApp({ seedDatabase: insertTestWall })
    await pressText('Garage')
  })

  it('shows that a deletion is running before the wall is deleted', async () => {
    await selectMenuItem('Delete wall')

    fireEvent.press(await screen.findByRole('button', { name: 'Delete wall' }))

    expect(screen.getByRole('button', { name: 'Deleting…' })).toBeBusy()
    expect(await screen.findByText('No wall yet')).toBeOnTheScreen()
  })

  it('opens Backup from the delete confirmation', async () => {
    await selectMenuItem('Delete wall')

    await pressButton('Back up first')

    expect(await screen.findByLabelText('Save a backup')).toBeEnabled()
  })
})
