import { getTableColumns, sql } from 'drizzle-orm'
import type { SQLiteTable } from 'drizzle-orm/sqlite-core'

import type { Database } from '@/services/database'

/**
 * Passes `rows` to SQLite as one JSON parameter, because insertRows takes
 * seconds to build the statements for 100,000 rows. `table` must have no real
 * column: SQLite may round the last digit of a decimal number.
 */
export function insertJsonRows<Table extends SQLiteTable>(
  database: Database,
  table: Table,
  rows: Table['$inferSelect'][]
): void {
  const values = Object.keys(getTableColumns(table)).map(
    key => sql`value ->> ${key}`
  )
  database
    .insert(table)
    .select(
      sql`select ${sql.join(values, sql`, `)} from json_each(${JSON.stringify(rows)})`
    )
    .run()
}
