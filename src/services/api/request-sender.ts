import { ApiError, classifyError } from './api-error'
import { runWithTimeout } from './run-with-timeout'
import type { SessionStore } from './session-store'
import type { CallOptions } from './transport'
import type { NetworkStatus } from '../network-status'

const DEFAULT_TIMEOUT_MS = 8_000

interface RequestOptions {
  signal?: AbortSignal
  timeoutMs?: number
  token?: string
}

type SendRequest = <Result>(
  callApi: (options: CallOptions) => Promise<Result>,
  options: RequestOptions
) => Promise<Result>

interface RequestSender {
  /** Checks connectivity, applies the timeout, and rejects only with ApiError. */
  sendRequest: SendRequest
  /** Also sends the stored session's token. */
  sendAuthenticatedRequest: SendRequest
}

export function createRequestSender(
  sessionStore: SessionStore,
  networkStatus: NetworkStatus
): RequestSender {
  async function assertOnline(): Promise<void> {
    // If the status check fails, the request itself decides.
    const isOnline = await networkStatus.isOnline().catch(() => true)
    if (!isOnline) throw new ApiError('offline')
  }

  /** A late 401 must not delete a session that was created in the meantime. */
  async function deleteRejectedSession(token?: string): Promise<void> {
    const session = await sessionStore.readSession()
    if (session && session.token === token) await sessionStore.deleteSession()
  }

  const sendRequest: SendRequest = async (callApi, options) => {
    const { token, timeoutMs = DEFAULT_TIMEOUT_MS } = options
    try {
      return await runWithTimeout(
        async signal => {
          await assertOnline()
          return callApi({ signal, context: { token } })
        },
        timeoutMs,
        options.signal
      )
    } catch (error) {
      const apiError = classifyError(error)
      if (apiError.kind === 'unauthorized') await deleteRejectedSession(token)
      throw apiError
    }
  }

  return {
    sendRequest,
    async sendAuthenticatedRequest(callApi, options) {
      const session = await sessionStore.readSession()
      return sendRequest(
        callOptions => {
          // Follows the connectivity check, because sign-in fails offline too.
          if (!session) throw new ApiError('unauthorized')
          return callApi(callOptions)
        },
        { ...options, token: session?.token }
      )
    }
  }
}
