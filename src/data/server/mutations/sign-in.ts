import { addDays } from 'date-fns/addDays'
import { addMinutes } from 'date-fns/addMinutes'
import { and, eq, gt, lt, sql } from 'drizzle-orm'

import {
  MAX_SIGN_IN_ATTEMPT_COUNT,
  SIGN_IN_CODE_LIFETIME_MINUTES
} from '@/data/shared/auth'

import { createKeyedHash, type RequestContext } from '../context'
import { runTransaction, type Transaction } from '../database'
import { sessions, signInCodes, users } from '../schema'
import { SESSION_LIFETIME_DAYS } from '../session-token'

interface Credentials {
  email: string
  code: string
}

interface CredentialHashes {
  emailHash: string
  codeHash: string
}

function hashCredentials(
  context: RequestContext,
  { email, code }: Credentials
): CredentialHashes {
  return {
    emailHash: createKeyedHash(context, 'email', email),
    codeHash: createKeyedHash(context, 'code', email, code)
  }
}

/** Replaces any earlier code for the email. */
export async function saveSignInCode(
  context: RequestContext,
  credentials: Credentials
): Promise<void> {
  const row = {
    ...hashCredentials(context, credentials),
    attemptCount: 0,
    expiresAt: addMinutes(context.now, SIGN_IN_CODE_LIFETIME_MINUTES)
  }
  await context.database
    .insert(signInCodes)
    .values(row)
    .onConflictDoUpdate({ target: signInCodes.emailHash, set: row })
}

/** The update locks the row, so concurrent attempts are evaluated one at a time. */
async function consumeCode(
  transaction: Transaction,
  { emailHash, codeHash }: CredentialHashes,
  now: Date
): Promise<boolean> {
  const hasEmail = eq(signInCodes.emailHash, emailHash)
  const [row] = await transaction
    .update(signInCodes)
    .set({ attemptCount: sql`${signInCodes.attemptCount} + 1` })
    .where(
      and(
        hasEmail,
        gt(signInCodes.expiresAt, now),
        lt(signInCodes.attemptCount, MAX_SIGN_IN_ATTEMPT_COUNT)
      )
    )
    .returning()
  if (row?.codeHash !== codeHash) return false

  await transaction.delete(signInCodes).where(hasEmail)
  return true
}

/**
 * Creates a session, and the account at its first sign-in. Resolves to null
 * when the code is incorrect, used or expired.
 */
export function redeemSignInCode(
  context: RequestContext,
  credentials: Credentials
): Promise<typeof sessions.$inferSelect | null> {
  const { database, now } = context
  const { email } = credentials

  return runTransaction(database, async transaction => {
    const hashes = hashCredentials(context, credentials)
    if (!(await consumeCode(transaction, hashes, now))) return null

    // Unlike onConflictDoNothing, an update returns the existing row.
    const [user] = await transaction
      .insert(users)
      .values({ email })
      .onConflictDoUpdate({ target: users.email, set: { email } })
      .returning()
    const [session] = await transaction
      .insert(sessions)
      .values({
        userId: user.id,
        expiresAt: addDays(now, SESSION_LIFETIME_DAYS)
      })
      .returning()
    return session
  })
}
