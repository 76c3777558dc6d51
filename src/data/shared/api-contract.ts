import { oc } from '@orpc/contract'
import { z } from 'zod'

import { emailSchema, signInCodeSchema } from './auth'
import { MEGABYTE } from './limits'
import { portableWallSchema } from './portable-wall'
import { purchaseSchema, purchaseStatusSchema } from './purchase'
import {
  MAX_SHARE_COUNT,
  shareCodeSchema,
  shareSummarySchema,
  wallReportSchema
} from './share'

export const UPLOAD_PATH = '/walls'
export const JPEG_MEDIA_TYPE = 'image/jpeg'

/** A wall with the maximum hold count serializes to about 0.35 MB. */
const MAX_WALL_JSON_LENGTH = MEGABYTE / 2

export function getImagePath(shareCode: string): `/${string}` {
  return `/walls/${shareCode}/image`
}

const procedure = oc.errors({
  INVALID_CODE: { status: 400, message: 'code is incorrect or has expired' },
  UNAUTHORIZED: { status: 401 },
  SHARE_NOT_FOUND: { status: 404, message: 'Code not found' },
  QUOTA_EXCEEDED: {
    status: 409,
    message: `An account can have at most ${MAX_SHARE_COUNT} shares`
  },
  TOO_MANY_REQUESTS: {
    status: 429,
    data: z.object({ retryAfterSeconds: z.int() })
  },
  SERVICE_UNAVAILABLE: { status: 503 }
})

/** Every success has a body, so that a captive portal's 200 fails validation. */
const okSchema = z.object({ ok: z.literal(true) })

/** A malformed code matches no share, so it gets 404 like any unknown code. */
const shareParamsSchema = z.object({ code: shareCodeSchema.catch('') })

const auth = {
  requestCode: procedure
    .route({ method: 'POST', path: '/auth/request-code' })
    .input(z.object({ email: emailSchema }))
    .output(okSchema),
  verifyCode: procedure
    .route({ method: 'POST', path: '/auth/verify' })
    .input(z.object({ email: emailSchema, code: signInCodeSchema }))
    .output(z.object({ token: z.string(), userId: z.string() })),
  signOut: procedure
    .route({ method: 'POST', path: '/auth/signout' })
    .output(okSchema)
}

const account = {
  listShares: procedure
    .route({ method: 'GET', path: '/account/shares' })
    .output(z.object({ shares: z.array(shareSummarySchema) })),
  deleteAccount: procedure
    .route({ method: 'DELETE', path: '/account' })
    .output(okSchema)
}

const walls = {
  uploadWall: procedure
    .route({ method: 'POST', path: UPLOAD_PATH })
    // The client passes a FormData, and the server receives its parts. `wall`
    // is JSON text, because multipart turns numbers into strings and drops nulls.
    .input(
      z.unknown().pipe(
        z.object({
          wall: z.string().max(MAX_WALL_JSON_LENGTH),
          image: z.file()
        })
      )
    )
    .output(z.object({ shareCode: shareCodeSchema })),
  downloadWall: procedure
    .route({ method: 'GET', path: '/walls/{code}' })
    .input(shareParamsSchema)
    // The server returns the stored JSON as a stream, and the client parses it.
    .output(
      z
        .unknown()
        .pipe(z.object({ wall: portableWallSchema, imageUrl: z.string() }))
    ),
  downloadImage: procedure
    .route({ method: 'GET', path: getImagePath('{code}') })
    .input(shareParamsSchema)
    .output(z.instanceof(Blob)),
  stopShare: procedure
    .route({ method: 'DELETE', path: '/walls/{code}' })
    .input(shareParamsSchema)
    .output(okSchema),
  reportWall: procedure
    .route({ method: 'POST', path: '/walls/{code}/reports' })
    .input(shareParamsSchema.extend(wallReportSchema.shape))
    .output(okSchema)
}

export const apiContract = {
  auth,
  account,
  walls,
  verifyPurchase: procedure
    .route({ method: 'POST', path: '/purchases/verify' })
    .input(purchaseSchema)
    .output(z.object({ status: purchaseStatusSchema })),
  checkHealth: procedure
    .route({ method: 'GET', path: '/health' })
    .output(okSchema)
}
