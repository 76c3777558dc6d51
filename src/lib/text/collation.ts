import { MAX_NAME_LENGTH } from '@/data/shared/limits'

const COMBINING_ACCENTS = /[\u0300-\u036f]/g

/** Letters that Unicode does not decompose, and the quotes that phone keyboards substitute. */
const REPLACEMENTS: Record<string, string> = {
  æ: 'ae',
  đ: 'd',
  ı: 'i',
  ł: 'l',
  ø: 'o',
  œ: 'oe',
  ß: 'ss',
  ς: 'σ',
  '‘': "'",
  '’': "'",
  '“': '"',
  '”': '"'
}
const REPLACED_CHARACTERS = new RegExp(
  `[${Object.keys(REPLACEMENTS).join('')}]`,
  'g'
)

const LENGTH_PREFIX_WIDTH = String(MAX_NAME_LENGTH).length

/** Removes letter case, accents and extra spaces from `text`. */
export function foldText(text: string): string {
  return text
    .normalize('NFKD')
    .toLowerCase()
    .replace(COMBINING_ACCENTS, '')
    .replace(REPLACED_CHARACTERS, character => REPLACEMENTS[character])
    .replace(/\s+/g, ' ')
    .trim()
}

/**
 * Returns a key that puts "crimp 2" before "crimp 10", by prefixing each number
 * with its length. On Hermes, Intl.Collator calls the platform for every comparison.
 */
export function createSortKey(foldedText: string): string {
  return foldedText.replace(
    /0*(\d+)/g,
    (_match, digits: string) =>
      String(digits.length).padStart(LENGTH_PREFIX_WIDTH, '0') + digits
  )
}

/** Compares by UTF-16 code unit. */
export function compareStrings(first: string, second: string): number {
  if (first === second) return 0
  return first < second ? -1 : 1
}
