import type { SQLiteDatabase } from 'expo-sqlite'
import type { Database as SqlJsClient, SqlValue, Statement } from 'sql.js'

/** Implements on sql.js the part of expo-sqlite that the app and Drizzle's Expo driver call. */
export function createExpoSqliteClient(client: SqlJsClient): SQLiteDatabase {
  function executeQuery(
    query: string,
    parameters: SqlValue[],
    readRow: (statement: Statement) => unknown
  ) {
    const statement = client.prepare(query, parameters)
    const rows: unknown[] = []
    while (statement.step()) rows.push(readRow(statement))
    statement.free()
    return {
      changes: client.getRowsModified(),
      getAllSync: () => rows,
      getFirstSync: () => rows[0] ?? null
    }
  }

  return {
    execSync: (query: string) => client.exec(query),
    prepareSync: (query: string) => ({
      executeSync: (parameters: SqlValue[]) =>
        executeQuery(query, parameters, statement => statement.getAsObject()),
      executeForRawResultSync: (parameters: SqlValue[]) =>
        executeQuery(query, parameters, statement => statement.get())
    })
  } as unknown as SQLiteDatabase
}
