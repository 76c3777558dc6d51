import { jwtVerify, SignJWT } from 'jose'
import { generateKeyPairSync, type KeyObject } from 'node:crypto'
import { once } from 'node:events'
import { createServer, type IncomingMessage } from 'node:http'
import { text } from 'node:stream/consumers'

import { listenOnLoopback, LOOPBACK_HOST } from './loopback'

const APPLICATION_ID = 'com.example.spraysmith'
const ISSUER_ID = 'test-issuer'
const KEY_ID = 'test-key'
const CLIENT_EMAIL = 'billing@example.com'
const ACCESS_TOKEN = 'test-access-token'
const OAUTH_SCOPE = 'https://www.googleapis.com/auth/androidpublisher'
const GRANT_TYPE = 'urn:ietf:params:oauth:grant-type:jwt-bearer'

const APP_STORE_PATH =
  /^\/(production|sandbox)\/inApps\/v1\/transactions\/(.+)$/
const GOOGLE_PLAY_PATH =
  /^\/androidpublisher\/v3\/applications\/(.+)\/purchases\/productsv2\/tokens\/(.+)$/

const appleKeys = generateKeyPairSync('ec', { namedCurve: 'P-256' })
const googleKeys = generateKeyPairSync('rsa', { modulusLength: 2048 })

/** A store's record of a purchase, or an HTTP error status. */
export type StoreRecord = Record<string, unknown> | number

/** `production` and `sandbox` are the App Store's environments. */
type StoreRecords = Record<
  'production' | 'sandbox' | 'googlePlay',
  Map<string, StoreRecord>
>

interface MockResponse {
  status: number
  body?: object
}

export interface StoreMock {
  variables: Record<string, string>
  records: StoreRecords
  stop(): Promise<void>
}

function exportPem(privateKey: KeyObject): string {
  return privateKey.export({ type: 'pkcs8', format: 'pem' }).toString()
}

/** Returns server settings that point both store APIs at `url`. */
export function createStoreVariables(url: string): Record<string, string> {
  return {
    APP_STORE_BUNDLE_ID: APPLICATION_ID,
    APP_STORE_ISSUER_ID: ISSUER_ID,
    APP_STORE_KEY_ID: KEY_ID,
    APP_STORE_PRIVATE_KEY: exportPem(appleKeys.privateKey),
    APP_STORE_API_URL: `${url}/production`,
    APP_STORE_SANDBOX_API_URL: `${url}/sandbox`,
    GOOGLE_PLAY_PACKAGE_NAME: APPLICATION_ID,
    GOOGLE_PLAY_CLIENT_EMAIL: CLIENT_EMAIL,
    GOOGLE_PLAY_PRIVATE_KEY: exportPem(googleKeys.privateKey),
    GOOGLE_PLAY_API_URL: url,
    GOOGLE_PLAY_TOKEN_URL: `${url}/token`
  }
}

async function getAppStoreResponse(
  apiToken: string,
  record: StoreRecord = 404
): Promise<MockResponse> {
  const { payload, protectedHeader } = await jwtVerify(
    apiToken,
    appleKeys.publicKey,
    {
      issuer: ISSUER_ID,
      audience: 'appstoreconnect-v1',
      typ: 'JWT',
      requiredClaims: ['iat', 'exp']
    }
  )
  if (payload.bid !== APPLICATION_ID || protectedHeader.kid !== KEY_ID)
    return { status: 401 }
  if (typeof record === 'number') return { status: record }

  const signedTransactionInfo = await new SignJWT({
    bundleId: APPLICATION_ID,
    ...record
  })
    .setProtectedHeader({ alg: 'ES256' })
    .sign(appleKeys.privateKey)
  return { status: 200, body: { signedTransactionInfo } }
}

async function getOAuthResponse(
  request: IncomingMessage
): Promise<MockResponse> {
  const form = new URLSearchParams(await text(request))
  const { payload } = await jwtVerify(
    form.get('assertion') ?? '',
    googleKeys.publicKey,
    {
      issuer: CLIENT_EMAIL,
      audience: `http://${request.headers.host}/token`,
      requiredClaims: ['iat', 'exp']
    }
  )
  return payload.scope === OAUTH_SCOPE && form.get('grant_type') === GRANT_TYPE
    ? { status: 200, body: { access_token: ACCESS_TOKEN } }
    : { status: 400 }
}

function getGooglePlayResponse(
  accessToken: string,
  packageName: string,
  record: StoreRecord = 404
): MockResponse {
  if (accessToken !== ACCESS_TOKEN) return { status: 401 }
  if (packageName !== APPLICATION_ID) {
    const errors = [{ reason: 'applicationNotFound' }]
    return { status: 404, body: { error: { errors } } }
  }
  return typeof record === 'number'
    ? { status: record }
    : { status: 200, body: record }
}

/** Rejects when a JWT fails verification. */
async function routeRequest(
  request: IncomingMessage,
  records: StoreRecords
): Promise<MockResponse> {
  const { url = '', headers } = request
  const bearerToken = headers.authorization?.replace('Bearer ', '') ?? ''
  if (url === '/token') return getOAuthResponse(request)

  const [, environment, transactionId] = url.match(APP_STORE_PATH) ?? []
  if (environment === 'production' || environment === 'sandbox') {
    return getAppStoreResponse(
      bearerToken,
      records[environment].get(transactionId)
    )
  }
  const [, packageName, purchaseToken] = url.match(GOOGLE_PLAY_PATH) ?? []
  return getGooglePlayResponse(
    bearerToken,
    packageName,
    records.googlePlay.get(purchaseToken)
  )
}

/** Serves the App Store Server API, the Play Developer API and Google's OAuth on loopback. */
export async function startStoreMock(): Promise<StoreMock> {
  const records = {
    production: new Map(),
    sandbox: new Map(),
    googlePlay: new Map()
  }
  const server = createServer((request, response) =>
    routeRequest(request, records).then(
      ({ status, body }) =>
        response.writeHead(status).end(JSON.stringify(body)),
      () => response.writeHead(401).end()
    )
  )
  const url = `http://${LOOPBACK_HOST}:${await listenOnLoopback(server)}`

  return {
    records,
    variables: createStoreVariables(url),
    async stop() {
      await once(server.close(), 'close')
    }
  }
}
