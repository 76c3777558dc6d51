import { drizzle } from 'drizzle-orm/sql-js'
import initSqlJs from 'sql.js'
import sqlJsUrl from 'sql.js/dist/sql-wasm-browser.wasm'

import type { Database } from '@/services/database'

import { isDevFlagSet } from './dev-flags'
import type { FileCache } from './file-cache'
import { DATABASE_PATH } from './storage-keys'

/** Saving copies the whole database, so it waits until the screen has rendered. */
const SAVE_DELAY_MS = 200

/** Returns an in-memory database that is saved to `files` after every transaction. */
export async function loadBrowserDatabase(files: FileCache): Promise<Database> {
  const sqlJs = await initSqlJs({ locateFile: () => sqlJsUrl })
  const savedBuffer = await files.readFile(DATABASE_PATH)?.arrayBuffer()
  const client = new sqlJs.Database(savedBuffer && new Uint8Array(savedBuffer))
  let saveTimeoutId: number | undefined

  function saveDatabase(): void {
    window.clearTimeout(saveTimeoutId)
    saveTimeoutId = undefined
    files.writeFile(DATABASE_PATH, new Blob([new Uint8Array(client.export())]))
    // export() reopens the connection, which resets its pragmas.
    client.run('PRAGMA foreign_keys = ON')
  }

  window.flushFiles = () => {
    if (saveTimeoutId !== undefined) saveDatabase()
    return files.waitForWrites()
  }

  function interceptCommit(query: string): void {
    if (query !== 'commit') return
    if (isDevFlagSet('dev.failWrites'))
      throw new Error('database or disk is full')
    saveTimeoutId ??= window.setTimeout(saveDatabase, SAVE_DELAY_MS)
  }

  return drizzle(client, { logger: { logQuery: interceptCommit } })
}
