import { createHmac } from 'node:crypto'
import type { Readable } from 'node:stream'
import type { Logger } from 'pino'

import type { Database } from './database'
import type { Environment } from './environment'

export interface RequestContext {
  environment: Environment
  database: Database
  logger: Logger
  now: Date
  clientAddress: string
  authorization?: string
  bodyStream: Readable
  /** Provided by oRPC's ResponseHeadersPlugin. */
  resHeaders?: Headers
}

/** The key prevents recovering a six-digit code or an address from a database dump. */
export function createKeyedHash(
  { environment }: RequestContext,
  ...parts: string[]
): string {
  return createHmac('sha256', environment.JWT_SECRET)
    .update(JSON.stringify(parts))
    .digest('base64url')
}
