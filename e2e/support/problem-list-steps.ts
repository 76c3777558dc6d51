import type { Locator } from '@playwright/test'

import type { AppDriver, LaunchOptions } from './app-driver'
import { expect } from './fixtures'

export async function openProblemList(
  app: AppDriver,
  wallName?: string
): Promise<void> {
  await app.openWall(wallName)
  await app.tapButton(/^Problems/)
}

export async function launchProblemList(
  app: AppDriver,
  options: LaunchOptions
): Promise<void> {
  await app.launchApp(options)
  await openProblemList(app)
}

export function getChip(app: AppDriver, name: string): Locator {
  return app.page.getByRole('checkbox', { name, exact: true })
}

export async function applyFilter(app: AppDriver, name: string): Promise<void> {
  await app.tapButton('Filters')
  await getChip(app, name).tap()
  await app.tapButton(/^Show \d+ problems?$/)
}

/** Compares from top to bottom, because recycled rows are in no order in the document. */
export async function expectProblemNames(
  app: AppDriver,
  expectedNames: string[]
): Promise<void> {
  const readNames = (): Promise<string[]> =>
    app.page
      .getByTestId('problem-name')
      .evaluateAll(elements =>
        elements
          .sort(
            (first, second) =>
              first.getBoundingClientRect().y - second.getBoundingClientRect().y
          )
          .map(element => element.textContent)
      )
  await expect.poll(readNames).toEqual(expectedNames)
}
