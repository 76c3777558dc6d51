import { eq } from 'drizzle-orm'

import { normalizeTagName, type Tag } from '@/data/shared/tag'
import { compareStrings, createSortKey, foldText } from '@/lib/text/collation'
import type { Database } from '@/services/database'

import { tags } from '../schema'

const TAG_COLUMNS = { id: tags.id, name: tags.name }

/** Returns the tags of all walls, in the order of their names. */
export function listTags(database: Database): Tag[] {
  return database
    .select(TAG_COLUMNS)
    .from(tags)
    .all()
    .map(tag => ({ tag, sortKey: createSortKey(foldText(tag.name)) }))
    .sort((first, second) => compareStrings(first.sortKey, second.sortKey))
    .map(({ tag }) => tag)
}

export function findTagByName(database: Database, name: string): Tag | null {
  const hasName = eq(tags.normalizedName, normalizeTagName(name))
  return database.select(TAG_COLUMNS).from(tags).where(hasName).get() ?? null
}
