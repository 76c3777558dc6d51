import type { z } from 'zod'

import { getImagePath } from '@/data/shared/api-contract'
import { emailSchema, signInCodeSchema } from '@/data/shared/auth'
import {
  type PortableWall,
  portableWallSchema
} from '@/data/shared/portable-wall'
import type { Purchase, PurchaseStatus } from '@/data/shared/purchase'
import {
  shareCodeSchema,
  type ShareSummary,
  type WallReport
} from '@/data/shared/share'

import { ApiError, type ApiErrorKind } from './api-error'
import { createRequestSender } from './request-sender'
import { createSessionStore } from './session-store'
import { createContractClient, fetchJpeg } from './transport'
import { createUploadForm } from './upload-form'
import type { NetworkStatus } from '../network-status'
import type { SecureStorage } from '../secure-storage'

/** Enough for the largest upload at 0.6 Mbit/s. */
const IMAGE_TIMEOUT_MS = 120_000

export interface Session {
  userId: string
  email: string
}

/** Emails and codes may be passed as typed. Every rejection is an ApiError. */
export interface ApiClient {
  requestCode(email: string, signal?: AbortSignal): Promise<void>
  /** Signs in, and stores the session. */
  verifyCode(
    email: string,
    code: string,
    signal?: AbortSignal
  ): Promise<Session>
  /** Reads the stored session without a request. */
  getSession(): Promise<Session | null>
  /** Deletes the stored session, and revokes its token if the server is reachable. */
  signOut(): Promise<void>
  /** Deletes the account, its shares and the stored session. */
  deleteAccount(signal?: AbortSignal): Promise<void>
  /** Resolves to the share code, which is the same when an upload is repeated. */
  uploadWall(
    wall: PortableWall,
    image: Blob,
    signal?: AbortSignal
  ): Promise<string>
  downloadWall(shareCode: string, signal?: AbortSignal): Promise<PortableWall>
  downloadImage(shareCode: string, signal?: AbortSignal): Promise<Uint8Array>
  /** Resolves to the account's shares, newest first. */
  listShares(signal?: AbortSignal): Promise<ShareSummary[]>
  stopShare(shareCode: string, signal?: AbortSignal): Promise<void>
  reportWall(
    shareCode: string,
    report: WallReport,
    signal?: AbortSignal
  ): Promise<void>
  /** Needs no session. */
  verifyPurchase(
    purchase: Purchase,
    signal?: AbortSignal
  ): Promise<PurchaseStatus>
}

interface ApiClientOptions {
  baseUrl: string
  secureStorage: SecureStorage
  networkStatus: NetworkStatus
}

function parseInput<Value>(
  schema: z.ZodType<Value>,
  input: Value,
  errorKind: ApiErrorKind
): Value {
  const result = schema.safeParse(input)
  if (!result.success) throw new ApiError(errorKind)
  return result.data
}

function parseShareCode(shareCode: string): string {
  return parseInput(shareCodeSchema, shareCode, 'notFound')
}

export function createApiClient(clientOptions: ApiClientOptions): ApiClient {
  const baseUrl = clientOptions.baseUrl.replace(/\/+$/, '')
  const client = createContractClient(baseUrl)
  const sessionStore = createSessionStore(clientOptions.secureStorage, baseUrl)
  const { sendRequest, sendAuthenticatedRequest } = createRequestSender(
    sessionStore,
    clientOptions.networkStatus
  )

  async function listShares(signal?: AbortSignal): Promise<ShareSummary[]> {
    const { shares } = await sendAuthenticatedRequest(
      options => client.account.listShares(undefined, options),
      { signal }
    )
    return shares
  }

  return {
    async requestCode(email, signal) {
      await sendRequest(
        options => client.auth.requestCode({ email }, options),
        { signal }
      )
    },
    async verifyCode(emailInput, codeInput, signal) {
      const email = parseInput(emailSchema, emailInput, 'invalidInput')
      const code = parseInput(signInCodeSchema, codeInput, 'invalidCode')
      const { token, userId } = await sendRequest(
        options => client.auth.verifyCode({ email, code }, options),
        { signal }
      )
      await sessionStore.writeSession({ token, userId, email })
      return { userId, email }
    },
    async getSession() {
      const session = await sessionStore.readSession()
      return session && { userId: session.userId, email: session.email }
    },
    async signOut() {
      const session = await sessionStore.readSession()
      await sessionStore.deleteSession()
      if (!session) return
      // If revocation fails, the token expires without another copy existing.
      await sendRequest(options => client.auth.signOut(undefined, options), {
        token: session.token
      }).catch(() => null)
    },
    async deleteAccount(signal) {
      await sendAuthenticatedRequest(
        options => client.account.deleteAccount(undefined, options),
        { signal }
      )
      await sessionStore.deleteSession()
    },
    async uploadWall(wallInput, image, signal) {
      // Parsing also removes the device-specific fields of a stored wall.
      const wall = parseInput(portableWallSchema, wallInput, 'invalidInput')
      const form = createUploadForm(wall, image)
      // A small request detects an unresponsive server or a revoked token
      // within the default timeout, before the image is sent.
      await listShares(signal)
      const { shareCode } = await sendAuthenticatedRequest(
        options => client.walls.uploadWall(form, options),
        { signal, timeoutMs: IMAGE_TIMEOUT_MS }
      )
      return shareCode
    },
    async downloadWall(shareCode, signal) {
      const code = parseShareCode(shareCode)
      const { wall } = await sendAuthenticatedRequest(
        options => client.walls.downloadWall({ code }, options),
        { signal }
      )
      return wall
    },
    async downloadImage(shareCode, signal) {
      // A response's imageUrl could name another origin, which must not get the token.
      const url = baseUrl + getImagePath(parseShareCode(shareCode))
      return sendAuthenticatedRequest(options => fetchJpeg(url, options), {
        signal,
        timeoutMs: IMAGE_TIMEOUT_MS
      })
    },
    listShares,
    async stopShare(shareCode, signal) {
      const code = parseShareCode(shareCode)
      await sendAuthenticatedRequest(
        options => client.walls.stopShare({ code }, options),
        { signal }
      )
    },
    async reportWall(shareCode, report, signal) {
      const code = parseShareCode(shareCode)
      await sendAuthenticatedRequest(
        options => client.walls.reportWall({ ...report, code }, options),
        { signal }
      )
    },
    async verifyPurchase({ store, token }, signal) {
      const { status } = await sendRequest(
        options => client.verifyPurchase({ store, token }, options),
        { signal }
      )
      return status
    }
  }
}
