import { drizzle } from 'drizzle-orm/expo-sqlite'
import type { BaseSQLiteDatabase } from 'drizzle-orm/sqlite-core'
import {
  openDatabaseSync,
  type SQLiteDatabase,
  type SQLiteStatement
} from 'expo-sqlite'

export type Database = BaseSQLiteDatabase<'sync', unknown>

/**
 * Drizzle prepares a statement for each query, runs it synchronously and never
 * finalizes it. expo-sqlite does not free it on garbage collection either.
 */
function prepareSingleUseStatement(
  client: SQLiteDatabase,
  query: string
): SQLiteStatement {
  const statement = client.prepareSync(query)
  queueMicrotask(() => {
    try {
      statement.finalizeSync()
    } catch {
      // SQLite frees a failed statement, and repeats the error that its query threw.
    }
  })
  return statement
}

export function openDeviceDatabase(): Database {
  const client = openDatabaseSync('spraysmith.db')
  // Drafts commit on every tap, and a WAL commit needs one sequential write.
  client.execSync('PRAGMA journal_mode = WAL')
  // Drizzle calls no other method of its client.
  return drizzle({
    prepareSync: query => prepareSingleUseStatement(client, query)
  } as SQLiteDatabase)
}
