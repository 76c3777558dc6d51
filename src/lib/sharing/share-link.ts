import { normalizeCode } from '@/data/shared/normalize-code'
import { formatShareCode } from '@/data/shared/share'

export const LINK_PREFIX = 'spraysmith://'
export const IMPORT_PATH = 'import'

const IMPORT_LINK_PREFIX = `${LINK_PREFIX}${IMPORT_PATH}/`
const IMPORT_LINK_PATTERN = new RegExp(`${IMPORT_LINK_PREFIX}([\\w-]+)`, 'i')

export function createShareLink(shareCode: string): string {
  return IMPORT_LINK_PREFIX + formatShareCode(shareCode)
}

/** Returns the normalized code in `text`: a code, a share link or a message with a link. */
export function extractShareCode(text: string): string {
  return normalizeCode(IMPORT_LINK_PATTERN.exec(text)?.[1] ?? text)
}
