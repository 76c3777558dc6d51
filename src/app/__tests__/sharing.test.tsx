import { act, fireEvent, screen, waitFor } from '@testing-library/react-native'
import { once } from 'node:events'
import { Linking } from 'react-native'

import { findWall, listWallSummaries } from '@/data/client/queries/walls'
import { ApiError } from '@/services/api/api-error'
import { enterText, pressButton, pressText } from '@/test/screen-actions'

import {
  completeSignIn,
  launchOnlineApp,
  openSettingsRow,
  openShareScreen,
  SESSION,
  SHARE_CODE,
  submitEmail
} from './sharing-fixture'

const FORMATTED_CODE = '7KQM-X4TD'
const SHARED_WALL = { shareCode: SHARE_CODE }

async function expectText(text: string | RegExp) {
  expect(
    await screen.findByText(text, {}, { timeout: 10_000 })
  ).toBeOnTheScreen()
}

describe('sign-in', () => {
  async function openCodeStep() {
    const app = await launchOnlineApp({ isSignedIn: false })
    await openSettingsRow(/^Sign in/)
    await submitEmail()
    return app
  }

  it('stores the userId setting after a code is pasted with a space', async () => {
    const { settingsStorage } = await openCodeStep()

    await enterText('Sign-in code', '123 456')

    await expectText(SESSION.email)
    expect(settingsStorage.getString('userId')).toBe('"user-1"')
  })

  it('shows an incorrect code as an inline error', async () => {
    await openCodeStep()

    await enterText('Sign-in code', '000000')

    await expectText('That code is wrong or has expired')
  })

  it('resends the code to the normalized email', async () => {
    const { api } = await openCodeStep()

    await pressButton('Resend code')

    expect(api.requestCode).toHaveBeenNthCalledWith(
      2,
      SESSION.email,
      expect.anything()
    )
  })
})

describe('Share', () => {
  it('passes the code and its link to the share sheet', async () => {
    const { fileSharing } = await launchOnlineApp()
    jest.mocked(fileSharing.shareText).mockResolvedValue()
    await openShareScreen()
    await pressButton('Share wall')

    await pressButton('Send')

    expect(fileSharing.shareText).toHaveBeenCalledWith(
      expect.stringContaining(`spraysmith://import/${FORMATTED_CODE}`)
    )
  })

  it('resumes an upload after a 401 and sign-in', async () => {
    const { state } = await launchOnlineApp()
    await openShareScreen()
    await expectText('Share wall')
    state.isTokenRevoked = true

    await pressButton('Share wall')
    await completeSignIn()

    await expectText(FORMATTED_CODE)
  })

  it('opens sign-in when the status check gets a 401', async () => {
    const { state } = await launchOnlineApp({ wall: SHARED_WALL })
    state.isTokenRevoked = true

    await openShareScreen()
    await completeSignIn()

    await expectText(FORMATTED_CODE)
  })

  it('uploads once for a double tap', async () => {
    const { api } = await launchOnlineApp()
    await openShareScreen()
    const button = await screen.findByText('Share wall')

    await act(async () => {
      fireEvent.press(button)
      fireEvent.press(button)
    })

    expect(api.uploadWall).toHaveBeenCalledTimes(1)
  })

  it('retries an upload after one server error', async () => {
    const { api } = await launchOnlineApp()
    api.uploadWall.mockRejectedValueOnce(new ApiError('server'))
    await openShareScreen()

    await pressButton('Share wall')

    await expectText(FORMATTED_CODE)
  })

  it('leaves the wall unshared after one timeout', async () => {
    const { api, openDatabase } = await launchOnlineApp()
    api.uploadWall.mockRejectedValueOnce(new ApiError('timeout'))
    await openShareScreen()

    await pressButton('Share wall')

    await expectText('Needs connection')
    expect(findWall(openDatabase(), 'wall-1')?.shareCode).toBeNull()
  })

  it('offers to share again after an upload is cancelled', async () => {
    const { api } = await launchOnlineApp()
    api.uploadWall.mockImplementation(async (_wall, _image, signal) => {
      await once(signal as AbortSignal, 'abort')
      throw new ApiError('cancelled')
    })
    await openShareScreen()
    await pressButton('Share wall')

    await pressButton('Cancel')

    await expectText('Share wall')
    expect(screen.queryByText('Something went wrong')).toBeNull()
  })

  it('clears a quota error when the user goes to stop a share', async () => {
    const { api } = await launchOnlineApp()
    api.uploadWall.mockRejectedValueOnce(new ApiError('quotaExceeded'))
    await openShareScreen()
    await pressButton('Share wall')
    await expectText('You have 20 shared walls')

    await pressButton('Manage shared walls')

    expect(
      screen.queryByText('You have 20 shared walls', {
        includeHiddenElements: true
      })
    ).toBeNull()
  })

  it('shows no code while it cannot be checked', async () => {
    await launchOnlineApp({ wall: SHARED_WALL, isSignedIn: false })

    await openShareScreen()

    await expectText('This wall was shared before')
    expect(screen.queryByText(FORMATTED_CODE)).toBeNull()
  })

  it('offers to share again after the share is stopped', async () => {
    const { api } = await launchOnlineApp({ wall: SHARED_WALL })
    await openShareScreen()

    await pressButton('Stop sharing')
    await pressButton('Stop sharing')

    await expectText('Share wall')
    expect(api.stopShare).toHaveBeenCalledWith(SHARE_CODE)
  })

  it('asks for a new image when the photo is missing', async () => {
    await launchOnlineApp({ wall: { imageUri: 'photos/missing.jpg' } })

    await openShareScreen()

    await expectText('A wall needs its photo to be shared.')
  })
})

describe('Import', () => {
  function openShareLink() {
    jest
      .mocked(Linking.getInitialURL)
      .mockResolvedValueOnce(`spraysmith://import/${FORMATTED_CODE}`)
    return launchOnlineApp()
  }

  it('fills in the code of a link', async () => {
    await openShareLink()

    expect(await screen.findByDisplayValue(FORMATTED_CODE)).toBeOnTheScreen()
  })

  it('shows "Code not found" for an unknown code', async () => {
    const { api } = await openShareLink()
    api.downloadWall.mockRejectedValue(new ApiError('notFound'))

    await pressButton('Find wall')

    await expectText('Code not found')
  })

  it('previews the wall without adding it', async () => {
    const { openDatabase } = await openShareLink()

    await pressButton('Find wall')

    await expectText('Shed')
    expect(listWallSummaries(openDatabase())).toHaveLength(1)
  })

  it('keeps a failed report for a second attempt', async () => {
    const { api } = await openShareLink()
    api.reportWall.mockRejectedValueOnce(new ApiError('offline'))
    await pressButton('Find wall')
    await pressButton('Report this wall')
    await pressText('Something else')
    await enterText('Details (optional)', 'This is my garage')
    await pressButton('Send report')
    await expectText('Report not sent')

    await pressButton('Report this wall')
    await pressButton('Send report')

    await expectText('Report sent')
    expect(api.reportWall.mock.lastCall?.[1]).toEqual({
      reason: 'other',
      note: 'This is my garage'
    })
  })
})

describe('Account', () => {
  async function openAccountScreen() {
    const app = await launchOnlineApp({ wall: SHARED_WALL })
    await openSettingsRow(/ada@example\.com/)
    await expectText(new RegExp(FORMATTED_CODE))
    return app
  }

  it('clears the userId setting on sign-out', async () => {
    const { settingsStorage } = await openAccountScreen()

    await pressButton('Sign out')

    await waitFor(() =>
      expect(settingsStorage.getString('userId')).toBe('null')
    )
  })

  it("keeps a deleted account's wall, without its code", async () => {
    const { openDatabase } = await openAccountScreen()

    await pressButton('Delete account')
    await pressButton('Delete account')

    await expectText('Account deleted')
    expect(findWall(openDatabase(), 'wall-1')?.shareCode).toBeNull()
  })

  it('does not repeat a deletion after a 401 and sign-in', async () => {
    const { api, state } = await openAccountScreen()
    state.isTokenRevoked = true

    await pressButton('Delete account')
    await pressButton('Delete account')
    await completeSignIn()

    await expectText(new RegExp(FORMATTED_CODE))
    expect(api.deleteAccount).not.toHaveBeenCalled()
  })
})
