import { type ChildProcess, spawn } from 'node:child_process'
import { once } from 'node:events'
import { createInterface } from 'node:readline'

import type { ApiServer } from './api-fixtures'
import { type BackingServices, createServerVariables } from './api-server'

export interface ServerProcess extends ApiServer {
  child: ChildProcess
  /** Resolves to the next log line with `message`, and rejects if the process exits first. */
  waitForLog(message: string): Promise<string>
}

/** Runs the command of `npm run server:start`, and resolves when it is listening. */
export async function startServerProcess(
  services: BackingServices,
  overrides: Record<string, string> = {}
): Promise<ServerProcess> {
  const variables = await createServerVariables(services)
  const child = spawn(process.execPath, ['--import', 'tsx', 'server.ts'], {
    env: { ...variables, ...overrides, NODE_ENV: 'production' },
    stdio: ['ignore', 'pipe', 'inherit']
  })
  const closePromise = once(child, 'close')
  const lines = createInterface(child.stdout)

  function waitForLog(message: string): Promise<string> {
    return new Promise((resolve, reject) => {
      lines.on('line', line => line.includes(message) && resolve(line))
      lines.on('close', () =>
        reject(new Error(`The server exited before logging "${message}"`))
      )
    })
  }

  await waitForLog('Server started')
  return {
    child,
    waitForLog,
    url: variables.PUBLIC_URL,
    readCode: services.inbox.readCode,
    async stop() {
      child.kill('SIGTERM')
      await closePromise
    }
  }
}
