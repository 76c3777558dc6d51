import { implement, os } from '@orpc/server'
import { z } from 'zod'

import { parseWallUpload } from '@/data/server/wall-upload'
import {
  apiContract,
  getImagePath,
  JPEG_MEDIA_TYPE
} from '@/data/shared/api-contract'
import { emailSchema } from '@/data/shared/auth'
import type { MemoryWallStore } from '@/test/memory-wall-store'

import { ISSUED_CODE_PATH } from './issued-code'
import type { MemoryAccountStore } from './memory-account-store'

export interface FakeContext {
  accountStore: MemoryAccountStore
  wallStore: MemoryWallStore
  origin: string
  authorization?: string
  onCodeIssued?(email: string, code: string): void
}

const publicApi = implement(apiContract).$context<FakeContext>()

const authenticatedApi = publicApi.use(async ({ context, errors, next }) => {
  const session = await context.accountStore.findSession(context.authorization)
  if (!session) throw errors.UNAUTHORIZED()
  return next({ context: session })
})

const auth = {
  requestCode: publicApi.auth.requestCode.handler(({ context, input }) => {
    const code = context.accountStore.issueCode(input.email)
    context.onCodeIssued?.(input.email, code)
    return { ok: true }
  }),
  verifyCode: publicApi.auth.verifyCode.handler(
    async ({ context, input, errors }) => {
      const userId = context.accountStore.redeemCode(input.email, input.code)
      if (!userId) throw errors.INVALID_CODE()
      return { userId, token: await context.accountStore.createSession(userId) }
    }
  ),
  signOut: authenticatedApi.auth.signOut.handler(({ context }) => {
    context.accountStore.deleteSession(context.sessionId)
    return { ok: true }
  })
}

const account = {
  listShares: authenticatedApi.account.listShares.handler(({ context }) => ({
    shares: context.wallStore.listShares(context.userId)
  })),
  deleteAccount: authenticatedApi.account.deleteAccount.handler(
    ({ context: { accountStore, wallStore, userId } }) => {
      for (const { shareCode } of wallStore.listShares(userId)) {
        wallStore.deleteShare(shareCode)
      }
      accountStore.deleteUser(userId)
      return { ok: true }
    }
  )
}

const walls = {
  uploadWall: authenticatedApi.walls.uploadWall.handler(
    async ({ context, input, errors }) => {
      const upload = await parseWallUpload(input)
      const shareCode = context.wallStore.insertShare(context.userId, upload)
      if (!shareCode) throw errors.QUOTA_EXCEEDED()
      return { shareCode }
    }
  ),
  downloadWall: authenticatedApi.walls.downloadWall.handler(
    ({ context, input, errors }) => {
      const share = context.wallStore.findShare(input.code)
      if (!share) throw errors.SHARE_NOT_FOUND()
      const imageUrl = context.origin + getImagePath(input.code)
      return { wall: share.wall, imageUrl }
    }
  ),
  downloadImage: authenticatedApi.walls.downloadImage.handler(
    ({ context, input, errors }) => {
      const share = context.wallStore.findShare(input.code)
      if (!share) throw errors.SHARE_NOT_FOUND()
      return new Blob([share.image], { type: JPEG_MEDIA_TYPE })
    }
  ),
  stopShare: authenticatedApi.walls.stopShare.handler(
    ({ context, input, errors }) => {
      const share = context.wallStore.findShare(input.code)
      if (share?.userId !== context.userId) throw errors.SHARE_NOT_FOUND()
      context.wallStore.deleteShare(input.code)
      return { ok: true }
    }
  ),
  reportWall: authenticatedApi.walls.reportWall.handler(
    ({ context, input, errors }) => {
      const share = context.wallStore.findShare(input.code)
      if (!share) throw errors.SHARE_NOT_FOUND()
      return { ok: true }
    }
  )
}

export const fakeRouter = {
  api: publicApi.router({
    auth,
    account,
    walls,
    // Development has no store to ask, so every well-formed purchase is valid.
    verifyPurchase: publicApi.verifyPurchase.handler(() => ({
      status: 'valid'
    })),
    checkHealth: publicApi.checkHealth.handler(() => ({ ok: true }))
  }),
  getIssuedCode: os
    .$context<FakeContext>()
    .route({ method: 'GET', path: ISSUED_CODE_PATH })
    .input(z.object({ email: emailSchema }))
    .handler(({ context, input }) => ({
      code: context.accountStore.findCode(input.email)
    }))
}
