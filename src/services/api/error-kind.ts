import { ApiError, type ApiErrorKind } from './api-error'

export function hasErrorKind(error: unknown, kind: ApiErrorKind): boolean {
  return error instanceof ApiError && error.kind === kind
}

/** A rejection handler that returns null for an unknown share code, and rethrows any other error. */
export function ignoreNotFound(error: unknown): null {
  if (hasErrorKind(error, 'notFound')) return null
  throw error
}
