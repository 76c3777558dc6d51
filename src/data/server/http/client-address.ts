import { BlockList, isIP, isIPv6 } from 'node:net'

const IPV6_GROUP_COUNT = 8
/** A subscriber controls a whole /64 network. */
const IPV6_PREFIX_GROUP_COUNT = 4

const privateNetworks = new BlockList()
privateNetworks.addSubnet('10.0.0.0', 8)
privateNetworks.addSubnet('100.64.0.0', 10)
privateNetworks.addSubnet('127.0.0.0', 8)
privateNetworks.addSubnet('169.254.0.0', 16)
privateNetworks.addSubnet('172.16.0.0', 12)
privateNetworks.addSubnet('192.168.0.0', 16)
privateNetworks.addSubnet('::1', 128, 'ipv6')
privateNetworks.addSubnet('fc00::', 7, 'ipv6')

interface ProxySettings {
  PUBLIC_URL: string
  TRUSTED_PROXY_COUNT?: number
}

export function isPrivateAddress(address: string): boolean {
  return privateNetworks.check(address, isIPv6(address) ? 'ipv6' : 'ipv4')
}

/** The server speaks only HTTP, so an https PUBLIC_URL implies a proxy that terminates TLS. */
function getProxyCount(peerAddress: string, settings: ProxySettings): number {
  const isProxy =
    settings.PUBLIC_URL.startsWith('https:') && isPrivateAddress(peerAddress)
  return settings.TRUSTED_PROXY_COUNT ?? (isProxy ? 1 : 0)
}

/** Removes a port, brackets and the prefix of an IPv4-mapped address. */
function extractAddress(entry: string): string {
  return entry
    .trim()
    .replace(/^\[(.*)\](:\d+)?$/, '$1')
    .replace(/^(?:::ffff:)?(\d+\.\d+\.\d+\.\d+)(:\d+)?$/i, '$1')
}

function getIpv6Prefix(address: string): string {
  const [head, tail = []] = address
    .split('::')
    .map(part => part.split(':').filter(Boolean))
  const zeros = Array(IPV6_GROUP_COUNT - head.length - tail.length).fill('0')
  const groups = [...head, ...zeros, ...tail].slice(0, IPV6_PREFIX_GROUP_COUNT)
  return `${groups.join(':')}::/64`
}

/**
 * Returns the IPv4 address or IPv6 network to which rate limits apply. Each
 * proxy appends its peer to `forwardedFor`, and the client controls the rest.
 */
export function getClientAddress(
  peerAddress: string,
  forwardedFor: string,
  settings: ProxySettings
): string {
  const hops = [...forwardedFor.split(','), peerAddress]
    .map(extractAddress)
    .reverse()
  const clientHop = hops[getProxyCount(peerAddress, settings)] ?? ''
  const address = isIP(clientHop) ? clientHop : hops[0]
  return isIPv6(address) ? getIpv6Prefix(address) : address
}
