import { implement, ORPCError } from '@orpc/server'

import { apiContract } from '@/data/shared/api-contract'

import type { RequestContext } from '../context'
import { hasSession } from '../queries/sessions'
import { type SessionClaims, verifyBearerToken } from '../session-token'

export async function authenticateRequest({
  authorization,
  database,
  environment,
  now
}: RequestContext): Promise<SessionClaims> {
  const claims = await verifyBearerToken(
    authorization,
    environment.JWT_SECRET,
    now
  )
  if (claims && (await hasSession(database, claims.sessionId))) return claims
  throw new ORPCError('UNAUTHORIZED')
}

// NaN turns off output validation, so that a wall can be sent without parsing
// it. Walls are validated on upload, and the client validates responses.
export const publicApi = implement(apiContract, {
  initialOutputValidationIndex: Number.NaN
}).$context<RequestContext>()

export const authenticatedApi = publicApi.use(async ({ context, next }) =>
  next({ context: await authenticateRequest(context) })
)
