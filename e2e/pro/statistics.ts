import { subDays } from 'date-fns'

import type { DataStore } from '@/data/client/data-store'
import { problems } from '@/data/client/schema'
import { getLocalDate } from '@/lib/dates/local-date'
import { HEAT_SCALE } from '@/lib/statistics/heat-map'
import { createProblemHolds } from '@/test/factories'
import { insertTestAscent, insertTestProblem } from '@/test/store'

import type { AppDriver } from '../support/app-driver'
import { findExampleHold, insertExampleWall } from '../support/example-wall'
import { expect, test } from '../support/fixtures'

const START_HOLD = findExampleHold(0.5, 0.7)

/** Two old problems with one start hold: a V3 sent today and a V5 sent 60 days ago. */
function seedDatabase(store: DataStore) {
  insertExampleWall(store)
  for (const { name, grade, endX, sendAgeInDays } of [
    { name: 'Left Line', grade: 3, endX: 0.2, sendAgeInDays: 0 },
    { name: 'Right Line', grade: 5, endX: 0.8, sendAgeInDays: 60 }
  ]) {
    const holds = createProblemHolds({
      start: [START_HOLD.id],
      end: [findExampleHold(endX, 0.1).id]
    })
    insertTestAscent(store, insertTestProblem(store, { name, grade, holds }), {
      date: getLocalDate(subDays(new Date(), sendAgeInDays))
    })
  }
  store.runMutation(({ database }) =>
    database.update(problems).set({ createdAt: 0 }).run()
  )
}

async function selectStats(app: AppDriver, isPro: boolean) {
  await app.launchApp({ seedDatabase, isPro })
  await app.openWall()
  await app.selectMenuItem('Stats')
}

test('acceptance check 10: Stats shows the upsell, then the heat map after a purchase', async ({
  app
}) => {
  await selectStats(app, false)

  await app.tapButton(/Buy Pro/)
  await app.tapButton('Grant')

  await expect(
    app.page.getByRole('img', { name: /^Heat map\. 3 of \d+ holds are used/ })
  ).toBeVisible()
  await expect
    .poll(() => app.canvas.countPixels(HEAT_SCALE.at(-1)!.color))
    .toBeGreaterThan(50)
})

test('a hold of the heat map leads to its problems', async ({ app }) => {
  await selectStats(app, true)
  await app.page.getByRole('img', { name: /^Heat map/ }).waitFor()

  await app.canvas.tapPoint(START_HOLD)
  await expect(app.getButton(/Left Line/)).toBeVisible()
  await app.tapButton(/Right Line/)

  await expect(
    app.page.getByRole('heading', { name: 'Right Line' })
  ).toBeVisible()
})

test('the range applies to all three charts', async ({ app }) => {
  const getChart = (name: RegExp) => app.page.getByRole('img', { name })
  await selectStats(app, true)

  await app.selectOption('30 days')

  await expect(getChart(/^Heat map\. 2 of/)).toBeVisible()
  await app.selectOption('Progress')
  await expect(getChart(/You sent in 1 of [56] weeks/)).toBeVisible()
  await expect(getChart(/hardest first\. V3: 1 problem\.$/)).toBeVisible()
})
