import { createTransport } from 'nodemailer'

import { SIGN_IN_CODE_LIFETIME_MINUTES } from '@/data/shared/auth'

import type { Environment } from './environment'

/** Below the app's 8 s timeout. The defaults of nodemailer are minutes. */
const SMTP_TIMEOUT_MS = 6_000

export async function sendSignInCode(
  { SMTP_URL, MAIL_FROM }: Environment,
  email: string,
  code: string
): Promise<void> {
  const transport = createTransport({
    url: SMTP_URL,
    // By default, a server without STARTTLS would receive the password in clear text.
    ...(new URL(SMTP_URL).password && { requireTLS: true }),
    dnsTimeout: SMTP_TIMEOUT_MS,
    connectionTimeout: SMTP_TIMEOUT_MS,
    greetingTimeout: SMTP_TIMEOUT_MS,
    socketTimeout: SMTP_TIMEOUT_MS
  })
  await transport.sendMail({
    from: MAIL_FROM,
    to: email,
    subject: `${code} is your Spraysmith sign-in code`,
    text: [
      `Your Spraysmith sign-in code is ${code}.`,
      `It works once, within ${SIGN_IN_CODE_LIFETIME_MINUTES} minutes.`,
      "If you didn't ask for it, you can ignore this email."
    ].join('\n\n')
  })
}
