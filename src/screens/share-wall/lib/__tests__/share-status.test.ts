import { eq } from 'drizzle-orm'

import { listHolds } from '@/data/client/queries/holds'
import { findWall } from '@/data/client/queries/walls'
import { holds, walls } from '@/data/client/schema'
import { createSettingsStore } from '@/data/client/settings/settings-store'
import type { Wall } from '@/data/shared/wall'
import {
  createSharedWall,
  createTestApiClient,
  createTestImage,
  createUniqueEmail
} from '@/test/api-fixtures'
import { createMemorySettingsStorage } from '@/test/memory-storage'
import {
  createTestStore,
  insertTestProblem,
  insertTestWall
} from '@/test/store'

import { startFakeServer } from '../../../../../dev/server/fake-server'
import { fetchIssuedCode } from '../../../../../dev/server/issued-code'
import { fetchShareStatus, recordUpload } from '../share-status'

let server: Awaited<ReturnType<typeof startFakeServer>>
let context: Parameters<typeof fetchShareStatus>[0]
let shareCode: string

beforeAll(async () => {
  server = await startFakeServer()
})

afterAll(() => server.stop())

beforeEach(async () => {
  const api = createTestApiClient(server.url)
  const store = await createTestStore()
  const settings = createSettingsStore(createMemorySettingsStorage())
  context = { api, store, settings }
  await signInToNewAccount()

  const { imageW, imageH } = createSharedWall()
  const wall = insertTestWall(store, { imageW, imageH })
  shareCode = await api.uploadWall(
    { ...wall, holds: store.runQuery(listHolds, wall.id) },
    await createTestImage()
  )
  recordUpload(context, wall, shareCode)
})

async function signInToNewAccount() {
  const email = createUniqueEmail()
  await context.api.requestCode(email)
  await context.api.verifyCode(
    email,
    (await fetchIssuedCode(server.url, email))!
  )
}

function updateWall(values: Partial<Wall>) {
  context.store.runMutation(({ database }) =>
    database.update(walls).set(values).run()
  )
}

function fetchStatus() {
  return fetchShareStatus(context, 'wall-1')
}

it('reports a wall without a code as unshared', async () => {
  updateWall({ shareCode: null })

  expect(await fetchStatus()).toEqual({ kind: 'unshared' })
})

it('keeps a share current when only problems changed', async () => {
  insertTestProblem(context.store)

  expect(await fetchStatus()).toEqual({ kind: 'current', shareCode })
})

it.each([{ name: 'Shed' }, { angleDeg: 45 }, { imageUri: 'photos/new.jpg' }])(
  'reports a share as outdated after the change %j',
  async values => {
    updateWall(values)

    expect(await fetchStatus()).toEqual({ kind: 'outdated', shareCode })
  }
)

it('reports a share as outdated after a hold was rated again', async () => {
  context.store.runMutation(({ database }) =>
    database
      .update(holds)
      .set({ difficulty: 5 })
      .where(eq(holds.id, 'a1'))
      .run()
  )

  expect(await fetchStatus()).toEqual({ kind: 'outdated', shareCode })
})

it('returns no code for a share that another device stopped', async () => {
  await context.api.stopShare(shareCode)

  expect(await fetchStatus()).toEqual({ kind: 'stopped' })
})

it('clears the code of a deleted account from the wall', async () => {
  await context.api.deleteAccount()
  await signInToNewAccount()

  await fetchStatus()

  expect(context.store.runQuery(findWall, 'wall-1')?.shareCode).toBeNull()
})

it("distinguishes another account's live share from a stopped one", async () => {
  await signInToNewAccount()

  expect(await fetchStatus()).toEqual({ kind: 'otherAccount' })
})

it('keeps the stored code when it cannot be checked', async () => {
  await context.api.signOut()

  await expect(fetchStatus()).rejects.toMatchObject({ kind: 'unauthorized' })
  expect(context.store.runQuery(findWall, 'wall-1')?.shareCode).toBe(shareCode)
})
