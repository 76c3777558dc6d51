import { ORPCError } from '@orpc/server'
import { addMinutes } from 'date-fns/addMinutes'
import { differenceInSeconds } from 'date-fns/differenceInSeconds'
import { eq, lte, sql } from 'drizzle-orm'

import { createKeyedHash, type RequestContext } from '../context'
import { memoizeQuery } from '../database'
import { rateLimitCounters as counters } from '../schema'

/** Address limits are higher, because the phones in a gym share one address. */
const RATE_LIMITS = {
  codeRequestsPerAddress: { maxCount: 30, windowMinutes: 15 },
  codeRequestsPerEmail: { maxCount: 5, windowMinutes: 15 },
  dailyCodeRequestsPerEmail: { maxCount: 20, windowMinutes: 24 * 60 },
  signInAttemptsPerAddress: { maxCount: 60, windowMinutes: 15 },
  signInAttemptsPerEmail: { maxCount: 30, windowMinutes: 15 },
  uploadsPerAddress: { maxCount: 120, windowMinutes: 60 },
  uploadsPerUser: { maxCount: 40, windowMinutes: 60 },
  lookupsPerAddress: { maxCount: 300, windowMinutes: 10 },
  lookupsPerUser: { maxCount: 60, windowMinutes: 10 },
  purchaseChecksPerAddress: { maxCount: 60, windowMinutes: 10 }
} as const

/** The address, email or user id to which each named limit applies. */
type RateLimitSubjects = [name: keyof typeof RATE_LIMITS, subject: string][]

/** Counts in one statement, so concurrent requests and instances cannot miscount. */
const getIncrementQuery = memoizeQuery(database => {
  const isExpired = lte(counters.expiresAt, sql.placeholder('now'))
  return database
    .insert(counters)
    .values({
      keyHash: sql.placeholder('keyHash'),
      requestCount: 1,
      expiresAt: sql.placeholder('expiresAt')
    })
    .onConflictDoUpdate({
      target: counters.keyHash,
      set: {
        requestCount: sql`case when ${isExpired} then 1 else ${counters.requestCount} + 1 end`,
        expiresAt: sql`case when ${isExpired} then excluded.expires_at else ${counters.expiresAt} end`
      }
    })
    .returning()
    .prepare('increment_counter')
})

/** Counts the request against each limit in order, and throws at the first exceeded one. */
export async function consumeRateLimits(
  context: RequestContext,
  subjects: RateLimitSubjects
): Promise<void> {
  for (const [name, subject] of subjects) {
    const { maxCount, windowMinutes } = RATE_LIMITS[name]
    const [counter] = await getIncrementQuery(context.database).execute({
      keyHash: createKeyedHash(context, name, subject),
      now: context.now,
      expiresAt: addMinutes(context.now, windowMinutes)
    })
    if (counter.requestCount <= maxCount) continue

    const retryAfterSeconds = differenceInSeconds(
      counter.expiresAt,
      context.now,
      { roundingMethod: 'ceil' }
    )
    context.resHeaders?.set('retry-after', String(retryAfterSeconds))
    throw new ORPCError('TOO_MANY_REQUESTS', { data: { retryAfterSeconds } })
  }
}

/** Reverts consumeRateLimits after a failure that the client did not cause. */
export async function refundRateLimits(
  context: RequestContext,
  subjects: RateLimitSubjects
): Promise<void> {
  for (const [name, subject] of subjects) {
    await context.database
      .update(counters)
      .set({ requestCount: sql`${counters.requestCount} - 1` })
      .where(eq(counters.keyHash, createKeyedHash(context, name, subject)))
  }
}
