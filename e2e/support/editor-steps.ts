import type { Locator } from '@playwright/test'

import { listProblems } from '@/data/client/queries/problems'
import type { Problem } from '@/data/shared/problem'

import type { AppDriver, LaunchOptions } from './app-driver'
import { insertExampleWall } from './example-wall'

export async function openGenerateScreen(
  app: AppDriver,
  options: LaunchOptions = {}
): Promise<void> {
  await app.launchApp({ seedDatabase: insertExampleWall, ...options })
  await app.openWall()
  await app.tapButton('Generate')
  await app.page.getByRole('slider', { name: 'Grade' }).waitFor()
}

export async function openNewProblem(
  app: AppDriver,
  options: LaunchOptions = {}
): Promise<void> {
  await app.launchApp({ seedDatabase: insertExampleWall, ...options })
  await app.openWall()
  await app.tapButton('New problem')
  await app.getButton('Undo').waitFor()
}

/** Returns a segment of the editor's role bar, such as "Start 1". */
export function getRoleCount(app: AppDriver, name: string | RegExp): Locator {
  return app.page.getByRole('radio', { name, exact: true })
}

export async function readProblems(app: AppDriver): Promise<Problem[]> {
  const store = await app.readDatabase()
  return store.runQuery(listProblems, 'wall-1')
}
