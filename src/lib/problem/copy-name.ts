import { MAX_NAME_LENGTH } from '@/data/shared/limits'

const COPY_SUFFIX_PATTERN = / \(\d+\)$/
/** The first half of an emoji that truncation has split. */
const TRAILING_SURROGATE_PATTERN = /[\uD800-\uDBFF]$/

/** Returns "name (2)", or the next free number, within MAX_NAME_LENGTH. */
export function createCopyName(name: string, existingNames: string[]): string {
  const usedNames = new Set(existingNames)
  const baseName = name.replace(COPY_SUFFIX_PATTERN, '')
  for (let copyNumber = 2; ; copyNumber += 1) {
    const suffix = ` (${copyNumber})`
    const prefix = baseName
      .slice(0, MAX_NAME_LENGTH - suffix.length)
      .replace(TRAILING_SURROGATE_PATTERN, '')
      .trimEnd()
    if (!usedNames.has(prefix + suffix)) return prefix + suffix
  }
}
