import { jwtVerify, SignJWT } from 'jose'
import { z } from 'zod'

import { TOKEN_AUDIENCE, TOKEN_ISSUER } from '@/data/shared/auth'

export const SESSION_LIFETIME_DAYS = 90

const ALGORITHM = 'HS256'

const claimsSchema = z.object({ jti: z.uuid(), sub: z.uuid() })

export interface SessionClaims {
  sessionId: string
  userId: string
}

const keysBySecret = new Map<string, Promise<CryptoKey>>()

/** jose would import a raw secret again for every request. */
function getVerificationKey(secret: string): Promise<CryptoKey> {
  const algorithm = { name: 'HMAC', hash: 'SHA-256' }
  const key =
    keysBySecret.get(secret) ??
    crypto.subtle.importKey('raw', Buffer.from(secret), algorithm, false, [
      'verify'
    ])
  keysBySecret.set(secret, key)
  return key
}

export function signSessionToken(
  { sessionId, userId }: SessionClaims,
  secret: string,
  expiresAt: Date
): Promise<string> {
  return new SignJWT()
    .setProtectedHeader({ alg: ALGORITHM })
    .setIssuer(TOKEN_ISSUER)
    .setAudience(TOKEN_AUDIENCE)
    .setSubject(userId)
    .setJti(sessionId)
    .setExpirationTime(expiresAt)
    .sign(Buffer.from(secret))
}

/** Resolves to null unless `authorization` contains a correctly signed, unexpired token. */
export async function verifyBearerToken(
  authorization: string | undefined,
  secret: string,
  now: Date
): Promise<SessionClaims | null> {
  const token = authorization?.match(/^Bearer +(\S+)$/i)?.[1]
  if (!token) return null
  const key = await getVerificationKey(secret)
  try {
    const { payload } = await jwtVerify(token, key, {
      algorithms: [ALGORITHM],
      issuer: TOKEN_ISSUER,
      audience: TOKEN_AUDIENCE,
      currentDate: now
    })
    const { jti, sub } = claimsSchema.parse(payload)
    return { sessionId: jti, userId: sub }
  } catch {
    return null
  }
}
