import { type DestinationStream, type Logger, pino } from 'pino'
import { z } from 'zod'

const errorSchema = z.object({
  name: z.string(),
  message: z.string(),
  stack: z.string().default(''),
  /** A system error code, a SQLSTATE or an API error code. */
  code: z.union([z.string(), z.number()]).optional(),
  /** The status of an SMTP server or a store API. */
  responseCode: z.number().optional(),
  cause: z.unknown().optional()
})

/** Omits messages, which can contain query parameters and email addresses. */
function serializeError(error: unknown): object | undefined {
  const result = errorSchema.safeParse(error)
  if (!result.success) return undefined
  const { message, stack, cause, ...fields } = result.data
  const frames = stack.replace(message, '').match(/(?<=^ {4}at ).*/gm)
  return { ...fields, frames, cause: serializeError(cause) }
}

/** Errors must be logged under the key `error`. */
export function createLogger(destination: DestinationStream): Logger {
  return pino({ serializers: { error: serializeError } }, destination)
}
