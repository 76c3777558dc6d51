import type { z } from 'zod'

/** For all the requests of one verification, and below the app's 8 s timeout. */
export const STORE_TIMEOUT_MS = 7_000

export interface StoreResponse {
  status: number
  body: string
}

class StoreResponseError extends Error {
  readonly responseCode: number

  constructor(status: number) {
    super(`The store API responded with status ${status}`)
    this.name = 'StoreResponseError'
    this.responseCode = status
  }
}

/** Reads the body for every status, which releases the connection. */
export async function sendStoreRequest(
  url: string,
  init: RequestInit
): Promise<StoreResponse> {
  const response = await fetch(url, { ...init, redirect: 'error' })
  return { status: response.status, body: await response.text() }
}

/** Throws unless the status is 200 and the body matches `schema`. */
export function parseStoreResponse<Body>(
  { status, body }: StoreResponse,
  schema: z.ZodType<Body>
): Body {
  if (status !== 200) throw new StoreResponseError(status)
  return schema.parse(JSON.parse(body))
}
