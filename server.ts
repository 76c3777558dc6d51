import { pino } from 'pino'

import { parseEnvironment } from '@/data/server/environment'
import { createLogger } from '@/data/server/logger'
import { runCommand } from '@/data/server/run-command'
import { startServer } from '@/data/server/start-server'

/** The listeners stay, because npm forwards a Ctrl+C that the terminal also sent. */
function waitForShutdownSignal(): Promise<NodeJS.Signals> {
  return new Promise(resolve =>
    process.on('SIGINT', resolve).on('SIGTERM', resolve)
  )
}

runCommand(async () => {
  const environment = parseEnvironment(process.env)
  const logger = createLogger(pino.destination())
  const server = await startServer({ environment, logger })
  const signalPromise = waitForShutdownSignal()
  logger.info({ port: server.port }, 'Server started')

  logger.info({ signal: await signalPromise }, 'Server stopping')
  await server.stop()
  logger.info({ maxRssKb: process.resourceUsage().maxRSS }, 'Server stopped')
})
