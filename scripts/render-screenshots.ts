import { subDays } from 'date-fns'
import sharp from 'sharp'

import type { DataStore } from '@/data/client/data-store'
import { listHolds } from '@/data/client/queries/holds'
import { findWall } from '@/data/client/queries/walls'
import { DEFAULT_ARM_SPAN_M } from '@/data/shared/limits'
import type { GenParams } from '@/data/shared/problem'
import { getLocalDate } from '@/lib/dates/local-date'
import { generateProblem } from '@/lib/generation/generate-problem'
import { createWallLayout } from '@/lib/geometry/wall-layout'
import { createRandomName } from '@/lib/problem/random-name'
import { runToCompletion } from '@/lib/scheduling/sliced-task'
import { insertTestAscent, insertTestProblem } from '@/test/store'

import { insertExampleWall } from '../e2e/support/example-wall'
import { test } from '../e2e/support/fixtures'

const PROBLEM_COUNT = 30
/** Long enough for the photo to decode and for Skia to draw. */
const RENDER_DELAY_MS = 1500

/** Fills the example wall with generated problems from V3 to V8, most of them climbed. */
function seedDatabase(store: DataStore): void {
  insertExampleWall(store)
  const layout = createWallLayout(
    store.runQuery(findWall, 'wall-1')!,
    store.runQuery(listHolds, 'wall-1')
  )

  for (let seed = 0; seed < PROBLEM_COUNT; seed += 1) {
    const grade = 3 + Math.floor(Math.sqrt(seed))
    const genParams: GenParams = {
      grade,
      length: 'medium',
      seed,
      armSpanM: DEFAULT_ARM_SPAN_M,
      wallGradeOffset: 0
    }
    const result = runToCompletion(
      generateProblem(layout, {
        ...genParams,
        rules: [],
        avoidedKeys: new Set()
      })
    )
    if (result.status === 'failed')
      throw new Error(`Generation failed for seed ${seed}`)

    const problemId = insertTestProblem(store, {
      name: createRandomName([], seed),
      source: 'generated',
      grade,
      genParams,
      holds: result.holds
    })
    if (seed % 4 === 3) continue
    insertTestAscent(store, problemId, {
      date: getLocalDate(subDays(Date.now(), seed).getTime()),
      result: seed % 4 === 2 ? 'project' : 'sent'
    })
  }
}

test('writes the README screenshots', async ({ app, page }) => {
  async function saveScreenshot(
    name: string,
    colorScheme: 'light' | 'dark'
  ): Promise<void> {
    await page.emulateMedia({ colorScheme })
    await new Promise(resolve => setTimeout(resolve, RENDER_DELAY_MS))
    await sharp(await page.screenshot())
      .webp({ quality: 85 })
      .toFile(`docs/images/${name}.webp`)
  }

  await app.launchApp({
    seedDatabase,
    isPro: true,
    settings: { sortMode: 'grade', sortDirection: 'ascending' }
  })
  await app.openWall()
  await app.tapButton('Generate')
  await saveScreenshot('generate', 'light')

  await app.navigateBack()
  await app.selectMenuItem('Stats')
  await saveScreenshot('heat-map', 'dark')

  await app.navigateBack()
  await app.tapButton('Problems')
  await saveScreenshot('problems', 'light')

  await app.getText(createRandomName([], 1)).tap()
  await app.tapButton('Edit')
  await saveScreenshot('editor', 'dark')
})
