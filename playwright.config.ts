import { defineConfig } from '@playwright/test'

import { findChromium } from './e2e/support/find-chromium'

const port = Number(process.env.E2E_PORT ?? 8790)
const serveCommand = `sirv dev/dist --single --quiet --port ${port}`

export default defineConfig({
  projects: [
    { name: 'e2e', testDir: 'e2e' },
    {
      name: 'benchmark',
      testDir: 'bench',
      testMatch: 'ui.ts',
      timeout: 600_000
    },
    {
      name: 'screenshots',
      testDir: 'scripts',
      testMatch: 'render-screenshots.ts',
      use: { deviceScaleFactor: 2 }
    }
  ],
  fullyParallel: true,
  forbidOnly: true,
  timeout: 90_000,
  expect: { timeout: 15_000 },
  reporter: 'list',
  use: {
    baseURL: `http://localhost:${port}`,
    viewport: { width: 390, height: 844 },
    hasTouch: true,
    isMobile: true,
    actionTimeout: 20_000,
    screenshot: 'only-on-failure',
    contextOptions: { reducedMotion: 'reduce' },
    launchOptions: {
      executablePath: findChromium(),
      // Skia needs WebGL, which a machine without a GPU provides in software.
      args: ['--enable-unsafe-swiftshader', '--disable-gpu-compositing']
    }
  },
  webServer: {
    command: process.env.E2E_SKIP_BUILD
      ? serveCommand
      : `npm run build:preview && ${serveCommand}`,
    port,
    timeout: 600_000
  }
})
