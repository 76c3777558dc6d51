import type { DataStore } from '@/data/client/data-store'
import * as tables from '@/data/client/schema'
import type { Database } from '@/services/database'

/** These differ between two devices that have the same data. */
const DEVICE_KEYS = ['id', 'imageUri', 'thumbnailUri', 'shareCode']

function createLabelsById(database: Database): Map<unknown, string> {
  const namedRows = [tables.walls, tables.problems, tables.tags].flatMap(
    table =>
      database.select({ id: table.id, name: table.name }).from(table).all()
  )
  const holds = database.select().from(tables.holds).all()
  return new Map([
    ...namedRows.map(({ id, name }) => [id, `<${name}>`] as const),
    ...holds.map(({ id, x, y }) => [id, `<${x} ${y}>`] as const)
  ])
}

/**
 * Returns the sorted rows of every table. Each reference is replaced by its
 * target's name or position, so that databases with different ids can be compared.
 */
export function dumpDatabase(
  store: DataStore
): Record<string, Record<string, unknown>[]> {
  return store.runQuery(database => {
    const labelsById = createLabelsById(database)
    const serializeRow = (row: unknown): string =>
      JSON.stringify(row, (key, value) =>
        DEVICE_KEYS.includes(key) ? undefined : (labelsById.get(value) ?? value)
      )
    return Object.fromEntries(
      Object.entries(tables).map(([tableName, table]) => [
        tableName,
        database
          .select()
          .from(table)
          .all()
          .map(serializeRow)
          .sort()
          .map(json => JSON.parse(json))
      ])
    )
  })
}
