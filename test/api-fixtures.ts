import { randomUUID } from 'node:crypto'
import sharp from 'sharp'

import { JPEG_MEDIA_TYPE } from '@/data/shared/api-contract'
import {
  type PortableWall,
  portableWallSchema
} from '@/data/shared/portable-wall'
import type { Hold } from '@/data/shared/wall'
import { type ApiClient, createApiClient } from '@/services/api/api-client'

import { createHoldGrid, createTestHold, createTestWall } from './factories'
import { createMemorySecureStorage } from './memory-storage'

const IMAGE_SIZE = { imageW: 120, imageH: 90 }

/** The real server or the fake. */
export interface ApiServer {
  url: string
  /** Returns the sign-in code that was last issued for `email`. */
  readCode(email: string): string | Promise<string>
  stop(): Promise<void>
}

interface RequestOptions {
  token?: string
  /** A FormData is sent as multipart, and any other value as JSON. */
  body?: unknown
  headers?: Record<string, string>
}

/** Returns the client of a device that is online and signed out. */
export function createTestApiClient(baseUrl: string): ApiClient {
  return createApiClient({
    baseUrl,
    secureStorage: createMemorySecureStorage(),
    networkStatus: { isOnline: async () => true }
  })
}

export function createUniqueEmail(): string {
  return `${randomUUID()}@example.com`
}

export function createIncorrectCode(code: string): string {
  return code === '000000' ? '000001' : '000000'
}

/** Returns holds with UUIDs and full-precision numbers, which serialize like real ones. */
export function createHolds(count: number): Hold[] {
  return Array.from({ length: count }, (_, index) =>
    createTestHold({
      id: randomUUID(),
      x: (index * Math.SQRT2) % 1,
      y: (index * Math.E) % 1,
      radius: Math.PI / 200
    })
  )
}

/** Returns a wall whose image size matches createTestImage. */
export function createSharedWall(
  overrides: Partial<PortableWall> = {}
): PortableWall {
  const wall = { ...createTestWall(IMAGE_SIZE), holds: createHoldGrid() }
  return { ...portableWallSchema.parse(wall), ...overrides }
}

/** The Blob's type is image/jpeg for every `format`. */
export async function createTestImage(
  format: 'jpeg' | 'png' = 'jpeg'
): Promise<Blob> {
  const { imageW: width, imageH: height } = IMAGE_SIZE
  const pixels = Buffer.alloc(width * height * 3).map((_, index) => index * 7)
  const bytes = await sharp(pixels, { raw: { width, height, channels: 3 } })
    .toFormat(format)
    .toBuffer()
  return new Blob([new Uint8Array(bytes)], { type: JPEG_MEDIA_TYPE })
}

/** Sends `route`, such as 'GET /health', without the app's client and its checks. */
export function sendHttpRequest(
  server: { url: string },
  route: string,
  { token, body, headers }: RequestOptions = {}
): Promise<Response> {
  const [method, path] = route.split(' ')
  const isMultipart = body instanceof FormData
  return fetch(server.url + path, {
    method,
    body: isMultipart ? body : JSON.stringify(body),
    headers: {
      ...(!isMultipart && { 'content-type': 'application/json' }),
      ...(token && { authorization: `Bearer ${token}` }),
      ...headers
    }
  })
}

export function postCodeRequest(
  server: ApiServer,
  email: string,
  headers?: Record<string, string>
): Promise<Response> {
  return sendHttpRequest(server, 'POST /auth/request-code', {
    body: { email },
    headers
  })
}

export function postCode(
  server: ApiServer,
  body: { email: string; code: string },
  headers?: Record<string, string>
): Promise<Response> {
  return sendHttpRequest(server, 'POST /auth/verify', { body, headers })
}

/** Requests a sign-in code, and resolves to the body that verifies it. */
export async function requestCredentials(
  server: ApiServer,
  email = createUniqueEmail(),
  headers?: Record<string, string>
): Promise<{ email: string; code: string }> {
  await postCodeRequest(server, email, headers)
  return { email, code: await server.readCode(email) }
}

export async function signIn(
  server: ApiServer,
  email = createUniqueEmail(),
  headers?: Record<string, string>
): Promise<{ token: string; userId: string }> {
  const credentials = await requestCredentials(server, email, headers)
  return readSuccessBody(await postCode(server, credentials, headers))
}

/** A string `wall` is sent unchanged. */
export async function postWall(
  server: ApiServer,
  token: string,
  {
    wall = createSharedWall(),
    image
  }: { wall?: object | string; image?: Blob } = {}
): Promise<Response> {
  const body = new FormData()
  body.append('wall', typeof wall === 'string' ? wall : JSON.stringify(wall))
  body.append('image', image ?? (await createTestImage()))
  return sendHttpRequest(server, 'POST /walls', { token, body })
}

/** Uploads a valid wall, and resolves to its share code. */
export async function shareWall(
  server: ApiServer,
  token: string,
  overrides: Partial<PortableWall> = {}
): Promise<string> {
  const response = await postWall(server, token, {
    wall: createSharedWall(overrides)
  })
  const { shareCode } = await readSuccessBody<{ shareCode: string }>(response)
  return shareCode
}

async function readSuccessBody<Body>(response: Response): Promise<Body> {
  if (response.ok) return response.json()
  throw new Error(
    `Unexpected status ${response.status}: ${await response.text()}`
  )
}
