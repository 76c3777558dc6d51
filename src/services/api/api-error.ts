import { ValidationError } from '@orpc/contract'
import { z } from 'zod'

export type ApiErrorKind =
  | 'offline'
  | 'unreachable'
  | 'timeout'
  /** The caller's AbortSignal was aborted. */
  | 'cancelled'
  /** There is no session, or the server rejected its token. */
  | 'unauthorized'
  /** The share code is malformed, unknown or stopped. */
  | 'notFound'
  /** The sign-in code is incorrect, used or expired. */
  | 'invalidCode'
  | 'invalidInput'
  | 'rateLimited'
  /** The account has MAX_SHARE_COUNT shares. */
  | 'quotaExceeded'
  /** The upload exceeds MAX_UPLOAD_BYTES. */
  | 'tooLarge'
  | 'server'
  | 'malformedResponse'
  /** Secure storage failed to write or delete the session. */
  | 'storage'

/** Has no `cause`: network errors name URLs, which contain share codes. */
export class ApiError extends Error {
  readonly kind: ApiErrorKind
  /** Set for `rateLimited` when the server states the delay. */
  readonly retryAfterSeconds: number | null

  constructor(kind: ApiErrorKind, retryAfterSeconds: number | null = null) {
    super(`API request failed with kind ${kind}`)
    this.name = 'ApiError'
    this.kind = kind
    this.retryAfterSeconds = retryAfterSeconds
  }
}

const KINDS_BY_CODE = new Map<string, ApiErrorKind>([
  ['BAD_REQUEST', 'invalidInput'],
  ['INVALID_CODE', 'invalidCode'],
  ['SHARE_NOT_FOUND', 'notFound'],
  ['QUOTA_EXCEEDED', 'quotaExceeded']
])

/** These statuses mean the same when a reverse proxy sends them with its own body. */
const KINDS_BY_STATUS = new Map<number, ApiErrorKind>([
  [401, 'unauthorized'],
  [408, 'timeout'],
  [413, 'tooLarge'],
  [429, 'rateLimited']
])

const errorBodySchema = z
  .object({
    code: z.string(),
    data: z.object({ retryAfterSeconds: z.int().optional() }).optional()
  })
  .catch({ code: '' })

export async function readErrorResponse(response: Response): Promise<ApiError> {
  const body = errorBodySchema.parse(await response.json().catch(() => null))
  const kind =
    KINDS_BY_STATUS.get(response.status) ??
    KINDS_BY_CODE.get(body.code) ??
    (response.status >= 500 ? 'server' : 'malformedResponse')
  return new ApiError(kind, body.data?.retryAfterSeconds)
}

/** Classifies an error thrown while sending a request or reading its response. */
export function classifyError(error: unknown): ApiError {
  if (error instanceof ApiError) return error
  const isMalformed =
    error instanceof ValidationError ||
    (error instanceof Error && error.cause instanceof SyntaxError)
  return new ApiError(isMalformed ? 'malformedResponse' : 'unreachable')
}
