import { authenticatedApi, publicApi } from './procedures'
import { sendSignInCode } from '../mail'
import { deleteSession } from '../mutations/accounts'
import { consumeRateLimits, refundRateLimits } from '../mutations/rate-limits'
import { redeemSignInCode, saveSignInCode } from '../mutations/sign-in'
import { createSignInCode } from '../random-codes'
import { signSessionToken } from '../session-token'

/** Never reads the users table, so its response cannot reveal an account. */
const requestCode = publicApi.auth.requestCode.handler(
  async ({ context, input: { email }, errors }) => {
    await consumeRateLimits(context, [
      ['codeRequestsPerAddress', context.clientAddress],
      ['codeRequestsPerEmail', email],
      ['dailyCodeRequestsPerEmail', email]
    ])
    const code = createSignInCode()
    try {
      await sendSignInCode(context.environment, email, code)
    } catch (cause) {
      await refundRateLimits(context, [
        ['codeRequestsPerEmail', email],
        ['dailyCodeRequestsPerEmail', email]
      ])
      throw errors.SERVICE_UNAVAILABLE({
        message: 'Sending the email failed',
        cause
      })
    }
    // Saved after sending, so that a failed resend leaves the earlier code valid.
    await saveSignInCode(context, { email, code })
    return { ok: true }
  }
)

const verifyCode = publicApi.auth.verifyCode.handler(
  async ({ context, input, errors }) => {
    await consumeRateLimits(context, [
      ['signInAttemptsPerAddress', context.clientAddress],
      ['signInAttemptsPerEmail', input.email]
    ])
    const session = await redeemSignInCode(context, input)
    if (!session) throw errors.INVALID_CODE()

    const { id: sessionId, userId, expiresAt } = session
    const token = await signSessionToken(
      { sessionId, userId },
      context.environment.JWT_SECRET,
      expiresAt
    )
    return { token, userId }
  }
)

const signOut = authenticatedApi.auth.signOut.handler(async ({ context }) => {
  await deleteSession(context.database, context.sessionId)
  return { ok: true }
})

export const authRouter = { requestCode, verifyCode, signOut }
