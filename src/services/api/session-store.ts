import { decodeJwt } from 'jose/jwt/decode'
import { z } from 'zod'

import { TOKEN_AUDIENCE, TOKEN_ISSUER } from '@/data/shared/auth'

import { ApiError } from './api-error'
import type { SecureStorage } from '../secure-storage'

const STORAGE_KEY = 'session'

const storedSessionSchema = z.object({
  token: z.string(),
  userId: z.string(),
  email: z.string()
})
type StoredSession = z.infer<typeof storedSessionSchema>

export interface SessionStore {
  /** Resolves to null when the session is absent, unreadable or expired. */
  readSession(): Promise<StoredSession | null>
  writeSession(session: StoredSession): Promise<void>
  deleteSession(): Promise<void>
}

/** Only the server has the key that verifies the signature. */
function hasValidClaims({ token, userId }: StoredSession): boolean {
  try {
    const { iss, aud, sub, exp = 0 } = decodeJwt(token)
    return (
      iss === TOKEN_ISSUER &&
      aud === TOKEN_AUDIENCE &&
      sub === userId &&
      exp * 1000 > Date.now()
    )
  } catch {
    return false
  }
}

function throwStorageError(): never {
  throw new ApiError('storage')
}

export function createSessionStore(
  secureStorage: SecureStorage,
  baseUrl: string
): SessionStore {
  // The keychain outlives a build, and the next build may use another server.
  const recordSchema = storedSessionSchema.extend({
    baseUrl: z.literal(baseUrl)
  })

  return {
    async readSession() {
      try {
        const json = await secureStorage.getItem(STORAGE_KEY)
        if (json === null) return null
        const session = recordSchema.parse(JSON.parse(json))
        return hasValidClaims(session) ? session : null
      } catch {
        return null
      }
    },
    async writeSession(session) {
      if (!hasValidClaims(session)) throw new ApiError('malformedResponse')
      await secureStorage
        .setItem(STORAGE_KEY, JSON.stringify({ ...session, baseUrl }))
        .catch(throwStorageError)
    },
    deleteSession: () =>
      secureStorage.deleteItem(STORAGE_KEY).catch(throwStorageError)
  }
}
