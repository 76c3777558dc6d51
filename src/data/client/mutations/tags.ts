import { eq } from 'drizzle-orm'

import { normalizeTagName, tagNameSchema } from '@/data/shared/tag'

import { insertRows } from './insert-rows'
import type { TransactionContext } from '../data-store'
import { findTagByName } from '../queries/tags'
import { problemTags, tags } from '../schema'

function createNameColumns(name: string): Omit<typeof tags.$inferInsert, 'id'> {
  return {
    name: tagNameSchema.parse(name),
    normalizedName: normalizeTagName(name)
  }
}

/** Returns the id of the tag called `name`, which it creates if necessary. */
export function createTag(
  { database, createId }: TransactionContext,
  name: string
): string {
  const existingTag = findTagByName(database, name)
  if (existingTag) return existingTag.id

  const id = createId()
  insertRows(database, tags, [{ id, ...createNameColumns(name) }])
  return id
}

export function renameTag(
  { database }: TransactionContext,
  tagId: string,
  name: string
): void {
  database
    .update(tags)
    .set(createNameColumns(name))
    .where(eq(tags.id, tagId))
    .run()
}

export function deleteTag(
  { database }: TransactionContext,
  tagId: string
): void {
  database.delete(tags).where(eq(tags.id, tagId)).run()
}

export function setProblemTags(
  { database }: TransactionContext,
  problemId: string,
  tagIds: string[]
): void {
  database.delete(problemTags).where(eq(problemTags.problemId, problemId)).run()
  insertRows(
    database,
    problemTags,
    tagIds.map(tagId => ({ problemId, tagId }))
  )
}
