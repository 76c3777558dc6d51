import type { Locator, Page } from '@playwright/test'
import { readFile } from 'node:fs/promises'

import type { DataStore } from '@/data/client/data-store'
import { listReferencedImageUris } from '@/data/client/queries/walls'
import { createSqlJsClient, createTestStore } from '@/test/store'

import { CanvasDriver } from './canvas-driver'
import { EXAMPLE_PHOTO_PATH } from './example-wall'
import {
  DATABASE_PATH,
  type DevFlag,
  FILE_CACHE_NAME
} from '../../dev/browser/storage-keys'

export interface LaunchOptions {
  /** Fills the database that the app finds at launch. */
  seedDatabase?: (store: DataStore) => unknown
  /** The file behind every image that the seeded walls name. Null leaves them missing. */
  photoPath?: string | null
  /** Values by settings key. */
  settings?: Record<string, unknown>
  isPro?: boolean
}

/** Operates the browser preview as a user operates a phone. */
export class AppDriver {
  readonly canvas: CanvasDriver

  constructor(readonly page: Page) {
    this.canvas = new CanvasDriver(page)
  }

  /** Starts an installation whose disclaimer is already acknowledged. */
  async launchApp({
    seedDatabase,
    photoPath = EXAMPLE_PHOTO_PATH,
    settings,
    isPro = false
  }: LaunchOptions = {}): Promise<void> {
    // Any document of the preview's origin gives access to its storage.
    await this.page.goto('/metadata.json')
    await this.writeSettings({
      disclaimerAcknowledged: true,
      proUnlocked: isPro,
      'dev.proPurchased': isPro,
      ...settings
    })

    const client = await createSqlJsClient()
    const store = await createTestStore(client)
    seedDatabase?.(store)
    if (photoPath) {
      for (const imageUri of store.runQuery(listReferencedImageUris)) {
        await this.writeFile(imageUri, await readFile(photoPath))
      }
    }
    await this.writeFile(DATABASE_PATH, client.export())
    await this.loadPreview()
  }

  /** Discards everything but storage, as killing the app does. */
  async restartApp(): Promise<void> {
    await this.page.evaluate(() => window.flushFiles())
    await this.loadPreview()
  }

  /** Returns a copy of the app's database. */
  async readDatabase(): Promise<DataStore> {
    const base64 = await this.page.evaluate(async path => {
      await window.flushFiles()
      const response = await caches.match(`/${path}`)
      return new Uint8Array(await response!.arrayBuffer()).toBase64()
    }, DATABASE_PATH)
    return createTestStore(
      await createSqlJsClient(Buffer.from(base64, 'base64'))
    )
  }

  async setDevFlag(flag: DevFlag, isSet = true): Promise<void> {
    await this.page.evaluate(
      ([key, value]) =>
        value ? localStorage.setItem(key, 'on') : localStorage.removeItem(key),
      [flag, isSet] as const
    )
  }

  getButton(name: string | RegExp): Locator {
    return this.page.getByRole('button', { name, exact: true })
  }

  /** Ignores the screens below the top one, which stay in the document. */
  getText(text: string | RegExp): Locator {
    return this.page.getByText(text, { exact: true }).filter({ visible: true })
  }

  async tapButton(name: string | RegExp): Promise<void> {
    await this.getButton(name).tap()
  }

  async selectOption(name: string | RegExp): Promise<void> {
    await this.page.getByRole('radio', { name }).tap()
  }

  async selectMenuItem(name: string): Promise<void> {
    await this.tapButton('More actions')
    await this.page.getByRole('menuitem', { name }).tap()
  }

  async openTab(name: 'Walls' | 'Logbook' | 'Settings'): Promise<void> {
    await this.page.getByRole('tab', { name }).tap()
  }

  async openWall(name = 'Example wall'): Promise<void> {
    await this.page.getByRole('button', { name }).tap()
  }

  async navigateBack(): Promise<void> {
    await this.page
      .getByLabel(/^Go back$|, back$/)
      .filter({ visible: true })
      .tap()
  }

  private async loadPreview(): Promise<void> {
    await this.page.goto('/')
    await this.page.waitForFunction(() => 'flushFiles' in window)
  }

  async writeSettings(settings: Record<string, unknown>): Promise<void> {
    await this.page.evaluate(entries => {
      for (const [key, value] of entries) {
        // MMKV's browser implementation prefixes each key with the instance id.
        localStorage.setItem(`settings\\${key}`, JSON.stringify(value))
      }
    }, Object.entries(settings))
  }

  private async writeFile(path: string, bytes: Uint8Array): Promise<void> {
    await this.page.evaluate(
      async ([cacheName, url, base64]) => {
        const cache = await caches.open(cacheName)
        await cache.put(url, await fetch(`data:image/jpeg;base64,${base64}`))
      },
      [FILE_CACHE_NAME, `/${path}`, Buffer.from(bytes).toString('base64')]
    )
  }
}
