/** Whitespace, and the zero-width characters and dashes that pasted text contains. */
const SEPARATOR_PATTERN = /[\s\u200B-\u2015-]/g

/** Returns a typed or pasted code in upper case, without separators or full-width forms. */
export function normalizeCode(text: string): string {
  return text.normalize('NFKC').replace(SEPARATOR_PATTERN, '').toUpperCase()
}
