import { generateKeyPairSync } from 'node:crypto'

import { parseDatabaseUrl, parseEnvironment } from '../environment'

const VARIABLES = {
  DATABASE_URL: 'postgres://postgres@localhost:5432/spraysmith',
  SMTP_URL: 'smtps://user:password@mail.example.com',
  MAIL_FROM: 'Spraysmith <sign-in@example.com>',
  JWT_SECRET: '3f9a1c7e5b2d8046e1a9c3b7d5f20864',
  PUBLIC_URL: 'https://api.example.com',
  PORT: '3000'
}

it('needs no store credentials', () => {
  expect(parseEnvironment(VARIABLES)).toEqual({
    ...VARIABLES,
    PORT: 3000,
    appStore: null,
    googlePlay: null
  })
})

it('names every missing variable', () => {
  const lines = Object.keys(VARIABLES).map(name => `${name} is required`)

  expect(() => parseEnvironment({})).toThrow(lines.join('\n'))
})

it('treats an empty variable as missing', () => {
  expect(() => parseEnvironment({ ...VARIABLES, PORT: '' })).toThrow(
    'PORT is required'
  )
})

it.each([
  ['DATABASE_URL', 'mysql://localhost/spraysmith'],
  ['SMTP_URL', 'mail.example.com'],
  ['MAIL_FROM', 'Spraysmith'],
  ['JWT_SECRET', 'abcdefghijklmnop'],
  ['JWT_SECRET', 'secret'.repeat(10)],
  ['PUBLIC_URL', 'api.example.com'],
  ['PUBLIC_URL', 'http://api.example.com'],
  ['PORT', 'http'],
  ['PORT', '70000'],
  ['TRUSTED_PROXY_COUNT', '-1']
])('rejects %s=%s and names the variable', (name, value) => {
  expect(() => parseEnvironment({ ...VARIABLES, [name]: value })).toThrow(
    `${name} must`
  )
})

it.each(['http://localhost:3000', 'http://192.168.1.20:3000'])(
  'accepts the local PUBLIC_URL %s',
  url => {
    expect(parseEnvironment({ ...VARIABLES, PUBLIC_URL: url }).PUBLIC_URL).toBe(
      url
    )
  }
)

it('normalizes PUBLIC_URL', () => {
  const variables = { ...VARIABLES, PUBLIC_URL: 'HTTPS://API.example.com/' }

  expect(parseEnvironment(variables).PUBLIC_URL).toBe('https://api.example.com')
})

it('names the missing variables of a partly configured store', () => {
  expect(() =>
    parseEnvironment({ ...VARIABLES, APP_STORE_KEY_ID: 'key' })
  ).toThrow('APP_STORE_PRIVATE_KEY is required')
})

it('rejects a private key that is not PEM', () => {
  expect(() =>
    parseEnvironment({ ...VARIABLES, APP_STORE_PRIVATE_KEY: 'AuthKey.p8' })
  ).toThrow('APP_STORE_PRIVATE_KEY must be a private key in PEM format')
})

it('reads a private key with escaped line breaks', () => {
  const { privateKey } = generateKeyPairSync('ec', { namedCurve: 'P-256' })
  const pem = privateKey.export({ type: 'pkcs8', format: 'pem' }).toString()

  const { appStore } = parseEnvironment({
    ...VARIABLES,
    APP_STORE_BUNDLE_ID: 'com.example.spraysmith',
    APP_STORE_ISSUER_ID: 'issuer',
    APP_STORE_KEY_ID: 'key',
    APP_STORE_PRIVATE_KEY: pem.replaceAll('\n', '\\n')
  })

  expect(appStore?.APP_STORE_PRIVATE_KEY.equals(privateKey)).toBe(true)
})

it('needs only DATABASE_URL for migrations', () => {
  const { DATABASE_URL } = VARIABLES

  expect(parseDatabaseUrl({ DATABASE_URL })).toBe(DATABASE_URL)
})
