import { createORPCClient } from '@orpc/client'
import type { ContractRouterClient } from '@orpc/contract'
import { ResponseValidationPlugin } from '@orpc/contract/plugins'
import { OpenAPILink } from '@orpc/openapi-client/fetch'

import { apiContract, JPEG_MEDIA_TYPE } from '@/data/shared/api-contract'

import { ApiError, readErrorResponse } from './api-error'

interface CallContext {
  token?: string
}

export interface CallOptions {
  signal: AbortSignal
  context: CallContext
}

function createHeaders({ token }: CallContext): Record<string, string> {
  return token ? { authorization: `Bearer ${token}` } : {}
}

/** Rejects unless the status is 2xx. */
async function fetchResponse(request: Request): Promise<Response> {
  // Following a redirect could send the token to another origin.
  const response = await fetch(request, { redirect: 'manual' })
  if (!response.ok) throw await readErrorResponse(response)
  return response
}

export function createContractClient(
  baseUrl: string
): ContractRouterClient<typeof apiContract, CallContext> {
  return createORPCClient(
    new OpenAPILink<CallContext>(apiContract, {
      url: baseUrl,
      headers: ({ context }) => createHeaders(context),
      fetch: fetchResponse,
      plugins: [new ResponseValidationPlugin(apiContract)]
    })
  )
}

/** oRPC would return a Blob, and React Native's Blob has no method that reads bytes. */
export async function fetchJpeg(
  url: string,
  { signal, context }: CallOptions
): Promise<Uint8Array> {
  const response = await fetchResponse(
    new Request(url, { signal, headers: createHeaders(context) })
  )
  if (response.headers.get('content-type') !== JPEG_MEDIA_TYPE) {
    throw new ApiError('malformedResponse')
  }
  return new Uint8Array(await response.arrayBuffer())
}
