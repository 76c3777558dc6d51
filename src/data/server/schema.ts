import { sql } from 'drizzle-orm'
import {
  check,
  customType,
  index,
  integer,
  json,
  pgEnum,
  pgTable,
  primaryKey,
  text,
  timestamp,
  unique,
  uuid
} from 'drizzle-orm/pg-core'

import { MAX_UPLOAD_BYTES } from '@/data/shared/limits'
import type { PortableWall } from '@/data/shared/portable-wall'
import { REPORT_REASONS } from '@/data/shared/share'

const bytea = customType<{ data: Buffer<ArrayBuffer> }>({
  dataType: () => 'bytea'
})

/** PostgreSQL's text type rejects NUL, so the replacement character is stored instead. */
const userText = customType<{ data: string }>({
  dataType: () => 'text',
  toDriver: value => value.replaceAll('\0', '\uFFFD')
})

export const users = pgTable('users', {
  id: uuid().primaryKey().defaultRandom(),
  email: text().notNull().unique(),
  createdAt: timestamp({ withTimezone: true }).notNull().defaultNow()
})

const userReference = {
  userId: uuid()
    .notNull()
    .references(() => users.id, { onDelete: 'cascade' })
}

/** A token is valid only while its row exists. */
export const sessions = pgTable(
  'sessions',
  {
    id: uuid().primaryKey().defaultRandom(),
    ...userReference,
    expiresAt: timestamp({ withTimezone: true }).notNull()
  },
  table => [index('sessions_user_id').on(table.userId)]
)

export const signInCodes = pgTable('sign_in_codes', {
  emailHash: text().primaryKey(),
  codeHash: text().notNull(),
  attemptCount: integer().notNull(),
  expiresAt: timestamp({ withTimezone: true }).notNull()
})

export const shares = pgTable(
  'shares',
  {
    code: text().primaryKey(),
    ...userReference,
    contentHash: text().notNull(),
    name: userText().notNull(),
    holdCount: integer().notNull(),
    /** Unlike jsonb, json accepts NUL and unpaired surrogates in strings. */
    wall: json().$type<PortableWall>().notNull(),
    image: bytea().notNull(),
    createdAt: timestamp({ withTimezone: true }).notNull().defaultNow()
  },
  table => [
    unique('shares_content').on(table.userId, table.contentHash),
    check(
      'shares_image_size',
      sql`octet_length(${table.image}) <= ${MAX_UPLOAD_BYTES}`.inlineParams()
    )
  ]
)

export const reportReason = pgEnum('report_reason', REPORT_REASONS)

/** userId is the reporter. */
export const reports = pgTable(
  'reports',
  {
    shareCode: text()
      .notNull()
      .references(() => shares.code, { onDelete: 'cascade' }),
    ...userReference,
    reason: reportReason().notNull(),
    note: userText().notNull(),
    createdAt: timestamp({ withTimezone: true }).notNull().defaultNow()
  },
  table => [primaryKey({ columns: [table.shareCode, table.userId] })]
)

export const rateLimitCounters = pgTable('rate_limit_counters', {
  keyHash: text().primaryKey(),
  requestCount: integer().notNull(),
  expiresAt: timestamp({ withTimezone: true }).notNull()
})
