import { authenticatedApi } from './procedures'
import { deleteUser } from '../mutations/accounts'
import { listShares } from '../queries/shares'

const { account } = authenticatedApi

export const accountRouter = {
  listShares: account.listShares.handler(async ({ context }) => ({
    shares: await listShares(context.database, context.userId)
  })),
  deleteAccount: account.deleteAccount.handler(async ({ context }) => {
    await deleteUser(context.database, context.userId)
    return { ok: true }
  })
}
