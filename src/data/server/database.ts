import { drizzle, type NodePgQueryResultHKT } from 'drizzle-orm/node-postgres'
import type { PgDatabase } from 'drizzle-orm/pg-core'
import { Pool } from 'pg'
import type { Logger } from 'pino'

/** Below the app's 8 s timeout, so that an outage is reported as a server error. */
export const DATABASE_TIMEOUT_MS = 7_000
/** PostgreSQL would otherwise keep the connection and the locks of an abandoned query. */
const STATEMENT_TIMEOUT_MS = 6_000
const DRIZZLE_CONFIG = { casing: 'snake_case' } as const

export type Transaction = PgDatabase<NodePgQueryResultHKT>

export interface Database extends Transaction {
  $client: Pool
}

export function openDatabase(databaseUrl: string, logger: Logger): Database {
  const pool = new Pool({
    connectionString: databaseUrl,
    connectionTimeoutMillis: DATABASE_TIMEOUT_MS,
    query_timeout: DATABASE_TIMEOUT_MS,
    statement_timeout: STATEMENT_TIMEOUT_MS,
    idle_in_transaction_session_timeout: STATEMENT_TIMEOUT_MS,
    // An unresponsive database never closes a connection, which would block shutdown.
    allowExitOnIdle: true
  })
  // An 'error' event without a listener ends the process. The pool emits it for
  // an idle client, and a checked-out client emits it and rejects its query.
  pool.on('error', error => logger.warn({ error }, 'Database connection lost'))
  pool.on('connect', client => client.on('error', () => {}))
  return drizzle(pool, DRIZZLE_CONFIG)
}

/**
 * Rolls back by closing the connection. Drizzle's own transaction leaks the
 * connection when BEGIN fails, and waits for a second timeout on ROLLBACK.
 */
export async function runTransaction<Result>(
  database: Database,
  runStatements: (transaction: Transaction) => Promise<Result>
): Promise<Result> {
  const client = await database.$client.connect()
  try {
    await client.query('begin')
    const result = await runStatements(drizzle(client, DRIZZLE_CONFIG))
    await client.query('commit')
    client.release()
    return result
  } catch (error) {
    client.release(true)
    throw error
  }
}

/** Prepares a frequent query once per database, since Drizzle is slow to build one. */
export function memoizeQuery<Query>(
  prepareQuery: (database: Database) => Query
): (database: Database) => Query {
  const queriesByDatabase = new WeakMap<Database, Query>()
  return database => {
    const query = queriesByDatabase.get(database) ?? prepareQuery(database)
    queriesByDatabase.set(database, query)
    return query
  }
}
