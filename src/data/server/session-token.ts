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
  try {
    const { payload } = await jwtVerify(token, Buffer.from(secret), {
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
