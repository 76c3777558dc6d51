import { replaceEqualDeep } from '@tanstack/react-query'

import type { Clock } from '@/services/clock'
import type { Database } from '@/services/database'

export interface TransactionContext {
  /** The open transaction. */
  database: Database
  nowMs: number
  createId(): string
}

export type QueryArguments = (string | number | boolean | null)[]

export type Query<Args extends QueryArguments, Result> = (
  database: Database,
  ...args: Args
) => Result

/** Must be synchronous: Drizzle commits at a callback's first await. */
type Mutation<Args extends unknown[], Result> = (
  context: TransactionContext,
  ...args: Args
) => Result

type MutationRunner = <Args extends unknown[], Result>(
  mutation: Mutation<Args, Result>,
  ...args: Args
) => Result

export interface DataStore {
  /** Returns the same object for as long as the query's result is unchanged. */
  runQuery<Args extends QueryArguments, Result>(
    query: Query<Args, Result>,
    ...args: Args
  ): Result
  /** Runs `mutation` in one transaction, then refreshes every open screen. */
  runMutation: MutationRunner
  /** Like runMutation without the refresh, for drafts that are written on every tap. */
  runAutosave: MutationRunner
  invalidateQueries(): void
  subscribe(listener: () => void): () => void
}

interface CacheEntry {
  revision: number
  result: unknown
}

interface DataStoreOptions {
  database: Database
  clock: Clock
  createId(): string
}

export function createDataStore({
  database,
  clock,
  createId
}: DataStoreOptions): DataStore {
  const listeners = new Set<() => void>()
  const cachesByQuery = new WeakMap<object, Map<string, CacheEntry>>()
  let revision = 0

  function runQuery<Args extends QueryArguments, Result>(
    query: Query<Args, Result>,
    ...args: Args
  ): Result {
    const cache = cachesByQuery.get(query) ?? new Map<string, CacheEntry>()
    cachesByQuery.set(query, cache)
    const cacheKey = JSON.stringify(args)
    const entry = cache.get(cacheKey)
    if (entry?.revision === revision) return entry.result as Result

    const result = replaceEqualDeep(entry?.result, query(database, ...args))
    cache.set(cacheKey, { revision, result })
    return result
  }

  function invalidateQueries(): void {
    revision += 1
    listeners.forEach(listener => listener())
  }

  const runAutosave: MutationRunner = (mutation, ...args) =>
    database.transaction(transaction =>
      mutation(
        { database: transaction, nowMs: clock.getTimeMs(), createId },
        ...args
      )
    )

  return {
    runQuery,
    runAutosave,
    invalidateQueries,
    runMutation(mutation, ...args) {
      const result = runAutosave(mutation, ...args)
      invalidateQueries()
      return result
    },
    subscribe(listener) {
      listeners.add(listener)
      return () => listeners.delete(listener)
    }
  }
}
