import { z } from 'zod'

import { MAX_TAG_LENGTH } from './limits'

export interface Tag {
  id: string
  name: string
}

function collapseSpaces(text: string): string {
  return text.trim().replace(/\s+/g, ' ')
}

export const tagNameSchema = z
  .string()
  .overwrite(collapseSpaces)
  .min(1)
  .max(MAX_TAG_LENGTH)

/** Returns the unique key of a tag, which ignores letter case and extra spaces. */
export function normalizeTagName(name: string): string {
  return collapseSpaces(name).normalize().toLowerCase()
}
