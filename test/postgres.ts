import { randomBytes } from 'node:crypto'
import { Client, type QueryResultRow } from 'pg'

const ADMIN_URL =
  process.env.DATABASE_URL || 'postgres://postgres@localhost:5432/postgres'

export interface TestDatabase {
  url: string
  runQuery(text: string, values?: unknown[]): Promise<QueryResultRow[]>
  drop(): Promise<void>
}

async function runQuery(
  databaseUrl: string,
  text: string,
  values?: unknown[]
): Promise<QueryResultRow[]> {
  const client = new Client({
    connectionString: databaseUrl,
    connectionTimeoutMillis: 10_000
  })
  await client.connect().catch(error => {
    throw new Error(
      `These tests need PostgreSQL, and connecting to ${client.host}:${client.port} failed (${error.message || error.code}). Start PostgreSQL or set DATABASE_URL.`
    )
  })
  try {
    return (await client.query(text, values)).rows
  } finally {
    await client.end()
  }
}

/** Creates an empty database with a unique name on the server at DATABASE_URL. */
export async function createTestDatabase(): Promise<TestDatabase> {
  const name = `spraysmith_test_${randomBytes(8).toString('hex')}`
  await runQuery(ADMIN_URL, `create database ${name}`)
  const url = new URL(ADMIN_URL)
  url.pathname = name

  return {
    url: url.href,
    runQuery: (text, values) => runQuery(url.href, text, values),
    async drop() {
      await runQuery(ADMIN_URL, `drop database ${name} with (force)`)
    }
  }
}
