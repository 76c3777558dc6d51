import { type SQL, sql, type SQLWrapper } from 'drizzle-orm'
import {
  check,
  index,
  integer,
  primaryKey,
  real,
  sqliteTable,
  text
} from 'drizzle-orm/sqlite-core'

import { ASCENT_RESULTS } from '@/data/shared/ascent'
import { GEN_RULE_KINDS, type GenRule } from '@/data/shared/gen-rule'
import * as limits from '@/data/shared/limits'
import {
  type GenParams,
  HOLD_ROLES,
  PROBLEM_SOURCES,
  type ProblemValues
} from '@/data/shared/problem'
import {
  type Corners,
  HOLD_TYPES,
  type SourcePhoto,
  WALL_STATUSES,
  WALL_TYPES,
  WIZARD_STEPS
} from '@/data/shared/wall'

function isBetween(value: SQLWrapper, min: number, max: number): SQL {
  return sql`${value} between ${min} and ${max}`.inlineParams()
}

function isOneOf(value: SQLWrapper, options: readonly string[]): SQL {
  return sql`${value} in ${options}`.inlineParams()
}

function hasLength(value: SQLWrapper, min: number, max: number): SQL {
  return isBetween(sql`length(${value})`, min, max)
}

export const walls = sqliteTable(
  'walls',
  {
    id: text().primaryKey(),
    name: text().notNull(),
    type: text({ enum: WALL_TYPES }).notNull(),
    imageUri: text(),
    thumbnailUri: text(),
    imageW: integer().notNull(),
    imageH: integer().notNull(),
    sourcePhoto: text({ mode: 'json' }).$type<SourcePhoto>(),
    corners: text({ mode: 'json' }).$type<Corners>().notNull(),
    heightM: real().notNull(),
    widthM: real().notNull(),
    angleDeg: integer().notNull(),
    status: text({ enum: WALL_STATUSES }).notNull(),
    wizardStep: text({ enum: WIZARD_STEPS }).notNull(),
    shareCode: text(),
    createdAt: integer().notNull()
  },
  table => [
    check('walls_name', hasLength(table.name, 0, limits.MAX_NAME_LENGTH)),
    check('walls_type', isOneOf(table.type, WALL_TYPES)),
    check('walls_status', isOneOf(table.status, WALL_STATUSES)),
    check('walls_ready', sql`${table.status} = 'draft' or ${table.name} <> ''`),
    check('walls_imageSize', sql`${table.imageW} > 0 and ${table.imageH} > 0`),
    check(
      'walls_heightM',
      isBetween(table.heightM, limits.MIN_HEIGHT_M, limits.MAX_HEIGHT_M)
    ),
    check(
      'walls_widthM',
      isBetween(table.widthM, limits.MIN_WIDTH_M, limits.MAX_WIDTH_M)
    ),
    check(
      'walls_angleDeg',
      isBetween(table.angleDeg, limits.MIN_ANGLE_DEG, limits.MAX_ANGLE_DEG)
    )
  ]
)

const wallReference = {
  wallId: text()
    .notNull()
    .references(() => walls.id, { onDelete: 'cascade' })
}

export const holds = sqliteTable(
  'holds',
  {
    id: text().primaryKey(),
    ...wallReference,
    x: real().notNull(),
    y: real().notNull(),
    radius: real().notNull(),
    difficulty: integer().notNull(),
    defaultType: text({ enum: HOLD_TYPES }),
    /** A removed hold stays visible on the problems that used it. */
    deletedAt: integer()
  },
  table => [
    index('holds_wallId').on(table.wallId),
    check('holds_radius', sql`${table.radius} > 0`),
    check('holds_defaultType', isOneOf(table.defaultType, HOLD_TYPES)),
    check(
      'holds_difficulty',
      isBetween(table.difficulty, limits.MIN_DIFFICULTY, limits.MAX_DIFFICULTY)
    )
  ]
)

export const problems = sqliteTable(
  'problems',
  {
    id: text().primaryKey(),
    ...wallReference,
    name: text().notNull(),
    grade: integer().notNull(),
    isGradeManual: integer({ mode: 'boolean' }).notNull(),
    source: text({ enum: PROBLEM_SOURCES }).notNull(),
    genParams: text({ mode: 'json' }).$type<GenParams>(),
    /** True while a row in problemDrafts contains unsaved edits. */
    dirty: integer({ mode: 'boolean' }).notNull().default(false),
    createdAt: integer().notNull(),
    updatedAt: integer().notNull()
  },
  table => [
    index('problems_wallId').on(table.wallId),
    check('problems_name', hasLength(table.name, 1, limits.MAX_NAME_LENGTH)),
    check('problems_source', isOneOf(table.source, PROBLEM_SOURCES)),
    check(
      'problems_grade',
      isBetween(table.grade, limits.MIN_GRADE, limits.MAX_GRADE)
    )
  ]
)

const problemReference = {
  problemId: text()
    .notNull()
    .references(() => problems.id, { onDelete: 'cascade' })
}

export const problemHolds = sqliteTable(
  'problemHolds',
  {
    ...problemReference,
    holdId: text()
      .notNull()
      .references(() => holds.id, { onDelete: 'cascade' }),
    role: text({ enum: HOLD_ROLES }).notNull()
  },
  table => [
    primaryKey({ columns: [table.problemId, table.holdId] }),
    index('problemHolds_holdId').on(table.holdId),
    check('problemHolds_role', isOneOf(table.role, HOLD_ROLES))
  ]
)

/** Unsaved editor values. problemId is null until the problem is first saved. */
export const problemDrafts = sqliteTable(
  'problemDrafts',
  {
    id: text().primaryKey(),
    ...wallReference,
    problemId: text()
      .unique()
      .references(() => problems.id, { onDelete: 'cascade' }),
    values: text({ mode: 'json' }).$type<ProblemValues>().notNull(),
    updatedAt: integer().notNull()
  },
  table => [index('problemDrafts_wallId').on(table.wallId)]
)

export const ascents = sqliteTable(
  'ascents',
  {
    id: text().primaryKey(),
    ...problemReference,
    date: text().notNull(),
    attempts: integer().notNull(),
    result: text({ enum: ASCENT_RESULTS }).notNull(),
    note: text().notNull(),
    createdAt: integer().notNull()
  },
  table => [
    index('ascents_problemId').on(table.problemId, table.result, table.date),
    index('ascents_date').on(table.date, table.createdAt),
    check('ascents_attempts', sql`${table.attempts} >= 1`),
    check('ascents_result', isOneOf(table.result, ASCENT_RESULTS)),
    check('ascents_note', hasLength(table.note, 0, limits.MAX_NOTE_LENGTH)),
    check('ascents_dateFormat', sql`${table.date} is date(${table.date})`)
  ]
)

export const tags = sqliteTable(
  'tags',
  {
    id: text().primaryKey(),
    name: text().notNull(),
    /** SQLite folds only ASCII letter case, so the app supplies the unique key. */
    normalizedName: text().notNull().unique()
  },
  table => [check('tags_name', hasLength(table.name, 1, limits.MAX_TAG_LENGTH))]
)

export const problemTags = sqliteTable(
  'problemTags',
  {
    ...problemReference,
    tagId: text()
      .notNull()
      .references(() => tags.id, { onDelete: 'cascade' })
  },
  table => [
    primaryKey({ columns: [table.problemId, table.tagId] }),
    index('problemTags_tagId').on(table.tagId)
  ]
)

export const genRules = sqliteTable(
  'genRules',
  {
    id: text().primaryKey(),
    ...problemReference,
    kind: text({ enum: GEN_RULE_KINDS }).notNull(),
    payload: text({ mode: 'json' }).$type<GenRule['payload']>().notNull()
  },
  table => [
    index('genRules_problemId').on(table.problemId),
    check('genRules_kind', isOneOf(table.kind, GEN_RULE_KINDS))
  ]
)
