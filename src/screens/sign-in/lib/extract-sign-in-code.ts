import { SIGN_IN_CODE_LENGTH } from '@/data/shared/auth'
import { normalizeCode } from '@/data/shared/normalize-code'

/** Matches the end of a longer run, because a paste follows any digits already typed. */
const CODE_PATTERN = new RegExp(`\\d{${SIGN_IN_CODE_LENGTH}}(?!\\d)`)

/** Returns the sign-in code in pasted `text`, or null. */
export function extractSignInCode(text: string): string | null {
  return CODE_PATTERN.exec(normalizeCode(text))?.[0] ?? null
}
