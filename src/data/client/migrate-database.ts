import { sql } from 'drizzle-orm'
import { migrate } from 'drizzle-orm/expo-sqlite/migrator'

import type { Database } from '@/services/database'

import migrations from './migrations/migrations'

/**
 * Applies pending migrations in one transaction. Foreign keys are enabled
 * afterwards, because a migration that rebuilds a table must not cascade.
 */
export async function migrateDatabase(database: Database): Promise<void> {
  database.run(sql`PRAGMA foreign_keys = OFF`)
  // The migrator's type names the Expo driver, but it runs on any synchronous driver.
  await migrate(database as Parameters<typeof migrate>[0], migrations)
  database.run(sql`PRAGMA foreign_keys = ON`)
}
