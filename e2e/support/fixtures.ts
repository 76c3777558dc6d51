import { test as baseTest, expect } from '@playwright/test'

import { AppDriver } from './app-driver'

export { expect }

/** Provides `app`, and fails a test whose page throws an unhandled error. */
export const test = baseTest.extend<{ app: AppDriver }>({
  app: async ({ page }, provideFixture) => {
    const pageErrors: Error[] = []
    page.on('pageerror', error => pageErrors.push(error))
    await provideFixture(new AppDriver(page))
    expect(pageErrors).toEqual([])
  }
})
