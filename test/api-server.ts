import { addMinutes } from 'date-fns/addMinutes'
import { randomBytes } from 'node:crypto'

import { parseEnvironment, type Variables } from '@/data/server/environment'
import { createLogger } from '@/data/server/logger'
import { migrateDatabase } from '@/data/server/migrate-database'
import { startServer } from '@/data/server/start-server'

import type { ApiServer } from './api-fixtures'
import { findFreePort, LOOPBACK_HOST } from './loopback'
import { createTestDatabase, type TestDatabase } from './postgres'
import { type SmtpInbox, startSmtpInbox } from './smtp-inbox'
import { startFakeServer } from '../dev/server/fake-server'
import { fetchIssuedCode } from '../dev/server/issued-code'

/** What the instances of one deployment share. */
export interface BackingServices {
  database: TestDatabase
  inbox: SmtpInbox
  jwtSecret: string
  stop(): Promise<void>
}

export interface TestServer extends ApiServer, BackingServices {
  readCode(email: string): string
  /** Each entry is one line of JSON. */
  logLines: string[]
  advanceClock(minutes: number): void
}

export async function startBackingServices(): Promise<BackingServices> {
  const database = await createTestDatabase()
  await migrateDatabase(database.url)
  const inbox = await startSmtpInbox()
  return {
    database,
    inbox,
    jwtSecret: randomBytes(48).toString('base64'),
    async stop() {
      await inbox.stop()
      await database.drop()
    }
  }
}

/** Resolves to the environment of an instance on a free loopback port. */
export async function createServerVariables(
  services: BackingServices
): Promise<Record<string, string>> {
  const port = await findFreePort()
  return {
    DATABASE_URL: services.database.url,
    SMTP_URL: services.inbox.url,
    MAIL_FROM: 'Spraysmith <sign-in@example.com>',
    JWT_SECRET: services.jwtSecret,
    PUBLIC_URL: `http://${LOOPBACK_HOST}:${port}`,
    HOST: LOOPBACK_HOST,
    PORT: String(port)
  }
}

/** Starts one instance of the real server. Stopping it leaves `services` running. */
export async function startServerInstance(
  services: BackingServices,
  overrides: Variables = {}
): Promise<TestServer> {
  const variables = await createServerVariables(services)
  const logLines: string[] = []
  let offsetMinutes = 0
  const server = await startServer({
    environment: parseEnvironment({ ...variables, ...overrides }),
    logger: createLogger({ write: line => logLines.push(line) }),
    getCurrentTime: () => addMinutes(new Date(), offsetMinutes)
  })

  return {
    ...services,
    url: variables.PUBLIC_URL,
    readCode: services.inbox.readCode,
    logLines,
    advanceClock(minutes) {
      offsetMinutes += minutes
    },
    stop: server.stop
  }
}

/** Starts the real server with its own database and SMTP inbox. */
export async function startTestServer(
  overrides: Variables = {}
): Promise<TestServer> {
  const services = await startBackingServices()
  const server = await startServerInstance(services, overrides)
  return {
    ...server,
    async stop() {
      await server.stop()
      await services.stop()
    }
  }
}

export async function startFakeTestServer(): Promise<ApiServer> {
  const { url, stop } = await startFakeServer()
  return {
    url,
    stop,
    readCode: async email => (await fetchIssuedCode(url, email))!
  }
}
