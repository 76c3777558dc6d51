import type { SQLiteTable } from 'drizzle-orm/sqlite-core'

import type { Database } from '@/services/database'

/** Keeps a statement below SQLite's limit of 32,766 parameters. */
const ROWS_PER_STATEMENT = 500

/** Inserts any number of rows, including none. */
export function insertRows<Table extends SQLiteTable>(
  database: Database,
  table: Table,
  rows: Table['$inferInsert'][]
): void {
  for (let offset = 0; offset < rows.length; offset += ROWS_PER_STATEMENT) {
    database
      .insert(table)
      .values(rows.slice(offset, offset + ROWS_PER_STATEMENT))
      .run()
  }
}
