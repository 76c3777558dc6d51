import { randomInt } from 'node:crypto'

import { SIGN_IN_CODE_LENGTH } from '@/data/shared/auth'
import { SHARE_CODE_ALPHABET, SHARE_CODE_LENGTH } from '@/data/shared/share'

function createRandomCode(alphabet: string, length: number): string {
  return Array.from(
    { length },
    () => alphabet[randomInt(alphabet.length)]
  ).join('')
}

export function createSignInCode(): string {
  return createRandomCode('0123456789', SIGN_IN_CODE_LENGTH)
}

export function createShareCode(): string {
  return createRandomCode(SHARE_CODE_ALPHABET, SHARE_CODE_LENGTH)
}
