import { listHolds } from '@/data/client/queries/holds'
import { countProblems } from '@/data/client/queries/problems'
import { listWallSummaries } from '@/data/client/queries/walls'
import { type ApiServer, shareWall, signIn } from '@/test/api-fixtures'
import { startFakeTestServer, startTestServer } from '@/test/api-server'

import {
  completeSignIn,
  connectToServer,
  submitEmail
} from './support/api-driver'
import { AppDriver } from './support/app-driver'
import { findExampleHold, insertExampleWall } from './support/example-wall'
import { test as appTest, expect } from './support/fixtures'
import { DATABASE_PATH, FILE_CACHE_NAME } from '../dev/browser/storage-keys'

const SHARE_CODE_PATTERN = /^[A-Z\d]{4}-[A-Z\d]{4}$/

const test = appTest.extend<{ realServer: ApiServer; fakeServer: ApiServer }>({
  realServer: async ({ app }, provideFixture) => {
    const server = await startTestServer()
    await connectToServer(app, server.url)
    await provideFixture(server)
    await server.stop()
  },
  fakeServer: async ({ app }, provideFixture) => {
    const server = await startFakeTestServer()
    await connectToServer(app, server.url)
    await provideFixture(server)
    await server.stop()
  }
})

test.use({ permissions: ['clipboard-read', 'clipboard-write'] })

/** Returns the holds of the device's only wall. */
async function readHolds(app: AppDriver) {
  const store = await app.readDatabase()
  const [wall] = store.runQuery(listWallSummaries)
  return store.runQuery(listHolds, wall.id)
}

test('acceptance check 9: offline, a problem saves and Share needs a connection', async ({
  app,
  context
}) => {
  await app.launchApp({ seedDatabase: insertExampleWall })
  await app.openWall()
  await context.setOffline(true)

  await app.tapButton('New problem')
  await app.canvas.tapPoint(findExampleHold(0.5, 0.7))
  await app.canvas.tapPoint(findExampleHold(0.5, 0.4), 4)
  await app.tapButton('Save, new problem')
  await expect(app.getButton('Saved')).toBeVisible()
  await app.navigateBack()
  await app.selectMenuItem('Share')

  await expect(app.getText('Needs connection')).toBeVisible()
  expect((await app.readDatabase()).runQuery(countProblems, 'wall-1')).toBe(1)
})

test('acceptance check 12: a second device imports a shared wall with the same holds', async ({
  app,
  browser,
  realServer
}) => {
  await app.launchApp({ seedDatabase: insertExampleWall })
  await app.openWall()
  await app.selectMenuItem('Share')
  await app.tapButton('Sign in to share')
  await completeSignIn(app, realServer)
  const shareCode = await app.getText(SHARE_CODE_PATTERN).innerText()

  const secondContext = await browser.newContext()
  const secondApp = new AppDriver(await secondContext.newPage())
  await connectToServer(secondApp, realServer.url)
  await secondApp.launchApp()
  await secondApp.tapButton('Import shared wall')
  await secondApp.page.getByLabel('Share code').fill(shareCode.toLowerCase())
  await secondApp.tapButton('Find wall')
  await completeSignIn(secondApp, realServer)
  await secondApp.tapButton('Import wall')
  await expect(secondApp.getButton('Generate')).toBeVisible()

  const expectedHolds = (await readHolds(app)).map(hold => ({
    ...hold,
    id: expect.not.stringMatching(`^${hold.id}$`)
  }))
  expect(await readHolds(secondApp)).toEqual(expectedHolds)
  await secondContext.close()
})

test("the dev entry's code can be pasted to sign in", async ({
  app,
  fakeServer
}) => {
  await app.launchApp()
  await app.openTab('Settings')
  await app.tapButton(/^Sign in/)
  await submitEmail(app, 'ada@example.com')

  await app.tapButton(new RegExp(await fakeServer.readCode('ada@example.com')))
  await app.tapButton('Paste code')

  await expect(app.getButton(/ada@example\.com/)).toBeVisible()
})

test('an import whose write fails leaves no wall and no photo', async ({
  app,
  page,
  fakeServer
}) => {
  const { token } = await signIn(fakeServer)
  const shareCode = await shareWall(fakeServer, token)
  await app.launchApp()
  await app.tapButton('Import shared wall')
  await page.getByLabel('Share code').fill(shareCode)
  await app.tapButton('Find wall')
  await completeSignIn(app, fakeServer)

  await app.setDevFlag('dev.failWrites')
  await app.tapButton('Import wall')

  await expect(app.getText(/^Couldn't import the wall/)).toBeVisible()
  expect((await app.readDatabase()).runQuery(listWallSummaries)).toEqual([])
  const fileUrls = await page.evaluate(async cacheName => {
    const requests = await (await caches.open(cacheName)).keys()
    return requests.map(request => request.url)
  }, FILE_CACHE_NAME)
  expect(fileUrls).toEqual([expect.stringContaining(DATABASE_PATH)])
})
