import { sql } from 'drizzle-orm'
import { openDatabaseSync, type SQLiteDatabase } from 'expo-sqlite'

import { openDeviceDatabase } from '../database'

function openMockDatabase() {
  const statement = {
    executeSync: jest.fn(() => ({ changes: 0 })),
    finalizeSync: jest.fn()
  }
  jest.mocked(openDatabaseSync).mockReturnValue({
    execSync: jest.fn(),
    prepareSync: () => statement
  } as unknown as SQLiteDatabase)
  return { database: openDeviceDatabase(), statement }
}

function throwConstraintError(): never {
  throw new Error('CHECK constraint failed')
}

it('finalizes a statement after its query', async () => {
  const { database, statement } = openMockDatabase()

  database.run(sql`select 1`)
  await Promise.resolve()

  expect(statement.finalizeSync).toHaveBeenCalledTimes(1)
})

it('finalizes a failed statement without throwing its error again', async () => {
  const { database, statement } = openMockDatabase()
  statement.executeSync.mockImplementation(throwConstraintError)
  statement.finalizeSync.mockImplementation(throwConstraintError)

  expect(() => database.run(sql`select 1`)).toThrow()
  await Promise.resolve()

  expect(statement.finalizeSync).toHaveBeenCalledTimes(1)
})
