import { fireEvent, screen, waitFor } from '@testing-library/react-native'

import { listWallSummaries } from '@/data/client/queries/walls'
import { MAX_BACKUP_BYTES } from '@/data/shared/limits'
import { helpTopics } from '@/lib/i18n/en/help-topics'
import type { Services } from '@/services/services'
import { createSeededDevice, exportBackup } from '@/test/backup'
import { offlineEntitlements, renderApp } from '@/test/render-app'
import { pressText } from '@/test/screen-actions'
import { insertTestWall } from '@/test/store'

type RenderOptions = Parameters<typeof renderApp>[0]

async function openSettings(options?: RenderOptions) {
  const services = await renderApp(options)
  await pressText('Settings')
  return services
}

async function openBackupScreen(options?: RenderOptions) {
  const services = await openSettings(options)
  await pressText('Backup')
  return services
}

async function pickFile(
  { fileSharing }: Services,
  file: Pick<Blob, 'size' | 'arrayBuffer'>
) {
  jest.mocked(fileSharing.pickFile).mockResolvedValue(file)
  await pressText('Restore from a backup')
}

/** The backup has the wall Garage and an unnamed draft. */
async function openRestoreView(options?: RenderOptions) {
  const zipBytes = await exportBackup(await createSeededDevice())
  const services = await openBackupScreen(options)
  await pickFile(services, new Blob([new Uint8Array(zipBytes)]))
  await screen.findByText(/^Backup of/)
  return services
}

describe('Settings', () => {
  it('stores the arm span in metres', async () => {
    const { settingsStorage } = await openSettings()

    fireEvent(await screen.findByLabelText('Arm span'), 'accessibilityAction', {
      nativeEvent: { actionName: 'increment' }
    })

    expect(settingsStorage.getString('armSpanM')).toBe('1.76')
  })

  it('opens the upsell for a free user', async () => {
    await openSettings()

    await pressText('Spraysmith Pro')

    expect(await screen.findByText('Buy Pro')).toBeOnTheScreen()
  })

  it('unlocks Pro when a purchase is restored', async () => {
    await openSettings({
      services: {
        entitlements: {
          ...offlineEntitlements,
          restore: async () => 'restored'
        }
      }
    })

    await pressText('Restore purchase')

    expect(await screen.findByText(/^Unlocked/)).toBeOnTheScreen()
  })

  it('says that restoring a purchase needs a connection', async () => {
    await openSettings()

    await pressText('Restore purchase')

    expect(await screen.findByText('Needs connection')).toBeOnTheScreen()
  })
})

describe('Help', () => {
  it('opens every topic from the index', async () => {
    await openSettings()
    await pressText('Help')

    for (const { title, intro } of Object.values(helpTopics)) {
      await pressText(title)
      expect(screen.getByText(intro)).toBeOnTheScreen()
      await pressText('All topics')
    }
  })
})

describe('Backup', () => {
  it('shares one dated zip file after a double tap', async () => {
    const { fileSharing } = await openBackupScreen({
      seedDatabase: insertTestWall
    })
    const button = await screen.findByText('Save a backup')

    fireEvent.press(button)
    fireEvent.press(button)

    await waitFor(() => expect(fileSharing.shareFile).toHaveBeenCalled())
    expect(jest.mocked(fileSharing.shareFile).mock.calls).toMatchObject([
      [{ name: expect.stringMatching(/^spraysmith-backup-2026-06-1\d\.zip$/) }]
    ])
  })

  it('rejects an oversized file without reading it', async () => {
    const arrayBuffer = jest.fn()

    await pickFile(await openBackupScreen(), {
      size: MAX_BACKUP_BYTES + 1,
      arrayBuffer
    })

    expect(await screen.findByText(/up to 100 MB/)).toBeOnTheScreen()
    expect(arrayBuffer).not.toHaveBeenCalled()
  })

  it('marks and deselects a wall that is already on the phone', async () => {
    const [wall] = (await createSeededDevice()).store.runQuery(
      listWallSummaries
    )

    await openRestoreView({
      seedDatabase: store => insertTestWall(store, wall)
    })

    expect(screen.getByRole('checkbox', { checked: false })).toHaveTextContent(
      /Garage.*Already on this phone/
    )
  })

  it('restores only the chosen walls', async () => {
    await openRestoreView()

    await pressText('Garage')
    await pressText('Restore 1 wall')

    expect(await screen.findByText(/Continue setup/)).toBeOnTheScreen()
    expect(screen.queryByText('Garage')).toBeNull()
  })

  it('can be retried after a failed restore', async () => {
    const { imageStorage } = await openRestoreView()
    jest.spyOn(imageStorage, 'storeJpeg').mockRejectedValueOnce(new Error())
    await pressText('Restore 2 walls')
    await screen.findByText(/Nothing was changed/)

    await pressText('Restore 2 walls')

    expect(await screen.findByText('2 walls restored')).toBeOnTheScreen()
  })
})
