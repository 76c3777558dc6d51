import { z } from 'zod'

/** The fake server's replacement for an inbox. The real server has no such route. */
export const ISSUED_CODE_PATH = '/dev/issued-code'

const responseSchema = z.object({ code: z.string().nullable() })

/** Resolves to the unused sign-in code that the fake server issued for `email`, or null. */
export async function fetchIssuedCode(
  baseUrl: string,
  email: string
): Promise<string | null> {
  const response = await fetch(
    `${baseUrl}${ISSUED_CODE_PATH}?email=${encodeURIComponent(email)}`
  )
  return responseSchema.parse(await response.json()).code
}
