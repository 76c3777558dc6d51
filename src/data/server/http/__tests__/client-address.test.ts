import { getClientAddress } from '../client-address'

const HTTP = { PUBLIC_URL: 'http://localhost:3000' }
const HTTPS = { PUBLIC_URL: 'https://api.example.com' }

const CLIENT = '203.0.113.7'
const FORGED = '198.51.100.1'
const CDN = '192.0.2.9'
const PROXY = '10.0.0.2'

it('ignores X-Forwarded-For without a TLS-terminating proxy', () => {
  expect(getClientAddress('127.0.0.1', FORGED, HTTP)).toBe('127.0.0.1')
})

it('ignores X-Forwarded-For from a public peer', () => {
  expect(getClientAddress(CLIENT, FORGED, HTTPS)).toBe(CLIENT)
})

it.each([PROXY, `::ffff:${PROXY}`, '::1'])(
  'uses only the entry that the private proxy %s appended',
  peerAddress => {
    expect(getClientAddress(peerAddress, `${FORGED}, ${CLIENT}`, HTTPS)).toBe(
      CLIENT
    )
  }
)

it('skips one hop for each configured proxy', () => {
  const settings = { ...HTTPS, TRUSTED_PROXY_COUNT: 2 }

  expect(
    getClientAddress(PROXY, `${FORGED}, ${CLIENT}, ${CDN}`, settings)
  ).toBe(CLIENT)
})

it('ignores X-Forwarded-For when TRUSTED_PROXY_COUNT is 0', () => {
  expect(
    getClientAddress(PROXY, FORGED, { ...HTTPS, TRUSTED_PROXY_COUNT: 0 })
  ).toBe(PROXY)
})

it.each(['', 'unknown'])('falls back to the peer for the entry %j', entry => {
  expect(getClientAddress(PROXY, entry, HTTPS)).toBe(PROXY)
})

it.each([`${CLIENT}:51234`, `::ffff:${CLIENT}`])(
  'extracts the IPv4 address from %s',
  entry => {
    expect(getClientAddress(PROXY, entry, HTTPS)).toBe(CLIENT)
  }
)

it.each([
  '2001:db8::1',
  '2001:db8::',
  '2001:db8:0:0:a:b:c:d',
  '[2001:db8::2]:443'
])('reduces %s to its /64 network', entry => {
  expect(getClientAddress(PROXY, entry, HTTPS)).toBe('2001:db8:0:0::/64')
})
