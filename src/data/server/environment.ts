import { createPrivateKey, type KeyObject } from 'node:crypto'
import { z } from 'zod'

import { isPrivateAddress } from './http/client-address'

const MIN_SECRET_LENGTH = 32
const MIN_SECRET_DISTINCT_CHARACTER_COUNT = 10

export type Variables = Record<string, string | undefined>

function createUrlSchema(...protocols: string[]): z.ZodURL {
  return z.url({
    protocol: new RegExp(`^(${protocols.join('|')})$`),
    error: `must be a URL with the protocol ${protocols.join(' or ')}`,
    abort: true
  })
}

function isEncryptedOrLocal(url: string): boolean {
  const { protocol, hostname } = new URL(url)
  return (
    protocol === 'https:' ||
    hostname === 'localhost' ||
    isPrivateAddress(hostname)
  )
}

function isStrongSecret(secret: string): boolean {
  return (
    secret.length >= MIN_SECRET_LENGTH &&
    new Set(secret).size >= MIN_SECRET_DISTINCT_CHARACTER_COUNT
  )
}

/** Accepts line breaks written as \n, as they are in a service account's JSON file. */
function parsePrivateKey(pem: string, context: z.RefinementCtx): KeyObject {
  try {
    return createPrivateKey(pem.replaceAll('\\n', '\n'))
  } catch {
    context.addIssue('must be a private key in PEM format')
    return z.NEVER
  }
}

const baseUrlSchema = createUrlSchema('https', 'http')
  .refine(isEncryptedOrLocal, 'must use https unless its host is local')
  .overwrite(url => new URL(url).href.replace(/\/+$/, ''))

const serverSchema = z.object({
  DATABASE_URL: createUrlSchema('postgres', 'postgresql'),
  SMTP_URL: createUrlSchema('smtps', 'smtp'),
  MAIL_FROM: z
    .string()
    .regex(
      /^([^\s<>@]+@[^\s<>@]+|.*<[^\s<>@]+@[^\s<>@]+>)$/,
      'must be an email address, optionally as Name <address>'
    ),
  JWT_SECRET: z
    .string()
    .refine(
      isStrongSecret,
      `must be at least ${MIN_SECRET_LENGTH} random characters, such as the output of openssl rand -base64 48`
    ),
  PUBLIC_URL: baseUrlSchema,
  PORT: z.coerce
    .number('must be an integer from 1 to 65535')
    .int()
    .min(1)
    .max(65535),
  HOST: z.string().optional(),
  TRUSTED_PROXY_COUNT: z.coerce
    .number('must be a non-negative integer')
    .int()
    .min(0)
    .optional()
})

const appStoreSchema = z.object({
  APP_STORE_BUNDLE_ID: z.string(),
  APP_STORE_ISSUER_ID: z.string(),
  APP_STORE_KEY_ID: z.string(),
  APP_STORE_PRIVATE_KEY: z.string().transform(parsePrivateKey),
  APP_STORE_API_URL: baseUrlSchema.default('https://api.storekit.apple.com'),
  APP_STORE_SANDBOX_API_URL: baseUrlSchema.default(
    'https://api.storekit-sandbox.apple.com'
  )
})
export type AppStoreSettings = z.infer<typeof appStoreSchema>

const googlePlaySchema = z.object({
  GOOGLE_PLAY_PACKAGE_NAME: z.string(),
  GOOGLE_PLAY_CLIENT_EMAIL: z.string(),
  GOOGLE_PLAY_PRIVATE_KEY: z.string().transform(parsePrivateKey),
  GOOGLE_PLAY_API_URL: baseUrlSchema.default(
    'https://androidpublisher.googleapis.com'
  ),
  GOOGLE_PLAY_TOKEN_URL: baseUrlSchema.default(
    'https://oauth2.googleapis.com/token'
  )
})
export type GooglePlaySettings = z.infer<typeof googlePlaySchema>

export interface Environment extends z.infer<typeof serverSchema> {
  appStore: AppStoreSettings | null
  googlePlay: GooglePlaySettings | null
}

/** Throws an error that names each invalid variable, but not its value. */
function parseVariables<Schema extends z.ZodObject>(
  schema: Schema,
  variables: Variables
): z.infer<Schema> {
  const nonEmptyEntries = Object.entries(variables).filter(([, value]) => value)
  const result = schema.safeParse(Object.fromEntries(nonEmptyEntries))
  if (result.success) return result.data

  const lines = result.error.issues.map(({ path, message }) => {
    const name = String(path[0])
    return `${name} ${variables[name] ? message : 'is required'}`
  })
  throw new Error(lines.join('\n'))
}

/** A store is optional, but setting one of its variables makes the others required. */
function parseStoreVariables<Schema extends z.ZodObject>(
  schema: Schema,
  variables: Variables
): z.infer<Schema> | null {
  const isConfigured = Object.keys(schema.shape).some(name => variables[name])
  return isConfigured ? parseVariables(schema, variables) : null
}

export function parseEnvironment(variables: Variables): Environment {
  return {
    ...parseVariables(serverSchema, variables),
    appStore: parseStoreVariables(appStoreSchema, variables),
    googlePlay: parseStoreVariables(googlePlaySchema, variables)
  }
}

export function parseDatabaseUrl(variables: Variables): string {
  const schema = serverSchema.pick({ DATABASE_URL: true })
  return parseVariables(schema, variables).DATABASE_URL
}
