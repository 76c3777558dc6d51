import { drizzle } from 'drizzle-orm/expo-sqlite'
import type { BaseSQLiteDatabase } from 'drizzle-orm/sqlite-core'
import { openDatabaseSync } from 'expo-sqlite'

export type Database = BaseSQLiteDatabase<'sync', unknown>

export function openDeviceDatabase(): Database {
  const client = openDatabaseSync('spraysmith.db')
  // Drafts commit on every tap, and a WAL commit needs one sequential write.
  client.execSync('PRAGMA journal_mode = WAL')
  return drizzle(client)
}
