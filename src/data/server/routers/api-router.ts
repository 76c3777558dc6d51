import { accountRouter } from './account'
import { authRouter } from './auth'
import { publicApi } from './procedures'
import { verifyPurchase } from './purchases'
import { wallsRouter } from './walls'
import { users } from '../schema'

const checkHealth = publicApi.checkHealth.handler(
  async ({ context, errors }) => {
    try {
      // Naming a table also detects a database that has not been migrated.
      await context.database.select().from(users).limit(0)
      return { ok: true }
    } catch (cause) {
      throw errors.SERVICE_UNAVAILABLE({
        message: 'The database is unreachable or has not been migrated',
        cause
      })
    }
  }
)

export const apiRouter = publicApi.router({
  auth: authRouter,
  account: accountRouter,
  walls: wallsRouter,
  verifyPurchase,
  checkHealth
})
