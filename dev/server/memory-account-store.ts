import { addDays } from 'date-fns/addDays'
import { addMinutes } from 'date-fns/addMinutes'
import { randomUUID } from 'node:crypto'

import { createSignInCode } from '@/data/server/random-codes'
import {
  SESSION_LIFETIME_DAYS,
  type SessionClaims,
  signSessionToken,
  verifyBearerToken
} from '@/data/server/session-token'
import {
  MAX_SIGN_IN_ATTEMPT_COUNT,
  SIGN_IN_CODE_LIFETIME_MINUTES
} from '@/data/shared/auth'

interface IssuedCode {
  code: string
  attemptCount: number
  expiresAt: Date
}

export interface MemoryAccountStore {
  issueCode(email: string): string
  findCode(email: string): string | null
  /** Returns the user id, or null when `code` is incorrect, used or expired. */
  redeemCode(email: string, code: string): string | null
  /** Resolves to the session's token. */
  createSession(userId: string): Promise<string>
  findSession(authorization?: string): Promise<SessionClaims | null>
  deleteSession(sessionId: string): void
  deleteUser(userId: string): void
}

function deleteByValue(map: Map<string, string>, value: string): void {
  for (const [key, entryValue] of map) {
    if (entryValue === value) map.delete(key)
  }
}

export function createMemoryAccountStore(): MemoryAccountStore {
  const secret = randomUUID()
  const codesByEmail = new Map<string, IssuedCode>()
  const userIdsByEmail = new Map<string, string>()
  const userIdsBySessionId = new Map<string, string>()

  return {
    issueCode(email) {
      const code = createSignInCode()
      const expiresAt = addMinutes(new Date(), SIGN_IN_CODE_LIFETIME_MINUTES)
      codesByEmail.set(email, { code, attemptCount: 0, expiresAt })
      return code
    },
    findCode: email => codesByEmail.get(email)?.code ?? null,
    redeemCode(email, code) {
      const issuedCode = codesByEmail.get(email)
      if (!issuedCode || issuedCode.expiresAt <= new Date()) return null
      issuedCode.attemptCount += 1
      if (issuedCode.attemptCount > MAX_SIGN_IN_ATTEMPT_COUNT) return null
      if (issuedCode.code !== code) return null

      codesByEmail.delete(email)
      const userId = userIdsByEmail.get(email) ?? randomUUID()
      userIdsByEmail.set(email, userId)
      return userId
    },
    createSession(userId) {
      const sessionId = randomUUID()
      userIdsBySessionId.set(sessionId, userId)
      const expiresAt = addDays(new Date(), SESSION_LIFETIME_DAYS)
      return signSessionToken({ sessionId, userId }, secret, expiresAt)
    },
    async findSession(authorization) {
      const claims = await verifyBearerToken(authorization, secret, new Date())
      return claims && userIdsBySessionId.has(claims.sessionId) ? claims : null
    },
    deleteSession: sessionId => userIdsBySessionId.delete(sessionId),
    deleteUser(userId) {
      deleteByValue(userIdsByEmail, userId)
      deleteByValue(userIdsBySessionId, userId)
    }
  }
}
