import { sql } from 'drizzle-orm'
import { drizzle } from 'drizzle-orm/sql-js'
import { migrate } from 'drizzle-orm/sql-js/migrator'
import { randomUUID } from 'node:crypto'
import initSqlJs, { type Database as SqlJsClient } from 'sql.js'

import { createDataStore, type DataStore } from '@/data/client/data-store'
import { insertRows } from '@/data/client/mutations/insert-rows'
import { saveProblem } from '@/data/client/mutations/problems'
import { ascents, holds, walls } from '@/data/client/schema'
import type { AscentValues } from '@/data/shared/ascent'
import type { ProblemValues } from '@/data/shared/problem'
import type { Hold, Wall } from '@/data/shared/wall'
import type { Clock } from '@/services/clock'

import {
  createHoldGrid,
  createTestAscentValues,
  createTestProblemValues,
  createTestWall
} from './factories'

/** Starts at noon UTC on 2026-06-15, and advances one second on every read. */
export function createTestClock(): Clock {
  let timeMs = Date.UTC(2026, 5, 15, 12)
  return { getTimeMs: () => (timeMs += 1000) }
}

export async function createSqlJsClient(
  bytes?: Uint8Array
): Promise<SqlJsClient> {
  const { Database } = await initSqlJs()
  return new Database(bytes)
}

/** Returns a store on a migrated in-memory database. */
export async function createTestStore(
  client?: SqlJsClient
): Promise<DataStore> {
  const database = drizzle(client ?? (await createSqlJsClient()))
  migrate(database, { migrationsFolder: 'src/data/client/migrations' })
  database.run(sql`PRAGMA foreign_keys = ON`)
  return createDataStore({
    database,
    clock: createTestClock(),
    createId: randomUUID
  })
}

/** Inserts a wall with the given ids, which default to wall-1 and the hold grid. */
export function insertTestWall(
  store: DataStore,
  overrides: Partial<Wall> = {},
  wallHolds: Hold[] = createHoldGrid()
): Wall {
  const wall = createTestWall(overrides)
  const holdRows = wallHolds.map(hold => ({ ...hold, wallId: wall.id }))
  store.runMutation(({ database }) => {
    insertRows(database, walls, [wall])
    insertRows(database, holds, holdRows)
  })
  return wall
}

/** Returns the id of the new problem. */
export function insertTestProblem(
  store: DataStore,
  overrides: Partial<ProblemValues> = {},
  wallId = 'wall-1'
): string {
  const values = createTestProblemValues(overrides)
  return store.runMutation(saveProblem, { wallId, problemId: null, values })
}

export function insertTestAscent(
  store: DataStore,
  problemId: string,
  overrides: Partial<AscentValues> = {}
): void {
  const values = createTestAscentValues(overrides)
  store.runMutation(({ database, nowMs, createId }) =>
    insertRows(database, ascents, [
      { ...values, id: createId(), problemId, createdAt: nowMs }
    ])
  )
}
