import { existsSync } from 'node:fs'

const ENV_FILE = '.env'

/** Connection and query errors keep their details in nested errors. */
function formatError(error: unknown): string {
  if (error instanceof AggregateError)
    return error.errors.map(formatError).join('\n')
  if (!(error instanceof Error)) return String(error)
  return error.cause
    ? `${error.message}\n${formatError(error.cause)}`
    : error.message
}

/** Loads .env if it exists, runs `main`, and reports a failure without a stack trace. */
export function runCommand(main: () => Promise<void>): void {
  if (existsSync(ENV_FILE)) process.loadEnvFile(ENV_FILE)
  main().catch(error => {
    console.error(formatError(error))
    process.exitCode = 1
  })
}
