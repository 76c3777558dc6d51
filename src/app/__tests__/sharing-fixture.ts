import type { Wall } from '@/data/shared/wall'
import type { ApiClient, Session } from '@/services/api/api-client'
import { ApiError } from '@/services/api/api-error'
import { createHoldGrid, createTestWall } from '@/test/factories'
import { createMemoryImageStorage } from '@/test/memory-storage'
import { renderApp } from '@/test/render-app'
import {
  enterText,
  pressButton,
  pressText,
  selectMenuItem
} from '@/test/screen-actions'
import { insertTestWall } from '@/test/store'

export const SHARE_CODE = '7KQMX4TD'
const SIGN_IN_CODE = '123456'
export const SESSION = { userId: 'user-1', email: 'ada@example.com' }

/** Returns a signed-in client whose account has one share. The phone presets have no fetch. */
function createApiStub() {
  const state = { session: SESSION as Session | null, isTokenRevoked: false }
  const share = {
    shareCode: SHARE_CODE,
    name: 'Shed',
    holdCount: 81,
    createdAt: 0
  }

  function createAuthenticatedMethod<Result>(getResult: () => Result) {
    return jest.fn(async (..._args: unknown[]) => {
      if (state.isTokenRevoked) state.session = null
      if (!state.session) throw new ApiError('unauthorized')
      return getResult()
    })
  }

  function deleteSession() {
    state.session = null
  }

  const api = {
    requestCode: jest.fn(async () => {}),
    verifyCode: async (_email, code) => {
      if (code !== SIGN_IN_CODE) throw new ApiError('invalidCode')
      Object.assign(state, { session: SESSION, isTokenRevoked: false })
      return SESSION
    },
    getSession: async () => state.session,
    signOut: async () => deleteSession(),
    deleteAccount: createAuthenticatedMethod(deleteSession),
    uploadWall: createAuthenticatedMethod(() => SHARE_CODE),
    downloadWall: createAuthenticatedMethod(() => ({
      ...createTestWall({ name: share.name }),
      holds: createHoldGrid()
    })),
    downloadImage: createAuthenticatedMethod(() => new Uint8Array([255, 216])),
    listShares: createAuthenticatedMethod(() => [share]),
    stopShare: createAuthenticatedMethod(() => {}),
    reportWall: createAuthenticatedMethod(() => {}),
    verifyPurchase: jest.fn()
  } satisfies ApiClient
  return { api, state }
}

interface LaunchOptions {
  wall?: Partial<Wall>
  isSignedIn?: boolean
}

export async function launchOnlineApp({
  wall,
  isSignedIn = true
}: LaunchOptions = {}) {
  const { api, state } = createApiStub()
  if (!isSignedIn) state.session = null
  const imageStorage = createMemoryImageStorage()
  const photo = await imageStorage.storePhoto('wall.jpg')
  const services = await renderApp({
    seedDatabase: store => insertTestWall(store, { ...photo, ...wall }),
    services: { api, imageStorage }
  })
  return { ...services, api, state }
}

export async function openShareScreen() {
  await pressButton(/Garage/)
  await selectMenuItem('Share')
}

export async function openSettingsRow(name: RegExp) {
  await pressText('Settings')
  await pressButton(name)
}

export async function submitEmail() {
  await enterText('Email', ' Ada@Example.com ')
  await pressButton('Send code')
}

export async function completeSignIn() {
  await submitEmail()
  await enterText('Sign-in code', SIGN_IN_CODE)
}
