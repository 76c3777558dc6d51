import type { ApiServer } from '@/test/api-fixtures'
import {
  type BackingServices,
  startBackingServices,
  startFakeTestServer,
  startServerInstance
} from '@/test/api-server'

import type { Variables } from '../environment'

interface Stoppable {
  stop(): Promise<void>
}

/** Gives a test file one database and SMTP inbox, and each test empty tables. */
export function createServerFixture() {
  let services: BackingServices
  const resources: Stoppable[] = []

  beforeAll(async () => {
    services = await startBackingServices()
  })
  afterEach(async () => {
    for (const resource of resources.splice(0).reverse()) await resource.stop()
    await services?.database.runQuery(
      'delete from users; delete from sign_in_codes; delete from rate_limit_counters'
    )
  })
  afterAll(() => services?.stop())

  function stopAfterTest<Resource extends Stoppable>(resource: Resource) {
    resources.push(resource)
    return resource
  }

  async function startInstance(overrides?: Variables) {
    return stopAfterTest(await startServerInstance(services, overrides))
  }

  async function startFake() {
    return stopAfterTest(await startFakeTestServer())
  }

  const implementations: [string, () => Promise<ApiServer>][] = [
    ['real', startInstance],
    ['fake', startFake]
  ]
  return {
    getServices: () => services,
    implementations,
    startInstance,
    stopAfterTest
  }
}

/** Sends `count` requests concurrently, and counts the responses by status. */
export async function countStatuses(
  count: number,
  sendRequest: (index: number) => Promise<Response>
) {
  const responses = await Promise.all(
    Array.from({ length: count }, (_, index) => sendRequest(index))
  )
  const countsByStatus: Record<number, number> = {}
  for (const { status } of responses)
    countsByStatus[status] = (countsByStatus[status] ?? 0) + 1
  return countsByStatus
}
