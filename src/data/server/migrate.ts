import { parseDatabaseUrl } from './environment'
import { migrateDatabase } from './migrate-database'
import { runCommand } from './run-command'

runCommand(async () => {
  await migrateDatabase(parseDatabaseUrl(process.env)).catch(cause => {
    throw new Error('Migrating PostgreSQL at DATABASE_URL failed', { cause })
  })
  console.log('The database is up to date')
})
