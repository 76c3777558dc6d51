import { drizzle } from 'drizzle-orm/node-postgres'
import { migrate } from 'drizzle-orm/node-postgres/migrator'
import { join } from 'node:path'
import { Client } from 'pg'

import { DATABASE_TIMEOUT_MS } from './database'

export async function migrateDatabase(databaseUrl: string): Promise<void> {
  const client = new Client({
    connectionString: databaseUrl,
    connectionTimeoutMillis: DATABASE_TIMEOUT_MS
  })
  await client.connect()
  try {
    // Instances that deploy together wait here. The lock ends with the connection.
    await client.query("select pg_advisory_lock(hashtext('migrations'))")
    await migrate(drizzle(client), {
      migrationsFolder: join(__dirname, 'migrations')
    })
  } finally {
    await client.end()
  }
}
