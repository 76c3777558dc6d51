import { getImagePath, JPEG_MEDIA_TYPE } from '@/data/shared/api-contract'

import { authenticatedApi } from './procedures'
import type { RequestContext } from '../context'
import { consumeRateLimits } from '../mutations/rate-limits'
import { deleteShare, insertShare, saveReport } from '../mutations/shares'
import { findSharedImage, findSharedWallJson } from '../queries/shares'
import { parseWallUpload } from '../wall-upload'

/** For every procedure whose response reveals whether a share code exists. */
const lookupApi = authenticatedApi.walls.use(async ({ context, next }) => {
  // In this order, one account cannot exhaust the limit of a shared address.
  await consumeRateLimits(context, [
    ['lookupsPerUser', context.userId],
    ['lookupsPerAddress', context.clientAddress]
  ])
  return next()
})

/** oRPC sends a stream unchanged, with the headers in `resHeaders`. */
function createJsonStream(
  { resHeaders }: RequestContext,
  json: string
): ReadableStream {
  const bytes = Buffer.from(json)
  resHeaders?.set('content-type', 'application/json')
  resHeaders?.set('content-length', String(bytes.length))
  return new ReadableStream({
    start(controller) {
      controller.enqueue(bytes)
      controller.close()
    }
  })
}

const uploadWall = authenticatedApi.walls.uploadWall.handler(
  async ({ context, input, errors }) => {
    const upload = await parseWallUpload(input)
    const shareCode = await insertShare(
      context.database,
      context.userId,
      upload
    )
    if (!shareCode) throw errors.QUOTA_EXCEEDED()
    return { shareCode }
  }
)

const downloadWall = lookupApi.downloadWall.handler(
  async ({ context, input, errors }) => {
    const wallJson = await findSharedWallJson(context.database, input.code)
    if (!wallJson) throw errors.SHARE_NOT_FOUND()
    const imageUrl = context.environment.PUBLIC_URL + getImagePath(input.code)
    // Parsing and serializing the holds would be the largest cost of a look-up.
    return createJsonStream(
      context,
      `{"wall":${wallJson},"imageUrl":${JSON.stringify(imageUrl)}}`
    )
  }
)

const downloadImage = lookupApi.downloadImage.handler(
  async ({ context, input, errors }) => {
    const image = await findSharedImage(context.database, input.code)
    if (!image) throw errors.SHARE_NOT_FOUND()
    return new File([image], 'wall.jpg', { type: JPEG_MEDIA_TYPE })
  }
)

const stopShare = authenticatedApi.walls.stopShare.handler(
  async ({ context: { database, userId }, input, errors }) => {
    const isDeleted = await deleteShare(database, userId, input.code)
    if (!isDeleted) throw errors.SHARE_NOT_FOUND()
    return { ok: true }
  }
)

const reportWall = lookupApi.reportWall.handler(
  async ({ context: { database, logger, userId }, input, errors }) => {
    const { code: shareCode, reason, note = '' } = input
    const report = { shareCode, userId, reason, note }
    if (!(await saveReport(database, report))) throw errors.SHARE_NOT_FOUND()
    logger.warn({ reason }, 'Wall reported')
    return { ok: true }
  }
)

export const wallsRouter = {
  uploadWall,
  downloadWall,
  downloadImage,
  stopShare,
  reportWall
}
